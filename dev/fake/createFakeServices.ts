import { createSimulatedDocuments } from '../documents/simulatedDocuments';
import { createSimulatedDevice } from '../simulatedDevice';
import type { StandInServices } from '../StandInServices';
import { createFakeFileSystem, type FakeFileSystem } from './fakeFileSystem';
import { createFakeKeyValueService } from './fakeKeyValueService';
import { createFakeProcessService, type FakeProcessService } from './fakeProcessService';
import { createFakeToolchainService, type FakeToolchainService } from './fakeToolchainService';
import { runCargoNew } from './programs/cargoNew';
import { runRipgrep } from './programs/ripgrep';
import { runRustfmt } from './programs/rustfmt';

const PROGRAMS = {
  cargo: runCargoNew,
  rg: runRipgrep,
  rustfmt: runRustfmt,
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
  };
}
