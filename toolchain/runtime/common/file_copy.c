#include "file_copy.h"

#include <errno.h>
#include <stddef.h>
#include <sys/sendfile.h>

int copy_open_file(int source_fd, int target_fd, const struct stat *status) {
  ssize_t byte_count;
  do {
    byte_count = sendfile(target_fd, source_fd, NULL, status->st_size);
  } while (byte_count > 0);

  const struct timespec times[] = {status->st_atim, status->st_mtim};
  if (byte_count < 0 || fchmod(target_fd, status->st_mode) != 0 ||
      futimens(target_fd, times) != 0) {
    return errno;
  }
  return 0;
}
