#pragma once

_Noreturn void replace_process(char *const command[]);

// Returns if `command` succeeds, and otherwise ends this process with the same exit code or signal.
// Unless `stdout_path` is NULL, the command's stdout goes to that file, and is printed at its end.
void run_or_exit(char *const command[], const char *stdout_path);
