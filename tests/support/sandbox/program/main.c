// Runs a command under the restrictions that Android puts on an app. Needs root.

#include <fcntl.h>
#include <sched.h>
#include <stdio.h>
#include <string.h>
#include <sys/prctl.h>
#include <sys/stat.h>
#include <unistd.h>

#include "sandbox.h"

// Maps root to an id in Android's range for apps. The command then has no capabilities, but owns
// the files that the test process writes.
#define ID_MAP "10123 0 1"

#define APP_UMASK 077

void write_file(const char *path, const char *text) {
  int fd = CHECK(open(path, O_WRONLY | O_CREAT, 0644));
  CHECK(write(fd, text, strlen(text)));
  close(fd);
}

static void become_app_user(void) {
  CHECK(unshare(CLONE_NEWUSER));
  write_file("/proc/self/uid_map", ID_MAP);
  write_file("/proc/self/setgroups", "deny");
  write_file("/proc/self/gid_map", ID_MAP);
  umask(APP_UMASK);
}

int main(int argc, char **argv) {
  if (argc < 5) {
    errx(SANDBOX_FAILURE_EXIT_CODE,
         "usage: sandbox LIBRARY_DIRECTORY TOOLCHAIN_DIRECTORY DATA_DIRECTORY COMMAND...");
  }
  char *library_directory = argv[1];
  char *visible_directories[] = {library_directory, argv[2], argv[3], NULL};
  char **command = &argv[4];

  mount_file_system(visible_directories);
  become_app_user();
  CHECK(chroot("."));
  CHECK(prctl(PR_SET_NO_NEW_PRIVS, 1, 0, 0, 0));
  restrict_execution(library_directory);
  restrict_syscalls();
  CHECK(execv(command[0], command));
}
