import { getPackageArgs, resolveBuildConfiguration } from '@/lib/cargo/BuildConfiguration';
import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import type { RunConfiguration } from '@/lib/cargo/runConfiguration';
import { selectProjectPackage } from '@/lib/cargo/runTarget';
import { UserError } from '@/lib/errors';
import { MISSING_ENTRY_POINT_MESSAGE } from '@/lib/gui/androidFailures';
import { ANDROID_TARGET } from '@/lib/gui/androidTarget';
import { getStripArgs } from '@/lib/gui/getStripArgs';
import { decodeUtf8 } from '@/lib/utf8';

import type { BuildContext } from '../build/BuildJob';
import type { System } from '../System';
import { checkAndroidDependencies } from './checkAndroidDependencies';

const LINKER_ARGS = [
  '-soname=libmain.so',
  // A shared library links with undefined symbols, and would fail only at launch. An alias needs
  // its symbol to be defined, which turns a missing entry point into a build error.
  '--defsym=required_activity_entry=ANativeActivity_onCreate',
  '--defsym=required_main_entry=android_main',
];

/** Builds the project as the shared library that NativeActivity loads, and resolves to its path. */
export async function compileAndroidLibrary(
  system: Pick<System, 'fileSystem' | 'packaging' | 'processRunner'>,
  context: BuildContext,
  configuration: RunConfiguration,
): Promise<string> {
  const workspace = await context.readWorkspace();
  const cargoPackage = selectProjectPackage(context.project, workspace, configuration.packageName);
  const build = resolveBuildConfiguration(
    configuration,
    { workspace, cargoPackage },
    ANDROID_TARGET,
  );
  await checkAndroidDependencies(system, context, build);
  const hasLibrary = cargoPackage.targets.some((target) => target.kind === 'lib');
  if (!hasLibrary) throw new UserError(MISSING_ENTRY_POINT_MESSAGE);

  // Cargo reads profiles only from the workspace's root manifest.
  const manifestPath = `${context.projectDirectory}/${CARGO_MANIFEST_NAME}`;
  const manifestText = decodeUtf8(await system.fileSystem.readFile(manifestPath));
  await system.packaging.prepareAndroidTarget();
  const artifacts = await context.runCargo(
    [
      'rustc',
      '--lib',
      '--crate-type',
      'cdylib',
      ...getPackageArgs(build),
      '--',
      ...getStripArgs(manifestText, build.profile),
      ...LINKER_ARGS.map((arg) => `-Clink-arg=${arg}`),
    ],
    { env: build.env },
  );

  // Procedural macros are shared libraries too, but cargo reports the project's own last.
  const libraryPath = artifacts
    .flatMap((artifact) => artifact.filePaths)
    .findLast((path) => path.endsWith('.so'));
  if (libraryPath === undefined) {
    throw new Error(`Cargo reported no shared library: packageName=${cargoPackage.name}`);
  }
  return libraryPath;
}
