// The programs that use this directory are short-lived. They free nothing, and exit with a message
// when an operation that should succeed fails.

#pragma once

#include <stdbool.h>
#include <stddef.h>

// Once it has an item, `items` ends with NULL, as an argument vector does.
struct string_list {
  char **items;
  size_t count;
};

void append_string(struct string_list *list, const char *string);
void sort_strings(struct string_list *list);

// Leaves out empty lines.
struct string_list split_lines(const char *text);
char *join_lines(const struct string_list *lines);

__attribute__((format(printf, 1, 2))) char *format_string(const char *format, ...);

// Returns the rest of `string`, or NULL unless it starts with `prefix`.
const char *skip_prefix(const char *string, const char *prefix);
bool has_prefix(const char *string, const char *prefix);

char *replace_all(const char *text, const char *pattern, const char *replacement);
