import { findMarks } from '@/lib/editor/decorations';
import {
  defineDecorationTests,
  getScreenText,
  hasHints,
  listOccurrenceLines,
  scrollToLine,
} from '@tests/support/decorationTests';
import { type SharedLanguageSession, startSharedSession } from '@tests/support/languageSession';
import { waitUntil } from '@tests/support/waitUntil';

let session: SharedLanguageSession;

beforeAll(async () => {
  session = await startSharedSession();
});

afterAll(() => session.endSession());

defineDecorationTests(() => session, waitUntil);

test('shows the types along a chain and in its closure', async () => {
  await session.setText(`fn sum(scores: &[u8]) -> u32 {
    scores
        .iter()
        .map(|score| { u32::from(*score) })
        .sum()
}`);

  await waitUntil(() => hasHints(session));

  expect(getScreenText(session)).toContain(`
        .iter() Iter<'_, u8>
        .map(|score: &u8| -> u32 { u32::from(*score) }) impl Iterator<Item = u32>
        .sum()
`);
});

test('writes a type that the server cannot infer as an underscore', async () => {
  await session.setText('fn main() { let list = Vec::new(); }');

  await waitUntil(() => hasHints(session));

  expect(getScreenText(session)).toContain('let list: Vec<_> =');
});

test('does not highlight another variable of the same name', async () => {
  await session.setText('fn main() {\n    let n = 1;\n    let $0n = 2;\n    drop(n);\n}');

  await waitUntil(() => listOccurrenceLines(session).length > 0);

  expect(listOccurrenceLines(session)).toEqual([3, 4]);
});

test('semantic colors follow the viewport and not the cursor', async () => {
  scrollToLine(session, 2_000);
  await session.setText(`fn first() {}${'\n'.repeat(2_000)}fn last() {}`);
  function listColoredNames() {
    const { editorState, content } = session.getActiveFile();
    return findMarks(editorState, { from: 0, to: content.length })
      .filter(({ from, to, style }) => style.tokenKind && from < to)
      .map(({ from, to }) => content.sliceString(from, to));
  }

  await waitUntil(() => listColoredNames().length > 0);

  expect(listColoredNames()).toEqual(['last']);
});
