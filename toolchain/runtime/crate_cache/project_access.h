// Detects whether a child process has accessed a project's files, using ../trace/.

#pragma once

#include <stdbool.h>

#define TARGET_DIRECTORY_NAME "target"

// Returns the parent of the `target` directory that holds `output_directory`, which is where crates
// look for the project. Without one it returns NULL: their search would leave nothing to trace.
char *find_target_parent(const char *output_directory);

// Traces the processes that start from now on. Accesses in `allowed_directory` are ignored.
void start_trace(const char *instance_directory, const char *allowed_directory);

// Returns true when no traced process accessed a project outside `allowed_directory`.
bool finish_trace(const char *instance_directory);
