// Constants that the three wrappers share. The wrappers' names must match those in
// toolchain/builder/compileRuntime.ts.

#pragma once

#define RUSTC_WRAPPER_NAME "peacrab-rustc"
#define BUILD_SCRIPT_WRAPPER_NAME "peacrab-build-script"

// The file name of a wrapped build script's executable in its instance.
#define WRAPPED_SCRIPT_NAME "script"

// Set when the dev profile's `debug` is this default, and not the project's choice.
#define DEFAULT_PROFILE_VARIABLE "PEACRAB_DEFAULT_PROFILE"
#define DEFAULT_DEBUG_LEVEL "line-tables-only"
