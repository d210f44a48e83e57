#include "descendants.h"

#include <dirent.h>
#include <fcntl.h>
#include <limits.h>
#include <signal.h>
#include <stdbool.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/wait.h>
#include <unistd.h>

// Holds the first four fields of /proc/PID/stat: "pid (name) state parent_pid".
#define STAT_PREFIX_SIZE 128

static bool is_child(pid_t pid) {
  char path[PATH_MAX];
  snprintf(path, sizeof path, "/proc/%d/stat", pid);
  int fd = open(path, O_RDONLY | O_CLOEXEC);
  if (fd < 0) {
    return false;
  }
  char fields[STAT_PREFIX_SIZE] = "";
  ssize_t length = read(fd, fields, sizeof fields - 1);
  close(fd);

  // The name can itself contain spaces and parentheses.
  const char *name_end = length > 0 ? strrchr(fields, ')') : NULL;
  pid_t parent_pid;
  if (name_end == NULL || sscanf(name_end, ") %*c %d", &parent_pid) != 1) {
    return false;
  }
  return parent_pid == getpid();
}

// Returns the number of children. Android kernels need not have /proc/PID/task/TID/children.
static int kill_children(void) {
  DIR *directory = opendir("/proc");
  if (directory == NULL) {
    return 0;
  }
  int child_count = 0;
  for (struct dirent *entry = readdir(directory); entry != NULL; entry = readdir(directory)) {
    pid_t pid = atoi(entry->d_name);
    if (pid > 0 && is_child(pid) && kill(pid, SIGKILL) == 0) {
      child_count++;
    }
  }
  closedir(directory);
  return child_count;
}

static bool has_children(void) {
  siginfo_t info;
  return waitid(P_ALL, 0, &info, WEXITED | WNOHANG | WNOWAIT) == 0;
}

void kill_descendants(void) {
  // Each iteration kills the direct children. The kernel then reparents theirs to this process.
  while (has_children()) {
    int child_count = kill_children();
    if (child_count == 0) {
      return;
    }
    for (int index = 0; index < child_count; index++) {
      wait(NULL);
    }
  }
}
