// open and openat are variadic, so path_functions.c cannot forward their arguments.

#include <fcntl.h>
#include <stdarg.h>

#include "interpose.h"
#include "path_mapping.h"

static int open_mapped_path(int directory_fd, const char *path, int flags, va_list arguments) {
  bool has_mode = (flags & O_CREAT) != 0 || (flags & O_TMPFILE) == O_TMPFILE;
  mode_t mode = has_mode ? va_arg(arguments, mode_t) : 0;
  return REAL(openat)(directory_fd, MAP_PATH(path), flags, mode);
}

INTERPOSE int open(const char *path, int flags, ...) {
  va_list arguments;
  va_start(arguments, flags);
  int fd = open_mapped_path(AT_FDCWD, path, flags, arguments);
  va_end(arguments);
  return fd;
}

INTERPOSE int openat(int directory_fd, const char *path, int flags, ...) {
  va_list arguments;
  va_start(arguments, flags);
  int fd = open_mapped_path(directory_fd, path, flags, arguments);
  va_end(arguments);
  return fd;
}

DEFINE_ALIAS(open64, open)
DEFINE_ALIAS(openat64, openat)
