#include "supervisor.h"

#include <fcntl.h>
#include <poll.h>
#include <signal.h>
#include <sys/signalfd.h>
#include <sys/wait.h>
#include <unistd.h>

#include "control_channel.h"
#include "descendants.h"
#include "status_line.h"

#define SIGNAL_EXIT_CODE_BASE 128
#define KILLED_EXIT_CODE (SIGNAL_EXIT_CODE_BASE + SIGKILL)
#define NO_EXIT_CODE (-1)

enum poll_index {
  POLL_SIGNAL,
  POLL_CONTROL,
  POLL_INPUT,
  POLL_OUTPUT,
  POLL_COUNT,
};

struct supervisor {
  struct program *program;
  int signal_fd;
  struct byte_queue control_bytes;
  // Read from the pty and not yet written to stdout.
  struct byte_queue pending_output;
  int exit_code;
};

static void handle_signal(struct supervisor *supervisor) {
  struct signalfd_siginfo info;
  if (read(supervisor->signal_fd, &info, sizeof info) == sizeof info && info.ssi_signo != SIGCHLD) {
    supervisor->exit_code = KILLED_EXIT_CODE;
  }
  int status;
  pid_t pid;
  while ((pid = waitpid(-1, &status, WNOHANG)) > 0) {
    if (pid == supervisor->program->pid) {
      supervisor->exit_code =
          WIFEXITED(status) ? WEXITSTATUS(status) : SIGNAL_EXIT_CODE_BASE + WTERMSIG(status);
    }
  }
}

static void handle_control(struct supervisor *supervisor) {
  if (read_into_queue(&supervisor->control_bytes, STDIN_FILENO)) {
    apply_frames(&supervisor->control_bytes, supervisor->program);
  } else {
    // The app holds stdin open for as long as it lives.
    supervisor->exit_code = KILLED_EXIT_CODE;
  }
}

static void relay_input(struct program *program) {
  struct byte_queue *input = &program->pending_input;
  if (input->length > 0 && !write_from_queue(input, program->input_fd)) {
    discard_bytes(input, input->length);
  }
  if (input->length == 0 && program->has_input_ended && program->input_fd != NO_FD) {
    close(program->input_fd);
    program->input_fd = NO_FD;
  }
}

// Reads the pty only when stdout has taken the previous chunk, so that a slow reader blocks the
// program. Returns false when either end is closed.
static bool relay_output(struct supervisor *supervisor) {
  struct byte_queue *output = &supervisor->pending_output;
  if (output->length == 0 && !read_into_queue(output, supervisor->program->pty_master_fd)) {
    return false;
  }
  return write_from_queue(output, STDOUT_FILENO);
}

static struct pollfd get_output_poll_entry(const struct supervisor *supervisor) {
  if (supervisor->pending_output.length > 0) {
    return (struct pollfd){.fd = STDOUT_FILENO, .events = POLLOUT};
  }
  return (struct pollfd){.fd = supervisor->program->pty_master_fd, .events = POLLIN};
}

static void handle_next_events(struct supervisor *supervisor) {
  struct program *program = supervisor->program;
  bool has_input = program->pending_input.length > 0;
  struct pollfd entries[POLL_COUNT] = {
      [POLL_SIGNAL] = {.fd = supervisor->signal_fd, .events = POLLIN},
      [POLL_CONTROL] = {.fd = STDIN_FILENO, .events = POLLIN},
      [POLL_INPUT] = {.fd = has_input ? program->input_fd : NO_FD, .events = POLLOUT},
      [POLL_OUTPUT] = get_output_poll_entry(supervisor),
  };
  poll(entries, POLL_COUNT, -1);

  if (entries[POLL_CONTROL].revents != 0) {
    handle_control(supervisor);
  }
  relay_input(program);
  if (entries[POLL_OUTPUT].revents != 0 && !relay_output(supervisor)) {
    supervisor->exit_code = KILLED_EXIT_CODE;
  }
  if (entries[POLL_SIGNAL].revents != 0) {
    handle_signal(supervisor);
  }
}

// Blocks on stdout without a timeout, but not on the pty, whose writers have all exited.
static void drain_pty(struct supervisor *supervisor) {
  close(supervisor->program->pty_slave_fd);
  for (;;) {
    struct pollfd entry = get_output_poll_entry(supervisor);
    int timeout_ms = entry.fd == STDOUT_FILENO ? -1 : 0;
    if (poll(&entry, 1, timeout_ms) == 0 || !relay_output(supervisor)) {
      return;
    }
  }
}

int open_signal_fd(void) {
  sigset_t signals;
  sigemptyset(&signals);
  sigaddset(&signals, SIGCHLD);
  sigaddset(&signals, SIGHUP);
  sigaddset(&signals, SIGINT);
  sigaddset(&signals, SIGTERM);
  sigprocmask(SIG_BLOCK, &signals, NULL);
  return require_success(signalfd(NO_FD, &signals, SFD_CLOEXEC), "signalfd");
}

int supervise_program(struct program *program, int signal_fd) {
  struct supervisor supervisor = {
      .program = program,
      .signal_fd = signal_fd,
      .exit_code = NO_EXIT_CODE,
  };
  bool has_pty = program->pty_master_fd != NO_FD;
  if (has_pty) {
    // Frames must still be read while the app has paused the output.
    fcntl(STDOUT_FILENO, F_SETFL, O_NONBLOCK);
  }

  while (supervisor.exit_code == NO_EXIT_CODE) {
    handle_next_events(&supervisor);
  }

  killpg(program->pid, SIGKILL);
  kill_descendants();
  if (has_pty) {
    drain_pty(&supervisor);
  }
  return supervisor.exit_code;
}
