#include "files.h"

#include <dirent.h>
#include <err.h>
#include <errno.h>
#include <fcntl.h>
#include <limits.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/stat.h>
#include <unistd.h>

#include "../common/file_copy.h"

char *join_path(const char *directory, const char *name) {
  return format_string("%s/%s", directory, name);
}

bool is_same_or_inside(const char *path, const char *directory) {
  char *canonical_path = realpath(path, NULL);
  char *canonical_directory = realpath(directory, NULL);
  return canonical_path != NULL && canonical_directory != NULL &&
         has_prefix(join_path(canonical_path, ""), join_path(canonical_directory, ""));
}

bool is_downloaded_source(const char *path) {
  const char *cargo_home = getenv("CARGO_HOME");
  return cargo_home != NULL && (is_same_or_inside(path, join_path(cargo_home, "registry/src")) ||
                                is_same_or_inside(path, join_path(cargo_home, "git/checkouts")));
}

struct string_list list_directory(const char *directory) {
  struct string_list names = {0};
  DIR *stream = opendir(directory);
  if (stream == NULL) {
    return names;
  }
  for (struct dirent *entry; (entry = readdir(stream)) != NULL;) {
    if (strcmp(entry->d_name, ".") != 0 && strcmp(entry->d_name, "..") != 0) {
      append_string(&names, entry->d_name);
    }
  }
  closedir(stream);
  sort_strings(&names);
  return names;
}

char *read_text(const char *path) {
  FILE *file = fopen(path, "re");
  if (file == NULL) {
    return "";
  }
  char *text = NULL;
  size_t capacity = 0;
  ssize_t length = getdelim(&text, &capacity, '\0', file);
  fclose(file);
  return length < 0 ? "" : text;
}

void write_text(const char *path, const char *text) {
  FILE *file = fopen(path, "we");
  if (file == NULL || fputs(text, file) == EOF || fclose(file) != 0) {
    err(EXIT_FAILURE, "cannot write a file: path=%s", path);
  }
}

void replace_in_tree(const char *path, const char *pattern, const char *replacement) {
  struct stat status;
  char link_content[PATH_MAX] = "";
  if (readlink(path, link_content, sizeof link_content - 1) > 0) {
    replace_symlink(replace_all(link_content, pattern, replacement), path);
  } else if (stat(path, &status) == 0 && S_ISREG(status.st_mode)) {
    // Reading ends at the first NUL byte.
    const char *text = read_text(path);
    if (strlen(text) == (size_t)status.st_size && strstr(text, pattern) != NULL) {
      chmod(path, status.st_mode | S_IWUSR);
      write_text(path, replace_all(text, pattern, replacement));
    }
  } else {
    struct string_list names = list_directory(path);
    for (size_t index = 0; index < names.count; index++) {
      replace_in_tree(join_path(path, names.items[index]), pattern, replacement);
    }
  }
}

void ensure_directory(const char *directory) {
  if (mkdir(directory, ACCESSPERMS) != 0 && errno != EEXIST) {
    err(EXIT_FAILURE, "cannot create a directory: path=%s", directory);
  }
}

void replace_symlink(const char *target_path, const char *link_path) {
  char *temporary_path = format_string("%s.%08x", link_path, arc4random());
  if (symlink(target_path, temporary_path) != 0 || rename(temporary_path, link_path) != 0) {
    err(EXIT_FAILURE, "cannot create a symlink: path=%s", link_path);
  }
}

static void copy_file(const char *source_path, const char *target_path, const struct stat *status) {
  unlink(target_path);
  int source_fd = open(source_path, O_RDONLY | O_CLOEXEC);
  int target_fd = open(target_path, O_WRONLY | O_CREAT | O_EXCL | O_CLOEXEC, S_IWUSR);
  if (source_fd < 0 || target_fd < 0 || copy_open_file(source_fd, target_fd, status) != 0) {
    err(EXIT_FAILURE, "cannot copy a file: source=%s, target=%s", source_path, target_path);
  }
  close(source_fd);
  close(target_fd);
}

void copy_tree(const char *source_path, const char *target_path) {
  struct stat status;
  char link_content[PATH_MAX] = "";
  if (lstat(source_path, &status) != 0) {
    err(EXIT_FAILURE, "cannot copy a file: source=%s", source_path);
  }
  if (S_ISREG(status.st_mode)) {
    copy_file(source_path, target_path, &status);
  } else if (S_ISDIR(status.st_mode)) {
    ensure_directory(target_path);
    struct string_list names = list_directory(source_path);
    for (size_t index = 0; index < names.count; index++) {
      const char *name = names.items[index];
      copy_tree(join_path(source_path, name), join_path(target_path, name));
    }
  } else if (readlink(source_path, link_content, sizeof link_content - 1) > 0) {
    replace_symlink(link_content, target_path);
  }
}

void remove_tree(const char *path) {
  if (unlink(path) == 0 || errno != EISDIR) {
    return;
  }
  struct string_list names = list_directory(path);
  for (size_t index = 0; index < names.count; index++) {
    remove_tree(join_path(path, names.items[index]));
  }
  rmdir(path);
}
