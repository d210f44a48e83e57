import { createMemorySources } from '@tests/support/memorySources';

import { planModuleMove } from './planModuleMove';

const SOURCES = createMemorySources({
  'src/main.rs': 'mod net;\nmod parser;\n#[path = "other.rs"]\nmod custom;\n',
  'src/net/mod.rs': '',
  'src/parser.rs': '',
  'src/custom.rs': '',
  'src/undeclared.rs': '',
});

function planMove(path: string, newPath: string) {
  const paths = { path: `/demo/src/${path}`, newPath: `/demo/src/${newPath}` };
  return planModuleMove(SOURCES, { type: 'rename', ...paths }, () => Promise.resolve([]));
}

test.each([
  ['undeclared.rs', 'a.rs'],
  ['custom.rs', 'a.rs'],
  ['parser.rs', 'parser/mod.rs'],
  ['net/mod.rs', 'net.rs'],
  ['main.rs', 'lib.rs'],
])('moving %s to %s changes no code', async (path, newPath) => {
  expect(await planMove(path, newPath)).toBeNull();
});

test.each([
  ['my-parser.rs', 'cannot name a module'],
  ['net.rs', 'already exists'],
])('refuses to rename a module to %s', async (newPath, expectedMessage) => {
  await expect(planMove('parser.rs', newPath)).rejects.toThrow(expectedMessage);
});

test('a module that moves out of its crate has its mod line removed', async () => {
  const rename = { path: '/demo/src/parser.rs', newPath: '/demo/examples/parser.rs' };

  const operations = await planModuleMove(SOURCES, { type: 'rename', ...rename }, jest.fn());

  expect(operations).toMatchObject([
    { edits: [{ range: { startLine: 1, endLine: 2 }, newText: '' }] },
    rename,
  ]);
});

test('renames a shared test module in each test that declares it', async () => {
  const sources = createMemorySources({
    'tests/api.rs': 'mod common;\n',
    'tests/cli.rs': 'mod common;\n',
    'tests/common/mod.rs': '',
  });
  const rename = { path: '/demo/tests/common', newPath: '/demo/tests/support' };

  const operations = await planModuleMove(sources, { type: 'rename', ...rename }, () =>
    Promise.resolve([]),
  );

  expect(operations).toMatchObject([
    { path: '/demo/tests/api.rs', edits: [{ newText: 'support' }] },
    { path: '/demo/tests/cli.rs', edits: [{ newText: 'support' }] },
    rename,
  ]);
});
