import { createCargoWorkspace, createPackage, createTarget } from '@tests/support/cargoWorkspace';

import { DEFAULT_RUN_CONFIGURATION, type RunConfiguration } from './runConfiguration';
import { planRun, selectProjectPackage } from './runTarget';
import type { CargoPackage } from './workspace';

const LIBRARY = createPackage('core', { targets: [createTarget('lib', 'core')] });
const APP = createPackage('app', {
  targets: [
    createTarget('bin', 'app'),
    { ...createTarget('example', 'demo'), requiredFeatures: ['color'] },
  ],
  featureNames: ['color', 'fast'],
});
const TOOLS = createPackage('tools', {
  targets: [createTarget('bin', 'first'), createTarget('bin', 'second')],
});

function createPlan(packages: CargoPackage[], changes: Partial<RunConfiguration> = {}) {
  return planRun(createCargoWorkspace(...packages), { ...DEFAULT_RUN_CONFIGURATION, ...changes });
}

test.each<[string, CargoPackage[], Partial<RunConfiguration>, string]>([
  ['the only binary', [APP], {}, 'run'],
  ['the tests of a library', [LIBRARY], {}, 'test --no-fail-fast'],
  ['the first of several binaries', [TOOLS], {}, 'run --bin first'],
  ['the default-run binary', [{ ...TOOLS, defaultBinaryName: 'second' }], {}, 'run --bin second'],
  ['the workspace member that has a binary', [LIBRARY, APP], {}, 'run --package app'],
  [
    'an example with the features that it requires',
    [APP],
    { target: { kind: 'example', name: 'demo' } },
    'run --features color --example demo',
  ],
  [
    'the chosen profile, features and arguments',
    [APP],
    { profile: 'release', features: ['fast'], usesDefaultFeatures: false, argumentsText: '-v' },
    'run --release --no-default-features --features fast -- -v',
  ],
  [
    'the default when the remembered choices no longer exist',
    [APP],
    { packageName: 'old', target: { kind: 'bin', name: 'old' }, features: ['old'] },
    'run',
  ],
])('runs %s', (_title, packages, changes, expectedCommand) => {
  expect(createPlan(packages, changes).runArgs.join(' ')).toBe(expectedCommand);
});

test('builds a library’s tests without running them', () => {
  expect(createPlan([LIBRARY], { argumentsText: 'filter' }).buildArgs).toEqual([
    'test',
    '--no-run',
  ]);
});

test.each([
  ['gui', 'mobile'],
  ['bin', 'app'],
] as const)('a %s project defaults to the package %s', (kind, expectedName) => {
  const androidPackage = createPackage('mobile', {
    dependencies: [
      {
        name: 'android-activity',
        versionRequirement: '*',
        kind: 'normal',
        platform: null,
        source: null,
      },
    ],
  });
  const workspace = createCargoWorkspace(APP, androidPackage);

  expect(selectProjectPackage({ kind }, workspace, null).name).toBe(expectedName);
});
