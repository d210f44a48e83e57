#include "interpose.h"

#include <dlfcn.h>
#include <errno.h>
#include <stddef.h>

void *find_real_function(void *_Atomic *cached_address, const char *name) {
  if (*cached_address == NULL) {
    *cached_address = dlsym(RTLD_NEXT, name);
  }
  return *cached_address;
}

int fail_with_errno(int error) {
  errno = error;
  return -1;
}
