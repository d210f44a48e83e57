#include "unit_key.h"

#include <fcntl.h>
#include <fnmatch.h>
#include <libgen.h>
#include <stdlib.h>
#include <string.h>

#include "../common/cache_links.h"
#include "../common/program_search.h"
#include "../crate_cache/environment.h"
#include "../crate_cache/files.h"
#include "../crate_cache/project_access.h"

// A program, as of `cargo install`, must outlive the cache. So must a dylib that a program loads.
static bool has_sharable_crate_type(const struct unit *unit) {
  bool is_build_script = has_crate_type(unit, "bin") && getenv("CARGO_BIN_NAME") == NULL;
  return list_option_values(&unit->command, "--crate-type").count == 1 &&
         (is_build_script || has_crate_type(unit, "lib") || has_crate_type(unit, "rlib") ||
          has_crate_type(unit, "proc-macro"));
}

static bool has_sharable_output(const struct unit *unit) {
  // rustc splits the value of `--emit` at commas.
  bool can_emit_to_cache = strchr(getenv(CRATE_CACHE_VARIABLE), ',') == NULL;
  return can_emit_to_cache && unit->output_directory != NULL && unit->emitted_kinds != NULL &&
         unit->metadata != NULL && unit->file_name_suffix != NULL &&
         getenv("CARGO_PRIMARY_PACKAGE") == NULL && has_sharable_crate_type(unit) &&
         find_target_parent(unit->output_directory) != NULL;
}

// The executable is small, and names the build of the library that holds the compiler.
static bool hash_compiler(struct digest *key, const char *compiler_name) {
  char path[PATH_MAX];
  char canonical_path[PATH_MAX];
  if (find_program(AT_FDCWD, compiler_name, path) != 0 || realpath(path, canonical_path) == NULL) {
    return false;
  }
  hash_tree(key, canonical_path);
  return true;
}

// `value` is `NAME=PATH`, or the name of a crate in the sysroot. A dependency outside the cache
// makes all of its dependents unshareable too.
static bool hash_dependency(struct digest *key, const char *value) {
  const char *separator = strchrnul(value, '=');
  hash_string(key, strndup(value, separator - value));
  if (*separator == '\0') {
    return true;
  }
  char target_path[PATH_MAX];
  if (!read_cache_link(AT_FDCWD, separator + 1, target_path)) {
    return false;
  }
  hash_string(key, dirname(target_path));
  return true;
}

// An rlib holds its static libraries, and only names the others.
static bool reads_native_libraries(const struct unit *unit) {
  struct string_list libraries = list_option_values(&unit->command, "-l");
  for (size_t index = 0; index < libraries.count; index++) {
    if (has_prefix(libraries.items[index], "static")) {
      return true;
    }
  }
  return has_crate_type(unit, "bin") || has_crate_type(unit, "proc-macro");
}

// True when the key already covers what rustc can find through `-L value`.
static bool is_covered_search_path(const struct unit *unit, const char *value) {
  if (has_prefix(value, "dependency=") || !reads_native_libraries(unit)) {
    return true;
  }
  const char *directory = has_prefix(value, "native=") ? skip_prefix(value, "native=") : value;
  const char *generated_directory = getenv("OUT_DIR");
  return is_downloaded_source(directory) ||
         (generated_directory != NULL && is_same_or_inside(directory, generated_directory));
}

// The number of search paths depends on the build directory, and messages on the terminal.
static bool affects_output(const char *argument) {
  return strcmp(argument, "-L") != 0 && !has_prefix(argument, "--json=") &&
         !has_prefix(argument, "--diagnostic-width=");
}

static bool hash_argument(struct digest *key, const struct unit *unit, size_t index) {
  const char *option = unit->command.items[index - 1];
  const char *argument = unit->command.items[index];
  if (strcmp(option, "--extern") == 0) {
    return hash_dependency(key, argument);
  }
  if (strcmp(option, "-L") == 0) {
    return is_covered_search_path(unit, argument);
  }
  if (affects_output(argument)) {
    hash_string(key, argument);
  }
  bool is_argument_file = argument[0] == '@';
  return !is_argument_file && !mentions_project(argument);
}

// Returns false for an OUT_DIR that is not cargo's, but a variable of the user's program.
static bool hash_generated_files(struct digest *key) {
  const char *directory = getenv("OUT_DIR");
  if (directory == NULL) {
    return true;
  }
  if (fnmatch("/*/build/*/out", directory, 0) != 0) {
    return false;
  }
  hash_tree(key, directory);
  return true;
}

bool compute_unit_key(const struct unit *unit, struct digest *key) {
  if (!has_sharable_output(unit) || !hash_environment(key)) {
    return false;
  }
  for (size_t index = 1; index < unit->command.count; index++) {
    if (!hash_argument(key, unit, index)) {
      return false;
    }
  }
  return hash_generated_files(key) && hash_compiler(key, unit->command.items[0]);
}
