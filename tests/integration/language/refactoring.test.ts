import { getSelectionStart } from '@/lib/language/sourceFile';
import { type SharedLanguageSession, startSharedSession } from '@tests/support/languageSession';

let session: SharedLanguageSession;

beforeAll(async () => {
  session = await startSharedSession({
    'src/lib.rs': '',
    'src/windows.rs': '\uFEFFpub fn old() {\r\n    old();\r\n}\r\n',
    'src/shapes.rs': 'pub struct Dot;\n',
  });
});

afterAll(() => session.endSession());

async function findCodeAction(markedText: string, title: RegExp) {
  await session.setText(markedText);
  await session.tools.showCodeActions();
  return session.getPanel('codeActions').actions.find((action) => title.test(action.title))!;
}

function renameSymbol(newName: string) {
  return session.tools.renameSymbol(getSelectionStart(session.getActiveFile()), newName);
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

test('puts the cursor on the name that an extraction introduces', async () => {
  const code = 'fn main() {\n    drop($1"$2 \\\\"$0);\n}';

  await session.tools.applyCodeAction(await findCodeAction(code, /^Extract into variable/));

  expect(session.getMarkedText()).toMatch(/let \$0\w+ = "\$2 \\\\";/);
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
  expect(session.getToast()).toContain('The code changed in the meantime');
});

test('offers the current name in the rename prompt', async () => {
  await session.setText('fn main() { let to$0tal = 1; }');

  await session.tools.showRenamePrompt();

  expect(session.getPanel('rename').name).toBe('total');
});

test('renames across files, with one undo step in each', async () => {
  await session.setText('pub fn greet() { greet() }', 'src/lib.rs');
  await session.setText('fn main() { demo::$0greet(); demo::greet(); }');

  await renameSymbol('welcome');
  session.stores.openFiles.getState().undoEdit(session.getFile('src/lib.rs').id);

  expect(session.getFile('src/main.rs').content.toString()).not.toContain('greet');
  expect(session.getFile('src/lib.rs').content.toString()).toBe('pub fn greet() { greet() }');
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

  const rename = renameSymbol('sum');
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

test('rejects a name that is not an identifier', async () => {
  await session.setText('fn main() { let $0total = 1; }');

  await expect(renameSymbol('1st')).rejects.toThrow('Invalid name');
});

test('refuses to rename an item of std', async () => {
  await session.setText('fn main() { $0String::new(); }');

  await expect(renameSymbol('Text')).rejects.toThrow('non-local');
});
