import { writeFile } from 'node:fs/promises';

import type { System } from '@/api/System';
import type { Exercise } from '@/lib/practice/exercises';
import { RUSTLINGS_CRATE } from '@toolchain/learn/exercises/buildExercises';

import { startPractice } from '../support/practice';
import { createSandboxServices } from '../support/sandbox/createSandboxServices';
import { INSTALL_TIMEOUT_MS, installLocalToolchain } from '../support/sandbox/localMachine';

const SWEEP_TIMEOUT_MS = 2 * 60 * 60_000;

beforeAll(installLocalToolchain, INSTALL_TIMEOUT_MS);

/** Installs the real Rustlings in the sandbox. Returns a function that has it check an answer. */
async function installRustlings({ directories, processRunner }: System) {
  const directory = `${directories.data}/rustlings`;

  /** `rustlings init` waits for Enter. */
  function runProgram(cwd: string, program: string, ...args: string[]) {
    return processRunner.runCommand({ program, args, cwd }, Buffer.from('\n'));
  }

  const crateSpec = `rustlings@${RUSTLINGS_CRATE.version}`;
  expect(
    await runProgram(directories.data, 'cargo', 'install', '--locked', crateSpec),
  ).toMatchObject({ exitCode: 0 });
  expect(await runProgram(directories.data, 'rustlings', 'init')).toMatchObject({ exitCode: 0 });
  return async ({ name, path }: Exercise, answer?: string) => {
    if (answer !== undefined) await writeFile(`${directory}/${path}`, answer);
    return (await runProgram(directory, 'rustlings', 'run', name)).exitCode === 0;
  };
}

test(
  "each exercise's check agrees with Rustlings' on the given file and on its solution",
  async () => {
    const session = await startPractice(await createSandboxServices());
    const checkWithRustlings = await installRustlings(session.system);
    const checkWithApp = async () => (await session.runCommand('check')).state === 'succeeded';
    session.services.device.state.isOnline = false;
    const { exercises } = await session.stores.exercises.getState().loadExercises();
    const results = [];
    const expectedResults = [];

    for (const exercise of exercises) {
      const { name, solution } = exercise;
      await session.openExercise(name);
      const isStarterSolved = await checkWithApp();
      session.setText(solution);
      results.push([name, isStarterSolved, await checkWithApp()]);
      expectedResults.push([
        name,
        await checkWithRustlings(exercise),
        await checkWithRustlings(exercise, solution),
      ]);
    }

    expect(results).toEqual(expectedResults);
    expect(results.filter(([, isStarterSolved]) => isStarterSolved).map(([name]) => name)).toEqual([
      'intro1',
    ]);
    expect(session.getSolvedNames()).toHaveLength(94);
  },
  SWEEP_TIMEOUT_MS,
);
