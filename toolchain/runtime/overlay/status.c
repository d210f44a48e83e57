// Each function first calls libc on the caller's path, which validates it and detects a symlink
// that is not to be followed. A file that is missing on disk stays missing, and each keeps its
// mode.

#include <fcntl.h>
#include <sys/stat.h>

#include "overlay.h"

static int get_status(int directory_fd, const char *path, struct stat *status, int flags) {
  int result = NEXT(fstatat)(directory_fd, path, status, flags);
  if (result != 0 || !S_ISREG(status->st_mode) || (flags & AT_EMPTY_PATH) != 0) {
    return result;
  }
  struct overlay_lookup lookup;
  look_up_file(directory_fd, path, &lookup);
  if (lookup.path != path) {
    mode_t mode = status->st_mode;
    result = NEXT(fstatat)(directory_fd, lookup.path, status, flags);
    status->st_mode = mode;
    return result;
  }
  status->st_mtim = get_reported_mtime(lookup.canonical_path, status->st_mtim, status->st_ctim);
  return 0;
}

INTERPOSE int stat(const char *path, struct stat *status) {
  return get_status(AT_FDCWD, path, status, 0);
}

INTERPOSE int lstat(const char *path, struct stat *status) {
  return get_status(AT_FDCWD, path, status, AT_SYMLINK_NOFOLLOW);
}

INTERPOSE int fstatat(int directory_fd, const char *path, struct stat *status, int flags) {
  return get_status(directory_fd, path, status, flags);
}

_Static_assert(sizeof(struct stat64) == sizeof(struct stat), "The target must be 64-bit");

INTERPOSE int stat64(const char *path, struct stat64 *status) {
  return get_status(AT_FDCWD, path, (struct stat *)status, 0);
}

INTERPOSE int lstat64(const char *path, struct stat64 *status) {
  return get_status(AT_FDCWD, path, (struct stat *)status, AT_SYMLINK_NOFOLLOW);
}

INTERPOSE int fstatat64(int directory_fd, const char *path, struct stat64 *status, int flags) {
  return get_status(directory_fd, path, (struct stat *)status, flags);
}

static struct timespec convert_timestamp(struct statx_timestamp timestamp) {
  return (struct timespec){.tv_sec = timestamp.tv_sec, .tv_nsec = timestamp.tv_nsec};
}

INTERPOSE int statx(int directory_fd, const char *path, int flags, unsigned mask,
                    struct statx *status) {
  int result = NEXT(statx)(directory_fd, path, flags, mask, status);
  if (result != 0 || !S_ISREG(status->stx_mode) || (flags & AT_EMPTY_PATH) != 0) {
    return result;
  }
  struct overlay_lookup lookup;
  look_up_file(directory_fd, path, &lookup);
  if (lookup.path != path) {
    mode_t mode = status->stx_mode;
    result = NEXT(statx)(directory_fd, lookup.path, flags, mask, status);
    status->stx_mode = mode;
    return result;
  }
  struct timespec mtime =
      get_reported_mtime(lookup.canonical_path, convert_timestamp(status->stx_mtime),
                         convert_timestamp(status->stx_ctime));
  status->stx_mtime.tv_sec = mtime.tv_sec;
  status->stx_mtime.tv_nsec = mtime.tv_nsec;
  return 0;
}
