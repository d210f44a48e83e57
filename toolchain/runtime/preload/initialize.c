#include <string.h>
#include <sys/prctl.h>

#include "blocked_syscalls.h"
#include "interpose.h"
#include "path_mapping.h"

// Linked with -z initfirst, because the constructors of other libraries already open files.
// glibc passes main's arguments to constructors.
__attribute__((constructor)) static void initialize_library(int argc, char **argv) {
  resolve_real_functions();
  install_sigsys_handler();
  initialize_path_mapping();
  // A kernel with Yama lets only an ancestor attach. This allows the app's own gdb.
  prctl(PR_SET_PTRACER, PR_SET_PTRACER_ANY);
  // Without this, ps and pkill would see every process under the loader's name.
  if (argc > 0) {
    prctl(PR_SET_NAME, basename(argv[0]));
  }
}
