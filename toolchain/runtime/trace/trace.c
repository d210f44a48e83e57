#include "trace.h"

#include <errno.h>
#include <fcntl.h>
#include <limits.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

// Removes `.` and `..` without asking the kernel, since the file need not exist.
static void resolve_path(const char *path, char result[PATH_MAX]) {
  if (path[0] == '/' || getcwd(result, PATH_MAX) == NULL) {
    result[0] = '\0';
  }
  while (*path != '\0') {
    int name_length = strcspn(path, "/");
    char *last_separator = strrchr(result, '/');
    if (name_length == 2 && strncmp(path, "..", 2) == 0) {
      *(last_separator == NULL ? result : last_separator) = '\0';
    } else if (name_length > 1 || (name_length == 1 && path[0] != '.')) {
      size_t length = strlen(result);
      snprintf(result + length, PATH_MAX - length, "/%.*s", name_length, path);
    }
    path += name_length + strspn(path + name_length, "/");
  }
}

// False when either is NULL.
static bool is_path_prefix(const char *directory, const char *path) {
  if (directory == NULL || path == NULL) {
    return false;
  }
  size_t length = strlen(directory);
  return strncmp(path, directory, length) == 0 && (path[length] == '/' || path[length] == '\0');
}

static bool is_project_path(const char *path) {
  const char *allowed_directory = getenv(ALLOWED_DIRECTORY_VARIABLE);
  return (is_path_prefix(getenv(WORKSPACE_VARIABLE), path) ||
          is_path_prefix(getenv(TRACED_DIRECTORY_VARIABLE), path)) &&
         !is_path_prefix(allowed_directory, path);
}

// `mkdir -p` examines each parent of its output, and a shell the directories in its variables.
static bool is_known_directory(const char *path) {
  return is_path_prefix(path, getenv(ALLOWED_DIRECTORY_VARIABLE)) ||
         is_path_prefix(path, getenv("PWD")) || is_path_prefix(path, getenv("OLDPWD"));
}

const char *trace_path(int directory_fd, const char *path, enum access_kind kind) {
  // Any other `directory_fd` was traced when it was opened.
  if (path == NULL || (path[0] != '/' && directory_fd != AT_FDCWD)) {
    return path;
  }
  int original_errno = errno;
  char resolved_path[PATH_MAX];
  resolve_path(path, resolved_path);
  bool is_harmless = kind == STATUS_ACCESS && is_known_directory(resolved_path);
  const char *marker_path = getenv(MARKER_VARIABLE);
  if (marker_path != NULL && is_project_path(resolved_path) && !is_harmless) {
    unlink(marker_path);
  }
  errno = original_errno;
  return path;
}
