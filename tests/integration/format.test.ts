import { type ProjectFiles, startEditing } from '@tests/support/editingSession';
import { createTestHostServices } from '@tests/support/testServices';

const MAIN = 'src/main.rs';

/** Formats the first of `files`, with the cursor at `cursorOffset`. */
async function formatFirstFile(files: ProjectFiles, cursorOffset = 0) {
  const session = await startEditing(files, { services: await createTestHostServices() });
  session.actions.dispatchTransaction(session.fileId, { selection: { anchor: cursorOffset } });
  await session.actions.formatFile(session.fileId);
  const file = session.getActiveFile();
  return { ...session, file, text: file.content.toString() };
}

test('formats as one unsaved undo step', async () => {
  const { file, text } = await formatFirstFile({ [MAIN]: 'mod missing;fn main(){let x=1;}' });

  expect(text).toBe('mod missing;\nfn main() {\n    let x = 1;\n}\n');
  expect(file).toMatchObject({ isDirty: true, undoStack: [expect.anything()] });
});

test('keeps the cursor on its token', async () => {
  const { file } = await formatFirstFile(
    { [MAIN]: 'fn main(){let count=1;}' },
    'fn main(){let cou'.length,
  );

  expect(file).toMatchObject({ cursorLine: 1, cursorCol: '    let cou'.length });
});

test('keeps the cursor on its token when the imports are reordered', async () => {
  const { file, text } = await formatFirstFile(
    { [MAIN]: 'use std::io::{Write,Read};\nuse std::fmt;\nuse std::collections::HashMap;\n' },
    'use std::io::{Wr'.length,
  );

  expect(text.slice(0, file.editorState.selection.main.head)).toMatch(/io::\{Read, Wr$/);
});

test('formats on save when the setting is on', async () => {
  const { actions, disk, fileId, typeText } = await startEditing(
    { [MAIN]: '' },
    { services: await createTestHostServices(), settings: { formatOnSave: true } },
  );
  typeText(fileId, 'fn a(){b();}');

  await actions.saveFile(fileId);

  expect(await disk.readText(MAIN)).toBe('fn a() {\n    b();\n}\n');
});

test('leaves a formatted file clean', async () => {
  const { file } = await formatFirstFile({ [MAIN]: 'fn main() {}\n' });

  expect(file).toMatchObject({ isDirty: false, undoStack: [] });
});

test('keeps CRLF and the BOM', async () => {
  const { actions, disk, fileId } = await formatFirstFile({ [MAIN]: '\uFEFFfn a(){\r\nb();}\r\n' });

  await actions.saveFile(fileId);

  expect(await disk.readText(MAIN)).toBe('\uFEFFfn a() {\r\n    b();\r\n}\r\n');
});

test.each(['fn main( {', 'fn a(){ "open }', 'fn a(){ let x = ; }'])(
  'leaves %j unchanged and reports syntax errors',
  async (source) => {
    const { getToast, text } = await formatFirstFile({ [MAIN]: source });

    expect(text).toBe(source);
    expect(getToast()).toBe('Cannot format: syntax errors');
  },
);

test('follows rustfmt.toml', async () => {
  const { text } = await formatFirstFile({
    [MAIN]: 'fn a(){b();}',
    'rustfmt.toml': 'hard_tabs = true',
  });

  expect(text).toBe('fn a() {\n\tb();\n}\n');
});

test.each([
  ['rustfmt.toml', 'max_width ='],
  ['rustfmt.toml', 'max_width = "wide"'],
  ['Cargo.toml', '[package'],
])('names %s when it holds %j', async (path, configuration) => {
  const { getToast } = await formatFirstFile({ [MAIN]: 'fn a(){}', [path]: configuration });

  expect(getToast()).toBe(`Cannot format: ${path} has errors`);
});

test('uses edition 2015 for a package that names none', async () => {
  const { text } = await formatFirstFile({
    [MAIN]: 'fn async(){}',
    'Cargo.toml': '[package]\nname = "a"',
  });

  expect(text).toBe('fn async() {}\n');
});

test('uses the edition that a member inherits from its workspace', async () => {
  const { text } = await formatFirstFile({
    'member/src/lib.rs': 'fn async(){}',
    'member/Cargo.toml': '[package]\nname = "member"\nedition.workspace = true',
    'Cargo.toml':
      '[package]\nname = "root"\nedition = "2021"\n[workspace.package]\nedition = "2015"',
  });

  expect(text).toBe('fn async() {}\n');
});
