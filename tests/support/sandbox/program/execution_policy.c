#include <fcntl.h>
#include <linux/landlock.h>
#include <stdint.h>
#include <sys/syscall.h>
#include <unistd.h>

#include "sandbox.h"

static void allow_access(int ruleset_fd, const char *directory, uint64_t access) {
  struct landlock_path_beneath_attr rule = {
      .allowed_access = access,
      .parent_fd = CHECK(open(directory, O_PATH | O_CLOEXEC)),
  };
  CHECK(syscall(SYS_landlock_add_rule, ruleset_fd, LANDLOCK_RULE_PATH_BENEATH, &rule, 0));
}

void restrict_execution(const char *directory) {
  struct landlock_ruleset_attr ruleset = {
      .handled_access_fs = LANDLOCK_ACCESS_FS_EXECUTE | LANDLOCK_ACCESS_FS_REFER,
  };
  int ruleset_fd = CHECK(syscall(SYS_landlock_create_ruleset, &ruleset, sizeof ruleset, 0));
  allow_access(ruleset_fd, directory, LANDLOCK_ACCESS_FS_EXECUTE);
  // Without this rule, Landlock denies every rename between directories.
  allow_access(ruleset_fd, "/", LANDLOCK_ACCESS_FS_REFER);
  CHECK(syscall(SYS_landlock_restrict_self, ruleset_fd, 0));
}
