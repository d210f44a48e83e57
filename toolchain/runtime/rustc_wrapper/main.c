// Cargo starts every rustc through this program. See docs/crate-cache.md.

#include <err.h>
#include <stdlib.h>
#include <string.h>

#include "../common/cache_links.h"
#include "../crate_cache/process.h"
#include "../crate_cache/wrappers.h"
#include "shared_unit.h"

static struct string_list remove_default_debuginfo(const struct string_list *command) {
  struct string_list result = {0};
  for (size_t index = 0; index < command->count; index++) {
    const char *next_argument = command->items[index + 1];
    if (next_argument != NULL && strcmp(next_argument, "debuginfo=" DEFAULT_DEBUG_LEVEL) == 0) {
      index++;
    } else {
      append_string(&result, command->items[index]);
    }
  }
  return result;
}

// A build script or a macro is otherwise linked with 4 MB of the standard library's debuginfo.
static void strip_unrequested_debuginfo(struct string_list *command) {
  for (size_t index = 0; index < command->count; index++) {
    const char *argument = command->items[index];
    if (strstr(argument, "debuginfo=") != NULL || strstr(argument, "strip=") != NULL) {
      return;
    }
  }
  append_string(command, "-Cstrip=debuginfo");
}

int main(int argc, char **argv) {
  if (argc < 2) {
    errx(EXIT_FAILURE, "usage: " RUSTC_WRAPPER_NAME " RUSTC [ARGUMENT...]");
  }
  struct string_list command = {argv + 1, argc - 1};
  if (getenv(CRATE_CACHE_VARIABLE) == NULL || !is_downloaded_dependency(&command)) {
    replace_process(command.items);
  }
  if (getenv(DEFAULT_PROFILE_VARIABLE) != NULL) {
    command = remove_default_debuginfo(&command);
    strip_unrequested_debuginfo(&command);
  }
  struct unit unit = parse_unit(&command);
  if (!build_shared_unit(&unit)) {
    replace_process(command.items);
  }
  return EXIT_SUCCESS;
}
