// Cargo starts every rustc through this program. See docs/crate-cache.md.

#include <err.h>
#include <fnmatch.h>
#include <stdlib.h>
#include <string.h>

#include "../common/cache_links.h"
#include "../crate_cache/process.h"
#include "../crate_cache/wrappers.h"
#include "shared_unit.h"

// The other profiles have directories of their own, and the debug level that the project gave them.
static bool has_default_profile(const struct string_list *command) {
  const char *directory = parse_unit(command).output_directory;
  return getenv(DEFAULT_PROFILE_VARIABLE) != NULL && directory != NULL &&
         (fnmatch("*/debug/deps", directory, 0) == 0 ||
          fnmatch("*/debug/build/*", directory, 0) == 0);
}

// Cargo's own option comes first. A second one is from RUSTFLAGS, and stays in the command.
static struct string_list remove_default_debuginfo(const struct string_list *command) {
  struct string_list result = {0};
  bool is_removed = false;
  for (size_t index = 0; index < command->count; index++) {
    const char *next_argument = command->items[index + 1];
    if (!is_removed && next_argument != NULL &&
        strcmp(next_argument, "debuginfo=" DEFAULT_DEBUG_LEVEL) == 0) {
      is_removed = true;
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
  if (has_default_profile(&command)) {
    command = remove_default_debuginfo(&command);
    strip_unrequested_debuginfo(&command);
  }
  struct unit unit = parse_unit(&command);
  if (!build_shared_unit(&unit)) {
    replace_process(command.items);
  }
  return EXIT_SUCCESS;
}
