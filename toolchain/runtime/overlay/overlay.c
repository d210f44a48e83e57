#include "overlay.h"

#include <fcntl.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/stat.h>

#define OVERLAY_VARIABLE "PEACRAB_OVERLAY_DIRECTORY"
#define PROJECT_VARIABLE "PEACRAB_OVERLAY_PROJECT"
#define READ_ONLY_VARIABLE "PEACRAB_OVERLAY_READ_ONLY"

// The text entry replaces a file. The tombstone's mtime is when the text entry was last removed.
#define TEXT_SUFFIX ".overlay-text"
#define TOMBSTONE_SUFFIX ".overlay-tombstone"

// Returns false when the result is too long.
static bool concatenate_strings(char result[PATH_MAX], const char *first, const char *second,
                                const char *third) {
  return snprintf(result, PATH_MAX, "%s%s%s", first, second, third) < PATH_MAX;
}

// Writes a path that has a slash and does not depend on `directory_fd`.
static bool qualify_path(int directory_fd, const char *path, char result[PATH_MAX]) {
  if (path[0] == '/') {
    return concatenate_strings(result, "", "", path);
  }
  if (directory_fd == AT_FDCWD) {
    return concatenate_strings(result, ".", "/", path);
  }
  return snprintf(result, PATH_MAX, "/proc/self/fd/%d/%s", directory_fd, path) < PATH_MAX;
}

// Resolves every component of `path` but the last.
static bool resolve_name(int directory_fd, const char *path, char result[PATH_MAX]) {
  char parent[PATH_MAX];
  if (!qualify_path(directory_fd, path, parent)) {
    return false;
  }
  for (size_t length = strlen(parent); length > 2 && parent[length - 1] == '/'; length--) {
    parent[length - 1] = '\0';
  }
  char *separator = strrchr(parent, '/');
  *separator = '\0';
  char canonical_parent[PATH_MAX];
  return realpath(parent, canonical_parent) != NULL &&
         concatenate_strings(result, canonical_parent, "/", separator + 1);
}

static bool resolve_file(int directory_fd, const char *path, char result[PATH_MAX]) {
  char qualified_path[PATH_MAX];
  if (qualify_path(directory_fd, path, qualified_path) &&
      realpath(qualified_path, result) != NULL) {
    return true;
  }
  return resolve_name(directory_fd, path, result);
}

static bool is_in_project(const char *canonical_path) {
  const char *project_directory = getenv(PROJECT_VARIABLE);
  if (project_directory == NULL) {
    return false;
  }
  size_t length = strlen(project_directory);
  return strncmp(canonical_path, project_directory, length) == 0 && canonical_path[length] == '/';
}

static bool is_read_only_path(const char *canonical_path) {
  return getenv(READ_ONLY_VARIABLE) != NULL && is_in_project(canonical_path);
}

static bool find_entry(const char *canonical_path, const char *suffix, char entry_path[PATH_MAX],
                       struct stat *status) {
  const char *overlay_directory = getenv(OVERLAY_VARIABLE);
  return overlay_directory != NULL &&
         concatenate_strings(entry_path, overlay_directory, canonical_path, suffix) &&
         NEXT(fstatat)(AT_FDCWD, entry_path, status, 0) == 0;
}

void look_up_file(int directory_fd, const char *path, struct overlay_lookup *lookup) {
  struct stat status;
  lookup->path = path;
  lookup->is_read_only = false;
  if (!resolve_file(directory_fd, path, lookup->canonical_path)) {
    lookup->canonical_path[0] = '\0';
  } else if (find_entry(lookup->canonical_path, TEXT_SUFFIX, lookup->text_path, &status)) {
    lookup->path = lookup->text_path;
  } else {
    lookup->is_read_only = is_read_only_path(lookup->canonical_path);
  }
}

bool is_read_only_name(int directory_fd, const char *path) {
  char canonical_path[PATH_MAX];
  return resolve_name(directory_fd, path, canonical_path) && is_read_only_path(canonical_path);
}

static struct timespec get_later_time(struct timespec first, struct timespec second) {
  if (first.tv_sec != second.tv_sec) {
    return first.tv_sec > second.tv_sec ? first : second;
  }
  return first.tv_nsec > second.tv_nsec ? first : second;
}

struct timespec get_reported_mtime(const char *canonical_path, struct timespec mtime,
                                   struct timespec ctime) {
  // A rename changes only the ctime.
  struct timespec result = is_in_project(canonical_path) ? get_later_time(mtime, ctime) : mtime;
  char tombstone_path[PATH_MAX];
  struct stat tombstone;
  if (find_entry(canonical_path, TOMBSTONE_SUFFIX, tombstone_path, &tombstone)) {
    result = get_later_time(result, tombstone.st_mtim);
  }
  return result;
}
