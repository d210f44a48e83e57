// Cargo starts the build scripts of shared crates through this program, which shares the runs that
// compile a native library. See docs/crate-cache.md.

#include <err.h>
#include <libgen.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

#include "../common/cache_links.h"
#include "../crate_cache/entry.h"
#include "../crate_cache/environment.h"
#include "../crate_cache/files.h"
#include "../crate_cache/process.h"
#include "../crate_cache/project_access.h"
#include "../crate_cache/wrappers.h"

#define RUN_LABEL "run"

// File names in an instance: the script's stdout and a copy of OUT_DIR, with a placeholder for that
// path.
#define STDOUT_NAME "stdout"
#define GENERATED_DIRECTORY_NAME "generated"
#define OUT_DIR_PLACEHOLDER "${PEACRAB_OUT_DIR}"

struct directives {
  struct string_list input_paths;
  bool links_static_library;
  // True when the script names an input or a library directory that the key does not cover.
  bool has_outside_input;
};

// Returns the value of a `cargo:NAME=VALUE` or `cargo::NAME=VALUE` line, or NULL.
static const char *match_directive(const char *line, const char *name) {
  const char *prefix = has_prefix(line, "cargo::") ? "cargo::" : "cargo:";
  return skip_prefix(line, format_string("%s%s=", prefix, name));
}

static void read_directive(struct directives *directives, const char *line) {
  const char *value;
  if ((value = match_directive(line, "rustc-link-lib")) != NULL) {
    directives->links_static_library |= has_prefix(value, "static");
  } else if ((value = match_directive(line, "rustc-link-search")) != NULL) {
    directives->has_outside_input |= strstr(value, OUT_DIR_PLACEHOLDER) == NULL;
  } else if ((value = match_directive(line, "rerun-if-env-changed")) != NULL) {
    directives->has_outside_input |= is_ignored_variable(value) && strcmp(value, "OUT_DIR") != 0;
  } else if ((value = match_directive(line, "rerun-if-changed")) != NULL) {
    directives->has_outside_input |= !is_downloaded_source(value);
    append_string(&directives->input_paths, value);
  }
  directives->has_outside_input |= mentions_project(line);
}

static struct directives parse_directives(const char *output) {
  struct directives directives = {0};
  struct string_list lines = split_lines(output);
  for (size_t index = 0; index < lines.count; index++) {
    read_directive(&directives, lines.items[index]);
  }
  return directives;
}

static void record_run(char *const command[], const char *entry_directory,
                       const char *output_directory) {
  char *instance_directory = start_instance(entry_directory);
  char *stdout_path = join_path(instance_directory, STDOUT_NAME);
  start_trace(instance_directory, output_directory);
  run_or_exit(command, stdout_path);
  bool is_independent = finish_trace(instance_directory);

  char *output = replace_all(read_text(stdout_path), output_directory, OUT_DIR_PLACEHOLDER);
  struct directives directives = parse_directives(output);
  if (!is_independent || !directives.links_static_library || directives.has_outside_input) {
    return;
  }
  write_text(stdout_path, output);
  char *generated_directory = join_path(instance_directory, GENERATED_DIRECTORY_NAME);
  copy_tree(output_directory, generated_directory);
  replace_in_tree(generated_directory, output_directory, OUT_DIR_PLACEHOLDER);
  finish_instance(instance_directory);
  publish_instance(instance_directory, RUN_LABEL, &directives.input_paths);
}

static void replay_run(const char *instance_directory, const char *output_directory) {
  copy_tree(join_path(instance_directory, GENERATED_DIRECTORY_NAME), output_directory);
  replace_in_tree(output_directory, OUT_DIR_PLACEHOLDER, output_directory);
  char *output = read_text(join_path(instance_directory, STDOUT_NAME));
  fputs(replace_all(output, OUT_DIR_PLACEHOLDER, output_directory), stdout);
}

// A script that runs again can read what it left in OUT_DIR, so only a first run is shared.
static bool is_first_run(const char *output_directory) {
  return output_directory != NULL && list_directory(output_directory).count == 0;
}

int main(int argc, char **argv) {
  char *stub_path = argc == 2 ? realpath(argv[1], NULL) : NULL;
  if (stub_path == NULL) {
    errx(EXIT_FAILURE, "usage: " BUILD_SCRIPT_WRAPPER_NAME " STUB_PATH");
  }
  char *command[] = {join_path(dirname(stub_path), WRAPPED_SCRIPT_NAME), NULL};
  const char *output_directory = getenv("OUT_DIR");

  struct digest key = create_digest();
  hash_string(&key, command[0]);
  bool is_sharable = getenv(CRATE_CACHE_VARIABLE) != NULL && is_first_run(output_directory) &&
                     find_target_parent(output_directory) != NULL && hash_environment(&key);
  char *entry_directory = is_sharable ? lock_entry(&key) : NULL;
  if (entry_directory == NULL) {
    replace_process(command);
  }
  char *instance_directory = find_instance(entry_directory, RUN_LABEL);
  if (instance_directory == NULL) {
    record_run(command, entry_directory, output_directory);
  } else {
    replay_run(instance_directory, output_directory);
  }
  return EXIT_SUCCESS;
}
