#include "program_search.h"

#include <errno.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/stat.h>

#define DEFAULT_SEARCH_PATH "/usr/bin"

int check_executable(int directory_fd, const char *path) {
  struct stat status;
  if (fstatat(directory_fd, path, &status, 0) != 0) {
    return errno;
  }
  return S_ISREG(status.st_mode) && (status.st_mode & S_IXUSR) ? 0 : EACCES;
}

// Checks `name` in one entry of PATH. An empty entry means the current directory.
static int check_candidate(int directory_fd, const char *entry, int entry_length, const char *name,
                           char program_path[PATH_MAX]) {
  const char *separator = entry_length > 0 ? "/" : "";
  int length = snprintf(program_path, PATH_MAX, "%.*s%s%s", entry_length, entry, separator, name);
  return length < PATH_MAX ? check_executable(directory_fd, program_path) : ENAMETOOLONG;
}

int find_program(int directory_fd, const char *name, char program_path[PATH_MAX]) {
  if (name[0] == '\0' || strchr(name, '/') != NULL) {
    return check_candidate(directory_fd, "", 0, name, program_path);
  }

  const char *search_path = getenv("PATH");
  const char *entry = search_path != NULL ? search_path : DEFAULT_SEARCH_PATH;
  int search_error = ENOENT;
  for (;;) {
    int entry_length = strcspn(entry, ":");
    int error = check_candidate(directory_fd, entry, entry_length, name, program_path);
    if (error == 0) {
      return 0;
    }
    if (error == EACCES) {
      search_error = EACCES;
    }
    if (entry[entry_length] == '\0') {
      return search_error;
    }
    entry += entry_length + 1;
  }
}
