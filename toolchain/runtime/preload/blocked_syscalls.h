#pragma once

// Makes a syscall that Android's seccomp filter traps fail with ENOSYS instead of killing the
// process. It serves syscalls made outside glibc; glibc's own are patched out of its binary.
void install_sigsys_handler(void);
