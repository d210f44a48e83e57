// Android has no /etc/passwd or /etc/group. These functions describe the app's own user and group.

#include <errno.h>
#include <grp.h>
#include <limits.h>
#include <pwd.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#include "interpose.h"

#define ACCOUNT_NAME "peacrab"

INTERPOSE int getpwuid_r(uid_t uid, struct passwd *entry, char *buffer, size_t buffer_size,
                         struct passwd **result) {
  *result = NULL;
  if (uid != getuid()) {
    return 0;
  }
  const char *home_variable = getenv("HOME");
  const char *home_directory = home_variable != NULL ? home_variable : "/";
  if (strlen(home_directory) >= buffer_size) {
    return ERANGE;
  }
  *entry = (struct passwd){
      .pw_name = ACCOUNT_NAME,
      .pw_passwd = "*",
      .pw_uid = uid,
      .pw_gid = getgid(),
      .pw_gecos = "",
      .pw_dir = strcpy(buffer, home_directory),
      .pw_shell = "/bin/bash",
  };
  *result = entry;
  return 0;
}

INTERPOSE struct passwd *getpwuid(uid_t uid) {
  static struct passwd entry;
  static char buffer[PATH_MAX];
  struct passwd *result;
  getpwuid_r(uid, &entry, buffer, sizeof buffer, &result);
  return result;
}

INTERPOSE struct group *getgrgid(gid_t gid) {
  static char *member_names[] = {NULL};
  static struct group entry = {.gr_name = ACCOUNT_NAME, .gr_passwd = "*", .gr_mem = member_names};
  entry.gr_gid = getgid();
  return gid == entry.gr_gid ? &entry : NULL;
}
