// glibc's system and popen start /bin/sh internally. On Android that is the system's shell, which
// cannot run the toolchain's programs.

#include <errno.h>
#include <fcntl.h>
#include <pthread.h>
#include <signal.h>
#include <spawn.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <sys/queue.h>
#include <sys/wait.h>
#include <unistd.h>

#include "interpose.h"

// What POSIX has system return when the shell cannot start.
#define SHELL_FAILURE_STATUS W_EXITCODE(127, 0)

struct shell_pipe {
  FILE *stream;
  pid_t pid;
  LIST_ENTRY(shell_pipe) links;
};

static LIST_HEAD(, shell_pipe) open_pipes = LIST_HEAD_INITIALIZER(open_pipes);
static pthread_mutex_t open_pipes_mutex = PTHREAD_MUTEX_INITIALIZER;

// The calls of system in progress. The first saves the signal actions, and the last restores them.
static struct {
  pthread_mutex_t mutex;
  int count;
  struct sigaction interrupt_action;
  struct sigaction quit_action;
} running_commands = {.mutex = PTHREAD_MUTEX_INITIALIZER};

static int spawn_shell(pid_t *pid, const char *command, const posix_spawn_file_actions_t *actions,
                       const posix_spawnattr_t *attributes) {
  char *argv[] = {"sh", "-c", "--", (char *)command, NULL};
  return posix_spawn(pid, "/bin/sh", actions, attributes, argv, environ);
}

static int wait_for_status(pid_t pid) {
  int status;
  return TEMP_FAILURE_RETRY(waitpid(pid, &status, 0)) < 0 ? -1 : status;
}

// Ignores SIGINT and SIGQUIT. Fills `default_signals` with those that the caller did not ignore.
static void ignore_terminal_signals(sigset_t *default_signals) {
  pthread_mutex_lock(&running_commands.mutex);
  if (running_commands.count++ == 0) {
    struct sigaction ignore_action = {.sa_handler = SIG_IGN};
    sigaction(SIGINT, &ignore_action, &running_commands.interrupt_action);
    sigaction(SIGQUIT, &ignore_action, &running_commands.quit_action);
  }
  sigemptyset(default_signals);
  if (running_commands.interrupt_action.sa_handler != SIG_IGN) {
    sigaddset(default_signals, SIGINT);
  }
  if (running_commands.quit_action.sa_handler != SIG_IGN) {
    sigaddset(default_signals, SIGQUIT);
  }
  pthread_mutex_unlock(&running_commands.mutex);
}

static void restore_terminal_signals(void) {
  pthread_mutex_lock(&running_commands.mutex);
  if (--running_commands.count == 0) {
    sigaction(SIGINT, &running_commands.interrupt_action, NULL);
    sigaction(SIGQUIT, &running_commands.quit_action, NULL);
  }
  pthread_mutex_unlock(&running_commands.mutex);
}

static int run_shell(const char *command, const sigset_t *default_signals, const sigset_t *mask) {
  posix_spawnattr_t attributes;
  posix_spawnattr_init(&attributes);
  posix_spawnattr_setsigdefault(&attributes, default_signals);
  posix_spawnattr_setsigmask(&attributes, mask);
  posix_spawnattr_setflags(&attributes, POSIX_SPAWN_SETSIGDEF | POSIX_SPAWN_SETSIGMASK);
  pid_t pid;
  int error = spawn_shell(&pid, command, NULL, &attributes);
  posix_spawnattr_destroy(&attributes);
  return error == 0 ? wait_for_status(pid) : SHELL_FAILURE_STATUS;
}

// POSIX has the caller ignore SIGINT and SIGQUIT, and block SIGCHLD, while the command runs.
INTERPOSE int system(const char *command) {
  if (command == NULL) {
    return true;
  }
  sigset_t default_signals;
  ignore_terminal_signals(&default_signals);
  sigset_t child_signal;
  sigemptyset(&child_signal);
  sigaddset(&child_signal, SIGCHLD);
  sigset_t previous_mask;
  sigprocmask(SIG_BLOCK, &child_signal, &previous_mask);

  int status = run_shell(command, &default_signals, &previous_mask);

  restore_terminal_signals();
  sigprocmask(SIG_SETMASK, &previous_mask, NULL);
  return status;
}

static int spawn_redirected_shell(pid_t *pid, const char *command, int fd, int standard_fd) {
  posix_spawn_file_actions_t actions;
  posix_spawn_file_actions_init(&actions);
  int error = posix_spawn_file_actions_adddup2(&actions, fd, standard_fd);
  if (error == 0) {
    error = spawn_shell(pid, command, &actions, NULL);
  }
  posix_spawn_file_actions_destroy(&actions);
  return error;
}

// Returns 0 or an errno value.
static int open_shell_pipe(struct shell_pipe *shell_pipe, const char *command, bool is_reading) {
  int pipe_fds[2];
  if (pipe2(pipe_fds, O_CLOEXEC) != 0) {
    return errno;
  }
  int parent_fd = pipe_fds[is_reading ? 0 : 1];
  int child_fd = pipe_fds[is_reading ? 1 : 0];
  shell_pipe->stream = fdopen(parent_fd, is_reading ? "r" : "w");
  if (shell_pipe->stream == NULL) {
    close(parent_fd);
    close(child_fd);
    return ENOMEM;
  }
  int standard_fd = is_reading ? STDOUT_FILENO : STDIN_FILENO;
  int error = spawn_redirected_shell(&shell_pipe->pid, command, child_fd, standard_fd);
  close(child_fd);
  if (error != 0) {
    fclose(shell_pipe->stream);
  }
  return error;
}

INTERPOSE FILE *popen(const char *command, const char *mode) {
  if (mode[0] != 'r' && mode[0] != 'w') {
    errno = EINVAL;
    return NULL;
  }
  struct shell_pipe *shell_pipe = malloc(sizeof *shell_pipe);
  int error = shell_pipe == NULL ? ENOMEM : open_shell_pipe(shell_pipe, command, mode[0] == 'r');
  if (error != 0) {
    free(shell_pipe);
    errno = error;
    return NULL;
  }
  pthread_mutex_lock(&open_pipes_mutex);
  LIST_INSERT_HEAD(&open_pipes, shell_pipe, links);
  pthread_mutex_unlock(&open_pipes_mutex);
  return shell_pipe->stream;
}

// Returns NULL when popen did not return `stream`.
static struct shell_pipe *remove_open_pipe(const FILE *stream) {
  pthread_mutex_lock(&open_pipes_mutex);
  struct shell_pipe *shell_pipe = LIST_FIRST(&open_pipes);
  while (shell_pipe != NULL && shell_pipe->stream != stream) {
    shell_pipe = LIST_NEXT(shell_pipe, links);
  }
  if (shell_pipe != NULL) {
    LIST_REMOVE(shell_pipe, links);
  }
  pthread_mutex_unlock(&open_pipes_mutex);
  return shell_pipe;
}

INTERPOSE int pclose(FILE *stream) {
  struct shell_pipe *shell_pipe = remove_open_pipe(stream);
  if (shell_pipe == NULL) {
    return fail_with_errno(ECHILD);
  }
  fclose(shell_pipe->stream);
  int status = wait_for_status(shell_pipe->pid);
  free(shell_pipe);
  return status;
}
