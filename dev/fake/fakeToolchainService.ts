import { noop } from 'es-toolkit';

import { createEmitter } from '@/lib/emitter';
import { BUILD_TOOLS_PATH, BUILD_TOOLS_REQUEST_PATH } from '@/lib/runtime/buildTools';
import type { ToolchainManifest } from '@/lib/runtime/manifest';
import type { ToolchainService } from '@/services/ToolchainService';

import { createPosixError } from '../posixError';
import type { FakeFileSystem } from './fakeFileSystem';
import { prepareSampleContent } from './learn/prepareSampleContent';

const MIB = 1024 * 1024;

export const FAKE_ROOT_DIRECTORY = '/data/toolchain';

export const FAKE_MANIFEST: ToolchainManifest = {
  formatVersion: 2,
  architecture: 'arm64',
  archives: {
    main: { sha256: 'a'.repeat(64), sizeBytes: 170 * MIB, unpackedSizeBytes: 800 * MIB },
    buildTools: { sha256: 'd'.repeat(64), sizeBytes: 40 * MIB, unpackedSizeBytes: 200 * MIB },
  },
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

const ARCHIVE_FILES = {
  main: [
    { path: 'usr/bin/cargo', text: '' },
    { path: 'usr/lib/peacrab/launcher', text: '' },
    {
      path: 'usr/share/doc/git/copyright',
      text: 'Copyright: 2005-2024 Linus Torvalds and others\n',
    },
    { path: 'usr/share/common-licenses/GPL-2', text: 'GNU GENERAL PUBLIC LICENSE\n' },
  ],
  buildTools: [
    { path: `${BUILD_TOOLS_PATH}/usr/bin/cmake`, text: '' },
    { path: `${BUILD_TOOLS_PATH}/usr/bin/perl`, text: '' },
  ],
};

interface FakeToolchainState {
  /** Null by default, because the fake's programs need no archive. */
  manifest: ToolchainManifest | null;
  /** Awaited after each extracted file, so that a test can suspend or fail the extraction. */
  onFileExtracted: () => Promise<void>;
}

export interface FakeToolchainService extends ToolchainService {
  state: FakeToolchainState;
  /** Simulates a process starting the stub of a build tool, which requests the extraction. */
  requestBuildTools: () => void;
}

export function createFakeToolchainService(fileSystem: FakeFileSystem): FakeToolchainService {
  const state: FakeToolchainState = { manifest: null, onFileExtracted: () => Promise.resolve() };
  const progress = createEmitter<number>();
  let extractionController = new AbortController();
  let fileWait = { resolve: noop, reject: noop };

  return {
    state,
    requestBuildTools() {
      fileSystem.writeText(`${FAKE_ROOT_DIRECTORY}/${BUILD_TOOLS_REQUEST_PATH}`, '');
      fileWait.resolve();
    },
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
    async extractArchive(name, outputDirectory) {
      extractionController = new AbortController();
      for (const [index, { path, text }] of ARCHIVE_FILES[name].entries()) {
        fileSystem.writeText(`${outputDirectory}/${path}`, text);
        progress.emitEvent((index + 1) / ARCHIVE_FILES[name].length);
        await state.onFileExtracted();
        if (extractionController.signal.aborted) throw createPosixError('ECANCELED', path);
      }
    },
    cancelExtraction: () => extractionController.abort(),
    onExtractionProgress: progress.subscribe,
    waitForFile: (path) =>
      new Promise((resolve, reject) => {
        fileWait = { resolve, reject: () => reject(createPosixError('ECANCELED', path)) };
        if (fileSystem.hasPath(path)) resolve();
      }),
    cancelFileWait: () => fileWait.reject(),
  };
}
