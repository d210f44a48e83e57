// The one function of the phone's preload library that the crate cache needs on a computer too.

#include <dlfcn.h>
#include <errno.h>
#include <string.h>

#include "../../toolchain/runtime/common/cache_links.h"

__attribute__((visibility("default"))) int statx(int directory_fd, const char *path, int flags,
                                                 unsigned mask, struct statx *status) {
  static __typeof__(&statx) _Atomic next_statx;
  if (next_statx == NULL) {
    next_statx = dlsym(RTLD_NEXT, "statx");
  }
  int result = next_statx(directory_fd, path, flags, mask, status);
  if (result == 0 && strcmp(program_invocation_short_name, "cargo") == 0) {
    observe_cache_link(directory_fd, path, status);
  }
  return result;
}
