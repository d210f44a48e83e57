#pragma once

// Nothing here allocates, because it runs between vfork and exec. Errors are errno values.

// How to start a command once it is in a form that Android will execute.
struct start_method {
  // Relative program paths are resolved against this directory.
  int directory_fd;
  char *const *environment;
  int (*start_command)(const struct start_method *method, const char *path, char *const argv[]);
  // Caller-defined data for `start_command`.
  const void *context;
};

// Starts the ELF file or script at `path` through the loader.
int start_executable(const struct start_method *method, const char *path, char *const argv[]);

// Starts `path` as a script of /bin/sh, as execvp does for a file that has no "#!" line.
int start_shell_script(const struct start_method *method, const char *path, char *const argv[]);
