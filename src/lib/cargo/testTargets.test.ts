import { createCargoWorkspace, createPackage, createTarget } from '@tests/support/cargoWorkspace';

import { DEFAULT_RUN_CONFIGURATION } from './runConfiguration';
import { planTests, type TestScope } from './testTargets';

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

function getCommand(scope: TestScope, packageName: string | null = null) {
  return planTests(WORKSPACE, { ...DEFAULT_RUN_CONFIGURATION, packageName }, scope).args.join(' ');
}

function getModuleCommand(filePath: string) {
  return getCommand({ kind: 'module', filePath, itemPath: 'tests' });
}

test.each([
  ['/app/src/lib.rs', 'test --package app --lib -- tests::'],
  ['/app/src/main.rs', 'test --package app --bin app -- tests::'],
  ['/app/src/a/b.rs', 'test --package app --lib --bin app --no-fail-fast -- a::b::tests::'],
  ['/app/src/a/mod.rs', 'test --package app --lib --bin app --no-fail-fast -- a::tests::'],
  ['/app/tests/api.rs', 'test --package app --test api -- tests::'],
  ['/app/inner/src/lib.rs', 'test --package inner --lib -- tests::'],
])('selects a module in %s', (filePath, expectedCommand) => {
  expect(getModuleCommand(filePath)).toBe(expectedCommand);
});

test.each([
  ['the open file’s member', '/app/inner/src/lib.rs', 'app', '--package inner'],
  ['the run target’s package without an open file', undefined, 'inner', '--package inner'],
  ['every member when nothing selects one', undefined, null, '--workspace'],
])('covers %s', (_title, filePath, packageName, expectedArgs) => {
  expect(getCommand({ kind: 'package', filePath }, packageName)).toBe(
    `test --no-fail-fast ${expectedArgs}`,
  );
});

test('refuses a file that no target contains', () => {
  expect(() => getModuleCommand('/app/notes/draft.rs')).toThrow('not part of any package');
});
