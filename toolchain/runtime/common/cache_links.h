// The symlinks that point from a build directory to shared crates. See docs/crate-cache.md.

#pragma once

#include <limits.h>
#include <stdbool.h>
#include <sys/stat.h>

// The variable that holds the cache's directory. When it is unset, the cache is disabled.
#define CRATE_CACHE_VARIABLE "PEACRAB_CRATE_CACHE"

// Returns false unless `path` is a symlink into the cache.
bool read_cache_link(int directory_fd, const char *path, char target_path[PATH_MAX]);

// Call it after cargo's statx of `path`. For a symlink into the cache, it replaces the mtime with
// the symlink's own, because cargo compares when units were built in this build directory. Cargo
// examines every unit of a build, even a fresh one, so this also marks the entry as used.
void observe_cache_link(int directory_fd, const char *path, struct statx *status);
