#include "status_line.h"

#include <errno.h>
#include <stdio.h>
#include <string.h>
#include <unistd.h>

void report_started(pid_t pid) {
  dprintf(STDOUT_FILENO, "started %d\n", pid);
}

noreturn void report_start_failure(int error, const char *parameter, const char *value) {
  int first_line_length = strcspn(value, "\r\n");
  dprintf(STDOUT_FILENO, "failed %s %s, %s=%.*s\n", strerrorname_np(error), strerror(error),
          parameter, first_line_length, value);
  _exit(START_FAILURE_EXIT_CODE);
}

int require_success(int result, const char *operation) {
  if (result < 0) {
    report_start_failure(errno, "operation", operation);
  }
  return result;
}
