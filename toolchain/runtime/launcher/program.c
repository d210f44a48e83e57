#include "program.h"

#include <errno.h>
#include <fcntl.h>
#include <signal.h>
#include <stdio.h>
#include <stdlib.h>
#include <sys/prctl.h>
#include <termios.h>
#include <unistd.h>

#include "../common/program_search.h"
#include "status_line.h"

// Returns the program's stdin. openpty is avoided because Android denies its TIOCGPTPEER ioctl.
static int open_pty(struct program *program, const struct winsize *size) {
  int flags = O_RDWR | O_NOCTTY | O_CLOEXEC;
  int master_fd = require_success(posix_openpt(flags | O_NONBLOCK), "posix_openpt");
  require_success(unlockpt(master_fd), "unlockpt");
  char slave_path[PATH_MAX];
  if (ptsname_r(master_fd, slave_path, sizeof slave_path) != 0) {
    report_start_failure(errno, "operation", "ptsname_r");
  }
  int slave_fd = require_success(open(slave_path, flags), "open");
  require_success(ioctl(master_fd, TIOCSWINSZ, size), "TIOCSWINSZ");

  // With IUTF8, Backspace erases a whole character of a line that is being typed.
  struct termios attributes;
  require_success(tcgetattr(slave_fd, &attributes), "tcgetattr");
  attributes.c_iflag |= IUTF8;
  require_success(tcsetattr(slave_fd, TCSANOW, &attributes), "tcsetattr");

  program->pty_master_fd = master_fd;
  program->pty_slave_fd = slave_fd;
  program->input_fd = master_fd;
  return slave_fd;
}

// Returns the program's stdin.
static int open_input_pipe(struct program *program) {
  int pipe_fds[2];
  require_success(pipe2(pipe_fds, O_CLOEXEC), "pipe2");
  require_success(fcntl(pipe_fds[1], F_SETFL, O_NONBLOCK), "fcntl");
  program->input_fd = pipe_fds[1];
  return pipe_fds[0];
}

// Blocked and ignored signals survive exec, and Android's runtime blocks several.
static void reset_signals(void) {
  for (int signal_number = 1; signal_number < NSIG; signal_number++) {
    signal(signal_number, SIG_DFL);
  }
  sigset_t empty_set;
  sigemptyset(&empty_set);
  sigprocmask(SIG_SETMASK, &empty_set, NULL);
}

static noreturn void execute_program(const struct program_options *options, int stdin_fd) {
  const char *command = options->argv[0];
  reset_signals();
  require_success(setsid(), "setsid");
  // Covers the interval before kill_group_on_exit has run.
  require_success(prctl(PR_SET_PDEATHSIG, SIGKILL), "prctl");
  if (options->has_pty) {
    require_success(ioctl(stdin_fd, TIOCSCTTY, 0), "TIOCSCTTY");
  }
  if (chdir(options->working_directory) != 0) {
    report_start_failure(errno, "cwd", options->working_directory);
  }
  char program_path[PATH_MAX];
  int error = find_program(AT_FDCWD, command, program_path);
  if (error != 0) {
    report_start_failure(error, "command", command);
  }

  // The status line shares stdout with the program, so it must be written before exec.
  report_started(getpid());
  dup2(stdin_fd, STDIN_FILENO);
  if (options->has_pty) {
    dup2(stdin_fd, STDOUT_FILENO);
    dup2(stdin_fd, STDERR_FILENO);
  }
  execvp(program_path, options->argv);
  perror(command);
  _exit(START_FAILURE_EXIT_CODE);
}

// Has the kernel kill the group when the launcher dies, even of SIGKILL from Android's process
// killer. Closing either end of a pipe signals the owner of the other, and only death closes these.
static void kill_group_on_exit(pid_t group_id) {
  int pipe_fds[2];
  if (pipe2(pipe_fds, O_CLOEXEC) != 0) {
    return;
  }
  for (int index = 0; index < 2; index++) {
    fcntl(pipe_fds[index], F_SETOWN, -group_id);
    fcntl(pipe_fds[index], F_SETSIG, SIGKILL);
    fcntl(pipe_fds[index], F_SETFL, O_ASYNC);
  }
}

struct program start_program(const struct program_options *options) {
  struct program program = {.pty_master_fd = NO_FD, .pty_slave_fd = NO_FD};
  int stdin_fd =
      options->has_pty ? open_pty(&program, &options->pty_size) : open_input_pipe(&program);
  program.pid = require_success(fork(), "fork");
  if (program.pid == 0) {
    execute_program(options, stdin_fd);
  }
  kill_group_on_exit(program.pid);
  // The pty's slave stays open, or poll would report POLLHUP whenever the program has it closed.
  if (!options->has_pty) {
    close(stdin_fd);
  }
  return program;
}
