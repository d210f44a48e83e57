import { type SharedLanguageSession, startSharedSession } from '@tests/support/languageSession';
import { waitUntil } from '@tests/support/waitUntil';

const VALID_MAIN = 'fn main() {}\n';
const SPECIAL_CHARACTER_PATH = 'src/-a b#%[é].rs';

let session: SharedLanguageSession;

beforeAll(async () => {
  session = await startSharedSession({
    'Cargo.toml':
      '[package]\nname = "demo"\nedition = "2021"\n\n[workspace]\nmembers = ["member"]\n',
    'src/main.rs': VALID_MAIN,
    [SPECIAL_CHARACTER_PATH]: '',
    'src/bin/windows.rs': '\uFEFFfn main() {\r\n    let _a = 1;\r\n}\r\n',
    'benches/nightly.rs': '#![feature(test)]\nextern crate test;\n',
    'member/Cargo.toml': '[package]\nname = "member"\nedition = "2021"\n',
    'member/src/lib.rs': '',
  });
});

afterEach(() => {
  const { files, dispatchTransaction } = session.stores.openFiles.getState();
  for (const { id, content, savedContent } of Object.values(files).filter((file) => file.isDirty)) {
    dispatchTransaction(id, { changes: { from: 0, to: content.length, insert: savedContent } });
  }
});

afterAll(() => session.endSession());

async function listCheckedErrors() {
  await session.waitForCheck();
  return session.describeErrors();
}

test('the server loads the project and std without a network', () => {
  expect(session.stores.languageServer.getState().statusMessage).toBeNull();
});

test('a benchmark that needs nightly Rust is no error', async () => {
  expect(await listCheckedErrors()).toEqual([]);
});

test('a benchmark that needs nightly Rust does not fail the check', async () => {
  await session.waitForCheck();

  expect(session.stores.diagnostics.getState().checkError).toBeNull();
});

test.each([
  {
    name: 'use after move',
    path: 'src/main.rs',
    code: 'fn main() { let a = String::new(); drop(a$0); drop(a); }',
    fix: '.clone()',
    expected: 'E0382 a',
  },
  {
    name: 'a double mutable borrow',
    path: 'src/main.rs',
    code: 'fn main() { let mut n = 1; let a = &mut n$0; let b = &mut n; *a += *b; }',
    fix: '.clone()',
    expected: 'E0499 &mut n',
  },
  {
    name: 'a missing trait',
    path: 'src/main.rs',
    code: '$0struct Point; fn main() { println!("{:?}", Point); }',
    fix: '#[derive(Debug)] ',
    expected: 'E0277 Point',
  },
  {
    name: 'a missing use',
    path: 'src/main.rs',
    code: '$0fn main() { HashMap::<u8, u8>::new(); }',
    fix: 'use std::collections::HashMap;',
    expected: 'E0433 HashMap',
  },
  {
    name: 'an error in a workspace member',
    path: 'member/src/lib.rs',
    code: 'pub fn run(a: String) { drop(a$0); drop(a); }',
    fix: '.clone()',
    expected: 'E0382 a',
  },
  {
    name: 'an error in cfg(test) code',
    path: 'src/main.rs',
    code: 'fn main() {} #[cfg(test)] fn _run(a: String) { drop(a$0); drop(a); }',
    fix: '.clone()',
    expected: 'E0382 a',
  },
])('$name appears in unsaved text and clears when fixed', async ({ path, code, fix, expected }) => {
  await session.setText(code, path);
  expect(await listCheckedErrors()).toEqual([`${path} ${expected}`]);

  session.typeText(fix);
  expect(await listCheckedErrors()).toEqual([]);
});

test('the check leaves the project on disk as it was', async () => {
  await session.setText('fn main() { broken }');
  await session.waitForCheck();

  expect(await session.readText('src/main.rs')).toBe(VALID_MAIN);
  expect(await session.system.fileSystem.getFileInfo(`${session.directory}/target`)).toBeNull();
});

test('the position is right after emoji', async () => {
  await session.setText('fn main() { let (_a, _b) = ("🦀🦀", missing); }');

  expect(await listCheckedErrors()).toEqual(['src/main.rs E0425 missing']);
});

test('the position is right in a file with CRLF and a BOM', async () => {
  const location = { path: `${session.directory}/src/bin/windows.rs`, line: 1, column: 13 };
  await session.tools.jumpToLocation(location);

  session.typeText('missing + ');

  expect(await listCheckedErrors()).toEqual(['src/bin/windows.rs E0425 missing']);
});

test('a path with special characters gets the diagnostics of the compiler', async () => {
  await session.setText(`#[path = "../${SPECIAL_CHARACTER_PATH}"] mod odd; fn main() {}`);
  await session.setText('fn _run(a: String) { drop(a); drop(a); }', SPECIAL_CHARACTER_PATH);

  expect(await listCheckedErrors()).toEqual([`${SPECIAL_CHARACTER_PATH} E0382 a`]);
});

test('the server reports a syntax error in a file that no module declares', async () => {
  await session.setText('fn run() { let a = 1 }', SPECIAL_CHARACTER_PATH);

  await waitUntil(() => session.listDiagnostics().some(({ code }) => code === 'syntax-error'));

  expect(await listCheckedErrors()).toEqual([`${SPECIAL_CHARACTER_PATH} syntax-error `]);
});

test('an invalid manifest is reported on its line', async () => {
  await session.setText('[package]\nname = "demo"\nedition = \n', 'Cargo.toml');
  await session.waitForCheck();

  const manifestErrors = session
    .listDiagnostics()
    .filter(({ fileUri }) => fileUri.endsWith('.toml'));
  expect(manifestErrors).toMatchObject([{ severity: 'error', range: { startLine: 2 } }]);
});

describe('a borrow error', () => {
  async function createBorrowError() {
    await session.setText('fn main() { let a = String::from("🦀"); drop(a); drop(a); }');
    await session.waitForCheck();
    return session.listDiagnostics().find(({ code }) => code === 'E0382')!;
  }

  test('has the full message of the compiler', async () => {
    expect(JSON.stringify((await createBorrowError()).report)).toContain('value moved here');
  });

  test('has a fix that applies', async () => {
    const { fixes } = await createBorrowError();

    await session.tools.applyCompilerFix(fixes![0]!);

    expect(session.getMarkedText()).toContain('drop(a.clone()); drop(a);');
  });

  test('has its fix refused after an edit', async () => {
    const { fixes } = await createBorrowError();
    await session.setText('// A new first line.\nfn main() {}$0');

    await session.tools.applyCompilerFix(fixes![0]!);

    expect(session.getMarkedText()).toBe('// A new first line.\nfn main() {}$0');
  });

  test('has an explanation', async () => {
    await session.tools.showExplanation(await createBorrowError());

    expect(session.getPanel('documentation').markdown).toContain('contents have been moved');
  });
});
