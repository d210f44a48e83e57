#include "executable_file.h"

#include <elf.h>
#include <errno.h>
#include <fcntl.h>
#include <stdio.h>
#include <string.h>
#include <unistd.h>

#include "../common/program_search.h"

#define BLANKS " \t"

// As in Linux, everything after the interpreter is a single argument.
static int parse_shebang(struct executable_file *file) {
  char *line = file->header + strlen("#!");
  size_t line_length = strcspn(line, "\n");
  while (line_length > 0 && strchr(BLANKS, line[line_length - 1]) != NULL) {
    line_length--;
  }
  line[line_length] = '\0';

  char *remainder = line + strspn(line, BLANKS);
  file->interpreter = strsep(&remainder, BLANKS);
  if (remainder != NULL) {
    file->interpreter_argument = remainder + strspn(remainder, BLANKS);
  }
  return file->interpreter[0] == '\0' ? ENOEXEC : 0;
}

// realpath is avoided because it can allocate.
static int read_path_and_header(int fd, struct executable_file *file) {
  char fd_path[sizeof "/proc/self/fd/-2147483648"];
  snprintf(fd_path, sizeof fd_path, "/proc/self/fd/%d", fd);
  if (readlink(fd_path, file->canonical_path, sizeof file->canonical_path - 1) < 0) {
    return errno;
  }
  return read(fd, file->header, EXECUTABLE_HEADER_LENGTH) < 0 ? errno : 0;
}

int inspect_executable(int directory_fd, const char *path, struct executable_file *file) {
  int error = check_executable(directory_fd, path);
  if (error != 0) {
    return error;
  }
  int fd = openat(directory_fd, path, O_RDONLY | O_CLOEXEC);
  if (fd < 0) {
    return errno;
  }
  *file = (struct executable_file){0};
  error = read_path_and_header(fd, file);
  close(fd);
  if (error != 0) {
    return error;
  }

  if (strncmp(file->header, "#!", strlen("#!")) == 0) {
    return parse_shebang(file);
  }
  return memcmp(file->header, ELFMAG, SELFMAG) == 0 ? 0 : ENOEXEC;
}
