/**
 * Paths relative to the toolchain's root directory. toolchain/buildTools/run-build-tool has them too.
 */

/** The one directory that holds the whole second archive, so that a rename adds or removes it. */
export const BUILD_TOOLS_PATH = 'usr/lib/peacrab/build-tools';

/** A process that needs the build tools creates this file, and waits until the app deletes it. */
export const BUILD_TOOLS_REQUEST_PATH = 'var/spool/peacrab/build-tools-request';
