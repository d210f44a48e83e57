#pragma once

#include <stdbool.h>
#include <sys/ioctl.h>
#include <sys/types.h>

#include "byte_queue.h"

// poll ignores an entry with this descriptor.
#define NO_FD (-1)

struct program_options {
  bool has_pty;
  struct winsize pty_size;
  const char *working_directory;
  char **argv;
};

struct program {
  // Also the id of its session and its process group.
  pid_t pid;
  // Both are NO_FD without a pty: the program then writes to the launcher's stdout and stderr.
  int pty_master_fd;
  int pty_slave_fd;
  // The pty's master or the write end of the stdin pipe. Non-blocking; NO_FD once closed.
  int input_fd;
  struct byte_queue pending_input;
  // Set when `input_fd` is to be closed after `pending_input`.
  bool has_input_ended;
};

// Starts the program, which writes the status line. Exits the launcher if it cannot fork.
struct program start_program(const struct program_options *options);
