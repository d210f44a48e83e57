#include "environment.h"

#include <fnmatch.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#include "../trace/trace.h"
#include "text.h"

// The variables that differ between Run, tests, the check, the language server and the terminal.
static const char *const IGNORED_PATTERNS[] = {
    // The app and its libraries
    "PEACRAB_*", "LD_PRELOAD", "GIT_TERMINAL_PROMPT", "MALLOC_ARENA_MAX", "RUSTDOC",
    // The shell and the terminal
    "_", "COLORTERM", "COLUMNS", "LINES", "OLDPWD", "PWD", "SHLVL", "TERM",
    // Cargo's jobs, messages and directories. The content of OUT_DIR is hashed instead of its path.
    "CARGO_BUILD_*", "CARGO_MAKEFLAGS", "CARGO_NET_*", "CARGO_RESOLVER_*", "CARGO_TARGET_DIR",
    "CARGO_TERM_*", "LD_LIBRARY_PATH", "NUM_JOBS", "OUT_DIR",
    // Clippy, rust-analyzer and rustup
    "CLIPPY_*", "RUSTC_WORKSPACE_WRAPPER", "__CARGO_TEST_CHANNEL_OVERRIDE_*", "RUSTUP_*",
    "RUST_RECURSION_COUNT", "RUST_SRC_PATH",
    // Settings for the user's program
    "RUST_BACKTRACE", "RUST_LOG", NULL};

bool is_ignored_variable(const char *name) {
  for (const char *const *pattern = IGNORED_PATTERNS; *pattern != NULL; pattern++) {
    if (fnmatch(*pattern, name, 0) == 0) {
      return true;
    }
  }
  return false;
}

bool mentions_project(const char *text) {
  const char *workspace_directory = getenv(WORKSPACE_VARIABLE);
  return workspace_directory != NULL && strstr(text, workspace_directory) != NULL;
}

bool hash_environment(struct digest *digest) {
  struct string_list assignments = {0};
  for (char **assignment = environ; *assignment != NULL; assignment++) {
    if (!is_ignored_variable(strndup(*assignment, strcspn(*assignment, "=")))) {
      append_string(&assignments, *assignment);
    }
  }
  sort_strings(&assignments);
  for (size_t index = 0; index < assignments.count; index++) {
    if (mentions_project(assignments.items[index])) {
      return false;
    }
    hash_string(digest, assignments.items[index]);
  }
  return true;
}
