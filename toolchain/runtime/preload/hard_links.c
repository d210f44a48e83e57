// Android denies hard links, so link makes a copy. Like a link, the copy appears whole or not at
// all, never replaces a file, and has the mode and timestamps of its source.

#include <errno.h>
#include <fcntl.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/stat.h>
#include <unistd.h>

#include "../common/cache_links.h"
#include "../common/file_copy.h"
#include "../common/moved_sources.h"
#include "interpose.h"
#include "path_mapping.h"

#define NANOSECONDS_PER_SECOND 1000000000ULL

// A path with the directory that it is relative to.
struct location {
  int directory_fd;
  const char *path;
};

// The functions below return 0 or an errno value.

static int publish_copy(int source_fd, const struct stat *status, struct location target) {
  char temporary_path[MAPPED_PATH_SIZE];
  int directory_length = basename(target.path) - target.path;
  snprintf(temporary_path, sizeof temporary_path, "%.*s.link-%08x", directory_length, target.path,
           arc4random());

  int directory_fd = target.directory_fd;
  int fd = openat(directory_fd, temporary_path, O_WRONLY | O_CREAT | O_EXCL | O_CLOEXEC, S_IWUSR);
  if (fd < 0) {
    return errno;
  }
  int error = copy_open_file(source_fd, fd, status);
  close(fd);
  if (error == 0 &&
      renameat2(directory_fd, temporary_path, directory_fd, target.path, RENAME_NOREPLACE) != 0) {
    error = errno;
  }
  if (error != 0) {
    unlinkat(directory_fd, temporary_path, 0);
  }
  return error;
}

static int copy_regular_file(struct location source, const struct stat *status,
                             struct location target) {
  int source_fd = openat(source.directory_fd, source.path, O_RDONLY | O_CLOEXEC);
  if (source_fd < 0) {
    return errno;
  }
  int error = publish_copy(source_fd, status, target);
  close(source_fd);
  return error;
}

static int copy_symlink(struct location source, struct location target) {
  char content[PATH_MAX] = "";
  if (readlinkat(source.directory_fd, source.path, content, sizeof content - 1) < 0) {
    return errno;
  }
  return symlinkat(content, target.directory_fd, target.path) == 0 ? 0 : errno;
}

static int copy_entry(struct location source, struct location target, int link_flags) {
  struct stat status;
  int stat_flags = link_flags & AT_SYMLINK_FOLLOW ? 0 : AT_SYMLINK_NOFOLLOW;
  if (fstatat(source.directory_fd, source.path, &status, stat_flags) != 0) {
    return errno;
  }
  if (S_ISLNK(status.st_mode)) {
    return copy_symlink(source, target);
  }
  return S_ISREG(status.st_mode) ? copy_regular_file(source, &status, target) : EPERM;
}

static bool is_program_named(const char *name) {
  return strcmp(basename(get_program_path()), name) == 0;
}

INTERPOSE int linkat(int source_directory_fd, const char *source_path, int target_directory_fd,
                     const char *target_path, int flags) {
  // git rejects a link whose inode differs from its source, but copies by itself when link fails.
  if (is_program_named("git")) {
    return fail_with_errno(EPERM);
  }
  struct location source = {source_directory_fd, source_path};
  struct location target = {target_directory_fd, target_path};
  int error = copy_entry(source, target, flags);
  return error == 0 ? 0 : fail_with_errno(error);
}

INTERPOSE int link(const char *source_path, const char *target_path) {
  return linkat(AT_FDCWD, source_path, AT_FDCWD, target_path, 0);
}

// Equal for a file and its copies, which keep its size and its modification time.
static ino_t get_shared_inode_number(const struct statx *status) {
  struct statx_timestamp mtime = status->stx_mtime;
  return (mtime.tv_sec * NANOSECONDS_PER_SECOND + mtime.tv_nsec) ^ (status->stx_size << 32);
}

// Cargo opens both names of a binary, and unlinks and relinks one unless they have the same inode.
// Meanwhile, another cargo could not start that binary.
INTERPOSE int statx(int fd, const char *path, int flags, unsigned mask, struct statx *status) {
  int result = REAL(statx)(fd, MAP_PATH(path), flags, mask, status);
  if (result != 0 || !is_program_named("cargo")) {
    return result;
  }
  bool is_open_file = flags & AT_EMPTY_PATH;
  if (!is_open_file) {
    observe_cache_link(fd, path, status);
    observe_moved_source(path, status);
  } else if (S_ISREG(status->stx_mode) && (status->stx_mode & S_IXUSR)) {
    status->stx_ino = get_shared_inode_number(status);
  }
  return result;
}
