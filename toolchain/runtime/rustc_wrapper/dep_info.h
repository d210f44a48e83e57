// The `.d` file in which rustc lists what a compilation has read.

#pragma once

#include "../crate_cache/text.h"

struct dep_info {
  struct string_list input_paths;
  struct string_list variable_names;
};

struct dep_info parse_dep_info(const char *text);

// Returns `text` with each input in `old_directory` replaced by the same file in `new_directory`.
char *relocate_inputs(const char *text, const char *old_directory, const char *new_directory);
