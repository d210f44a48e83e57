import { countBy, sumBy } from 'es-toolkit';
import { split as splitArguments } from 'shlex';

import { parseEnvironment, type RunConfiguration } from '@/lib/cargo/runConfiguration';
import type { TestResult } from '@/lib/output/outputEvent';
import type { StandInServices } from '@dev/StandInServices';

import { createRunFixture } from '../runs';

const SUMMARY_PATTERN = /^test result: \w+\. (\d+) passed; (\d+) failed; (\d+) ignored/gm;

export function formatLibraryManifest(sections = '', edition = '2024') {
  return `[package]\nname = "hello"\nedition = "${edition}"\nautobins = false\n${sections}`;
}

export function formatDoctest(code: string, { attribute = '', itemName = 'documented' } = {}) {
  const lines = ['```' + attribute, ...code.split('\n'), '```'];
  return `${lines.map((line) => `/// ${line}\n`).join('')}pub fn ${itemName}() {}\n`;
}

export function countResults(run: { state: string; testResults: readonly TestResult[] }) {
  const counts = countBy(run.testResults, ({ outcome }): string => outcome);
  return { passed: 0, failed: 0, ignored: 0, ...counts, isSuccess: run.state === 'succeeded' };
}

/** A library, so that Run tests it with the run target's arguments. */
export async function createLibraryFixture(
  services: StandInServices,
  files: Record<string, string>,
  configuration: Partial<RunConfiguration> = {},
) {
  const libraryFiles = { 'Cargo.toml': formatLibraryManifest(), 'src/lib.rs': '', ...files };
  const fixture = await createRunFixture(services, libraryFiles);
  const runTargets = fixture.stores.runTargets.getState();
  await runTargets.updateConfiguration(fixture.project.id, configuration);

  /** Runs `cargo test` as the terminal would. */
  function runPlainCargo(cargoArgs: readonly string[] = []) {
    const harnessArgs = splitArguments(configuration.argumentsText ?? '');
    return fixture.system.processRunner.runCommand({
      program: 'cargo',
      args: ['test', '--no-fail-fast', '--color=never', ...cargoArgs, '--', ...harnessArgs],
      cwd: fixture.directory,
      env: parseEnvironment(configuration.environmentText ?? ''),
    });
  }

  /** Adds up the summary lines that `cargo test` prints. */
  async function countCargoResults(cargoArgs?: readonly string[]) {
    const { exitCode, stdout } = await runPlainCargo(cargoArgs);
    const summaries = [...stdout.matchAll(SUMMARY_PATTERN)];
    const sumGroup = (index: number) => sumBy(summaries, (summary) => Number(summary[index]));
    return {
      passed: sumGroup(1),
      failed: sumGroup(2),
      ignored: sumGroup(3),
      isSuccess: exitCode === 0,
    };
  }

  return { ...fixture, runTargets, runPlainCargo, countCargoResults };
}
