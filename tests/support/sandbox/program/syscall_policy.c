#include <asm/ioctls.h>
#include <asm/termbits.h>
#include <errno.h>
#include <linux/filter.h>
#include <linux/seccomp.h>
#include <stddef.h>
#include <stdint.h>
#include <sys/prctl.h>
#include <sys/socket.h>
#include <sys/syscall.h>

#include "sandbox.h"

#define DENY_ACTION (SECCOMP_RET_ERRNO | EACCES)

// The compiler's command line defines the macro from toolchain/glibc/allowed-syscalls.txt.
static const int ALLOWED_SYSCALLS[] = {ALLOWED_SYSCALL_NUMBERS};

static void append_instruction(struct sock_fprog *program, struct sock_filter instruction) {
  program->filter[program->len++] = instruction;
}

static void append_load(struct sock_fprog *program, size_t offset) {
  append_instruction(program, (struct sock_filter)BPF_STMT(BPF_LD | BPF_W | BPF_ABS, offset));
}

static void append_skip_unless_equal(struct sock_fprog *program, uint32_t value, int skip_count) {
  append_instruction(program,
                     (struct sock_filter)BPF_JUMP(BPF_JMP | BPF_JEQ, value, 0, skip_count));
}

static void append_return(struct sock_fprog *program, uint32_t action) {
  append_instruction(program, (struct sock_filter)BPF_STMT(BPF_RET, action));
}

static void add_rule(struct sock_fprog *program, int syscall_number, uint32_t action) {
  append_load(program, offsetof(struct seccomp_data, nr));
  append_skip_unless_equal(program, syscall_number, 1);
  append_return(program, action);
}

// Compares the low 32 bits of the argument.
static void deny_argument(struct sock_fprog *program, int syscall_number, int argument_index,
                          uint32_t value) {
  append_load(program, offsetof(struct seccomp_data, nr));
  append_skip_unless_equal(program, syscall_number, 3);
  append_load(program, offsetof(struct seccomp_data, args[argument_index]));
  append_skip_unless_equal(program, value, 1);
  append_return(program, DENY_ACTION);
}

void restrict_syscalls(void) {
  struct sock_filter instructions[BPF_MAXINSNS];
  struct sock_fprog program = {.filter = instructions};

  add_rule(&program, SYS_linkat, DENY_ACTION);
#ifdef SYS_link
  add_rule(&program, SYS_link, DENY_ACTION);
#endif
  deny_argument(&program, SYS_socket, 0, AF_NETLINK);
  deny_argument(&program, SYS_ioctl, 1, TCGETS2);
  deny_argument(&program, SYS_ioctl, 1, TCSETSF);
  for (size_t index = 0; index < sizeof ALLOWED_SYSCALLS / sizeof ALLOWED_SYSCALLS[0]; index++) {
    add_rule(&program, ALLOWED_SYSCALLS[index], SECCOMP_RET_ALLOW);
  }
  append_return(&program, SECCOMP_RET_TRAP);
  CHECK(prctl(PR_SET_SECCOMP, SECCOMP_MODE_FILTER, &program));
}
