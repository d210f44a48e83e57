export const CARGO_MANIFEST_NAME = 'Cargo.toml';

/**
 * Imports and exports leave out the project's own `target`, and any nested `target` in which cargo
 * has put its cache marker. Any other directory of that name, such as `src/target`, is source.
 */
export const BUILD_OUTPUT = { directoryName: 'target', markerFileName: 'CACHEDIR.TAG' } as const;
