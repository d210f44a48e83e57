import type { Unsubscribe } from '@/lib/emitter';
import type { LearnSection } from '@/lib/learn/learnContent';
import type { ArchiveName, ToolchainManifest } from '@/lib/runtime/manifest';

import type { Environment } from './ProcessService';

export interface ToolchainLayout {
  /** Canonical path of the directory that holds everything the app stores. */
  dataDirectory: string;
  /** The variables that every child process needs on this platform, such as `PATH` and `HOME`. */
  baseEnvironment: Environment;
  /** Holds the `reduced/` and `full/` standard library sources that the language server reads. */
  stdSourceDirectory: string;
  /** The `LD_PRELOAD` entry of the library that redirects the compiler's reads to unsaved text. */
  overlayLibrary: string;
}

export type ToolVersion = ToolchainManifest['tools'][number];

export interface ToolchainBundle {
  manifest: ToolchainManifest;
  /** Where processes expect the extracted archive. */
  rootDirectory: string;
}

export interface ToolchainService {
  /** Constant for the life of the app process, and available before the toolchain is extracted. */
  getLayout: () => Promise<ToolchainLayout>;
  getToolVersions: () => Promise<ToolVersion[]>;
  /** Resolves to the section's directory. The dev host converts the content at the first call. */
  prepareLearnContent: (section: LearnSection) => Promise<string>;
  /** Describes the archives in the app. Null when the tools are already part of the system. */
  getBundle: () => Promise<ToolchainBundle | null>;
  /**
   * Extracts an archive into a new directory and flushes it to storage. Rejects with `ENOSPC` on
   * a full disk and `EBADMSG` on a hash mismatch, and then leaves a partial directory.
   */
  extractArchive: (name: ArchiveName, outputDirectory: string) => Promise<void>;
  /** Makes a pending `extractArchive` reject with `ECANCELED`. */
  cancelExtraction: () => void;
  /** `fraction` grows from 0 to 1. */
  onExtractionProgress: (listener: (fraction: number) => void) => Unsubscribe;
  /** Resolves when a file exists at `path`, whose directory must exist. One call may be pending. */
  waitForFile: (path: string) => Promise<void>;
  /** Makes a pending `waitForFile` reject. */
  cancelFileWait: () => void;
}
