// The one function of the phone's preload library that cargo needs on a computer too.

#include <errno.h>
#include <string.h>

#include "../../toolchain/runtime/common/cache_links.h"
#include "../../toolchain/runtime/common/moved_sources.h"
#include "../../toolchain/runtime/common/next_function.h"

INTERPOSE int statx(int directory_fd, const char *path, int flags, unsigned mask,
                    struct statx *status) {
  int result = NEXT(statx)(directory_fd, path, flags, mask, status);
  if (result == 0 && strcmp(program_invocation_short_name, "cargo") == 0) {
    observe_cache_link(directory_fd, path, status);
    observe_moved_source(path, status);
  }
  return result;
}
