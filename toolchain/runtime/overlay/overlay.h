// Shows unsaved text to the processes of a check, which load this library through LD_PRELOAD.
// src/api/lsp/check/overlay.ts writes the entries, and its names must match those in overlay.c.

#pragma once

#include <dlfcn.h>
#include <limits.h>
#include <stdbool.h>
#include <time.h>

// Marks a replacement for the libc function of the same name. Every other symbol is hidden.
#define INTERPOSE __attribute__((visibility("default")))

// Evaluates to the next definition of `function`: libpreload's on a phone, and otherwise libc's.
// It is resolved on first use, because the constructors of other libraries already open files.
#define NEXT(function)                                                                             \
  ({                                                                                               \
    static void *_Atomic address;                                                                  \
    if (address == NULL) {                                                                         \
      address = dlsym(RTLD_NEXT, #function);                                                       \
    }                                                                                              \
    (__typeof__(&function))address;                                                                \
  })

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
