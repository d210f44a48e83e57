import { selectNextTabStop } from '@/lib/language/tabStops';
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

  const { id, editorState } = session.getActiveFile();
  session.stores.openFiles.getState().dispatchTransaction(id, selectNextTabStop(editorState)!);

  expect(session.getMarkedText()).toContain('add(1, $1right$0)');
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
