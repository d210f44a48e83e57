// Precedes cargo on PATH, so that the app and the terminal get the same defaults in any directory.
// A variable overrides a project's files, so each is set only when those files do not set the
// option. See docs/crate-cache.md.

#include <fcntl.h>
#include <stdlib.h>
#include <string.h>

#include "../common/cache_links.h"
#include "../common/program_search.h"
#include "../crate_cache/process.h"
#include "../crate_cache/wrappers.h"
#include "project_settings.h"

#define DEBUG_LEVEL_VARIABLE "CARGO_PROFILE_DEV_DEBUG"
#define RUSTC_WRAPPER_VARIABLE "CARGO_BUILD_RUSTC_WRAPPER"

static void unset_if_equal(const char *name, const char *default_value) {
  const char *value = getenv(name);
  if (value != NULL && strcmp(value, default_value) == 0) {
    unsetenv(name);
  }
}

// A program that cargo started can run cargo in another project.
static void remove_inherited_defaults(const char *rustc_wrapper_path) {
  unset_if_equal(RUSTC_WRAPPER_VARIABLE, rustc_wrapper_path);
  if (getenv(DEFAULT_PROFILE_VARIABLE) != NULL) {
    unsetenv(DEFAULT_PROFILE_VARIABLE);
    unset_if_equal(DEBUG_LEVEL_VARIABLE, DEFAULT_DEBUG_LEVEL);
  }
}

static void set_defaults(struct project_settings settings, const char *rustc_wrapper_path) {
  if (!settings.has_rustc_wrapper) {
    setenv(RUSTC_WRAPPER_VARIABLE, rustc_wrapper_path, false);
  }
  if (!settings.has_debug_level && getenv(DEBUG_LEVEL_VARIABLE) == NULL) {
    setenv(DEBUG_LEVEL_VARIABLE, DEFAULT_DEBUG_LEVEL, true);
    setenv(DEFAULT_PROFILE_VARIABLE, "1", true);
  }
}

int main(__attribute__((unused)) int argc, char **argv) {
  char rustc_wrapper_path[PATH_MAX];
  if (getenv(CRATE_CACHE_VARIABLE) != NULL &&
      find_program(AT_FDCWD, RUSTC_WRAPPER_NAME, rustc_wrapper_path) == 0) {
    remove_inherited_defaults(rustc_wrapper_path);
    set_defaults(scan_project_settings(argv), rustc_wrapper_path);
  }
  argv[0] = CARGO_PATH;
  replace_process(argv);
}
