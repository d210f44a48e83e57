#pragma once

#include <stdbool.h>
#include <stddef.h>
#include <stdint.h>

// A growable first-in, first-out buffer. A zeroed struct is an empty queue.
struct byte_queue {
  uint8_t *storage;
  size_t capacity;
  size_t offset;
  size_t length;
};

const uint8_t *peek_bytes(const struct byte_queue *queue);
void append_bytes(struct byte_queue *queue, const uint8_t *bytes, size_t byte_count);
void discard_bytes(struct byte_queue *queue, size_t byte_count);

// Each makes one read or write, and returns false when the other end of `fd` is closed.
bool read_into_queue(struct byte_queue *queue, int fd);
bool write_from_queue(struct byte_queue *queue, int fd);
