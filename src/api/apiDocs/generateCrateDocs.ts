import {
  getCrateSelectionArgs,
  getFeatureArgs,
  getRustdocFlags,
  RUSTDOC_SCRIPT,
} from '@/lib/apiDocs/cargoDocCommand';
import { parseProjectCrates, type ProjectCrate } from '@/lib/apiDocs/projectCrates';
import { explainBuildError } from '@/lib/cargo/explainFailure';
import { UserError } from '@/lib/errors';
import { ANDROID_TARGET } from '@/lib/gui/androidTarget';
import { describeProcessExit } from '@/lib/processExit';

import type { CargoLease } from '../cargo/CargoRequest';
import { runCargoCommand } from '../cargo/runCargoCommand';
import { installScripts } from '../files/installScripts';
import { type AnalyzedProject, prepareCompileTarget } from '../lsp/AnalyzedProject';
import type { System } from '../System';

/**
 * A separate target directory, so that `cargo doc` neither invalidates nor locks the build output
 * of Run or of the check.
 */
function getTargetDirectory(cacheDirectory: string): string {
  return `${cacheDirectory}/docs/target`;
}

/**
 * The parents of the per-crate HTML directories. The first also has a GUI project's proc macros.
 */
export function listHtmlDirectories(cacheDirectory: string): string[] {
  const targetDirectory = getTargetDirectory(cacheDirectory);
  return [`${targetDirectory}/doc`, `${targetDirectory}/${ANDROID_TARGET}/doc`];
}

/** Needs a current lock file and downloaded dependencies. */
export async function listProjectCrates(
  { processRunner }: System,
  { projectDirectory, configuration }: AnalyzedProject,
  abortSignal: AbortSignal,
): Promise<ProjectCrate[]> {
  const args = [
    ...['metadata', '--format-version=1', '--frozen', ...getFeatureArgs(configuration)],
    `--filter-platform=${configuration.compileTarget ?? 'host-tuple'}`,
  ];
  const options = { cwd: projectDirectory, abortSignal };
  return parseProjectCrates(await runCargoCommand(processRunner, args, options));
}

function createFailureError({ name }: ProjectCrate, exitCode: number, stderr: string): UserError {
  const firstError = /^error(?:\[\w+\])?: (.*)/m.exec(stderr)?.[1];
  const cause = describeProcessExit(
    'cargo',
    exitCode,
    firstError && `The first error is: ${firstError}`,
  );
  return new UserError(
    explainBuildError(stderr) ?? `${name} has to compile before it can be documented. ${cause}`,
  );
}

/**
 * Runs `cargo doc` for `crate`. It is incremental, so an unchanged crate is not documented again.
 */
export async function generateCrateDocs(
  system: System,
  project: AnalyzedProject,
  { crate, crates }: { crate: ProjectCrate; crates: readonly ProjectCrate[] },
  { jobCount, abortSignal }: CargoLease,
): Promise<void> {
  await prepareCompileTarget(system, project);
  const scriptDirectory = await installScripts(system, { 'run-rustdoc': RUSTDOC_SCRIPT });
  const targetDirectory = getTargetDirectory(project.cacheDirectory);
  const buildSettings = {
    'build-dir': targetDirectory,
    rustdoc: `${scriptDirectory}/run-rustdoc`,
    rustdocflags: getRustdocFlags(crates),
  };
  const { exitCode, stderr } = await system.processRunner.runCommand({
    program: 'cargo',
    args: [
      ...['doc', '--no-deps', '--frozen', '--color=never', '--target-dir', targetDirectory],
      ...Object.entries(buildSettings).map(
        ([key, value]) => `--config=build.${key}=${JSON.stringify(value)}`,
      ),
      ...getCrateSelectionArgs(crate, crates, project.configuration),
    ],
    cwd: project.projectDirectory,
    env: {
      ...project.configuration.env,
      CARGO_BUILD_JOBS: String(jobCount),
      PEACRAB_DOCUMENTED_CRATE: crate.name,
    },
    abortSignal,
  });
  if (exitCode !== 0) throw createFailureError(crate, exitCode, stderr);
}
