import { createCargoWorkspace, createPackage, createTarget } from '@tests/support/cargoWorkspace';

import { DEFAULT_RUN_CONFIGURATION } from './runConfiguration';
import { getTestSelectionArgs } from './testTargets';

const WORKSPACE = createCargoWorkspace(
  createPackage('app', {
    targets: [
      createTarget('lib', 'app', '/app/src/lib.rs'),
      createTarget('bin', 'app', '/app/src/main.rs'),
      createTarget('test', 'api', '/app/tests/api.rs'),
      createTarget('custom-build', 'build-script-build', '/app/build.rs'),
    ],
  }),
  createPackage('inner', {
    manifestPath: '/app/inner/Cargo.toml',
    targets: [createTarget('lib', 'inner', '/app/inner/src/lib.rs')],
  }),
);

function getCommand(filePath: string) {
  const selection = { filePath, testPaths: ['works'] };
  return getTestSelectionArgs(WORKSPACE, DEFAULT_RUN_CONFIGURATION, selection).join(' ');
}

test.each([
  ['/app/src/lib.rs', 'test --package app --lib -- --exact works'],
  ['/app/src/main.rs', 'test --package app --bin app -- --exact works'],
  ['/app/src/a/b.rs', 'test --package app --lib --bin app -- --exact a::b::works'],
  ['/app/src/a/mod.rs', 'test --package app --lib --bin app -- --exact a::works'],
  ['/app/tests/api.rs', 'test --package app --test api -- --exact works'],
  ['/app/inner/src/lib.rs', 'test --package inner --lib -- --exact works'],
])('selects a test in %s', (filePath, expectedCommand) => {
  expect(getCommand(filePath)).toBe(expectedCommand);
});

test('refuses a file that no target contains', () => {
  expect(() => getCommand('/app/notes/draft.rs')).toThrow('not part of any package');
});
