// The libc functions through which Rust, C and the shell tools read a file or a directory.

#include <dirent.h>
#include <stdio.h>
#include <stdlib.h>
#include <sys/stat.h>
#include <unistd.h>

#include "../common/next_function.h"
#include "trace.h"

// Defines `name` with `parameters` as a call of the next `name` with the remaining arguments.
#define WRAP(return_type, name, parameters, ...)                                                   \
  INTERPOSE return_type name parameters {                                                          \
    return NEXT(name)(__VA_ARGS__);                                                                \
  }

#define TRACE_CONTENT(directory_fd) trace_path(directory_fd, path, CONTENT_ACCESS)
#define TRACE_STATUS(directory_fd) trace_path(directory_fd, path, STATUS_ACCESS)

WRAP(int, open, (const char *path, int flags, ...), TRACE_CONTENT(AT_FDCWD), flags,
     READ_MODE(flags))
WRAP(int, openat, (int fd, const char *path, int flags, ...), fd, TRACE_CONTENT(fd), flags,
     READ_MODE(flags))
WRAP(int, __open_2, (const char *path, int flags), TRACE_CONTENT(AT_FDCWD), flags)
WRAP(int, __open64_2, (const char *path, int flags), TRACE_CONTENT(AT_FDCWD), flags)
WRAP(FILE *, fopen, (const char *path, const char *mode), TRACE_CONTENT(AT_FDCWD), mode)
WRAP(DIR *, opendir, (const char *path), TRACE_CONTENT(AT_FDCWD))

DEFINE_ALIAS(open64, open)
DEFINE_ALIAS(openat64, openat)
DEFINE_ALIAS(fopen64, fopen)

WRAP(int, access, (const char *path, int mode), TRACE_STATUS(AT_FDCWD), mode)
WRAP(int, faccessat, (int fd, const char *path, int mode, int flags), fd, TRACE_STATUS(fd), mode,
     flags)
WRAP(int, stat, (const char *path, struct stat *status), TRACE_STATUS(AT_FDCWD), status)
WRAP(int, stat64, (const char *path, struct stat64 *status), TRACE_STATUS(AT_FDCWD), status)
WRAP(int, lstat, (const char *path, struct stat *status), TRACE_STATUS(AT_FDCWD), status)
WRAP(int, lstat64, (const char *path, struct stat64 *status), TRACE_STATUS(AT_FDCWD), status)
WRAP(int, fstatat, (int fd, const char *path, struct stat *status, int flags), fd, TRACE_STATUS(fd),
     status, flags)
WRAP(int, fstatat64, (int fd, const char *path, struct stat64 *status, int flags), fd,
     TRACE_STATUS(fd), status, flags)
WRAP(int, statx, (int fd, const char *path, int flags, unsigned mask, struct statx *status), fd,
     TRACE_STATUS(fd), flags, mask, status)
WRAP(char *, realpath, (const char *path, char *buffer), TRACE_STATUS(AT_FDCWD), buffer)

// A replayed script would not create these.
WRAP(int, mkdir, (const char *path, mode_t mode), TRACE_STATUS(AT_FDCWD), mode)
WRAP(int, symlink, (const char *target, const char *path), target, TRACE_STATUS(AT_FDCWD))
