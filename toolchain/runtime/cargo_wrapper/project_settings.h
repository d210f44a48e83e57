#pragma once

#include <stdbool.h>

// What the user has chosen. A doubtful case counts as chosen, which leaves cargo as it is.
struct project_settings {
  bool has_debug_level;
  bool has_rustc_wrapper;
};

// Scans each manifest and configuration file that cargo could read when started with `arguments`.
struct project_settings scan_project_settings(char *const arguments[]);
