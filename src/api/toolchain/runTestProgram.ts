import { UserError } from '@/lib/errors';
import { describeProcessExit } from '@/lib/processExit';

import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';
import { writeTestPackage } from './testPackage';

type TestProgramSystem = Pick<System, 'directories' | 'fileSystem' | 'processRunner'>;

/** The build takes seconds. The timeout keeps a hung tool from blocking setup. */
const TIMEOUT_MS = 180_000;

const EXPECTED_OUTPUT = 'Hello from Peacrab';

const PACKAGE_FILES = {
  'src/main.rs': `fn main() {\n    println!("${EXPECTED_OUTPUT}");\n}\n`,
};

async function runPackage(
  { processRunner }: TestProgramSystem,
  cwd: string,
  abortSignal: AbortSignal,
): Promise<void> {
  const abortController = new AbortController();
  const stopProgram = (): void => abortController.abort();
  const timer = setTimeout(stopProgram, TIMEOUT_MS);
  abortSignal.addEventListener('abort', stopProgram);

  const args = ['run', '--offline'];
  const { exitCode, stdout, stderr } = await processRunner
    .runCommand({ program: 'cargo', args, cwd, abortSignal: abortController.signal })
    .finally(() => clearTimeout(timer));
  if (exitCode !== 0 || stdout.trim() !== EXPECTED_OUTPUT) {
    throw new Error(describeProcessExit('cargo run', exitCode, stderr + stdout));
  }
}

/** Verifies that cargo, rustc and the linker start on this device, and that their output runs. */
export function runTestProgram(system: TestProgramSystem, abortSignal: AbortSignal): Promise<void> {
  return runInStagingDirectory(system, async (directory) => {
    await writeTestPackage(system.fileSystem, directory, PACKAGE_FILES);
    try {
      await runPackage(system, directory, abortSignal);
    } catch (error) {
      throw new UserError('A test program could not be compiled and run.', { cause: error });
    }
  });
}
