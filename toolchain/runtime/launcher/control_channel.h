#pragma once

#include "byte_queue.h"
#include "program.h"

// Applies to `program` each complete frame in `received_bytes`, and removes it from the queue.
void apply_frames(struct byte_queue *received_bytes, struct program *program);
