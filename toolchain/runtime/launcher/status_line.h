#pragma once

#include <stdnoreturn.h>
#include <sys/types.h>

// The exit code that a shell gives for a command that it cannot start.
#define START_FAILURE_EXIT_CODE 127

// The first line of stdout tells the app whether the program started.

void report_started(pid_t pid);

// Reports that `parameter`, whose value is `value`, caused the errno value `error`, and exits.
noreturn void report_start_failure(int error, const char *parameter, const char *value);

// Returns `result`, unless it is negative: then it reports errno as the failure of `operation`.
int require_success(int result, const char *operation);
