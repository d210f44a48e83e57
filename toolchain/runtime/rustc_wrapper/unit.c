#include "unit.h"

#include <stdlib.h>
#include <string.h>

#include "../crate_cache/files.h"

// Cargo's own option comes first. A second one is from RUSTFLAGS, and stays in the command.
static bool take_value(const char **field, const char *argument, const char *prefix) {
  if (*field != NULL) {
    return false;
  }
  *field = skip_prefix(argument, prefix);
  return *field != NULL;
}

static bool take_option(struct unit *unit, const char *option, const char *value) {
  if (strcmp(option, "--out-dir") == 0) {
    return take_value(&unit->output_directory, value, "");
  }
  return strcmp(option, "-C") == 0 &&
         (take_value(&unit->metadata, value, "metadata=") ||
          take_value(&unit->file_name_suffix, value, "extra-filename="));
}

struct unit parse_unit(const struct string_list *command) {
  struct unit unit = {0};
  for (size_t index = 0; index < command->count; index++) {
    const char *argument = command->items[index];
    const char *next_argument = command->items[index + 1];
    if (next_argument != NULL && take_option(&unit, argument, next_argument)) {
      index++;
    } else if (!take_value(&unit.emitted_kinds, argument, "--emit=")) {
      append_string(&unit.command, argument);
    }
  }
  return unit;
}

struct string_list list_option_values(const struct string_list *command, const char *option) {
  struct string_list values = {0};
  for (size_t index = 0; index + 1 < command->count; index++) {
    if (strcmp(command->items[index], option) == 0) {
      append_string(&values, command->items[index + 1]);
    }
  }
  return values;
}

bool emits_code(const struct unit *unit) {
  return strstr(unit->emitted_kinds, "link") != NULL;
}

bool has_option(const struct unit *unit, const char *option, const char *value) {
  struct string_list values = list_option_values(&unit->command, option);
  for (size_t index = 0; index < values.count; index++) {
    if (strcmp(values.items[index], value) == 0) {
      return true;
    }
  }
  return false;
}

bool has_crate_type(const struct unit *unit, const char *crate_type) {
  return has_option(unit, "--crate-type", crate_type);
}

bool is_downloaded_dependency(const struct string_list *command) {
  const char *package_directory = getenv("CARGO_MANIFEST_DIR");
  // Cargo caps no lints in a package that it reaches by a path, wherever that leads.
  return list_option_values(command, "--cap-lints").count > 0 && package_directory != NULL &&
         is_downloaded_source(package_directory);
}
