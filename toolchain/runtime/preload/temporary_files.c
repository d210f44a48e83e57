// The mkstemp family opens files inside glibc, and writes the chosen name into its argument.

#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#include "interpose.h"
#include "path_mapping.h"

static void copy_chosen_name(char *template, const char *mapped_template) {
  strcpy(template, mapped_template + strlen(get_root_directory()));
}

INTERPOSE int mkostemps(char *template, int suffix_length, int flags) {
  if (!is_mapped_path(template)) {
    return REAL(mkostemps)(template, suffix_length, flags);
  }
  char mapped_template[MAPPED_PATH_SIZE];
  int fd = REAL(mkostemps)(write_mapped_path(template, mapped_template), suffix_length, flags);
  if (fd >= 0) {
    copy_chosen_name(template, mapped_template);
  }
  return fd;
}

INTERPOSE char *mkdtemp(char *template) {
  if (!is_mapped_path(template)) {
    return REAL(mkdtemp)(template);
  }
  char mapped_template[MAPPED_PATH_SIZE];
  if (REAL(mkdtemp)(write_mapped_path(template, mapped_template)) == NULL) {
    return NULL;
  }
  copy_chosen_name(template, mapped_template);
  return template;
}

INTERPOSE int mkstemp(char *template) {
  return mkostemps(template, 0, 0);
}

INTERPOSE int mkostemp(char *template, int flags) {
  return mkostemps(template, 0, flags);
}

INTERPOSE int mkstemps(char *template, int suffix_length) {
  return mkostemps(template, suffix_length, 0);
}

INTERPOSE FILE *tmpfile(void) {
  char path[] = "/tmp/tmpfileXXXXXX";
  int fd = mkstemp(path);
  if (fd < 0) {
    return NULL;
  }
  unlink(path);
  FILE *stream = fdopen(fd, "w+");
  if (stream == NULL) {
    close(fd);
  }
  return stream;
}

DEFINE_ALIAS(mkostemps64, mkostemps)
DEFINE_ALIAS(mkstemp64, mkstemp)
DEFINE_ALIAS(mkostemp64, mkostemp)
DEFINE_ALIAS(mkstemps64, mkstemps)
DEFINE_ALIAS(tmpfile64, tmpfile)
