import { createPackage, createTarget } from '@tests/support/cargoWorkspace';

import { filterCompileTimeInputs } from './compileTimeInputs';
import type { CargoDependency } from './workspace';

function createDependency(name: string, kind: CargoDependency['kind']): CargoDependency {
  return { name, kind, versionRequirement: '*', platform: null, source: null, path: `/${name}` };
}

const PACKAGES = [
  createPackage('app', {
    targets: [createTarget('custom-build', 'build-script-build', '/app/src/script.rs')],
    dependencies: [createDependency('library', 'normal'), createDependency('generator', 'build')],
  }),
  createPackage('library', {}),
  createPackage('generator', {}),
  createPackage('macros', {
    targets: [{ ...createTarget('lib', 'macros'), isProceduralMacro: true }],
    dependencies: [createDependency('parser', 'normal'), createDependency('app', 'dev')],
  }),
  createPackage('parser', {}),
];

test.each([
  ['a build script', '/app/build.rs'],
  ['a build script among the sources', '/app/src/script.rs'],
  ['a data file', '/app/src/schema.json'],
  ['a build dependency', '/generator/src/lib.rs'],
  ['a procedural macro', '/macros/src/lib.rs'],
  ['a dependency of a procedural macro', '/parser/src/lib.rs'],
  ['a package that is not a member', '/app/vendor/other/src/lib.rs'],
])('keeps %s', (_description, path) => {
  expect(filterCompileTimeInputs(PACKAGES, [path])).toEqual([path]);
});

test.each([
  ['a program, which only a macro’s tests depend on', '/app/src/main.rs'],
  ['a test', '/app/tests/cli.rs'],
  ['a library', '/library/src/lib.rs'],
  ['a manifest', '/macros/Cargo.toml'],
])('drops %s', (_description, path) => {
  expect(filterCompileTimeInputs(PACKAGES, [path])).toEqual([]);
});
