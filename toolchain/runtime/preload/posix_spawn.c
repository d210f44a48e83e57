#include <errno.h>
#include <fcntl.h>
#include <spawn.h>
#include <stdbool.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#include "../common/program_search.h"
#include "interpose.h"
#include "loader_command.h"
#include "path_mapping.h"

struct spawn_request {
  pid_t *pid;
  const posix_spawn_file_actions_t *actions;
  const posix_spawnattr_t *attributes;
  bool searches_path;
};

// A relative program path is relative to the directory of the chdir action. File actions are
// opaque, so the latest such action of each thread is recorded here.
static _Thread_local struct {
  const posix_spawn_file_actions_t *actions;
  char *directory;
} chdir_action;

static void clear_chdir_action(void) {
  free(chdir_action.directory);
  chdir_action.directory = NULL;
  chdir_action.actions = NULL;
}

INTERPOSE int posix_spawn_file_actions_addchdir_np(posix_spawn_file_actions_t *actions,
                                                   const char *directory) {
  clear_chdir_action();
  chdir_action.directory = strdup(directory);
  if (chdir_action.directory == NULL) {
    return ENOMEM;
  }
  chdir_action.actions = actions;
  return REAL(posix_spawn_file_actions_addchdir_np)(actions, MAP_PATH(directory));
}

INTERPOSE int posix_spawn_file_actions_destroy(posix_spawn_file_actions_t *actions) {
  if (actions == chdir_action.actions) {
    clear_chdir_action();
  }
  return REAL(posix_spawn_file_actions_destroy)(actions);
}

static int spawn_command(const struct start_method *method, const char *path, char *const argv[]) {
  const struct spawn_request *request = method->context;
  return REAL(posix_spawn)(request->pid, path, request->actions, request->attributes, argv,
                           method->environment);
}

static int spawn_from_directory(int directory_fd, const struct spawn_request *request,
                                const char *name, char *const argv[], char *const environment[]) {
  struct start_method method = {
      .directory_fd = directory_fd,
      .environment = environment,
      .start_command = spawn_command,
      .context = request,
  };
  if (!request->searches_path) {
    return start_executable(&method, name, argv);
  }
  char path[PATH_MAX];
  int error = find_program(directory_fd, name, path);
  return error != 0 ? error : start_executable(&method, path, argv);
}

static int spawn_program(const struct spawn_request *request, const char *name, char *const argv[],
                         char *const environment[]) {
  if (request->actions == NULL || request->actions != chdir_action.actions) {
    return spawn_from_directory(AT_FDCWD, request, name, argv, environment);
  }
  int directory_fd = open(chdir_action.directory, O_PATH | O_DIRECTORY | O_CLOEXEC);
  if (directory_fd < 0) {
    return errno;
  }
  int error = spawn_from_directory(directory_fd, request, name, argv, environment);
  close(directory_fd);
  return error;
}

INTERPOSE int posix_spawn(pid_t *pid, const char *path, const posix_spawn_file_actions_t *actions,
                          const posix_spawnattr_t *attributes, char *const argv[],
                          char *const environment[]) {
  struct spawn_request request = {pid, actions, attributes, .searches_path = false};
  return spawn_program(&request, path, argv, environment);
}

INTERPOSE int posix_spawnp(pid_t *pid, const char *name, const posix_spawn_file_actions_t *actions,
                           const posix_spawnattr_t *attributes, char *const argv[],
                           char *const environment[]) {
  struct spawn_request request = {pid, actions, attributes, .searches_path = true};
  return spawn_program(&request, name, argv, environment);
}
