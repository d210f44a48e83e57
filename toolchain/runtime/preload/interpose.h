#pragma once

#include <stddef.h>

// Marks a replacement for the libc function of the same name. Every other symbol is hidden.
#define INTERPOSE __attribute__((visibility("default")))

// Exports the function `name` as `alias_name` too. On 64-bit targets, open64 is just open.
#define DEFINE_ALIAS(alias_name, name)                                                             \
  INTERPOSE __typeof__(alias_name) alias_name __attribute__((alias(#name)));

struct real_function {
  const char *name;
  void *address;
};

// Evaluates to libc's own version of `function`. The linker gathers the entries into one array.
#define REAL(function)                                                                             \
  ({                                                                                               \
    static struct real_function entry                                                              \
        __attribute__((section("real_functions"), used)) = {#function, NULL};                      \
    (__typeof__(&function))entry.address;                                                          \
  })

// dlsym takes a lock and frees the message of dlerror, so it runs only at startup.
void resolve_real_functions(void);

// Sets errno and returns -1, as a failed libc call does.
int fail_with_errno(int error);
