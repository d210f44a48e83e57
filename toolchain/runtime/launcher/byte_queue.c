#include "byte_queue.h"

#include <err.h>
#include <errno.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

// The default capacity of a pipe.
#define READ_SIZE 65536

const uint8_t *peek_bytes(const struct byte_queue *queue) {
  return queue->storage + queue->offset;
}

// Moves the content to the start of a storage of `capacity` bytes.
static void resize_storage(struct byte_queue *queue, size_t capacity) {
  if (queue->length > 0) {
    memmove(queue->storage, peek_bytes(queue), queue->length);
  }
  queue->storage = realloc(queue->storage, capacity);
  if (queue->storage == NULL) {
    err(EXIT_FAILURE, "realloc failed: capacity=%zu", capacity);
  }
  queue->capacity = capacity;
  queue->offset = 0;
}

void append_bytes(struct byte_queue *queue, const uint8_t *bytes, size_t byte_count) {
  if (byte_count == 0) {
    return;
  }
  size_t new_length = queue->length + byte_count;
  if (queue->offset + new_length > queue->capacity) {
    resize_storage(queue, 2 * new_length);
  }
  memcpy(queue->storage + queue->offset + queue->length, bytes, byte_count);
  queue->length = new_length;
}

void discard_bytes(struct byte_queue *queue, size_t byte_count) {
  queue->length -= byte_count;
  queue->offset = queue->length == 0 ? 0 : queue->offset + byte_count;
}

static bool is_transient_error(int error) {
  return error == EAGAIN || error == EINTR;
}

bool read_into_queue(struct byte_queue *queue, int fd) {
  uint8_t buffer[READ_SIZE];
  ssize_t byte_count = read(fd, buffer, sizeof buffer);
  if (byte_count < 0) {
    return is_transient_error(errno);
  }
  append_bytes(queue, buffer, byte_count);
  return byte_count > 0;
}

bool write_from_queue(struct byte_queue *queue, int fd) {
  ssize_t byte_count = write(fd, peek_bytes(queue), queue->length);
  if (byte_count < 0) {
    return is_transient_error(errno);
  }
  discard_bytes(queue, byte_count);
  return true;
}
