#pragma once

#include <err.h>

// Distinct from the exit codes of the commands that tests run.
#define SANDBOX_FAILURE_EXIT_CODE 125

// Evaluates to the result of `call`, and exits with its source text if that is negative.
#define CHECK(call)                                                                                \
  ({                                                                                               \
    long call_result = (call);                                                                     \
    if (call_result < 0) {                                                                         \
      err(SANDBOX_FAILURE_EXIT_CODE, "%s", #call);                                                 \
    }                                                                                              \
    call_result;                                                                                   \
  })

// Builds a root with only /dev, /proc, /etc/hosts and `directories`, and makes it the current
// directory. `directories` ends with NULL, and each keeps its path.
void mount_file_system(char *const directories[]);

// Allows execve only for files in `directory`, as SELinux does for an app.
void restrict_execution(const char *directory);

// Raises SIGSYS for syscalls outside Android's allow-list, and denies what SELinux denies.
void restrict_syscalls(void);

void write_file(const char *path, const char *text);
