#pragma once

#include "text.h"

char *join_path(const char *directory, const char *name);

// Resolves symlinks. False when either path is missing.
bool is_same_or_inside(const char *path, const char *directory);

// True inside a registry or Git package that cargo has downloaded.
bool is_downloaded_source(const char *path);

// Returns the sorted names, and none for a missing directory.
struct string_list list_directory(const char *directory);

// Returns an empty string for a file that cannot be read.
char *read_text(const char *path);
void write_text(const char *path, const char *text);

// Rewrites the text files and the symlinks in a tree. Binary files stay as they are.
void replace_in_tree(const char *path, const char *pattern, const char *replacement);

void ensure_directory(const char *directory);
void replace_symlink(const char *target_path, const char *link_path);

// Keeps the modes and mtimes of files. An existing directory is merged into.
void copy_tree(const char *source_path, const char *target_path);
void remove_tree(const char *path);
