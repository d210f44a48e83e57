#include <errno.h>
#include <stddef.h>
#include <string.h>
#include <sys/socket.h>
#include <sys/un.h>

#include "interpose.h"
#include "path_mapping.h"

// With _GNU_SOURCE, glibc declares an address parameter as a union of all address pointer types.
typedef int address_function(int fd, __CONST_SOCKADDR_ARG address, socklen_t length);

static bool is_unix_socket_path(const struct sockaddr *address, socklen_t length) {
  bool has_path =
      length > offsetof(struct sockaddr_un, sun_path) && length <= sizeof(struct sockaddr_un);
  return address != NULL && has_path && address->sa_family == AF_UNIX;
}

static int call_with_mapped_address(address_function *function, int fd,
                                    const struct sockaddr *address, socklen_t length) {
  if (!is_unix_socket_path(address, length)) {
    return function(fd, address, length);
  }
  struct sockaddr_un unix_address = {0};
  memcpy(&unix_address, address, length);
  // sun_path need not end with a null byte.
  char path[sizeof unix_address.sun_path + 1] = "";
  memcpy(path, unix_address.sun_path, sizeof unix_address.sun_path);
  if (!is_mapped_path(path)) {
    return function(fd, address, length);
  }

  const char *mapped_path = MAP_PATH(path);
  if (strlen(mapped_path) >= sizeof unix_address.sun_path) {
    return fail_with_errno(ENAMETOOLONG);
  }
  strcpy(unix_address.sun_path, mapped_path);
  return function(fd, &unix_address, sizeof unix_address);
}

INTERPOSE int bind(int fd, __CONST_SOCKADDR_ARG address, socklen_t length) {
  return call_with_mapped_address(REAL(bind), fd, address.__sockaddr__, length);
}

INTERPOSE int connect(int fd, __CONST_SOCKADDR_ARG address, socklen_t length) {
  return call_with_mapped_address(REAL(connect), fd, address.__sockaddr__, length);
}

// Android's seccomp filter allows accept4 but not accept.
INTERPOSE int accept(int fd, __SOCKADDR_ARG address, socklen_t *length) {
  return accept4(fd, address, length, 0);
}
