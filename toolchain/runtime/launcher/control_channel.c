#include "control_channel.h"

#include <err.h>
#include <signal.h>
#include <sys/ttydefaults.h>

// Must match FRAME_TYPES in src/lib/runtime/launcherProtocol.ts.
enum frame_type {
  FRAME_INPUT = 1,
  FRAME_CLOSE_INPUT = 2,
  FRAME_SIGNAL = 3,
  FRAME_RESIZE = 4,
};

// One byte of type, then four bytes of payload length.
#define FRAME_HEADER_LENGTH 5

static size_t decode_big_endian(const uint8_t *bytes, int byte_count) {
  size_t value = 0;
  for (int index = 0; index < byte_count; index++) {
    value = value << 8 | bytes[index];
  }
  return value;
}

static void queue_input(struct program *program, const uint8_t *bytes, size_t byte_count) {
  if (!program->has_input_ended) {
    append_bytes(&program->pending_input, bytes, byte_count);
  }
}

static void end_input(struct program *program) {
  if (program->pty_master_fd == NO_FD) {
    program->has_input_ended = true;
  } else {
    const uint8_t end_of_file_character = CEOF;
    queue_input(program, &end_of_file_character, 1);
  }
}

static void resize_pty(const struct program *program, const uint8_t *payload) {
  struct winsize size = {
      .ws_col = decode_big_endian(payload, 2),
      .ws_row = decode_big_endian(payload + 2, 2),
  };
  if (program->pty_master_fd != NO_FD) {
    ioctl(program->pty_master_fd, TIOCSWINSZ, &size);
  }
}

static void apply_frame(struct program *program, int type, const uint8_t *payload,
                        size_t payload_length) {
  if (type == FRAME_INPUT) {
    queue_input(program, payload, payload_length);
  } else if (type == FRAME_CLOSE_INPUT) {
    end_input(program);
  } else if (type == FRAME_SIGNAL && payload_length == 1) {
    killpg(program->pid, payload[0]);
  } else if (type == FRAME_RESIZE && payload_length == 4) {
    resize_pty(program, payload);
  } else {
    warnx("ignoring an invalid frame: type=%d, payload_length=%zu", type, payload_length);
  }
}

void apply_frames(struct byte_queue *received_bytes, struct program *program) {
  while (received_bytes->length >= FRAME_HEADER_LENGTH) {
    const uint8_t *frame = peek_bytes(received_bytes);
    size_t payload_length = decode_big_endian(frame + 1, 4);
    size_t frame_length = FRAME_HEADER_LENGTH + payload_length;
    if (received_bytes->length < frame_length) {
      return;
    }
    apply_frame(program, frame[0], frame + FRAME_HEADER_LENGTH, payload_length);
    discard_bytes(received_bytes, frame_length);
  }
}
