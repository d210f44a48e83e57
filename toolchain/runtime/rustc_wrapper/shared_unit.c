#include "shared_unit.h"

#include <err.h>
#include <fnmatch.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/stat.h>

#include "../crate_cache/entry.h"
#include "../crate_cache/environment.h"
#include "../crate_cache/files.h"
#include "../crate_cache/process.h"
#include "../crate_cache/project_access.h"
#include "../crate_cache/wrappers.h"
#include "code_search.h"
#include "dep_info.h"
#include "outputs.h"
#include "unit_key.h"

// The labels that publish an instance. A check can also use a `CODE_LABEL` instance.
#define CODE_LABEL "code"
#define METADATA_LABEL "metadata"

// The directory in an instance that holds the copy of OUT_DIR named by its spans and dep-info.
#define GENERATED_DIRECTORY_NAME "generated"

// False when the compilation has declared an input that the key does not cover.
static bool has_only_keyed_inputs(const struct unit *unit, const struct dep_info *dep_info,
                                  const char *generated_directory) {
  for (size_t index = 0; index < dep_info->input_paths.count; index++) {
    const char *path = dep_info->input_paths.items[index];
    if (!is_same_or_inside(path, generated_directory) && !is_downloaded_source(path)) {
      return false;
    }
  }
  // For LTO, rustc writes bitcode, in which has_project_path would miss OUT_DIR.
  bool is_bitcode = has_option(unit, "-C", "linker-plugin-lto");
  for (size_t index = 0; index < dep_info->variable_names.count; index++) {
    const char *name = dep_info->variable_names.items[index];
    if (strcmp(name, "OUT_DIR") == 0 ? is_bitcode : is_ignored_variable(name)) {
      return false;
    }
  }
  return true;
}

// True when the crate keeps a path such as OUT_DIR, to use it later.
static bool has_project_path(const char *instance_directory, const char *project_directory) {
  struct string_list names = list_directory(instance_directory);
  for (size_t index = 0; index < names.count; index++) {
    char *path = join_path(instance_directory, names.items[index]);
    if (fnmatch("*.d", path, 0) != 0 && has_text_in_rust_code(path, project_directory)) {
      return true;
    }
  }
  return false;
}

// Makes cargo start the build script through its wrapper.
static void wrap_build_script(const struct unit *unit, const char *instance_directory) {
  char *path = join_path(instance_directory, get_output_name(unit, instance_directory, "link"));
  if (rename(path, join_path(instance_directory, WRAPPED_SCRIPT_NAME)) != 0) {
    err(EXIT_FAILURE, "cannot rename a build script: path=%s", path);
  }
  write_text(path, "#!/usr/bin/env " BUILD_SCRIPT_WRAPPER_NAME "\n");
  chmod(path, S_IRWXU);
}

// A macro sees cargo's own `--out-dir` and OUT_DIR, so the result is right for this project even if
// it depends on them. Returns false when it does.
static bool run_compiler(const struct unit *unit, const struct digest *key, const char *directory) {
  struct string_list command = {0};
  for (size_t index = 0; index < unit->command.count; index++) {
    append_string(&command, unit->command.items[index]);
  }
  struct string_list kinds = split_lines(replace_all(unit->emitted_kinds, ",", "\n"));
  for (size_t index = 0; index < kinds.count; index++) {
    char *name = get_output_name(unit, directory, kinds.items[index]);
    append_string(&command, format_string("--emit=%s=%s/%s", kinds.items[index], directory, name));
  }
  append_string(&command, "--out-dir");
  append_string(&command, unit->output_directory);
  append_string(&command, format_string("-Cmetadata=%s", format_digest(key)));
  append_string(&command, format_string("-Cextra-filename=%s", get_instance_suffix(directory)));
  if (getenv("OUT_DIR") != NULL) {
    append_string(&command, format_string("--remap-path-prefix=%s=%s/" GENERATED_DIRECTORY_NAME,
                                          getenv("OUT_DIR"), directory));
  }
  char *project_directory = find_target_parent(unit->output_directory);
  start_trace(directory, join_path(project_directory, TARGET_DIRECTORY_NAME));
  run_or_exit(command.items, NULL);
  return finish_trace(directory) && !has_project_path(directory, project_directory);
}

// Cargo examines each input in the dep-info, which therefore must not lead into this project.
static void adopt_generated_files(const char *dep_info_path, const char *generated_directory) {
  if (getenv("OUT_DIR") == NULL) {
    return;
  }
  char *text = read_text(dep_info_path);
  char *relocated_text = relocate_inputs(text, getenv("OUT_DIR"), generated_directory);
  if (strcmp(relocated_text, text) != 0) {
    copy_tree(getenv("OUT_DIR"), generated_directory);
    write_text(dep_info_path, relocated_text);
  }
}

static void publish_unit(const struct unit *unit, const char *directory) {
  char *generated_directory = join_path(directory, GENERATED_DIRECTORY_NAME);
  char *dep_info_path = join_path(directory, get_output_name(unit, directory, "dep-info"));
  adopt_generated_files(dep_info_path, generated_directory);
  struct dep_info dep_info = parse_dep_info(read_text(dep_info_path));
  if (has_only_keyed_inputs(unit, &dep_info, generated_directory)) {
    const char *label = emits_code(unit) ? CODE_LABEL : METADATA_LABEL;
    publish_instance(directory, label, &dep_info.input_paths);
  }
}

static void compile_instance(const struct unit *unit, const struct digest *key,
                             const char *directory) {
  // Cargo starts the dependents as soon as rustc announces this file. They can finish first, and
  // would be stale if the link were made again.
  char *metadata_name = get_output_name(unit, directory, "metadata");
  if (strstr(unit->emitted_kinds, "metadata") != NULL) {
    link_output(unit, directory, metadata_name);
  }
  bool is_independent = run_compiler(unit, key, directory);

  // A build script without dependencies compiles no C, so its runs are not worth caching.
  if (has_crate_type(unit, "bin") && list_option_values(&unit->command, "--extern").count > 0) {
    wrap_build_script(unit, directory);
  }
  finish_instance(directory);
  if (is_independent) {
    publish_unit(unit, directory);
  }
  link_outputs(unit, directory, metadata_name);
}

bool build_shared_unit(const struct unit *unit) {
  struct digest key = create_digest();
  char *entry_directory = compute_unit_key(unit, &key) ? lock_entry(&key) : NULL;
  if (entry_directory == NULL) {
    return false;
  }
  char *instance_directory = find_instance(entry_directory, CODE_LABEL);
  if (instance_directory == NULL && !emits_code(unit)) {
    instance_directory = find_instance(entry_directory, METADATA_LABEL);
  }
  if (instance_directory == NULL) {
    compile_instance(unit, &key, start_instance(entry_directory));
  } else {
    link_outputs(unit, instance_directory, "");
  }
  return true;
}
