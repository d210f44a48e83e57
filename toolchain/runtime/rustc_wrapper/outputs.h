// The files that rustc writes into an instance, and their links in a build directory.

#pragma once

#include "unit.h"

// Every output file has it in its name.
char *get_instance_suffix(const char *instance_directory);

// `kind` is `dep-info`, `metadata` or `link`, as in `--emit`.
char *get_output_name(const struct unit *unit, const char *directory, const char *kind);

// Links an output under the name that cargo expects.
void link_output(const struct unit *unit, const char *instance_directory, const char *name);
void link_outputs(const struct unit *unit, const char *instance_directory,
                  const char *excluded_name);
