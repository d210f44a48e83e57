#pragma once

#include <limits.h>
#include <stdbool.h>

// How much of a file Linux reads to find its "#!" line.
#define EXECUTABLE_HEADER_LENGTH 256

struct executable_file {
  // The loader expands $ORIGIN from the path that it is given, so symlinks must be resolved.
  char canonical_path[PATH_MAX];
  char header[EXECUTABLE_HEADER_LENGTH + 1];
  // For a script, these point into `header`. Each is NULL when absent.
  char *interpreter;
  char *interpreter_argument;
};

// Fills `file` for an ELF file or a script. Returns 0 or the errno value that execve would give.
int inspect_executable(int directory_fd, const char *path, struct executable_file *file);
