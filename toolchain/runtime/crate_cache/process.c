#include "process.h"

#include <err.h>
#include <signal.h>
#include <stdio.h>
#include <stdlib.h>
#include <sys/wait.h>
#include <unistd.h>

#include "files.h"

void replace_process(char *const command[]) {
  execvp(command[0], command);
  err(EXIT_FAILURE, "cannot start a program: path=%s", command[0]);
}

void run_or_exit(char *const command[], const char *stdout_path) {
  pid_t pid = fork();
  if (pid == 0) {
    if (stdout_path != NULL && freopen(stdout_path, "w", stdout) == NULL) {
      err(EXIT_FAILURE, "cannot write a file: path=%s", stdout_path);
    }
    replace_process(command);
  }
  int status;
  if (pid < 0 || waitpid(pid, &status, 0) < 0) {
    err(EXIT_FAILURE, "cannot run a program: path=%s", command[0]);
  }
  if (stdout_path != NULL) {
    fputs(read_text(stdout_path), stdout);
    fflush(stdout);
  }
  if (WIFSIGNALED(status)) {
    // The app recognizes Android's process killers by the signal that cargo reports.
    raise(WTERMSIG(status));
    exit(EXIT_FAILURE);
  }
  if (WEXITSTATUS(status) != EXIT_SUCCESS) {
    exit(WEXITSTATUS(status));
  }
}
