// The functions besides open that change a project's files. They fail while it is read-only.

#include <errno.h>
#include <fcntl.h>
#include <stdio.h>
#include <sys/stat.h>
#include <unistd.h>

#include "overlay.h"

// Defines `name` with `parameters`. Unless `is_refused`, it passes the remaining arguments on.
#define GUARD(name, parameters, is_refused, ...)                                                   \
  INTERPOSE int name parameters {                                                                  \
    if (is_refused) {                                                                              \
      errno = EROFS;                                                                               \
      return -1;                                                                                   \
    }                                                                                              \
    return NEXT(name)(__VA_ARGS__);                                                                \
  }

#define IS_READ_ONLY(path) is_read_only_name(AT_FDCWD, path)

GUARD(chmod, (const char *path, mode_t mode), IS_READ_ONLY(path), path, mode)
GUARD(fchmodat, (int fd, const char *path, mode_t mode, int flags), is_read_only_name(fd, path), fd,
      path, mode, flags)
GUARD(truncate, (const char *path, off_t length), IS_READ_ONLY(path), path, length)
GUARD(truncate64, (const char *path, off64_t length), IS_READ_ONLY(path), path, length)

GUARD(mkdir, (const char *path, mode_t mode), IS_READ_ONLY(path), path, mode)
GUARD(mkdirat, (int fd, const char *path, mode_t mode), is_read_only_name(fd, path), fd, path, mode)
GUARD(symlink, (const char *target, const char *path), IS_READ_ONLY(path), target, path)
GUARD(symlinkat, (const char *target, int fd, const char *path), is_read_only_name(fd, path),
      target, fd, path)
GUARD(link, (const char *path, const char *new_path), IS_READ_ONLY(new_path), path, new_path)
GUARD(linkat, (int fd, const char *path, int new_fd, const char *new_path, int flags),
      is_read_only_name(new_fd, new_path), fd, path, new_fd, new_path, flags)

GUARD(rename, (const char *path, const char *new_path),
      IS_READ_ONLY(path) || IS_READ_ONLY(new_path), path, new_path)
GUARD(renameat, (int fd, const char *path, int new_fd, const char *new_path),
      is_read_only_name(fd, path) || is_read_only_name(new_fd, new_path), fd, path, new_fd,
      new_path)
GUARD(renameat2, (int fd, const char *path, int new_fd, const char *new_path, unsigned flags),
      is_read_only_name(fd, path) || is_read_only_name(new_fd, new_path), fd, path, new_fd,
      new_path, flags)

GUARD(remove, (const char *path), IS_READ_ONLY(path), path)
GUARD(rmdir, (const char *path), IS_READ_ONLY(path), path)
GUARD(unlink, (const char *path), IS_READ_ONLY(path), path)
GUARD(unlinkat, (int fd, const char *path, int flags), is_read_only_name(fd, path), fd, path, flags)
