#pragma once

#include <stdbool.h>

// The options that the project sets itself. An ambiguous case counts as set, so that the wrapper
// applies no default.
struct project_settings {
  bool has_debug_level;
  bool has_rustc_wrapper;
};

// Scans each manifest and configuration file that cargo could read when started with `arguments`.
struct project_settings scan_project_settings(char *const arguments[]);
