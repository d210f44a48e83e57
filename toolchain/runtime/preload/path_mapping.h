#pragma once

#include <alloca.h>
#include <limits.h>
#include <stdbool.h>

// Holds the root directory plus any valid path, so that the kernel reports ENAMETOOLONG itself.
#define MAPPED_PATH_SIZE (2 * PATH_MAX)

// Evaluates to the path to give the kernel for `path`. It is valid until the caller returns.
#define MAP_PATH(path)                                                                             \
  (is_mapped_path(path) ? write_mapped_path(path, alloca(MAPPED_PATH_SIZE)) : (path))

void initialize_path_mapping(void);

// Returns the directory that the archive was extracted into.
const char *get_root_directory(void);

// Returns the canonical path of the program that the loader is running.
const char *get_program_path(void);

// The kernel resolves /proc/self/exe to the loader, but programs expect their own executable.
bool is_self_executable_link(const char *path);

// True for /proc/self/exe and for paths in the standard directories that Android lacks.
bool is_mapped_path(const char *path);

// Returns `buffer`. `path` must satisfy is_mapped_path.
char *write_mapped_path(const char *path, char buffer[MAPPED_PATH_SIZE]);

// True when `path` is `directory` or lies below it.
bool is_in_directory(const char *path, const char *directory);
