// The `.d` file in which rustc lists what a compilation has read.

#pragma once

#include "../crate_cache/text.h"

struct dep_info {
  struct string_list input_paths;
  struct string_list variable_names;
};

struct dep_info parse_dep_info(const char *text);
