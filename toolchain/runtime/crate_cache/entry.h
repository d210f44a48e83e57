// An entry is the directory of one key. It holds instances, each the result of one compilation,
// and symlinks that publish them. An instance never changes and its name is never reused, so that
// name identifies a dependency even when compiling it twice gives different results.

#pragma once

#include "digest.h"
#include "text.h"

// Returns the entry's directory, once no other process compiles it. The lock lasts until this
// process exits. Returns NULL when the holder is suspended, as by Ctrl-Z.
char *lock_entry(const struct digest *key);

// Returns the instance that is published as `label`, or NULL when there is none, or when one of its
// files or inputs has changed.
char *find_instance(const char *entry_directory, const char *label);

// Returns a new directory. Unless it is finished, the next call for this entry removes it.
char *start_instance(const char *entry_directory);
void finish_instance(const char *instance_directory);

// Lets other builds find a finished instance for as long as `input_paths` stay unchanged.
void publish_instance(const char *instance_directory, const char *label,
                      const struct string_list *input_paths);
