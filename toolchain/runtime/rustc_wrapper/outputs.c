#include "outputs.h"

#include <fnmatch.h>
#include <stdlib.h>
#include <string.h>

#include "../crate_cache/files.h"
#include "../crate_cache/wrappers.h"

char *get_instance_suffix(const char *instance_directory) {
  return format_string("-%s", basename(instance_directory));
}

static char *format_output_name(const char *instance_directory, const char *prefix,
                                const char *extension) {
  return format_string("%s%s%s%s", prefix, getenv("CARGO_CRATE_NAME"),
                       get_instance_suffix(instance_directory), extension);
}

char *get_output_name(const struct unit *unit, const char *directory, const char *kind) {
  if (strcmp(kind, "dep-info") == 0) {
    return format_output_name(directory, "", ".d");
  }
  if (strcmp(kind, "metadata") == 0) {
    return format_output_name(directory, "lib", ".rmeta");
  }
  if (has_crate_type(unit, "bin")) {
    return format_output_name(directory, "", "");
  }
  return format_output_name(directory, "lib", has_crate_type(unit, "proc-macro") ? ".so" : ".rlib");
}

// Cargo does not know that the default's debuginfo was dropped. This line makes it compile the
// crate again once the project asks for the same level itself.
static char *add_profile_dependency(char *dep_info_text) {
  const char *value = getenv(DEFAULT_PROFILE_VARIABLE);
  if (value == NULL) {
    return dep_info_text;
  }
  return format_string("%s# env-dep:" DEFAULT_PROFILE_VARIABLE "=%s\n", dep_info_text, value);
}

void link_output(const struct unit *unit, const char *instance_directory, const char *name) {
  char *source_path = join_path(instance_directory, name);
  char *expected_name =
      replace_all(name, get_instance_suffix(instance_directory), unit->file_name_suffix);
  char *expected_path = join_path(unit->output_directory, expected_name);
  if (fnmatch("*.d", name, 0) == 0) {
    // A rustc without this wrapper replaces its other outputs, but would write through this link.
    write_text(expected_path, add_profile_dependency(read_text(source_path)));
    return;
  }
  replace_symlink(source_path, expected_path);
  // rustc looks for an indirect dependency under the name that it was compiled with.
  replace_symlink(source_path, join_path(unit->output_directory, name));
}

void link_outputs(const struct unit *unit, const char *instance_directory,
                  const char *excluded_name) {
  struct string_list names = list_directory(instance_directory);
  for (size_t index = 0; index < names.count; index++) {
    const char *name = names.items[index];
    if (strstr(name, get_instance_suffix(instance_directory)) != NULL &&
        strcmp(name, excluded_name) != 0) {
      link_output(unit, instance_directory, name);
    }
  }
}
