#pragma once

#include <stdbool.h>

#include "digest.h"

// True for a variable that is in no key. What is known to have read one is not shared.
bool is_ignored_variable(const char *name);

// True when `text` holds a path in any project. The file there can change, unseen by a key.
bool mentions_project(const char *text);

// Hashes every variable that is not ignored, because a macro or a build script can read one without
// declaring it. Returns false when one of them mentions a project.
bool hash_environment(struct digest *digest);
