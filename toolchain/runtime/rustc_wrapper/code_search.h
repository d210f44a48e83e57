#pragma once

#include <stdbool.h>

// Searches an output file of rustc. The C objects in an rlib are left out, since their debuginfo
// names the directory that they were compiled in. True for a file that cannot be searched.
bool has_text_in_rust_code(const char *path, const char *text);
