#pragma once

#include <limits.h>

// Both functions return 0 or an errno value, resolve relative paths against `directory_fd`, and
// allocate nothing, because they run between vfork and exec.

// Checks that `path` is a regular file with an execute bit.
int check_executable(int directory_fd, const char *path);

// Writes to `program_path` the file that execvp would run for `name`.
int find_program(int directory_fd, const char *name, char program_path[PATH_MAX]);
