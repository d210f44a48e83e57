import type { Unsubscribe } from '@/lib/emitter';
import type { Environment } from '@/services/ProcessService';

import type { DeviceState } from '../simulatedDevice';
import type { FakeFileSystem } from './fakeFileSystem';

export interface FakeProgramContext {
  args: readonly string[];
  cwd: string;
  env: Environment;
  fileSystem: FakeFileSystem;
  deviceState: DeviceState;
  writeStdout: (output: string | Uint8Array) => void;
  writeStderr: (output: string | Uint8Array) => void;
  onStdin: (listener: (bytes: Uint8Array) => void) => Unsubscribe;
  /** Resolves to all of the input once stdin is closed. */
  stdinText: Promise<string>;
  /** Replaces the default action of SIGINT, which ends the process. */
  setInterruptHandler: (handler: () => void) => void;
  /** Aborted when the process has ended. Later output is dropped. */
  exitSignal: AbortSignal;
}

/** Stands in for one executable, and returns its exit code. */
export type FakeProgram = (context: FakeProgramContext) => number | Promise<number>;
