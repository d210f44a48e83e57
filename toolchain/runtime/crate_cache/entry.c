#include "entry.h"

#include <err.h>
#include <errno.h>
#include <fcntl.h>
#include <libgen.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#include "../common/cache_links.h"
#include "files.h"

// File names in an entry's directory.
#define LOCK_NAME "lock"
#define UNFINISHED_LABEL "unfinished"

// The stamp file beside an instance holds the digest of its files and inputs, then one input path
// per line.
#define STAMP_SUFFIX ".stamp"

#define LOCK_POLL_INTERVAL_MICROSECONDS 20000

static bool is_lock_holder_suspended(int lock_fd) {
  struct flock lock = {.l_type = F_WRLCK};
  if (fcntl(lock_fd, F_GETLK, &lock) != 0 || lock.l_type == F_UNLCK) {
    return false;
  }
  const char *name_end = strrchr(read_text(format_string("/proc/%d/stat", lock.l_pid)), ')');
  return name_end != NULL && has_prefix(name_end, ") T");
}

char *lock_entry(const struct digest *key) {
  const char *cache_directory = getenv(CRATE_CACHE_VARIABLE);
  char *directory =
      format_string("%s/%s-%s", cache_directory, getenv("CARGO_PKG_NAME"), format_digest(key));
  ensure_directory(cache_directory);
  ensure_directory(directory);
  // Eviction skips an entry with a recent mtime.
  utimensat(AT_FDCWD, directory, NULL, 0);

  int lock_fd = open(join_path(directory, LOCK_NAME), O_RDWR | O_CREAT | O_CLOEXEC, DEFFILEMODE);
  struct flock lock = {.l_type = F_WRLCK};
  while (lock_fd < 0 || fcntl(lock_fd, F_SETLK, &lock) != 0) {
    if (errno != EAGAIN) {
      err(EXIT_FAILURE, "cannot lock a cache entry: path=%s", directory);
    }
    if (is_lock_holder_suspended(lock_fd)) {
      return NULL;
    }
    usleep(LOCK_POLL_INTERVAL_MICROSECONDS);
  }
  return directory;
}

static char *resolve_label(const char *entry_directory, const char *label) {
  char instance_directory[PATH_MAX];
  bool exists = read_cache_link(AT_FDCWD, join_path(entry_directory, label), instance_directory);
  return exists ? strdup(instance_directory) : NULL;
}

static char *get_label_path(const char *instance_directory, const char *label) {
  return join_path(dirname(strdup(instance_directory)), label);
}

static char *get_stamp_path(const char *instance_directory) {
  return format_string("%s" STAMP_SUFFIX, instance_directory);
}

// Covers the instance's own files too, which a power failure can truncate. Their mtimes are left
// out, because `cargo check` sets that of an rmeta file through its link.
static char *compute_stamp(const char *instance_directory, char **input_paths, size_t input_count) {
  struct digest digest = create_digest();
  hash_tree_sizes(&digest, instance_directory);
  for (size_t index = 0; index < input_count; index++) {
    hash_tree_status(&digest, input_paths[index]);
  }
  return format_digest(&digest);
}

char *find_instance(const char *entry_directory, const char *label) {
  char *directory = resolve_label(entry_directory, label);
  if (directory == NULL) {
    return NULL;
  }
  struct string_list lines = split_lines(read_text(get_stamp_path(directory)));
  bool is_valid =
      lines.count > 0 &&
      strcmp(lines.items[0], compute_stamp(directory, lines.items + 1, lines.count - 1)) == 0;
  return is_valid ? directory : NULL;
}

char *start_instance(const char *entry_directory) {
  char *unfinished_directory = resolve_label(entry_directory, UNFINISHED_LABEL);
  if (unfinished_directory != NULL) {
    remove_tree(unfinished_directory);
  }
  char *directory = format_string("%s/%08x%08x", entry_directory, arc4random(), arc4random());
  replace_symlink(directory, get_label_path(directory, UNFINISHED_LABEL));
  ensure_directory(directory);
  return directory;
}

void finish_instance(const char *instance_directory) {
  unlink(get_label_path(instance_directory, UNFINISHED_LABEL));
}

void publish_instance(const char *instance_directory, const char *label,
                      const struct string_list *input_paths) {
  char *stamp = compute_stamp(instance_directory, input_paths->items, input_paths->count);
  write_text(get_stamp_path(instance_directory),
             format_string("%s\n%s", stamp, join_lines(input_paths)));
  replace_symlink(instance_directory, get_label_path(instance_directory, label));
}
