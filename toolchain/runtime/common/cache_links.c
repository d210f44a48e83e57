#include "cache_links.h"

#include <fcntl.h>
#include <libgen.h>
#include <stdlib.h>
#include <string.h>
#include <time.h>
#include <unistd.h>

// An entry's mtime is updated at most this often, to avoid a flash write per entry per check. Must
// stay below MIN_IDLE_DURATION_MS in src/lib/cargo/crateCacheEviction.ts.
#define USE_TIME_RESOLUTION_SECONDS 600

bool read_cache_link(int directory_fd, const char *path, char target_path[PATH_MAX]) {
  const char *cache_directory = getenv(CRATE_CACHE_VARIABLE);
  if (cache_directory == NULL) {
    return false;
  }
  ssize_t length = readlinkat(directory_fd, path, target_path, PATH_MAX - 1);
  if (length < 0) {
    return false;
  }
  target_path[length] = '\0';
  size_t prefix_length = strlen(cache_directory);
  return strncmp(target_path, cache_directory, prefix_length) == 0 &&
         target_path[prefix_length] == '/';
}

static void mark_entry_used(const char *entry_directory) {
  struct stat status;
  if (stat(entry_directory, &status) == 0 &&
      time(NULL) - status.st_mtime > USE_TIME_RESOLUTION_SECONDS) {
    utimensat(AT_FDCWD, entry_directory, NULL, 0);
  }
}

void observe_cache_link(int directory_fd, const char *path, struct statx *status) {
  char target_path[PATH_MAX];
  struct stat link_status;
  if (!read_cache_link(directory_fd, path, target_path) ||
      fstatat(directory_fd, path, &link_status, AT_SYMLINK_NOFOLLOW) != 0) {
    return;
  }
  status->stx_mtime.tv_sec = link_status.st_mtim.tv_sec;
  status->stx_mtime.tv_nsec = link_status.st_mtim.tv_nsec;
  char *instance_directory = dirname(target_path);
  mark_entry_used(dirname(instance_directory));
}
