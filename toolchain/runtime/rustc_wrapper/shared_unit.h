#pragma once

#include "unit.h"

// Links the unit's outputs to the cache, after compiling them there if they are missing. Returns
// false, having done nothing, when the unit cannot be shared.
bool build_shared_unit(const struct unit *unit);
