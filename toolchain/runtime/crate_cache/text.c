#include "text.h"

#include <err.h>
#include <stdarg.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>

void append_string(struct string_list *list, const char *string) {
  list->items = reallocarray(list->items, list->count + 2, sizeof *list->items);
  if (list->items == NULL) {
    err(EXIT_FAILURE, "cannot grow a list: count=%zu", list->count);
  }
  list->items[list->count++] = format_string("%s", string);
  list->items[list->count] = NULL;
}

static int compare_strings(const void *first, const void *second) {
  return strcmp(*(char *const *)first, *(char *const *)second);
}

void sort_strings(struct string_list *list) {
  if (list->count > 0) {
    qsort(list->items, list->count, sizeof *list->items, compare_strings);
  }
}

struct string_list split_lines(const char *text) {
  struct string_list lines = {0};
  char *rest = format_string("%s", text);
  for (char *line; (line = strtok_r(rest, "\n", &rest)) != NULL;) {
    append_string(&lines, line);
  }
  return lines;
}

char *join_lines(const struct string_list *lines) {
  char *result;
  size_t length;
  FILE *stream = open_memstream(&result, &length);
  for (size_t index = 0; index < lines->count; index++) {
    fprintf(stream, "%s\n", lines->items[index]);
  }
  fclose(stream);
  return result;
}

char *format_string(const char *format, ...) {
  char *result;
  va_list arguments;
  va_start(arguments, format);
  if (vasprintf(&result, format, arguments) < 0) {
    err(EXIT_FAILURE, "cannot format a string: format=%s", format);
  }
  va_end(arguments);
  return result;
}

const char *skip_prefix(const char *string, const char *prefix) {
  return has_prefix(string, prefix) ? string + strlen(prefix) : NULL;
}

bool has_prefix(const char *string, const char *prefix) {
  return strncmp(string, prefix, strlen(prefix)) == 0;
}

char *replace_all(const char *text, const char *pattern, const char *replacement) {
  char *result;
  size_t length;
  FILE *stream = open_memstream(&result, &length);
  for (const char *match; (match = strstr(text, pattern)) != NULL; text = match + strlen(pattern)) {
    fprintf(stream, "%.*s%s", (int)(match - text), text, replacement);
  }
  fputs(text, stream);
  fclose(stream);
  return result;
}
