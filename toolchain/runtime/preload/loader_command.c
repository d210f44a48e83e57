#include "loader_command.h"

#include <errno.h>
#include <fcntl.h>
#include <stdio.h>
#include <string.h>
#include <sys/syscall.h>
#include <unistd.h>

#include "executable_file.h"
#include "path_mapping.h"

// Linux's limit on scripts whose interpreter is another script.
#define MAX_INTERPRETER_DEPTH 4

#define LIBRARY_PATH_PREFIX "LD_LIBRARY_PATH="

static int start_at_depth(const struct start_method *method, const char *path, char *const argv[],
                          int interpreter_depth);

static size_t count_arguments(char *const argv[]) {
  size_t count = 0;
  while (argv[count] != NULL) {
    count++;
  }
  return count;
}

// Writes `prefix`, then `argv` without its first element, then NULL.
static void replace_first_argument(char *result[], char *const prefix[], char *const argv[]) {
  char *const *remaining_arguments = argv[0] != NULL ? argv + 1 : argv;
  size_t prefix_count = count_arguments(prefix);
  size_t remaining_count = count_arguments(remaining_arguments);
  memcpy(result, prefix, prefix_count * sizeof(char *));
  memcpy(result + prefix_count, remaining_arguments, (remaining_count + 1) * sizeof(char *));
}

static const char *get_library_path_variable(char *const environment[]) {
  for (char *const *entry = environment; entry != NULL && *entry != NULL; entry++) {
    if (strncmp(*entry, LIBRARY_PATH_PREFIX, strlen(LIBRARY_PATH_PREFIX)) == 0) {
      return *entry + strlen(LIBRARY_PATH_PREFIX);
    }
  }
  return "";
}

// Must match buildLaunchCommand in src/lib/runtime/launchCommand.ts.
static int start_elf_file(const struct start_method *method, char *path, char *const argv[]) {
  // The raw syscall bypasses this library's readlink, and so returns the loader's path.
  char loader_path[PATH_MAX] = "";
  if (syscall(SYS_readlinkat, AT_FDCWD, "/proc/self/exe", loader_path, PATH_MAX - 1) < 0) {
    return errno;
  }

  // --library-path makes the loader ignore LD_LIBRARY_PATH, which cargo sets for its children.
  const char *root = get_root_directory();
  const char *variable = get_library_path_variable(method->environment);
  char library_path[strlen(variable) + strlen(root) + sizeof ":/" LIBRARY_DIRECTORY];
  sprintf(library_path, "%s%s%s/" LIBRARY_DIRECTORY, variable, variable[0] != '\0' ? ":" : "",
          root);
  char preload_path[strlen(root) + sizeof "/" PRELOAD_LIBRARY_PATH];
  sprintf(preload_path, "%s/" PRELOAD_LIBRARY_PATH, root);

  char *name = argv[0] != NULL ? argv[0] : "";
  char *prefix[] = {loader_path,  "--library-path", library_path, "--preload",
                    preload_path, "--argv0",        name,         path,
                    NULL};
  char *loader_argv[count_arguments(prefix) + count_arguments(argv) + 1];
  replace_first_argument(loader_argv, prefix, argv);
  return method->start_command(method, loader_path, loader_argv);
}

static int start_script(const struct start_method *method, char *interpreter,
                        char *interpreter_argument, const char *path, char *const argv[],
                        int interpreter_depth) {
  char *with_argument[] = {interpreter, interpreter_argument, (char *)path, NULL};
  char *without_argument[] = {interpreter, (char *)path, NULL};
  char **prefix = interpreter_argument != NULL ? with_argument : without_argument;
  char *interpreter_argv[count_arguments(prefix) + count_arguments(argv) + 1];
  replace_first_argument(interpreter_argv, prefix, argv);
  return start_at_depth(method, interpreter, interpreter_argv, interpreter_depth + 1);
}

static int start_at_depth(const struct start_method *method, const char *path, char *const argv[],
                          int interpreter_depth) {
  if (interpreter_depth > MAX_INTERPRETER_DEPTH) {
    return ELOOP;
  }
  // Android's own programs, such as logcat, may execute and need Android's loader.
  if (is_in_directory(path, "/system")) {
    return method->start_command(method, path, argv);
  }
  struct executable_file file;
  int error = inspect_executable(method->directory_fd, path, &file);
  if (error != 0) {
    return error;
  }
  if (file.interpreter == NULL) {
    return start_elf_file(method, file.canonical_path, argv);
  }
  return start_script(method, file.interpreter, file.interpreter_argument, path, argv,
                      interpreter_depth);
}

int start_executable(const struct start_method *method, const char *path, char *const argv[]) {
  return start_at_depth(method, path, argv, 0);
}

int start_shell_script(const struct start_method *method, const char *path, char *const argv[]) {
  return start_script(method, "/bin/sh", NULL, path, argv, 0);
}
