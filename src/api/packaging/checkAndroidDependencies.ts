import { type BuildConfiguration, getPackageArgs } from '@/lib/cargo/BuildConfiguration';
import { UserError } from '@/lib/errors';

import type { BuildContext } from '../build/BuildJob';
import { runCargoCommand } from '../cargo/runCargoCommand';
import { readOptionalText } from '../files/readOptionalText';
import type { System } from '../System';

/** `versionPattern` matches the releases that are known to fail. */
const UNSUPPORTED_CRATES = [
  {
    name: 'miniquad',
    versionPattern: /^0\.[1-4]\./,
    message:
      'macroquad and miniquad start from their own Java code, which Peacrab cannot compile. The wgpu and Canvas templates draw without it.',
  },
  {
    name: 'iced_winit',
    versionPattern: /^0\.(\d|1[0-4])\./,
    message:
      'The iced crate opens its window with iced_winit, which does not support Android. The iced template uses the same widgets without it.',
  },
  {
    name: 'i-slint-backend-android-activity',
    versionPattern: /^1\./,
    message:
      'Slint’s Android backend compiles Java, which Peacrab cannot do. The Slint template has a backend that needs none.',
  },
];

/** A path or Git source follows the version, so a patched crate, which can work, does not match. */
const PUBLISHED_CRATE_PATTERN = /^(\S+) v(\S+)$/gm;

/** Throws, before anything compiles, when the app would include a crate that cannot run on Android. */
export async function checkAndroidDependencies(
  { fileSystem, processRunner }: Pick<System, 'fileSystem' | 'processRunner'>,
  context: BuildContext,
  build: BuildConfiguration,
): Promise<void> {
  const { projectDirectory, abortSignal } = context;
  await context.ensureDependencies();

  // A search of the lock file avoids a cargo process for most projects. It also lists other
  // platforms' crates, so a match must be confirmed.
  const lockText = await readOptionalText(fileSystem, `${projectDirectory}/Cargo.lock`);
  if (!UNSUPPORTED_CRATES.some(({ name }) => lockText?.includes(`name = "${name}"`))) return;

  // `cargo tree` takes no profile.
  const packageArgs = getPackageArgs({ ...build, profile: 'debug' });
  const treeText = await runCargoCommand(
    processRunner,
    ['tree', '--offline', '--edges=normal', '--prefix=none', ...packageArgs],
    { cwd: projectDirectory, env: build.env, abortSignal },
  );
  for (const [, name, version = ''] of treeText.matchAll(PUBLISHED_CRATE_PATTERN)) {
    const crate = UNSUPPORTED_CRATES.find((candidate) => candidate.name === name);
    if (crate?.versionPattern.test(version)) throw new UserError(crate.message);
  }
}
