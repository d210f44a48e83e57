// Cargo compiles a source only when its mtime is newer than the last build, and a rename keeps the
// mtime. After one file replaced another, it would therefore start the old program.

#pragma once

#include <sys/stat.h>

// Call it after cargo's statx of `path`. For a source in the workspace, it advances the mtime to
// when the file, or a directory above it, got its name.
void observe_moved_source(const char *path, struct statx *status);
