export const CARGO_MANIFEST_NAME = 'Cargo.toml';
export const DEFAULT_TARGET_DIRECTORY_NAME = 'target';

/** Cargo writes this into a target directory that it creates, but not into one that existed. */
const CACHE_TAG_NAME = 'CACHEDIR.TAG';

/** Cargo writes this into each profile's directory, such as `debug`. */
const BUILD_LOCK_NAME = '.cargo-lock';

/** A directory without one of these is never build output. */
export const BUILD_MARKER_NAMES = [CACHE_TAG_NAME, BUILD_LOCK_NAME];

/** The one file that is build output by its name, wherever it is. */
export const COMPILER_CACHE_NAME = '.rustc_info.json';

/** Other tools tag their caches too, and a project can keep a tag as test data. */
const TARGET_ENTRY_NAMES = [COMPILER_CACHE_NAME, 'debug', 'release'];

/** Cargo puts no such file directly into a target or profile directory. */
const SOURCE_NAME_PATTERN = /\.(rs|toml|md)$/;

/**
 * The single definition of build output. It checks the entries that cargo has written into the
 * directory, since a target directory can have any name and location, and a directory named
 * `target` can be source. When a directory also has the user's files, only its profile directories
 * qualify.
 */
export function isBuildOutputDirectory(name: string, entryNames: readonly string[]): boolean {
  if (entryNames.some((entryName) => SOURCE_NAME_PATTERN.test(entryName))) return false;
  if (entryNames.includes(BUILD_LOCK_NAME)) return true;
  const isTargetDirectory =
    name === DEFAULT_TARGET_DIRECTORY_NAME ||
    TARGET_ENTRY_NAMES.some((entryName) => entryNames.includes(entryName));
  return isTargetDirectory && entryNames.includes(CACHE_TAG_NAME);
}

/** An import also skips these, relative to the project, because archivers can drop the markers. */
export const DEFAULT_PROFILE_PATHS = ['debug', 'release'].map(
  (profile) => `${DEFAULT_TARGET_DIRECTORY_NAME}/${profile}`,
);
