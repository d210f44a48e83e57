// One rustc command of cargo.

#pragma once

#include "../crate_cache/text.h"

struct unit {
  // The compiler and its arguments, without those that became the fields below.
  struct string_list command;
  // Each is NULL when its option is missing. They differ between projects, or between a check and
  // a build, for the same crate.
  const char *output_directory;
  const char *emitted_kinds;
  const char *metadata;
  const char *file_name_suffix;
};

struct unit parse_unit(const struct string_list *command);

// Returns the argument after each occurrence of `option`.
struct string_list list_option_values(const struct string_list *command, const char *option);

// False in a check, which needs only metadata.
bool emits_code(const struct unit *unit);
bool has_option(const struct unit *unit, const char *option, const char *value);
bool has_crate_type(const struct unit *unit, const char *crate_type);

// True for a crate of a registry or Git package.
bool is_downloaded_dependency(const struct string_list *command);
