import { createEmitter } from '@/lib/emitter';
import type { ToolchainManifest } from '@/lib/runtime/manifest';
import type { ToolchainService } from '@/services/ToolchainService';

import { createPosixError } from '../posixError';
import type { FakeFileSystem } from './fakeFileSystem';
import { prepareSampleContent } from './learn/prepareSampleContent';

const MIB = 1024 * 1024;

export const FAKE_ROOT_DIRECTORY = '/data/toolchain';

export const FAKE_MANIFEST: ToolchainManifest = {
  formatVersion: 1,
  architecture: 'arm64',
  archive: { sha256: 'a'.repeat(64), sizeBytes: 170 * MIB, unpackedSizeBytes: 800 * MIB },
  tools: [
    { name: 'rustc', version: '1.99.1' },
    { name: 'git', version: '2.47.3' },
  ],
  packages: [
    {
      name: 'git',
      version: '1:2.47.3-0+deb13u1',
      sha256: 'b'.repeat(64),
      licenses: ['GPL-2', 'LGPL-2.1+'],
      copyrightPath: 'usr/share/doc/git/copyright',
    },
  ],
};

const ARCHIVE_FILES = [
  { path: 'usr/bin/cargo', text: '' },
  { path: 'usr/lib/libc.so.6', text: '' },
  { path: 'usr/share/doc/git/copyright', text: 'Copyright: 2005-2024 Linus Torvalds and others\n' },
  { path: 'usr/share/common-licenses/GPL-2', text: 'GNU GENERAL PUBLIC LICENSE\n' },
];

interface FakeToolchainState {
  /** Null by default, because the fake's programs need no archive. */
  manifest: ToolchainManifest | null;
  /** Awaited after each extracted file, so that a test can suspend or fail the extraction. */
  onFileExtracted: () => Promise<void>;
}

export interface FakeToolchainService extends ToolchainService {
  state: FakeToolchainState;
}

export function createFakeToolchainService(fileSystem: FakeFileSystem): FakeToolchainService {
  const state: FakeToolchainState = { manifest: null, onFileExtracted: () => Promise.resolve() };
  const progress = createEmitter<number>();
  let extractionController = new AbortController();

  return {
    state,
    getLayout: () =>
      Promise.resolve({
        dataDirectory: '/data',
        baseEnvironment: { HOME: '/data/home', PATH: '/usr/bin', TERM: 'xterm-256color' },
        stdSourceDirectory: '/usr/share/peacrab/std',
        overlayLibrary: '/usr/lib/peacrab/liboverlay.so',
      }),
    getToolVersions: () => Promise.resolve(FAKE_MANIFEST.tools),
    prepareLearnContent: (section) => Promise.resolve(prepareSampleContent(fileSystem, section)),
    getBundle: () =>
      Promise.resolve(
        state.manifest && { manifest: state.manifest, rootDirectory: FAKE_ROOT_DIRECTORY },
      ),
    async extractArchive(outputDirectory) {
      extractionController = new AbortController();
      for (const [index, { path, text }] of ARCHIVE_FILES.entries()) {
        fileSystem.writeText(`${outputDirectory}/${path}`, text);
        progress.emitEvent((index + 1) / ARCHIVE_FILES.length);
        await state.onFileExtracted();
        if (extractionController.signal.aborted) throw createPosixError('ECANCELED', path);
      }
    },
    cancelExtraction: () => extractionController.abort(),
    onExtractionProgress: progress.subscribe,
  };
}
