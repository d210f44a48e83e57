import { insertLineBreak } from '@/lib/editor/commands/lineBreak';
import { insertTab } from '@/lib/editor/commands/lineCommands';
import { insertTypedText } from '@/lib/editor/commands/typing';
import { createEditorDocument } from '@/stores/editor/EditorDocument';
import { handleLanguageKey } from '@/stores/editor/handleLanguageKey';
import { type SharedLanguageSession, startSharedSession } from '@tests/support/languageSession';
import { waitUntil } from '@tests/support/waitUntil';

const ADD_FUNCTION = 'fn add(left: i32, right: i32) -> i32 { left + right }\n';

let session: SharedLanguageSession;

beforeAll(async () => {
  session = await startSharedSession();
});

afterAll(() => session.endSession());

async function completeName(prefix: string, name: string) {
  session.typeText(prefix);
  const completion = await session.waitForCompletion(name);
  await session.stores.completion.getState().acceptCompletion(completion);
}

const getEditor = () => createEditorDocument(session.stores.openFiles, session.getActiveFile().id);

/** Unlike `session.typeText`, this applies the pairing rules. */
function typeKeys(keys: string) {
  const { getState, dispatchTransaction } = getEditor();
  for (const key of keys) dispatchTransaction(insertTypedText(getState(), key, 4));
}

function pressKey(key: 'Tab' | 'Enter') {
  const editor = getEditor();
  if (handleLanguageKey(session.stores, editor, key)) return;
  const createEdit = key === 'Tab' ? insertTab : insertLineBreak;
  editor.dispatchTransaction(createEdit(editor.getState(), 4));
}

/** Runs `runSteps` between the insertion of `name` and the server's response with its import. */
async function completeNameDuring(prefix: string, name: string, runSteps: () => void) {
  session.typeText(prefix);
  const completion = await session.waitForCompletion(name);
  const acceptance = session.stores.completion.getState().acceptCompletion(completion);
  runSteps();
  await acceptance;
}

async function waitForActiveParameter(previousParameter?: string) {
  function getActiveParameter() {
    const { label, activeParameter } = session.stores.signatureHelp.getState().signature ?? {};
    return label?.slice(activeParameter?.from, activeParameter?.to);
  }
  await waitUntil(() => getActiveParameter() !== previousParameter);
  return getActiveParameter();
}

test('completes a method of std and selects its argument', async () => {
  await session.setText('fn main() { let mut v = vec!["🦀"]; v$0 }');

  await completeName('.pu', 'push');

  expect(session.getMarkedText()).toContain('v.push($1value$0)');
});

test('shows the whole documentation of a std method', async () => {
  await session.setText('fn main() { let mut v = vec![1]; v$0 }');

  session.typeText('.push');

  await waitUntil(() => session.stores.completion.getState().documentation !== '');
  expect(session.stores.completion.getState().documentation).toMatch(
    /^Appends an element to the back[^]+vec\.push\(3\);/,
  );
});

test('filters the open list at once as typing goes on', async () => {
  await session.setText('fn main() { let mut v = vec![1]; v$0 }');
  session.typeText('.');
  await session.waitForCompletion('push');

  session.typeText('swrem');

  expect(session.stores.completion.getState().completions[0]?.filterText).toBe('swap_remove');
});

test('completes vec! with square brackets', async () => {
  await session.setText('fn main() { let v = $0 }');

  await completeName('vec', 'vec!');

  expect(session.getMarkedText()).toContain('vec![$0]');
});

test('moves to the next argument with Tab', async () => {
  await session.setText(`${ADD_FUNCTION}fn main() { $0 }`);
  await completeName('ad', 'add');
  session.typeText('1');

  pressKey('Tab');

  expect(session.getMarkedText()).toContain('add(1, $1right$0)');
});

test('keeps the later arguments after a variable is completed in one', async () => {
  const bump = 'fn bump(by: u8, times: u8, label: u8) {}';
  await session.setText(`${bump}\nfn run(count: u8) { $0 }`);
  await completeName('bum', 'bump');
  typeKeys('1');
  pressKey('Tab');
  typeKeys('coun');
  await session.waitForCompletion('count');

  pressKey('Tab');
  pressKey('Tab');

  expect(session.getMarkedText()).toContain('bump(1, count, $1label$0)');
});

test('Tab leaves a call after a variable that is typed in full', async () => {
  await session.setText('fn run(count: String) { $0 }');
  typeKeys('drop(count');
  await session.waitForCompletion('count');

  pressKey('Tab');
  typeKeys(';');

  expect(session.getMarkedText()).toContain('{ drop(count);$0 }');
});

test('typing the end of a completed statement does not repeat it', async () => {
  await session.setText('fn show(value: u8) {}\nfn main() {\n    $0\n}');
  await completeName('sho', 'show');

  typeKeys('1);');

  expect(session.getMarkedText()).toContain('show(1);$0\n');
});

test('Enter after a float that ends in a dot starts a new line', async () => {
  await session.setText('fn get_scale() -> f64 {\n    $0\n}');
  typeKeys('2.a');
  await session.waitForCompletion('abs');
  const { head } = getEditor().getState().selection.main;
  getEditor().dispatchTransaction({
    changes: { from: head - 1, to: head },
    userEvent: 'delete.backward',
  });

  pressKey('Enter');

  expect(session.getMarkedText()).toContain('    2.\n    $0\n');
});

test.each([
  ['typing it', () => typeKeys('>')],
  ['Tab', () => pressKey('Tab')],
])('steps over the bracket of Vec<…> by %s', async (_description, leaveBrackets) => {
  await session.setText('fn run(bytes: $0) {}');
  typeKeys('Ve');
  await waitUntil(() => session.stores.completion.getState().completions[0]?.label === 'Vec<…>');
  pressKey('Tab');
  typeKeys('u8');
  await session.waitForCompletion('u8');

  leaveBrackets();

  expect(session.getMarkedText()).toBe('fn run(bytes: Vec<u8>$0) {}');
});

test('indents a postfix snippet to its line', async () => {
  await session.setText('fn run(ready: bool) {\n    ready$0\n}');

  await completeName('.if', 'if');

  expect(session.getMarkedText()).toBe(
    'fn run(ready: bool) {\n    if ready {\n        $0\n    }\n}',
  );
});

test('imports a name from a list that was fetched for a shorter prefix', async () => {
  await session.setText('fn main() { $0 }');
  session.typeText('HashM');
  const completion = await session.waitForCompletion('HashMap');
  session.typeText('a');

  await session.stores.completion.getState().acceptCompletion(completion);

  expect(session.getMarkedText()).toBe('use std::collections::HashMap;\n\nfn main() { HashMap$0 }');
});

test('undoes a completion and its import in one step', async () => {
  await session.setText('fn main() { $0 }');
  await completeName('BTreeS', 'BTreeSet');

  session.stores.openFiles.getState().undoEdit(session.getActiveFile().id);

  expect(session.getMarkedText()).toBe('fn main() { BTreeS$0 }');
});

describe('before the import of a completion has arrived', () => {
  test('typing keeps the name and the import', async () => {
    await session.setText('fn main() { $0 }');

    await completeNameDuring('HashM', 'HashMap', () => typeKeys('::'));

    expect(session.getMarkedText()).toBe(
      'use std::collections::HashMap;\n\nfn main() { HashMap::$0 }',
    );
  });

  test('typing "::" lists the functions of the type', async () => {
    await session.setText('fn main() { $0 }');

    await completeNameDuring('HashM', 'HashMap', () => typeKeys('::'));

    expect(await session.waitForCompletion('with_capacity')).toMatchObject({ kind: 'function' });
  });

  test("typing an argument keeps the import of a method's trait", async () => {
    await session.setText('fn run(mut file: std::fs::File) { file$0 }');

    await completeNameDuring('.write_al', 'write_all', () => typeKeys('b"a"'));

    expect(session.getMarkedText()).toMatch(/^use std::io::Write;\n[^]+write_all\(b"a"\$0\)/);
  });

  test('Undo cancels the import', async () => {
    await session.setText('fn main() { $0 }');
    const { undoEdit } = session.stores.openFiles.getState();

    await completeNameDuring('HashM', 'HashMap', () => undoEdit(session.getActiveFile().id));

    expect(session.getMarkedText()).toBe('fn main() { HashM$0 }');
  });
});

test('imports a name that is typed in full', async () => {
  await session.setText('fn main() { $0 }');

  await completeName('HashSet', 'HashSet');

  expect(session.getMarkedText()).toBe('use std::collections::HashSet;\n\nfn main() { HashSet$0 }');
});

test('keeps the arguments of an imported function as tab stops', async () => {
  await session.setText(`mod math { pub ${ADD_FUNCTION} }\nfn main() { $0 }`);
  await completeName('add', 'add');

  pressKey('Tab');

  expect(session.getMarkedText()).toMatch(/^use [^]+add\(left, \$1right\$0\)/);
});

test('lists a method once when the type and its Deref target both have it', async () => {
  await session.setText('fn main() { String::new()$0 }');
  session.typeText('.');
  await session.waitForCompletion('push_str');

  const { completions } = session.stores.completion.getState();

  expect(completions.filter(({ label }) => label === 'len()')).toHaveLength(1);
});

test('signature help opens on "(", advances on "," and closes after ")"', async () => {
  await session.setText(`${ADD_FUNCTION}fn main() { add$0 }`);
  session.stores.signatureHelp.getState().closeSignature();

  session.typeText('(');
  expect(await waitForActiveParameter()).toBe('left: i32');

  session.typeText('1,');
  expect(await waitForActiveParameter('left: i32')).toBe('right: i32');

  session.typeText('2);');
  expect(await waitForActiveParameter('right: i32')).toBeUndefined();
});

test('signature help closes at ")" without a pause in typing', async () => {
  await session.setText(`${ADD_FUNCTION}fn main() { add$0 }`);
  session.typeText('(');
  await waitForActiveParameter();

  session.typeText('1, 2)');

  expect(session.stores.signatureHelp.getState().signature).toBeNull();
});

test('signature help returns to the outer call after the ")" of an inner one', async () => {
  await session.setText(`${ADD_FUNCTION}fn main() { add($0, 3) }`);

  session.typeText('add(1, 2)');

  expect(await waitForActiveParameter()).toBe('left: i32');
});
