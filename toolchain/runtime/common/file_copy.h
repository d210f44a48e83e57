#pragma once

#include <sys/stat.h>

// Copies the content, and the mode and timestamps in `status`. Returns 0 or an errno value.
int copy_open_file(int source_fd, int target_fd, const struct stat *status);
