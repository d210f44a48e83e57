#include "project_access.h"

#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#include "../trace/trace.h"
#include "files.h"

#define MARKER_NAME "trace-marker"

char *find_target_parent(const char *output_directory) {
  char *directory = strdup(output_directory);
  for (char *separator; (separator = strrchr(directory, '/')) != NULL;) {
    *separator = '\0';
    if (strcmp(separator + 1, TARGET_DIRECTORY_NAME) == 0) {
      return directory;
    }
  }
  return NULL;
}

void start_trace(const char *instance_directory, const char *allowed_directory) {
  char *marker_path = join_path(instance_directory, MARKER_NAME);
  write_text(marker_path, "");
  setenv(MARKER_VARIABLE, marker_path, true);
  setenv(TRACED_DIRECTORY_VARIABLE, find_target_parent(allowed_directory), true);
  setenv(ALLOWED_DIRECTORY_VARIABLE, allowed_directory, true);
  const char *libraries = getenv("LD_PRELOAD");
  setenv("LD_PRELOAD", format_string(TRACE_LIBRARY_NAME " %s", libraries == NULL ? "" : libraries),
         true);
}

bool finish_trace(const char *instance_directory) {
  return unlink(join_path(instance_directory, MARKER_NAME)) == 0;
}
