#pragma once

#include <stdbool.h>

#include "digest.h"

// True for a variable that no key includes. A unit that declares a read of one is not shared.
bool is_ignored_variable(const char *name);

// True when `text` contains a path in any project. The key does not cover that file's content.
bool mentions_project(const char *text);

// Hashes every variable that is not ignored, because a macro or a build script can read one without
// declaring it. Returns false when one of them mentions a project.
bool hash_environment(struct digest *digest);
