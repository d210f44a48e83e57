#include "digest.h"

#include <err.h>
#include <fcntl.h>
#include <inttypes.h>
#include <limits.h>
#include <stdlib.h>
#include <string.h>
#include <sys/stat.h>
#include <unistd.h>

#include "files.h"

#define UINT128(high, low) ((unsigned __int128)(high) << 64 | (low))
#define FNV_OFFSET_BASIS UINT128(0x6c62272e07bb0142, 0x62b821756295c58d)
#define FNV_PRIME UINT128(0x1000000, 0x13b)

#define READ_BUFFER_SIZE 65536

struct digest create_digest(void) {
  return (struct digest){FNV_OFFSET_BASIS};
}

char *format_digest(const struct digest *digest) {
  return format_string("%016" PRIx64 "%016" PRIx64, (uint64_t)(digest->state >> 64),
                       (uint64_t)digest->state);
}

static void hash_bytes(struct digest *digest, const void *bytes, size_t byte_count) {
  unsigned __int128 state = digest->state;
  for (size_t index = 0; index < byte_count; index++) {
    state = (state ^ ((const unsigned char *)bytes)[index]) * FNV_PRIME;
  }
  digest->state = state;
}

void hash_string(struct digest *digest, const char *string) {
  hash_bytes(digest, string, strlen(string) + 1);
}

static void hash_file_content(struct digest *digest, const char *path) {
  static char buffer[READ_BUFFER_SIZE];
  int fd = open(path, O_RDONLY | O_CLOEXEC);
  ssize_t byte_count = -1;
  while (fd >= 0 && (byte_count = read(fd, buffer, sizeof buffer)) > 0) {
    hash_bytes(digest, buffer, byte_count);
  }
  if (byte_count < 0) {
    err(EXIT_FAILURE, "cannot read a file: path=%s", path);
  }
  close(fd);
}

static void hash_children(struct digest *digest, const char *directory,
                          void (*hash_child)(struct digest *, const char *)) {
  struct string_list names = list_directory(directory);
  hash_bytes(digest, &names.count, sizeof names.count);
  for (size_t index = 0; index < names.count; index++) {
    hash_string(digest, names.items[index]);
    hash_child(digest, join_path(directory, names.items[index]));
  }
}

void hash_tree(struct digest *digest, const char *path) {
  struct stat status;
  char link_content[PATH_MAX] = "";
  if (lstat(path, &status) != 0) {
    err(EXIT_FAILURE, "cannot read a file: path=%s", path);
  }
  if (S_ISREG(status.st_mode)) {
    hash_bytes(digest, &status.st_size, sizeof status.st_size);
    hash_file_content(digest, path);
  } else if (S_ISDIR(status.st_mode)) {
    hash_children(digest, path, hash_tree);
  } else if (readlink(path, link_content, sizeof link_content - 1) > 0) {
    hash_string(digest, link_content);
  }
}

void hash_tree_sizes(struct digest *digest, const char *path) {
  struct stat status;
  if (lstat(path, &status) != 0 || S_ISDIR(status.st_mode)) {
    hash_children(digest, path, hash_tree_sizes);
  } else {
    hash_bytes(digest, &status.st_size, sizeof status.st_size);
  }
}

void hash_tree_status(struct digest *digest, const char *path) {
  struct stat status;
  if (lstat(path, &status) != 0) {
    hash_string(digest, "missing");
  } else if (S_ISDIR(status.st_mode)) {
    hash_children(digest, path, hash_tree_status);
  } else {
    hash_bytes(digest, &status.st_size, sizeof status.st_size);
    hash_bytes(digest, &status.st_mtim, sizeof status.st_mtim);
  }
}
