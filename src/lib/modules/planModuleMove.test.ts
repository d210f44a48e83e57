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

test('a module that leaves its crate loses its mod line', async () => {
  const rename = { path: '/demo/src/parser.rs', newPath: '/demo/examples/parser.rs' };

  const operations = await planModuleMove(SOURCES, { type: 'rename', ...rename }, jest.fn());

  expect(operations).toMatchObject([
    { edits: [{ range: { startLine: 1, endLine: 2 }, newText: '' }] },
    rename,
  ]);
});
