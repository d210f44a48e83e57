// Writes are redirected too, so cargo updates the overlay's Cargo.lock and not the project's.

#include <errno.h>
#include <fcntl.h>
#include <stdio.h>
#include <string.h>

#include "overlay.h"

static int open_file(int directory_fd, const char *path, int flags, mode_t mode) {
  struct overlay_lookup lookup;
  look_up_file(directory_fd, path, &lookup);
  if (lookup.is_read_only && (flags & (O_WRONLY | O_RDWR | O_CREAT | O_TRUNC)) != 0) {
    errno = EROFS;
    return -1;
  }
  return NEXT(openat)(directory_fd, lookup.path, flags, mode);
}

INTERPOSE int open(const char *path, int flags, ...) {
  return open_file(AT_FDCWD, path, flags, READ_MODE(flags));
}

INTERPOSE int openat(int directory_fd, const char *path, int flags, ...) {
  return open_file(directory_fd, path, flags, READ_MODE(flags));
}

INTERPOSE int creat(const char *path, mode_t mode) {
  return open_file(AT_FDCWD, path, O_WRONLY | O_CREAT | O_TRUNC, mode);
}

// _FORTIFY_SOURCE compiles calls without a mode into the names with two underscores.
INTERPOSE int __open_2(const char *path, int flags) {
  return open_file(AT_FDCWD, path, flags, 0);
}

INTERPOSE int __open64_2(const char *path, int flags) {
  return open_file(AT_FDCWD, path, flags, 0);
}

INTERPOSE FILE *fopen(const char *path, const char *mode) {
  struct overlay_lookup lookup;
  look_up_file(AT_FDCWD, path, &lookup);
  if (lookup.is_read_only && strpbrk(mode, "wa+") != NULL) {
    errno = EROFS;
    return NULL;
  }
  return NEXT(fopen)(lookup.path, mode);
}

DEFINE_ALIAS(open64, open)
DEFINE_ALIAS(openat64, openat)
DEFINE_ALIAS(creat64, creat)
DEFINE_ALIAS(fopen64, fopen)
