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
#include "../crate_cache/wrappers.h"
#include "dep_info.h"
#include "unit_key.h"

// An instance with code also serves a check.
#define CODE_LABEL "code"
#define METADATA_LABEL "metadata"

// In an instance: the copy of OUT_DIR that it was compiled from.
#define GENERATED_DIRECTORY_NAME "generated"

// Every output file has it in its name.
static char *get_instance_suffix(const char *instance_directory) {
  return format_string("-%s", basename(instance_directory));
}

static char *format_output_name(const char *instance_directory, const char *prefix,
                                const char *extension) {
  return format_string("%s%s%s%s", prefix, getenv("CARGO_CRATE_NAME"),
                       get_instance_suffix(instance_directory), extension);
}

static void link_output(const struct unit *unit, const char *instance_directory, const char *name) {
  char *source_path = join_path(instance_directory, name);
  char *expected_name =
      replace_all(name, get_instance_suffix(instance_directory), unit->file_name_suffix);
  char *expected_path = join_path(unit->output_directory, expected_name);
  if (fnmatch("*.d", name, 0) == 0) {
    // A rustc without this wrapper replaces its other outputs, but would write through this link.
    write_text(expected_path, read_text(source_path));
    return;
  }
  replace_symlink(source_path, expected_path);
  // rustc looks for an indirect dependency under the name that it was compiled with.
  replace_symlink(source_path, join_path(unit->output_directory, name));
}

static void link_outputs(const struct unit *unit, const char *instance_directory,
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

// False when the compilation has read something that the key does not cover.
static bool is_publishable(const struct dep_info *dep_info, const char *generated_directory) {
  bool reads_generated_file = false;
  for (size_t index = 0; index < dep_info->input_paths.count; index++) {
    const char *path = dep_info->input_paths.items[index];
    if (has_prefix(path, generated_directory)) {
      reads_generated_file = true;
    } else if (!is_downloaded_source(path)) {
      return false;
    }
  }
  for (size_t index = 0; index < dep_info->variable_names.count; index++) {
    const char *name = dep_info->variable_names.items[index];
    // A crate that takes OUT_DIR and includes nothing from it keeps the path, to write there later.
    bool is_include_path = reads_generated_file && strcmp(name, "OUT_DIR") == 0;
    if (is_ignored_variable(name) && !is_include_path) {
      return false;
    }
  }
  return true;
}

// Makes cargo start the build script through its wrapper.
static void wrap_build_script(const char *instance_directory) {
  char *path = join_path(instance_directory, format_output_name(instance_directory, "", ""));
  if (rename(path, join_path(instance_directory, WRAPPED_SCRIPT_NAME)) != 0) {
    err(EXIT_FAILURE, "cannot rename a build script: path=%s", path);
  }
  write_text(path, "#!/usr/bin/env " BUILD_SCRIPT_WRAPPER_NAME "\n");
  chmod(path, S_IRWXU);
}

static void run_compiler(const struct unit *unit, const struct digest *key,
                         const char *instance_directory) {
  struct string_list command = {0};
  for (size_t index = 0; index < unit->command.count; index++) {
    append_string(&command, unit->command.items[index]);
  }
  append_string(&command, format_string("--emit=%s", unit->emitted_kinds));
  append_string(&command, format_string("--out-dir=%s", instance_directory));
  append_string(&command, format_string("-Cmetadata=%s", format_digest(key)));
  append_string(&command,
                format_string("-Cextra-filename=%s", get_instance_suffix(instance_directory)));
  run_or_exit(command.items, NULL);
}

static void complete_instance(const struct unit *unit, const char *directory) {
  char *generated_directory = join_path(directory, GENERATED_DIRECTORY_NAME);
  char *dep_info_text = read_text(join_path(directory, format_output_name(directory, "", ".d")));
  if (strstr(dep_info_text, join_path(basename(directory), GENERATED_DIRECTORY_NAME)) == NULL) {
    remove_tree(generated_directory);
  }
  finish_instance(directory);
  struct dep_info dep_info = parse_dep_info(dep_info_text);
  if (is_publishable(&dep_info, generated_directory)) {
    const char *label = emits_code(unit) ? CODE_LABEL : METADATA_LABEL;
    publish_instance(directory, label, &dep_info.input_paths);
  }
}

static void compile_instance(const struct unit *unit, const struct digest *key,
                             const char *directory) {
  // The crate can keep this path, which therefore must not lead into the current project.
  char *generated_directory = join_path(directory, GENERATED_DIRECTORY_NAME);
  if (getenv("OUT_DIR") != NULL) {
    copy_tree(getenv("OUT_DIR"), generated_directory);
    setenv("OUT_DIR", generated_directory, true);
  }
  // Cargo starts the dependents as soon as rustc announces this file. They can finish first, and
  // would be stale if the link were made again.
  char *metadata_name = format_output_name(directory, "lib", ".rmeta");
  if (strstr(unit->emitted_kinds, "metadata") != NULL) {
    link_output(unit, directory, metadata_name);
  }
  run_compiler(unit, key, directory);

  // A script without dependencies is quick: it compiles no C.
  if (has_crate_type(unit, "bin") && list_option_values(&unit->command, "--extern").count > 0) {
    wrap_build_script(directory);
  }
  complete_instance(unit, directory);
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
