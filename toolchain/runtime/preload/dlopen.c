#include <dlfcn.h>

#include "interpose.h"
#include "path_mapping.h"

// Not inlined, because its stack buffer would prevent the tail call in dlopen.
__attribute__((noinline)) static void *open_mapped_library(const char *path, int flags) {
  return REAL(dlopen)(MAP_PATH(path), flags);
}

INTERPOSE void *dlopen(const char *path, int flags) {
  if (is_mapped_path(path)) {
    return open_mapped_library(path, flags);
  }
  // Must compile to a tail call: glibc takes the RUNPATH to search from the return address.
  return REAL(dlopen)(path, flags);
}
