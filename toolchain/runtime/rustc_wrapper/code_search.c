#include "code_search.h"

#include <ar.h>
#include <fcntl.h>
#include <stdlib.h>
#include <string.h>
#include <sys/mman.h>
#include <sys/param.h>
#include <sys/stat.h>

// In the `.comment` section of each object that rustc writes.
#define RUST_OBJECT_SIGNATURE "rustc version"

static bool has_text(const char *bytes, size_t size, const char *text) {
  return memmem(bytes, size, text, strlen(text)) != NULL;
}

static bool has_text_in_archive(const char *bytes, size_t size, const char *text) {
  for (size_t offset = SARMAG; offset + sizeof(struct ar_hdr) <= size;) {
    const struct ar_hdr *header = (const struct ar_hdr *)(bytes + offset);
    offset += sizeof *header;
    size_t member_size = MIN(strtoul(header->ar_size, NULL, 10), size - offset);
    if (has_text(bytes + offset, member_size, text) &&
        has_text(bytes + offset, member_size, RUST_OBJECT_SIGNATURE)) {
      return true;
    }
    offset += roundup(member_size, 2);
  }
  return false;
}

bool has_text_in_rust_code(const char *path, const char *text) {
  struct stat status;
  const char *bytes = MAP_FAILED;
  int fd = open(path, O_RDONLY | O_CLOEXEC);
  if (fd >= 0 && fstat(fd, &status) == 0) {
    bytes = mmap(NULL, status.st_size, PROT_READ, MAP_PRIVATE, fd, 0);
  }
  if (bytes == MAP_FAILED) {
    return true;
  }
  return strncmp(bytes, ARMAG, SARMAG) == 0 ? has_text_in_archive(bytes, status.st_size, text)
                                            : has_text(bytes, status.st_size, text);
}
