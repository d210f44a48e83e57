import { createSimulatedDocuments } from '../documents/simulatedDocuments';
import { createSimulatedDevice } from '../simulatedDevice';
import type { StandInServices } from '../StandInServices';
import { createFakeFileSystem, type FakeFileSystem } from './fakeFileSystem';
import { createFakeKeyValueService } from './fakeKeyValueService';
import { createFakePackagingService } from './fakePackagingService';
import { createFakeProcessService, type FakeProcessService } from './fakeProcessService';
import { createFakeToolchainService, type FakeToolchainService } from './fakeToolchainService';
import { runFakeBash } from './programs/bash';
import { runFakeBsdtar } from './programs/bsdtar';
import { runFakeCargo } from './programs/cargo';
import { runFakeDu } from './programs/du';
import { runFakeGit } from './programs/git';
import { LANGUAGE_PROGRAMS } from './programs/languagePrograms';
import { runFakeRipgrep } from './programs/ripgrep';
import { runFakeRustfmt } from './programs/rustfmt';

const PROGRAMS = {
  ...LANGUAGE_PROGRAMS,
  bash: runFakeBash,
  bsdtar: runFakeBsdtar,
  cargo: runFakeCargo,
  // The fake file system has no modes.
  chmod: () => 0,
  du: runFakeDu,
  git: runFakeGit,
  rg: runFakeRipgrep,
  rustfmt: runFakeRustfmt,
};

export interface FakeServices extends StandInServices {
  fileSystem: FakeFileSystem;
  process: FakeProcessService;
  toolchain: FakeToolchainService;
}

/** Services that keep files in memory and replay recorded tool output. They need no toolchain. */
export function createFakeServices(): FakeServices {
  const fileSystem = createFakeFileSystem();
  const device = createSimulatedDevice();
  return {
    process: createFakeProcessService(PROGRAMS, { fileSystem, deviceState: device.state }),
    fileSystem,
    keyValue: createFakeKeyValueService(),
    toolchain: createFakeToolchainService(fileSystem),
    device,
    documents: createSimulatedDocuments(fileSystem, '/data'),
    packaging: createFakePackagingService(fileSystem),
  };
}
