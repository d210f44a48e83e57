import { writeFile } from 'node:fs/promises';

import { type SharedLanguageSession, startSharedSession } from '@tests/support/languageSession';

let session: SharedLanguageSession;

beforeAll(async () => {
  session = await startSharedSession();
});

afterEach(() => session.tools.closePanel());

afterAll(() => session.endSession());

async function findCodeAction(markedText: string, title: RegExp) {
  await session.setText(markedText);
  await session.tools.showCodeActions();
  return session.getPanel('codeActions').actions.find((action) => title.test(action.title))!;
}

test.each([
  {
    title: /^Import `std::collections::HashMap`/,
    code: 'fn main() { $0HashMap::new(); }',
    expected: 'use std::collections::HashMap;',
  },
  {
    title: /^Inline `double`/,
    code: 'struct N; impl N { fn double(&self, n: u8) -> u8 { n * 2 } } fn main() { N.$0double(3); }',
    expected: '3 * 2',
  },
  {
    title: /^Extract into function/,
    code: 'fn main() { let a = $11 + 2$0; }',
    expected: 'let a = fun_name();',
  },
  {
    title: /^Remove (all )?(the )?unused imports/,
    code: '$1use std::{fmt, io};$0\nfn run(_: io::Error) {}',
    expected: 'use std::io;',
  },
])('applies the code action $title', async ({ title, code, expected }) => {
  await session.tools.applyCodeAction(await findCodeAction(code, title));

  expect(session.getActiveFile().content.toString()).toContain(expected);
});

test('offers an import once when the server and the compiler both suggest it', async () => {
  await session.setText('fn main() { $0HashMap::<u8, u8>::new(); }');
  await session.waitForCheck();

  await session.tools.showCodeActions();

  const titles = session.getPanel('codeActions').actions.map(({ title }) => title);
  expect(titles.filter((title) => /import/i.test(title))).toEqual([
    'Import `std::collections::HashMap`',
  ]);
});

test('keeps snippet syntax that is part of the code', async () => {
  const code = 'fn main() {\n    drop($1"$2 \\\\"$0);\n}';

  await session.tools.applyCodeAction(await findCodeAction(code, /^Extract into variable/));

  expect(session.getMarkedText()).toMatch(/let \$0\w+ = "\$2 \\\\";/);
});

test.each([
  [/^Extract into function/, 'fn main() { let a = $11 + 2$0; }', 'sum'],
  [/^Extract into variable/, 'fn main() { let a = $11 + 2$0; }', 'sum'],
  [/^Extract into constant/, 'fn main() { let a = $11 + 2$0; }', 'SUM'],
  [/^Extract type as type alias/, 'struct A { size: $1(u8, u8)$0 }', 'Pair'],
  [/^Extract Module/, '$1fn run() {}$0\nfn main() { run() }', 'tasks'],
  [/^Convert closure to fn/, 'fn main() { drop($0|a: u8| a); }', 'identity'],
  [/^Generate trait from impl/, 'struct A; impl $0A { fn run(&self) {} }', 'Task'],
  [/^Replace impl trait with/, 'fn run(_: $0impl Copy) {}', 'Value'],
  [/^Add Label/, 'fn main() { $0loop { break; } }', "'outer"],
])('%s asks for the name that it introduces', async (title, code, name) => {
  await session.tools.applyCodeAction(await findCodeAction(code, title));

  await session.tools.renameSymbol(session.getPanel('rename'), name);

  expect(session.getActiveFile().content.toString().match(new RegExp(name, 'g'))).toHaveLength(2);
});

test('an extraction in inactive code reports no failure', async () => {
  const code = '#[cfg(windows)] impl Size { fn add() { let a = $11 + 2$0; } }';
  const action = await findCodeAction(code, /^Extract into variable/);
  session.stores.feedback.getState().dismissToast();

  await session.tools.applyCodeAction(action);

  expect(session.getMarkedText()).toContain('let $0var_name');
  expect(session.getToast()).toBeUndefined();
});

test('Inline of a selected call leaves a cursor', async () => {
  const code =
    'struct N; impl N { fn double(&self, n: u8) -> u8 { n * 2 } } fn main() { N.$1double$0(3); }';

  await session.tools.applyCodeAction(await findCodeAction(code, /^Inline `double`/));

  expect(session.getActiveFile().editorState.selection.main.empty).toBe(true);
});

test('offers the fix of the compiler among the code actions', async () => {
  await session.setText('fn main() { let a = String::new(); drop(a); drop($0a); }');
  await session.waitForCheck();

  await session.tools.showCodeActions();

  const titles = session.getPanel('codeActions').actions.map(({ title }) => title);
  expect(titles).toContainEqual(expect.stringContaining('`.clone()`'));
});

test('creates a file for a code action', async () => {
  const code = '$0mod colors { pub struct Red; }\nfn main() {}';

  await session.tools.applyCodeAction(await findCodeAction(code, /^Extract module to file/));

  expect(session.getFile('src/main.rs').content.toString()).toContain('mod colors;');
  expect(session.getFile('src/colors.rs').content.toString()).toContain('pub struct Red;');
});

test('changes nothing when the text was edited after the actions were listed', async () => {
  const action = await findCodeAction('fn main() { $11 + 2$0; }', /^Extract into variable/);
  session.typeText('3');

  await session.tools.applyCodeAction(action);

  expect(session.getMarkedText()).toBe('fn main() { 3$0; }');
  expect(session.getToast()).toContain('main.rs changed in the meantime');
});

test('a compiler fix for a closed file that has changed on disk is refused, and checked anew', async () => {
  const path = `${session.directory}/src/sums.rs`;
  const findFix = () =>
    session.stores.diagnostics
      .getState()
      .diagnosticsByPath.get(path)!
      .flatMap(({ fixes = [] }) => fixes)[0]!;
  await writeFile(path, 'pub fn add(){let total=1;}\n');
  await session.setText('mod sums;\nfn main() { sums::add(); }');
  await session.waitForCheck();
  await writeFile(path, 'pub fn add() { let total = 1; }\n');

  await session.tools.applyCompilerFix(findFix());
  await session.waitForCheck();
  await session.tools.applyCompilerFix(findFix());

  expect(session.getFile('src/sums.rs').content.toString()).toBe(
    'pub fn add() { let _total = 1; }\n',
  );
});
