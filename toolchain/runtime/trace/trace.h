// Detects a compiler, macro or build script that accesses a project's files, whether they exist or
// not. The wrappers load this library into each process whose result they might share. See
// docs/crate-cache.md.

#pragma once

// Must match the name in toolchain/builder/compileRuntime.ts.
#define TRACE_LIBRARY_NAME "libpeacrab-trace.so"

// An access below one of these directories deletes the marker file,
#define WORKSPACE_VARIABLE "PEACRAB_WORKSPACE"
#define TRACED_DIRECTORY_VARIABLE "PEACRAB_TRACED_DIRECTORY"
// unless it is in this one.
#define ALLOWED_DIRECTORY_VARIABLE "PEACRAB_ALLOWED_DIRECTORY"

// Deleting a file, unlike creating one, succeeds on a full disk.
#define MARKER_VARIABLE "PEACRAB_TRACE_MARKER"

enum access_kind {
  CONTENT_ACCESS,
  STATUS_ACCESS
};

// Returns `path`, and keeps errno.
const char *trace_path(int directory_fd, const char *path, enum access_kind kind);
