// For the libraries that a process loads through LD_PRELOAD, in front of libpreload.

#pragma once

#include <dlfcn.h>
#include <fcntl.h>
#include <stdarg.h>
#include <stdbool.h>
#include <stddef.h>

// Marks a replacement for the libc function of the same name. Every other symbol is hidden.
#define INTERPOSE __attribute__((visibility("default")))

// On 64-bit targets, open64 is just open.
#define DEFINE_ALIAS(alias_name, name)                                                             \
  INTERPOSE __typeof__(alias_name) alias_name __attribute__((alias(#name)));

// Evaluates to the next definition of `function`: libpreload's on a phone, and otherwise libc's.
// It is resolved on first use, because the constructors of other libraries already open files.
#define NEXT(function)                                                                             \
  ({                                                                                               \
    static void *_Atomic address;                                                                  \
    if (address == NULL) {                                                                         \
      address = dlsym(RTLD_NEXT, #function);                                                       \
    }                                                                                              \
    (__typeof__(&function))address;                                                                \
  })

// Evaluates to the optional argument of open or openat, which follows `flags`.
#define READ_MODE(flags)                                                                           \
  ({                                                                                               \
    va_list arguments;                                                                             \
    va_start(arguments, flags);                                                                    \
    bool has_mode = (flags & O_CREAT) != 0 || (flags & O_TMPFILE) == O_TMPFILE;                    \
    mode_t mode = has_mode ? va_arg(arguments, mode_t) : 0;                                        \
    va_end(arguments);                                                                             \
    mode;                                                                                          \
  })
