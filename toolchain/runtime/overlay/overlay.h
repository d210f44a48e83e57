// Shows unsaved text to the processes of a check, which load this library through LD_PRELOAD.
// src/api/lsp/check/overlay.ts writes the entries, and its names must match those in overlay.c.

#pragma once

#include <limits.h>
#include <stdbool.h>
#include <time.h>

#include "../common/next_function.h"

struct overlay_lookup {
  // The path to give the kernel: the caller's own, or `text_path`.
  const char *path;
  // True when the check may not modify the file.
  bool is_read_only;
  char canonical_path[PATH_MAX];
  char text_path[PATH_MAX];
};

// Follows symlinks, as open and stat do. The file need not exist.
void look_up_file(int directory_fd, const char *path, struct overlay_lookup *lookup);

// True when the check may not create, rename or remove the directory entry `path`.
bool is_read_only_name(int directory_fd, const char *path);

// cargo recompiles only for a file that is newer than its last result. Returns the mtime to report
// so that it also notices an older file that has replaced unsaved text or another file.
struct timespec get_reported_mtime(const char *canonical_path, struct timespec mtime,
                                   struct timespec ctime);
