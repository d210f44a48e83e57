#include "blocked_syscalls.h"

#include <errno.h>
#include <signal.h>
#include <stddef.h>
#include <ucontext.h>

#include "interpose.h"

// SYS_SECCOMP in the kernel's asm-generic/siginfo.h, which conflicts with glibc's signal.h.
#define SECCOMP_SIGNAL_CODE 1

static void set_syscall_result(ucontext_t *context, long result) {
#if defined(__aarch64__)
  context->uc_mcontext.regs[0] = result;
#elif defined(__x86_64__)
  context->uc_mcontext.gregs[REG_RAX] = result;
#else
#error "Unsupported architecture"
#endif
}

static void handle_sigsys(int signal_number, siginfo_t *info, void *context) {
  if (info->si_code == SECCOMP_SIGNAL_CODE) {
    set_syscall_result(context, -ENOSYS);
  } else {
    REAL(signal)(signal_number, SIG_DFL);
    raise(signal_number);
  }
}

void install_sigsys_handler(void) {
  struct sigaction action = {.sa_sigaction = handle_sigsys, .sa_flags = SA_SIGINFO | SA_ONSTACK};
  REAL(sigaction)(SIGSYS, &action, NULL);
  // posix_spawnattr_setsigmask can start a program with SIGSYS blocked.
  sigset_t signals;
  sigemptyset(&signals);
  sigaddset(&signals, SIGSYS);
  REAL(sigprocmask)(SIG_UNBLOCK, &signals, NULL);
}

// The kernel kills a process whose syscall is trapped while SIGSYS is blocked, and bash and LLVM
// install fatal handlers for it. So programs can neither block SIGSYS nor replace its handler.

static const sigset_t *exclude_sigsys(const sigset_t *signals, sigset_t *result) {
  if (signals == NULL) {
    return NULL;
  }
  *result = *signals;
  sigdelset(result, SIGSYS);
  return result;
}

INTERPOSE int sigprocmask(int how, const sigset_t *signals, sigset_t *old_signals) {
  sigset_t allowed_signals;
  return REAL(sigprocmask)(how, exclude_sigsys(signals, &allowed_signals), old_signals);
}

INTERPOSE int pthread_sigmask(int how, const sigset_t *signals, sigset_t *old_signals) {
  sigset_t allowed_signals;
  return REAL(pthread_sigmask)(how, exclude_sigsys(signals, &allowed_signals), old_signals);
}

INTERPOSE int sigaction(int signal_number, const struct sigaction *action,
                        struct sigaction *old_action) {
  if (action == NULL || signal_number == SIGSYS) {
    return REAL(sigaction)(signal_number, NULL, old_action);
  }
  struct sigaction allowed_action = *action;
  sigdelset(&allowed_action.sa_mask, SIGSYS);
  return REAL(sigaction)(signal_number, &allowed_action, old_action);
}

INTERPOSE sighandler_t signal(int signal_number, sighandler_t handler) {
  return signal_number == SIGSYS ? SIG_DFL : REAL(signal)(signal_number, handler);
}
