#pragma once

#include "../crate_cache/digest.h"
#include "unit.h"

// Hashes all that decides the result of a downloaded dependency's `unit`, except its source files.
// Returns false when the unit cannot be shared.
bool compute_unit_key(const struct unit *unit, struct digest *key);
