// Tells whether a child process has touched a project, by means of ../trace/.

#pragma once

#include <stdbool.h>

#define TARGET_DIRECTORY_NAME "target"

// Returns the parent of the `target` directory that holds `output_directory`, which is where crates
// look for the project. Without one it returns NULL: their search would leave nothing to trace.
char *find_target_parent(const char *output_directory);

// Traces the processes that start from now on. Of a project, they may use `allowed_directory`.
void start_trace(const char *instance_directory, const char *allowed_directory);

// Returns true when they have used nothing else of any project.
bool finish_trace(const char *instance_directory);
