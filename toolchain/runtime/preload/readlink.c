// Programs find their own files through /proc/self/exe, so it must not name the loader.

#include <fcntl.h>
#include <string.h>
#include <sys/param.h>
#include <unistd.h>

#include "interpose.h"
#include "path_mapping.h"

INTERPOSE ssize_t readlinkat(int directory_fd, const char *path, char *buffer, size_t size) {
  if (!is_self_executable_link(path)) {
    return REAL(readlinkat)(directory_fd, MAP_PATH(path), buffer, size);
  }
  size_t length = strnlen(get_program_path(), size);
  memcpy(buffer, get_program_path(), length);
  return length;
}

INTERPOSE ssize_t readlink(const char *path, char *buffer, size_t size) {
  return readlinkat(AT_FDCWD, path, buffer, size);
}

// What _FORTIFY_SOURCE compiles readlink into.
INTERPOSE ssize_t __readlink_chk(const char *path, char *buffer, size_t size, size_t buffer_size) {
  return readlink(path, buffer, MIN(size, buffer_size));
}
