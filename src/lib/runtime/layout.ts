import type { Architecture } from './manifest';

/** The location of one toolchain installation. Both paths are absolute and canonical. */
export interface RuntimeLayout {
  architecture: Architecture;
  /** The directory that the archive was extracted into. */
  rootDirectory: string;
  /** The dynamic loader in the app's native library directory, the only file that may execute. */
  loaderPath: string;
}

/** Paths relative to `rootDirectory`. */
export const LAUNCHER_PATH = 'usr/lib/peacrab/launcher';
export const LEARN_CONTENT_PATH = 'usr/share/peacrab/learn';
export const OVERLAY_LIBRARY_PATH = 'usr/lib/peacrab/liboverlay.so';
export const PRELOAD_LIBRARY_PATH = 'usr/lib/peacrab/libpreload.so';
export const STD_SOURCE_PATH = 'usr/share/peacrab/std';
export const WRAPPER_DIRECTORY = 'usr/lib/peacrab/bin';

export const GNU_TRIPLES: Record<Architecture, string> = {
  arm64: 'aarch64-linux-gnu',
  amd64: 'x86_64-linux-gnu',
};

/** Returns the directory of the shared libraries, relative to `rootDirectory`. */
export function getLibraryDirectory(architecture: Architecture): string {
  return `usr/lib/${GNU_TRIPLES[architecture]}`;
}
