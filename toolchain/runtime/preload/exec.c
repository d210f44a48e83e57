// The exec family. glibc's versions reach the kernel without passing through execve's symbol.

#include <errno.h>
#include <fcntl.h>
#include <stdarg.h>
#include <stdio.h>
#include <unistd.h>

#include "../common/program_search.h"
#include "interpose.h"
#include "loader_command.h"

static int replace_process(const struct start_method *method, const char *path,
                           char *const argv[]) {
  REAL(execve)(path, argv, method->environment);
  return errno;
}

static struct start_method create_exec_method(char *const environment[]) {
  return (struct start_method){
      .directory_fd = AT_FDCWD,
      .environment = environment,
      .start_command = replace_process,
  };
}

INTERPOSE int execve(const char *path, char *const argv[], char *const environment[]) {
  struct start_method method = create_exec_method(environment);
  return fail_with_errno(start_executable(&method, path, argv));
}

INTERPOSE int execvpe(const char *name, char *const argv[], char *const environment[]) {
  struct start_method method = create_exec_method(environment);
  char path[PATH_MAX];
  int error = find_program(AT_FDCWD, name, path);
  if (error == 0) {
    error = start_executable(&method, path, argv);
  }
  if (error == ENOEXEC) {
    error = start_shell_script(&method, path, argv);
  }
  return fail_with_errno(error);
}

INTERPOSE int execv(const char *path, char *const argv[]) {
  return execve(path, argv, environ);
}

INTERPOSE int execvp(const char *name, char *const argv[]) {
  return execvpe(name, argv, environ);
}

INTERPOSE int fexecve(int fd, char *const argv[], char *const environment[]) {
  char path[PATH_MAX];
  snprintf(path, sizeof path, "/proc/self/fd/%d", fd);
  return execve(path, argv, environment);
}

enum list_function {
  EXECL,
  EXECLE,
  EXECLP,
};

static size_t count_until_null(va_list arguments) {
  va_list remaining_arguments;
  va_copy(remaining_arguments, arguments);
  size_t count = 0;
  while (va_arg(remaining_arguments, char *) != NULL) {
    count++;
  }
  va_end(remaining_arguments);
  return count;
}

static int execute_list(enum list_function function, const char *path, const char *first_argument,
                        va_list arguments) {
  size_t argument_count = 1 + count_until_null(arguments);
  char *argv[argument_count + 1];
  argv[0] = (char *)first_argument;
  for (size_t index = 1; index <= argument_count; index++) {
    argv[index] = va_arg(arguments, char *);
  }
  char **environment = function == EXECLE ? va_arg(arguments, char **) : environ;
  return function == EXECLP ? execvpe(path, argv, environment) : execve(path, argv, environment);
}

INTERPOSE int execl(const char *path, const char *first_argument, ...) {
  va_list arguments;
  va_start(arguments, first_argument);
  int result = execute_list(EXECL, path, first_argument, arguments);
  va_end(arguments);
  return result;
}

INTERPOSE int execle(const char *path, const char *first_argument, ...) {
  va_list arguments;
  va_start(arguments, first_argument);
  int result = execute_list(EXECLE, path, first_argument, arguments);
  va_end(arguments);
  return result;
}

INTERPOSE int execlp(const char *name, const char *first_argument, ...) {
  va_list arguments;
  va_start(arguments, first_argument);
  int result = execute_list(EXECLP, name, first_argument, arguments);
  va_end(arguments);
  return result;
}
