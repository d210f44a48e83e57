import fc from 'fast-check';

import type { ResolvedPackage } from '@/lib/cargo/dependencyGraph';

import { findMacroOnlyPackages, findUnreachablePackages } from './unreachablePackages';

function createPackage(
  name: string,
  dependencyNames: string[],
  fields: Partial<ResolvedPackage> = {},
): ResolvedPackage {
  return {
    id: name,
    name,
    version: '3.27.0',
    isFromCratesIo: true,
    isProceduralMacro: false,
    manifestPath: `/${name}/Cargo.toml`,
    libraryPath: `/${name}/src/lib.rs`,
    libraryName: name,
    enabledFeatures: [],
    dependencyIds: dependencyNames,
    importableNames: dependencyNames,
    ...fields,
  };
}

function createProject(...dependencyNames: string[]) {
  return createPackage('demo', dependencyNames, { isFromCratesIo: false, importableNames: [] });
}

function findNames(...packages: ResolvedPackage[]) {
  return findUnreachablePackages(packages).map(({ name }) => name);
}

const TEMPFILE = createPackage('tempfile', ['rustix']);
const RUSTIX = createPackage('rustix', ['errno']);
const ERRNO = createPackage('errno', []);

describe('a private dependency', () => {
  test('is unreachable, and so are its own dependencies', () => {
    expect(findNames(createProject('tempfile'), TEMPFILE, RUSTIX, ERRNO)).toEqual([
      'rustix',
      'errno',
    ]);
  });

  test('is reachable when the project depends on it', () => {
    expect(findNames(createProject('tempfile', 'rustix'), TEMPFILE, RUSTIX, ERRNO)).toEqual([]);
  });

  test('is reachable through a crate that the table lacks', () => {
    const other = createPackage('other', ['rustix']);

    expect(findNames(createProject('tempfile', 'other'), other, TEMPFILE, RUSTIX)).toEqual([]);
  });

  test.each([
    ['an earlier compatible release', { version: '3.26.0' }],
    ['a later patch release', { version: '3.27.1' }],
    ['a local copy', { isFromCratesIo: false }],
  ])('is reachable through %s of its dependent', (_description, fields) => {
    expect(findNames(createProject('tempfile'), { ...TEMPFILE, ...fields }, RUSTIX)).toEqual([]);
  });

  test('keeps its own dependencies when it is a local copy', () => {
    const localRustix = { ...RUSTIX, isFromCratesIo: false };

    expect(findNames(createProject('tempfile'), TEMPFILE, localRustix, ERRNO)).toEqual([]);
  });
});

test('a dependency that a published library cannot import is unreachable', () => {
  const rustix = { ...RUSTIX, importableNames: [] };

  expect(findNames(createProject('rustix'), rustix, ERRNO)).toEqual(['errno']);
});

describe("a procedural macro's dependency", () => {
  const derive = createPackage('derive', ['syn'], { isProceduralMacro: true });
  const syn = createPackage('syn', []);

  test('is macro-only', () => {
    expect(findMacroOnlyPackages([createProject('derive'), derive, syn])).toEqual([syn]);
  });

  test.each([
    ['the project depends on it', [createProject('derive', 'syn'), derive]],
    [
      'a library depends on it',
      [createProject('derive', 'other'), derive, createPackage('other', ['syn'])],
    ],
    ['the macro is local', [createProject('derive'), { ...derive, isFromCratesIo: false }]],
  ])('is not macro-only when %s', (_description, packages) => {
    expect(findMacroOnlyPackages([...packages, syn])).toEqual([]);
  });
});

test('no reachable package loses a dependency in a graph without private ones', () => {
  const names = ['a', 'b', 'c', 'd', 'e', 'f'];
  const dependencyNames = fc.subarray(names, { maxLength: 2 });
  const packages = fc.tuple(
    dependencyNames.map((list) => createProject(...list)),
    ...names.map((name) => dependencyNames.map((list) => createPackage(name, list))),
  );
  fc.assert(
    fc.property(packages, (graph) => {
      const unreachableNames = findNames(...graph);

      const requiredNames = graph
        .filter(({ name }) => !unreachableNames.includes(name))
        .flatMap(({ dependencyIds }) => dependencyIds);
      expect(requiredNames.filter((name) => unreachableNames.includes(name))).toEqual([]);
    }),
  );
});
