#pragma once

// Marks a replacement for the libc function of the same name. Every other symbol is hidden.
#define INTERPOSE __attribute__((visibility("default")))

// Exports the function `name` as `alias_name` too. On 64-bit targets, open64 is just open.
#define DEFINE_ALIAS(alias_name, name)                                                             \
  INTERPOSE __typeof__(alias_name) alias_name __attribute__((alias(#name)));

// Evaluates to libc's own version of the function `name`.
#define REAL(name)                                                                                 \
  ({                                                                                               \
    static void *_Atomic cached_address;                                                           \
    (__typeof__(&name))find_real_function(&cached_address, #name);                                 \
  })

void *find_real_function(void *_Atomic *cached_address, const char *name);

// Sets errno and returns -1, as a failed libc call does.
int fail_with_errno(int error);
