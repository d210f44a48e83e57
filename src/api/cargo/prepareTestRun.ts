import type { OutputFilter } from '@/lib/cargo/CargoOutputParser';
import { type DoctestFailure, replaceBundleLocations } from '@/lib/cargo/doctestFailure';
import type { RunnerWrapper } from '@/lib/cargo/runnerConfig';
import { listTestExecutables, type TestExecutable } from '@/lib/cargo/testExecutables';
import { createTestOutputParser } from '@/lib/cargo/testOutput';
import { getRunnerScriptArgs, TEST_SCRIPTS } from '@/lib/cargo/testScripts';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import type { OutputEvent, TestResult } from '@/lib/output/outputEvent';
import { decodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';
import type { Environment } from '@/services/ProcessService';

import { installScripts, type ScriptSystem } from '../files/installScripts';
import { locateDoctestFailure } from './locateDoctestFailure';

/** Matches the libtest options that select an output format other than JSON events. */
const OUTPUT_OPTION_PATTERN = /^(--format(=|$)|--list$|-Z)/;

interface TestRunRequest {
  projectDirectory: string;
  workspace: CargoWorkspace;
  /** The arguments of `cargo test`. */
  args: readonly string[];
  env?: Environment;
  /** Limits the run to the tests whose names start with it. */
  modulePrefix?: string;
  onEvent: (event: OutputEvent) => void;
}

/** What a `cargo test` command needs in order to report its results as events. */
export interface TestRun {
  env: Environment;
  wrapRunner: RunnerWrapper | undefined;
  outputFilter: OutputFilter;
  /** Call it after the command has exited. Resolves when the last result has been reported. */
  waitForResults: () => Promise<unknown>;
}

async function readTestExecutables(
  fileSystem: FileSystemService,
  { workspace, projectDirectory }: TestRunRequest,
): Promise<TestExecutable[]> {
  const executables = workspace.packages.map(async (cargoPackage) => {
    const manifestText = decodeUtf8(await fileSystem.readFile(cargoPackage.manifestPath));
    return listTestExecutables(cargoPackage, manifestText, projectDirectory);
  });
  return (await Promise.all(executables)).flat();
}

export async function prepareTestRun(
  system: ScriptSystem,
  request: TestRunRequest,
): Promise<TestRun> {
  const { fileSystem } = system;
  const { projectDirectory, args, env, modulePrefix = '', onEvent } = request;
  const executables = await readTestExecutables(fileSystem, request);

  async function reportDoctestLine(result: TestResult, failure: DoctestFailure): Promise<void> {
    const location = await locateDoctestFailure(fileSystem, projectDirectory, failure);
    const output = replaceBundleLocations(result.output, location);
    onEvent({ type: 'test', result: { ...result, output, location } });
  }

  const pendingResults: Promise<void>[] = [];
  const waitForResults = (): Promise<unknown> => Promise.all(pendingResults);
  const outputFilter = createTestOutputParser(executables, {
    onEvent,
    onDoctestFailure: (result, failure) => pendingResults.push(reportDoctestLine(result, failure)),
  });
  if (args.some((arg) => OUTPUT_OPTION_PATTERN.test(arg))) {
    return { env: {}, wrapRunner: undefined, outputFilter, waitForResults };
  }

  const scriptDirectory = await installScripts(system, TEST_SCRIPTS);
  return {
    env: { RUSTDOC: `${scriptDirectory}/rustdoc`, PEACRAB_RUSTDOC: env?.RUSTDOC ?? 'rustdoc' },
    wrapRunner: (projectRunner) => [
      `${scriptDirectory}/runner`,
      ...getRunnerScriptArgs(executables, modulePrefix, projectRunner),
    ],
    outputFilter,
    waitForResults,
  };
}
