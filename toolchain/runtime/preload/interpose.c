#include "interpose.h"

#include <dlfcn.h>
#include <errno.h>
#include <stddef.h>

// The linker defines the bounds of the section.
extern struct real_function __start_real_functions[], __stop_real_functions[];

void resolve_real_functions(void) {
  for (struct real_function *entry = __start_real_functions; entry < __stop_real_functions;
       entry++) {
    entry->address = dlsym(RTLD_NEXT, entry->name);
  }
}

int fail_with_errno(int error) {
  errno = error;
  return -1;
}
