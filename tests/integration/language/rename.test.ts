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

test('changes nothing when the prompt is cancelled before the response', async () => {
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
