// 128-bit FNV-1a. It need not resist an attacker: code that a build runs can write to the cache.

#pragma once

struct digest {
  unsigned __int128 state;
};

struct digest create_digest(void);
char *format_digest(const struct digest *digest);

void hash_string(struct digest *digest, const char *string);

// Hashes the content of a file, or the names and contents in a directory.
void hash_tree(struct digest *digest, const char *path);

// Hashes the size of a file, or the names and sizes in a directory.
void hash_tree_sizes(struct digest *digest, const char *path);

// Hashes the size and mtime of a file, or those of the files in a directory.
void hash_tree_status(struct digest *digest, const char *path);
