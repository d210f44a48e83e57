import { createMemorySources } from '@tests/support/memorySources';

import { planNewModule } from './planDeclarations';

async function describePlan(files: Record<string, string>, path: string, activePath?: string) {
  const plan = await planNewModule(createMemorySources(files), `/demo/${path}`, activePath);
  return plan?.replacements.map((replacement) => `${replacement.path} ${replacement.insert}`);
}

test.each([
  'build.rs',
  'notes.md',
  'src/lib.rs',
  'src/bin/tool.rs',
  'src/bin/shared/mod.rs',
  'tests/api.rs',
  'tests/data/sample.rs',
  'src/my-file.rs',
  'src/self.rs',
  'src/declared.rs',
  'src/inline/child.rs',
])('offers no mod line for %s', async (path) => {
  const files = { 'src/main.rs': 'mod declared;\nmod inline {}\n', 'tests/cli.rs': '' };

  expect(await describePlan(files, path)).toBeUndefined();
});

test.each([
  ['/demo/src/main.rs', '/demo/src/main.rs'],
  ['/demo/Cargo.toml', '/demo/src/lib.rs'],
])('with %s open, declares the module in %s', async (activePath, expectedPath) => {
  const files = { 'src/main.rs': '', 'src/lib.rs': '' };

  expect(await describePlan(files, 'a.rs', activePath)).toEqual([`${expectedPath} mod a;\n`]);
});

test('gives the module the visibility of the one before it', async () => {
  expect(await describePlan({ 'src/lib.rs': 'pub mod a;\n' }, 'b.rs')).toEqual([
    '/demo/src/lib.rs pub mod b;\n',
  ]);
});

test.each([
  ['tests/support/mod.rs', 'tests/cli.rs mod support;'],
  ['tests/common/db.rs', 'tests/common/mod.rs pub mod db;'],
  ['src/bin/shared/mod.rs', 'src/bin/tool.rs mod shared;'],
  ['src/tests/unit.rs', 'src/tests.rs pub mod unit;'],
])('declares %s with %j', async (path, expectedChange) => {
  const files = {
    'src/main.rs': 'mod tests;\n',
    'src/tests.rs': '',
    'src/bin/tool.rs': '',
    'tests/cli.rs': 'mod common;\n',
    'tests/common/mod.rs': '',
  };

  expect(await describePlan(files, path)).toEqual([`/demo/${expectedChange}\n`]);
});
