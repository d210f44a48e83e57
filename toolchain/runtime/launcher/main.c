// Starts one program for the app and supervises it. docs/runtime.md describes the protocol.

#include <signal.h>
#include <stdio.h>
#include <string.h>
#include <sys/prctl.h>

#include "program.h"
#include "status_line.h"
#include "supervisor.h"

#define USAGE_EXIT_CODE 2

static bool parse_arguments(int argc, char **argv, struct program_options *options) {
  if (argc < 4) {
    return false;
  }
  const char *mode = argv[1];
  struct winsize *size = &options->pty_size;
  options->has_pty = sscanf(mode, "pty=%hux%hu", &size->ws_col, &size->ws_row) == 2;
  options->working_directory = argv[2];
  options->argv = &argv[3];
  return options->has_pty || strcmp(mode, "pipe") == 0;
}

int main(int argc, char **argv) {
  struct program_options options = {0};
  if (!parse_arguments(argc, argv, &options)) {
    fputs("usage: launcher pipe|pty=COLUMNSxROWS DIRECTORY COMMAND [ARGUMENT...]\n", stderr);
    return USAGE_EXIT_CODE;
  }

  signal(SIGPIPE, SIG_IGN);
  // An inherited SIG_IGN would make the kernel discard the program's exit status.
  signal(SIGCHLD, SIG_DFL);
  // Orphaned descendants become children of the launcher, so that it can find and kill them.
  require_success(prctl(PR_SET_CHILD_SUBREAPER, 1), "prctl");

  int signal_fd = open_signal_fd();
  struct program program = start_program(&options);
  return supervise_program(&program, signal_fd);
}
