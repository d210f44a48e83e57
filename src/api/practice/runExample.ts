import { noop } from 'es-toolkit';
import { stringify as stringifyToml } from 'smol-toml';

import { getProjectCacheDirectory } from '@/lib/appDirectories';
import { explainFailure, isCompilerKilled } from '@/lib/cargo/explainFailure';
import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import { isDiskFullError, UserError } from '@/lib/errors';
import type { ExampleResult } from '@/lib/practice/Example';
import { describeProcessExit } from '@/lib/processExit';

import { fetchMissingDependencies } from '../cargo/fetch';
import { type CargoListener, streamCargo } from '../cargo/streamCargo';
import { readOptionalText } from '../files/readOptionalText';
import { writeChangedFiles } from '../files/writeTextFiles';
import { retryWhileBusy } from '../process/retryWhileBusy';
import type { System } from '../System';
import { runInStagingDirectory } from '../workspace/staging';
import { type DependencyRequest, resolveExampleDependencies } from './exampleDependencies';

/** Every example is built as this package, so each replaces the last one's files. */
const PACKAGE_NAME = 'example';

const LOCK_FILE_NAME = 'Cargo.lock';

interface ExampleRequest extends DependencyRequest {
  jobCount: number;
  listener: CargoListener;
}

async function preparePackage(
  system: System,
  request: ExampleRequest,
  directory: string,
): Promise<void> {
  const { example, projectDirectory, abortSignal, listener } = request;
  const dependencies = await resolveExampleDependencies(system, request, directory);
  const manifest = {
    package: { name: PACKAGE_NAME, edition: example.edition },
    dependencies,
    workspace: {},
  };
  // The project's lock file selects the versions that it has downloaded.
  const lockText =
    projectDirectory &&
    (await readOptionalText(system.fileSystem, `${projectDirectory}/${LOCK_FILE_NAME}`));
  await writeChangedFiles(system.fileSystem, directory, {
    [CARGO_MANIFEST_NAME]: stringifyToml(manifest),
    'src/main.rs': example.source,
    ...(lockText !== null && { [LOCK_FILE_NAME]: lockText }),
  });

  if (projectDirectory === null && Object.keys(dependencies).length > 0) {
    const fetchListener = {
      onStatus: noop,
      onDownloadStart: noop,
      onOutputEvent: listener.onEvent,
    };
    await fetchMissingDependencies(
      system,
      { kind: 'bin' },
      { cwd: directory, abortSignal },
      fetchListener,
    );
  }
}

async function runPackage(
  system: System,
  { example, jobCount, abortSignal, listener }: ExampleRequest,
  manifestPath: string,
  cwd: string,
): Promise<ExampleResult> {
  const args = [
    example.subcommand,
    '--message-format=json',
    '--offline',
    '--manifest-path',
    manifestPath,
  ];
  const env = {
    CARGO_BUILD_JOBS: String(jobCount),
    // The standard library's examples are tested on a compiler that accepts unstable features.
    ...(example.source.includes('#![feature(') && { RUSTC_BOOTSTRAP: PACKAGE_NAME }),
  };
  const { exitCode, ...summary } = await retryWhileBusy(
    () => streamCargo(system, { args, env, cwd, abortSignal }, listener),
    ({ isBinaryBusy }) => isBinaryBusy && !abortSignal?.aborted,
  );
  if (exitCode === 0) return 'success';
  if (summary.hasProgramStarted) return 'failure';
  if (
    summary.errorText.includes(`could not compile \`${PACKAGE_NAME}\``) &&
    !isCompilerKilled(exitCode, summary.errorText) &&
    !isDiskFullError(summary.errorText)
  ) {
    return 'compileError';
  }
  throw new UserError(
    explainFailure(exitCode, summary)?.message ??
      `Cargo cannot build this example: ${describeProcessExit('cargo', exitCode)}`,
  );
}

/** Call it under a cargo lease, once the previous example has exited. */
export async function runExample(system: System, request: ExampleRequest): Promise<ExampleResult> {
  // The storage manager measures and evicts this directory like the cache of a closed project.
  const directory = getProjectCacheDirectory(system.directories, PACKAGE_NAME);
  await preparePackage(system, request, directory);
  // A file that one example creates must not change the result of the next.
  return runInStagingDirectory(system, (cwd) =>
    runPackage(system, request, `${directory}/${CARGO_MANIFEST_NAME}`, cwd),
  );
}
