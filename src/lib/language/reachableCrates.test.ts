import { parseDependencyTree } from '@/lib/cargo/dependencyTree';

import { findReachableCrates } from './reachableCrates';

const DERIVE_LINES = ['1serde_derive v1.0.0 (proc-macro)', '2syn v2.0.0'];
const TEMPFILE_LINES = ['1tempfile v3.5.0', '2rustix v1.0.0', '3errno v1.0.0'];

function findCrates(...lines: string[]) {
  const output = ['0demo v0.1.0 (/workspace/demo)', ...lines].join('\n');
  return findReachableCrates(parseDependencyTree(output));
}

describe('a private dependency', () => {
  test('is unreachable, and so are its own dependencies', () => {
    expect(findCrates(...TEMPFILE_LINES)).toEqual(['demo-0.1.0', 'tempfile-3.5.0']);
  });

  test('is reachable through a crate that the table lacks', () => {
    expect(findCrates(...TEMPFILE_LINES, '1other v1.0.0', '2rustix v1.0.0 (*)')).toContain(
      'rustix-1.0.0',
    );
  });

  test('brings its own dependencies when the project depends on it', () => {
    expect(findCrates(...TEMPFILE_LINES, '1rustix v1.0.0 (*)')).toContain('errno-1.0.0');
  });

  test.each([
    ['another major version', '1tempfile v2.2.0', '2rustix v1.0.0'],
    ['a version below 1 with the same first digit', '1tempfile v0.3.0', '2rustix v1.0.0'],
    ['a local copy of the dependent', '1tempfile v3.5.0 (/workspace/tempfile)', '2rustix v1.0.0'],
    ['a local copy of itself', '1tempfile v3.5.0', '2rustix v1.0.0 (/workspace/demo/rustix)'],
  ])('is reachable with %s', (_description, ...lines) => {
    expect(findCrates(...lines)).toContain('rustix-1.0.0');
  });
});

describe('a parser crate', () => {
  test('is unreachable through the macro of a dependency', () => {
    expect(findCrates(...DERIVE_LINES)).toEqual(['demo-0.1.0', 'serde_derive-1.0.0']);
  });

  test('is reachable when the project uses it too', () => {
    expect(findCrates(...DERIVE_LINES, '1syn v2.0.0 (*)')).toContain('syn-2.0.0');
  });

  test('is reachable through a local macro', () => {
    const macroLine = '1derive v0.1.0 (proc-macro) (/workspace/demo/derive)';

    expect(findCrates(macroLine, '2syn v2.0.0')).toContain('syn-2.0.0');
  });
});

test('any other dependency of a macro is reachable', () => {
  const lines = ['1gc_derive v0.5.0 (proc-macro)', '2synstructure v0.12.6'];

  expect(findCrates(...lines)).toContain('synstructure-0.12.6');
});

test('a cycle through a dev-dependency ends', () => {
  const lines = ['1testing v0.1.0 (/workspace/testing)', '2demo v0.1.0 (/workspace/demo) (*)'];

  expect(findCrates(...lines)).toEqual(['demo-0.1.0', 'testing-0.1.0']);
});
