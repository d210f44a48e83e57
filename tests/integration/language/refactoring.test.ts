import { writeFile } from 'node:fs/promises';

import { type SharedLanguageSession, startSharedSession } from '@tests/support/languageSession';

let session: SharedLanguageSession;

beforeAll(async () => {
  session = await startSharedSession({
    'src/lib.rs': '',
    'src/windows.rs': '\uFEFFpub fn old() {\r\n    old();\r\n}\r\n',
    'src/units.rs': 'pub struct Meter;\n',
    'src/report.rs': 'pub fn print(){}',
    'src/shapes.rs': 'pub struct Dot;\n',
  });
});

afterEach(() => session.tools.closePanel());

afterAll(() => session.endSession());

async function findCodeAction(markedText: string, title: RegExp) {
  await session.setText(markedText);
  await session.tools.showCodeActions();
  return session.getPanel('codeActions').actions.find((action) => title.test(action.title))!;
}

async function renameSymbol(newName: string) {
  await session.tools.showRenamePrompt();
  await submitName(newName);
}

function submitName(newName: string) {
  return session.tools.renameSymbol(session.getPanel('rename'), newName);
}

async function undoEdit() {
  const actions = session.stores.openFiles.getState();
  actions.undoEdit(session.getActiveFile().id);
  await actions.checkDiskChanges();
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

  await submitName(name);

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

test('offers the current name in the rename prompt', async () => {
  await session.setText('fn main() { let to$0tal = 1; }');

  await session.tools.showRenamePrompt();

  expect(session.getPanel('rename').name).toBe('total');
});

test('says that a keyword cannot be renamed', async () => {
  await session.setText('f$0n main() {}');

  await session.tools.showRenamePrompt();

  expect(session.getToast()).toBe('Nothing to rename here');
});

test('renames across files', async () => {
  await session.setText('pub fn greet() { greet() }', 'src/lib.rs');
  await session.setText('fn main() { demo::$0greet(); demo::greet(); }');

  await renameSymbol('welcome');

  expect(session.getFile('src/main.rs').content.toString()).not.toContain('greet');
  expect(session.getFile('src/lib.rs').content.toString()).toBe('pub fn welcome() { welcome() }');
});

test('says how many files a rename changed', async () => {
  await session.setText('pub fn greet() {}', 'src/lib.rs');
  await session.setText('fn main() { demo::$0greet(); }');
  session.stores.feedback.setState({ toast: null });

  await renameSymbol('welcome');

  expect(session.getToast()).toBe('Changed 2 files');
});

test('changes nothing when the prompt is cancelled before the answer', async () => {
  await session.setText('fn main() { let $0total = 1; }');
  await session.tools.showRenamePrompt();

  const rename = submitName('sum');
  session.tools.closePanel();
  await rename;

  expect(session.getMarkedText()).toBe('fn main() { let $0total = 1; }');
});

test('renames in a closed file with a BOM and CRLF', async () => {
  await session.setText('mod windows;\nfn main() { windows::$0old(); }');

  await renameSymbol('new');

  expect(session.getFile('src/windows.rs').content.toString()).toBe(
    'pub fn new() {\n    new();\n}\n',
  );
});

test('renames the file of a module', async () => {
  await session.setText('mod $0shapes;\nfn main() {}');

  await renameSymbol('figures');

  expect(await session.readText('src/figures.rs')).toBe('pub struct Dot;\n');
});

test('one Undo reverts the rename of a module', async () => {
  await session.setText('mod $0units;\nfn main() {}');
  await renameSymbol('measures');

  await undoEdit();

  expect(session.getMarkedText()).toBe('mod $0units;\nfn main() {}');
  expect(await session.readText('src/units.rs')).toBe('pub struct Meter;\n');
});

test('recomputes a rename for a background tab whose file was formatted on disk', async () => {
  await session.openFile('src/report.rs');
  await session.setText('mod report;\nfn main() { report::$0print(); }');
  await session.tools.showRenamePrompt();
  await writeFile(`${session.directory}/src/report.rs`, '\npub fn print() {}\n');

  await submitName('show');

  expect(session.getFile('src/report.rs').content.toString()).toBe('\npub fn show() {}\n');
});

test('refuses a rename when the text has changed under the prompt', async () => {
  await session.setText('fn main() { let $0total = 1; }');
  await session.tools.showRenamePrompt();
  await session.setText('fn main() { let $0count = 1; }');

  await expect(submitName('sum')).rejects.toThrow('main.rs changed in the meantime');
});

test.each([
  ['use crate::$0total;', 'use crate::sum;'],
  ['use crate::{$0total};', 'use crate::{sum};'],
  ['use crate::$0total as all;', 'use crate::sum as all;'],
])('renames the declaration of the name in `%s`', async (markedImport, expectedImport) => {
  await session.setText(`fn total() {} mod a { ${markedImport} }`);

  await renameSymbol('sum');

  expect(session.getActiveFile().content.toString()).toBe(
    `fn sum() {} mod a { ${expectedImport} }`,
  );
});

test('rejects a name that is not an identifier', async () => {
  await session.setText('fn main() { let $0total = 1; }');

  await expect(renameSymbol('1st')).rejects.toThrow('Invalid name');
});

test.each([
  'fn main() { $0String::new(); }',
  'use std::fmt::$0Result;',
  'struct A; impl Drop for A { fn $0drop(&mut self) {} }',
  'fn main() { $0println!(); }',
  'fn run(_: $0u8) {}',
])('refuses to rename a name of std before it asks, in `%s`', async (markedText) => {
  await session.setText(markedText);
  session.stores.feedback.getState().dismissToast();

  await session.tools.showRenamePrompt();

  expect(session.getToast()).toBe('Cannot rename: This name is declared outside your project.');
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
