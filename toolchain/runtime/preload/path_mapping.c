#include "path_mapping.h"

#include <dlfcn.h>
#include <stdio.h>
#include <string.h>
#include <sys/auxv.h>

static const char *const MAPPED_DIRECTORIES[] = {
    "/bin", "/etc", "/lib", "/lib64", "/sbin", "/tmp", "/usr", "/var", NULL,
};

static char root_directory[PATH_MAX];

// The root comes from this library's own path, so it survives a cleared environment.
void initialize_path_mapping(void) {
  Dl_info library;
  dladdr(root_directory, &library);
  size_t root_length = strlen(library.dli_fname) - strlen("/" PRELOAD_LIBRARY_PATH);
  memcpy(root_directory, library.dli_fname, root_length);
}

const char *get_root_directory(void) {
  return root_directory;
}

// Since glibc 2.36, a loader that is run as a command points AT_EXECFN at its program argument.
const char *get_program_path(void) {
  return (const char *)getauxval(AT_EXECFN);
}

bool is_self_executable_link(const char *path) {
  return strcmp(path, "/proc/self/exe") == 0;
}

bool is_in_directory(const char *path, const char *directory) {
  size_t length = strlen(directory);
  return strncmp(path, directory, length) == 0 && (path[length] == '/' || path[length] == '\0');
}

bool is_mapped_path(const char *path) {
  if (path == NULL || path[0] != '/') {
    return false;
  }
  for (const char *const *directory = MAPPED_DIRECTORIES; *directory != NULL; directory++) {
    if (is_in_directory(path, *directory)) {
      return !is_in_directory(path, root_directory);
    }
  }
  return is_self_executable_link(path);
}

char *write_mapped_path(const char *path, char buffer[MAPPED_PATH_SIZE]) {
  if (is_self_executable_link(path)) {
    snprintf(buffer, MAPPED_PATH_SIZE, "%s", get_program_path());
  } else {
    snprintf(buffer, MAPPED_PATH_SIZE, "%s%s", root_directory, path);
  }
  return buffer;
}
