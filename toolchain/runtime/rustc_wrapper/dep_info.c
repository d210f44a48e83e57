#include "dep_info.h"

#include <string.h>

struct dep_info parse_dep_info(const char *text) {
  struct dep_info dep_info = {0};
  struct string_list lines = split_lines(text);
  for (size_t index = 0; index < lines.count; index++) {
    const char *line = lines.items[index];
    const char *assignment = skip_prefix(line, "# env-dep:");
    size_t last_index = strlen(line) - 1;
    if (assignment != NULL) {
      append_string(&dep_info.variable_names, strndup(assignment, strcspn(assignment, "=")));
    } else if (line[last_index] == ':') {
      // Each input has a rule of its own, without prerequisites.
      append_string(&dep_info.input_paths, replace_all(strndup(line, last_index), "\\ ", " "));
    }
  }
  return dep_info;
}

static char *format_input_prefix(const char *directory) {
  return format_string("%s/", replace_all(directory, " ", "\\ "));
}

char *relocate_inputs(const char *text, const char *old_directory, const char *new_directory) {
  return replace_all(text, format_input_prefix(old_directory), format_input_prefix(new_directory));
}
