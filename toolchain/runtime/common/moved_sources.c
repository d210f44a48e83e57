#include "moved_sources.h"

#include <libgen.h>
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#include "../trace/trace.h"

static bool is_later(struct timespec first, struct timespec second) {
  return first.tv_sec == second.tv_sec ? first.tv_nsec > second.tv_nsec
                                       : first.tv_sec > second.tv_sec;
}

// Cargo tags each build directory that it creates, whatever its name.
static bool is_build_directory(const char *directory) {
  char tag_path[PATH_MAX];
  int length = snprintf(tag_path, sizeof tag_path, "%s/CACHEDIR.TAG", directory);
  return length < PATH_MAX && access(tag_path, F_OK) == 0;
}

// A rename changes only the ctime, while a change to a directory's entries sets both times.
static void apply_rename_time(const char *path, struct timespec *mtime) {
  struct stat status;
  if (stat(path, &status) == 0 && is_later(status.st_ctim, status.st_mtim) &&
      is_later(status.st_ctim, *mtime)) {
    *mtime = status.st_ctim;
  }
}

void observe_moved_source(const char *path, struct statx *status) {
  const char *workspace_directory = getenv(WORKSPACE_VARIABLE);
  size_t prefix_length = workspace_directory == NULL ? 0 : strlen(workspace_directory);
  // Build output keeps its mtime, which cargo sets back to the start of the compilation.
  if (prefix_length == 0 || strncmp(path, workspace_directory, prefix_length) != 0 ||
      path[prefix_length] != '/' || strstr(path + prefix_length, "/target/") != NULL) {
    return;
  }
  struct timespec mtime = {status->stx_mtime.tv_sec, status->stx_mtime.tv_nsec};
  char ancestor_path[PATH_MAX];
  snprintf(ancestor_path, sizeof ancestor_path, "%s", path);
  for (; strlen(ancestor_path) > prefix_length + 1; dirname(ancestor_path)) {
    if (is_build_directory(ancestor_path)) {
      return;
    }
    apply_rename_time(ancestor_path, &mtime);
  }
  status->stx_mtime.tv_sec = mtime.tv_sec;
  status->stx_mtime.tv_nsec = mtime.tv_nsec;
}
