#pragma once

#include "program.h"

// Blocks SIGCHLD and the termination signals, and returns a descriptor that delivers them.
int open_signal_fd(void);

// Relays input and pty output until the program exits or the app closes stdin. Then kills the
// remaining descendants and returns the program's exit code, or 128 + its fatal signal.
int supervise_program(struct program *program, int signal_fd);
