#include "project_settings.h"

#include <fnmatch.h>
#include <stdlib.h>
#include <string.h>

#include "../crate_cache/files.h"
#include "../crate_cache/wrappers.h"

// White space, quotes and the bytes of a byte order mark.
#define INSIGNIFICANT_CHARACTERS " \t\r\"'\xEF\xBB\xBF"

// Also removes a comment.
static char *compact_line(const char *line) {
  char *result = strdup(line);
  size_t length = 0;
  for (; *line != '\0' && *line != '#'; line++) {
    if (strchr(INSIGNIFICANT_CHARACTERS, *line) == NULL) {
      result[length++] = *line;
    }
  }
  result[length] = '\0';
  return result;
}

static bool matches_pattern(const char *statement, const char *pattern) {
  return fnmatch(pattern, statement, 0) == 0;
}

// `statement` is a line with its table's name in front, such as `profile.dev.debug=true`.
static void scan_statement(struct project_settings *settings, const char *statement) {
  // Cargo itself gives the setting of a package or of another profile precedence over the default.
  bool is_debug_level = matches_pattern(statement, "profile.dev.debug=*") ||
                        matches_pattern(statement, "profile.dev={*") ||
                        matches_pattern(statement, "profile={*");
  // The rustc wrapper could not tell such a setting from the default, and would drop it.
  bool equals_default = matches_pattern(statement, "profile.dev.*" DEFAULT_DEBUG_LEVEL "*") ||
                        matches_pattern(statement, "profile.test[.=]*" DEFAULT_DEBUG_LEVEL "*");
  // An included configuration file can set anything.
  bool is_include = matches_pattern(statement, "include[=.]*");
  settings->has_debug_level |= is_debug_level || equals_default || is_include;
  settings->has_rustc_wrapper |= matches_pattern(statement, "*rustc-wrapper=*") || is_include;
}

static void scan_file(struct project_settings *settings, const char *directory, const char *name) {
  struct string_list lines = split_lines(read_text(join_path(directory, name)));
  const char *table_prefix = "";
  for (size_t index = 0; index < lines.count; index++) {
    char *line = compact_line(lines.items[index]);
    if (line[0] == '[') {
      const char *table_name = line + strspn(line, "[");
      table_prefix = format_string("%.*s.", (int)strcspn(table_name, "]"), table_name);
    } else {
      scan_statement(settings, format_string("%s%s", table_prefix, line));
    }
  }
}

static void scan_configuration(struct project_settings *settings, const char *directory) {
  scan_file(settings, directory, "config.toml");
  scan_file(settings, directory, "config");
}

static void scan_ancestors(struct project_settings *settings, const char *path) {
  char *directory = realpath(path, NULL);
  while (directory != NULL) {
    scan_file(settings, directory, "Cargo.toml");
    scan_configuration(settings, join_path(directory, ".cargo"));
    char *separator = strrchr(directory, '/');
    directory = separator == NULL ? NULL : strndup(directory, separator - directory);
  }
}

struct project_settings scan_project_settings(char *const arguments[]) {
  struct project_settings settings = {0};
  scan_ancestors(&settings, ".");
  for (char *const *argument = arguments; *argument != NULL; argument++) {
    if (strcmp(*argument, "--manifest-path") == 0 && argument[1] != NULL) {
      scan_ancestors(&settings, argument[1]);
    } else if (has_prefix(*argument, "--manifest-path=")) {
      scan_ancestors(&settings, skip_prefix(*argument, "--manifest-path="));
    }
  }
  if (getenv("CARGO_HOME") != NULL) {
    scan_configuration(&settings, getenv("CARGO_HOME"));
  }
  return settings;
}
