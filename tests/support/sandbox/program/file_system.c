#include <limits.h>
#include <sched.h>
#include <stdio.h>
#include <string.h>
#include <sys/mount.h>
#include <sys/stat.h>
#include <sys/sysmacros.h>
#include <unistd.h>

#include "sandbox.h"

// Covered only inside the new mount namespace.
#define MOUNT_POINT "/mnt"

#define PTMX_MAJOR_NUMBER 5
#define PTMX_MINOR_NUMBER 2

static const char *const DEVICE_PATHS[] = {
    "/dev/null", "/dev/random", "/dev/tty", "/dev/urandom", "/dev/zero", NULL,
};

// The current directory is the new root, so an absolute path without its slash lies inside it.
static const char *get_inner_path(const char *path) {
  return path + 1;
}

static void create_directories(const char *path) {
  char prefix[PATH_MAX];
  for (int length = 1; length <= (int)strlen(path); length++) {
    snprintf(prefix, sizeof prefix, "%.*s", length, path);
    if ((path[length] == '/' || path[length] == '\0') && access(prefix, F_OK) != 0) {
      CHECK(mkdir(prefix, 0755));
    }
  }
}

static void bind_directory(const char *path) {
  create_directories(get_inner_path(path));
  CHECK(mount(path, get_inner_path(path), NULL, MS_BIND, NULL));
}

static void mount_devices(void) {
  // A new devpts would hide each command's pty from the app's other commands.
  bind_directory("/dev/pts");
  CHECK(mknod("dev/ptmx", S_IFCHR | 0666, makedev(PTMX_MAJOR_NUMBER, PTMX_MINOR_NUMBER)));
  for (const char *const *path = DEVICE_PATHS; *path != NULL; path++) {
    write_file(get_inner_path(*path), "");
    CHECK(mount(*path, get_inner_path(*path), NULL, MS_BIND, NULL));
  }
  CHECK(symlink("/proc/self/fd", "dev/fd"));
  CHECK(symlink("fd/0", "dev/stdin"));
  CHECK(symlink("fd/1", "dev/stdout"));
  CHECK(symlink("fd/2", "dev/stderr"));
}

void mount_file_system(char *const directories[]) {
  CHECK(unshare(CLONE_NEWNS));
  CHECK(mount(NULL, "/", NULL, MS_REC | MS_PRIVATE, NULL));
  CHECK(mount("tmpfs", MOUNT_POINT, "tmpfs", 0, NULL));
  CHECK(chdir(MOUNT_POINT));

  mount_devices();
  // An app sees its own processes, and few of the other files in /proc.
  create_directories("proc");
  CHECK(mount("proc", "proc", "proc", 0, "hidepid=ptraceable,subset=pid"));
  create_directories("etc");
  write_file("etc/hosts", "127.0.0.1 localhost\n::1 ip6-localhost\n");
  for (char *const *directory = directories; *directory != NULL; directory++) {
    bind_directory(*directory);
  }
  CHECK(mount(NULL, ".", NULL, MS_REMOUNT | MS_BIND | MS_RDONLY, NULL));
}
