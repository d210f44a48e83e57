// The libc functions that only need their paths mapped. glibc does not call these symbols
// internally, so each public entry point has its own line.

#include <dirent.h>
#include <fcntl.h>
#include <ftw.h>
#include <glob.h>
#include <spawn.h>
#include <stdio.h>
#include <stdlib.h>
#include <sys/inotify.h>
#include <sys/stat.h>
#include <sys/statfs.h>
#include <sys/statvfs.h>
#include <sys/time.h>
#include <sys/xattr.h>
#include <unistd.h>
#include <utime.h>

#include "interpose.h"
#include "path_mapping.h"

// Defines `name` with `parameters` as a call of libc's `name` with the remaining arguments.
#define WRAP(return_type, name, parameters, ...)                                                   \
  INTERPOSE return_type name parameters {                                                          \
    return REAL(name)(__VA_ARGS__);                                                                \
  }

#define PATH MAP_PATH(path)
#define NEW_PATH MAP_PATH(new_path)

// Opening. The names with two underscores are what _FORTIFY_SOURCE compiles calls into.
WRAP(int, __open_2, (const char *path, int flags), PATH, flags)
WRAP(int, __open64_2, (const char *path, int flags), PATH, flags)
WRAP(int, __openat_2, (int fd, const char *path, int flags), fd, PATH, flags)
WRAP(int, __openat64_2, (int fd, const char *path, int flags), fd, PATH, flags)
WRAP(int, creat, (const char *path, mode_t mode), PATH, mode)
WRAP(int, creat64, (const char *path, mode_t mode), PATH, mode)
WRAP(FILE *, fopen, (const char *path, const char *mode), PATH, mode)
WRAP(FILE *, fopen64, (const char *path, const char *mode), PATH, mode)
WRAP(FILE *, freopen, (const char *path, const char *mode, FILE *stream), PATH, mode, stream)
WRAP(FILE *, freopen64, (const char *path, const char *mode, FILE *stream), PATH, mode, stream)
WRAP(int, posix_spawn_file_actions_addopen,
     (posix_spawn_file_actions_t * actions, int fd, const char *path, int flags, mode_t mode),
     actions, fd, PATH, flags, mode)

// Reading metadata.
WRAP(int, access, (const char *path, int mode), PATH, mode)
WRAP(int, eaccess, (const char *path, int mode), PATH, mode)
WRAP(int, euidaccess, (const char *path, int mode), PATH, mode)
WRAP(int, faccessat, (int fd, const char *path, int mode, int flags), fd, PATH, mode, flags)
WRAP(int, stat, (const char *path, struct stat *status), PATH, status)
WRAP(int, stat64, (const char *path, struct stat64 *status), PATH, status)
WRAP(int, lstat, (const char *path, struct stat *status), PATH, status)
WRAP(int, lstat64, (const char *path, struct stat64 *status), PATH, status)
WRAP(int, fstatat, (int fd, const char *path, struct stat *status, int flags), fd, PATH, status,
     flags)
WRAP(int, fstatat64, (int fd, const char *path, struct stat64 *status, int flags), fd, PATH, status,
     flags)
WRAP(int, statfs, (const char *path, struct statfs *status), PATH, status)
WRAP(int, statfs64, (const char *path, struct statfs64 *status), PATH, status)
WRAP(int, statvfs, (const char *path, struct statvfs *status), PATH, status)
WRAP(int, statvfs64, (const char *path, struct statvfs64 *status), PATH, status)
WRAP(long, pathconf, (const char *path, int name), PATH, name)
WRAP(char *, realpath, (const char *path, char *buffer), PATH, buffer)
WRAP(char *, __realpath_chk, (const char *path, char *buffer, size_t size), PATH, buffer, size)
WRAP(char *, canonicalize_file_name, (const char *path), PATH)
WRAP(int, inotify_add_watch, (int fd, const char *path, uint32_t mask), fd, PATH, mask)

// Changing metadata.
WRAP(int, chmod, (const char *path, mode_t mode), PATH, mode)
WRAP(int, lchmod, (const char *path, mode_t mode), PATH, mode)
WRAP(int, fchmodat, (int fd, const char *path, mode_t mode, int flags), fd, PATH, mode, flags)
WRAP(int, chown, (const char *path, uid_t uid, gid_t gid), PATH, uid, gid)
WRAP(int, lchown, (const char *path, uid_t uid, gid_t gid), PATH, uid, gid)
WRAP(int, fchownat, (int fd, const char *path, uid_t uid, gid_t gid, int flags), fd, PATH, uid, gid,
     flags)
WRAP(int, truncate, (const char *path, off_t length), PATH, length)
WRAP(int, truncate64, (const char *path, off64_t length), PATH, length)
WRAP(int, utime, (const char *path, const struct utimbuf *times), PATH, times)
WRAP(int, utimes, (const char *path, const struct timeval times[2]), PATH, times)
WRAP(int, lutimes, (const char *path, const struct timeval times[2]), PATH, times)
WRAP(int, futimesat, (int fd, const char *path, const struct timeval times[2]), fd, PATH, times)
WRAP(int, utimensat, (int fd, const char *path, const struct timespec times[2], int flags), fd,
     PATH, times, flags)

// Extended attributes.
WRAP(ssize_t, getxattr, (const char *path, const char *name, void *value, size_t size), PATH, name,
     value, size)
WRAP(ssize_t, lgetxattr, (const char *path, const char *name, void *value, size_t size), PATH, name,
     value, size)
WRAP(int, setxattr, (const char *path, const char *name, const void *value, size_t size, int flags),
     PATH, name, value, size, flags)
WRAP(int, lsetxattr,
     (const char *path, const char *name, const void *value, size_t size, int flags), PATH, name,
     value, size, flags)
WRAP(ssize_t, listxattr, (const char *path, char *names, size_t size), PATH, names, size)
WRAP(ssize_t, llistxattr, (const char *path, char *names, size_t size), PATH, names, size)
WRAP(int, removexattr, (const char *path, const char *name), PATH, name)
WRAP(int, lremovexattr, (const char *path, const char *name), PATH, name)

// Creating, renaming and removing. A symlink's target is file content, which git compares, so it
// is stored as given.
WRAP(int, mkdir, (const char *path, mode_t mode), PATH, mode)
WRAP(int, mkdirat, (int fd, const char *path, mode_t mode), fd, PATH, mode)
WRAP(int, mkfifo, (const char *path, mode_t mode), PATH, mode)
WRAP(int, mkfifoat, (int fd, const char *path, mode_t mode), fd, PATH, mode)
WRAP(int, mknod, (const char *path, mode_t mode, dev_t device), PATH, mode, device)
WRAP(int, mknodat, (int fd, const char *path, mode_t mode, dev_t device), fd, PATH, mode, device)
WRAP(int, symlink, (const char *target, const char *path), target, PATH)
WRAP(int, symlinkat, (const char *target, int fd, const char *path), target, fd, PATH)
WRAP(int, rename, (const char *path, const char *new_path), PATH, NEW_PATH)
WRAP(int, renameat, (int fd, const char *path, int new_fd, const char *new_path), fd, PATH, new_fd,
     NEW_PATH)
WRAP(int, renameat2, (int fd, const char *path, int new_fd, const char *new_path, unsigned flags),
     fd, PATH, new_fd, NEW_PATH, flags)
WRAP(int, remove, (const char *path), PATH)
WRAP(int, rmdir, (const char *path), PATH)
WRAP(int, unlink, (const char *path), PATH)
WRAP(int, unlinkat, (int fd, const char *path, int flags), fd, PATH, flags)

// Directories.
typedef int entry_filter(const struct dirent *);
typedef int entry_filter64(const struct dirent64 *);
typedef int entry_comparator(const struct dirent **, const struct dirent **);
typedef int entry_comparator64(const struct dirent64 **, const struct dirent64 **);
typedef int glob_error_handler(const char *, int);

WRAP(int, chdir, (const char *path), PATH)
WRAP(DIR *, opendir, (const char *path), PATH)
WRAP(int, scandir,
     (const char *path, struct dirent ***entries, entry_filter *filter,
      entry_comparator *comparator),
     PATH, entries, filter, comparator)
WRAP(int, scandir64,
     (const char *path, struct dirent64 ***entries, entry_filter64 *filter,
      entry_comparator64 *comparator),
     PATH, entries, filter, comparator)
WRAP(int, glob, (const char *path, int flags, glob_error_handler *handler, glob_t *matches), PATH,
     flags, handler, matches)
WRAP(int, glob64, (const char *path, int flags, glob_error_handler *handler, glob64_t *matches),
     PATH, flags, handler, matches)
WRAP(int, ftw, (const char *path, __ftw_func_t visitor, int fd_limit), PATH, visitor, fd_limit)
WRAP(int, nftw, (const char *path, __nftw_func_t visitor, int fd_limit, int flags), PATH, visitor,
     fd_limit, flags)
