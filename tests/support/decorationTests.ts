import { findMarks } from '@/lib/editor/decorations';
import { findInlayHints } from '@/lib/editor/inlayHints';
import { getLinesAround, updateViewportLines } from '@/lib/editor/viewportLines';

import type { LanguageSession } from './languageSession';
import { renderRows } from './renderRows';

type WaitUntil = (isDone: () => boolean) => Promise<unknown>;

export function getScreenText(session: LanguageSession) {
  return renderRows(session.getActiveFile().editorState).join('\n');
}

export function hasHints(session: LanguageSession) {
  const { editorState, content } = session.getActiveFile();
  return findInlayHints(editorState, { from: 0, to: content.length }).length > 0;
}

export function scrollToLine(session: LanguageSession, line: number, isScrolling = false) {
  const spec = updateViewportLines({ ...getLinesAround(line, line), isScrolling });
  session.stores.openFiles.getState().dispatchTransaction(session.getActiveFile().id, spec);
}

/** Returns the 1-based line of each highlighted use. */
export function listOccurrenceLines(session: LanguageSession) {
  const { editorState, content } = session.getActiveFile();
  return findMarks(editorState, { from: 0, to: content.length })
    .filter(({ style }) => style.background === 'occurrence')
    .map(({ from }) => content.lineAt(from).number);
}

/** The cases that hold for rust-analyzer and for its fake. The session's server must be ready. */
export function defineDecorationTests(getSession: () => LanguageSession, waitUntil: WaitUntil) {
  const CALL = 'fn add(left: u8, _: u8) {}\nfn main() { let n = 1; add(1, 2); }';
  const updateSettings = (changes: { inlayHints?: boolean; parameterHints?: boolean }) =>
    getSession().stores.settings.getState().updateSettings(changes);

  async function showHints(text: string) {
    await getSession().setText(text);
    await waitUntil(() => hasHints(getSession()));
    return getScreenText(getSession());
  }

  async function highlightUses() {
    await getSession().setText('fn main() {\n    let $0n = 1;\n    drop(n);\n}');
    await waitUntil(() => listOccurrenceLines(getSession()).length > 0);
  }

  /** The line that an earlier test typed in would get no hints. */
  async function leaveTypedLine() {
    const { stores, setText, getActiveFile } = getSession();
    await setText('$0\n');
    stores.openFiles
      .getState()
      .dispatchTransaction(getActiveFile().id, { selection: { anchor: 1 } });
  }

  beforeEach(async () => {
    await leaveTypedLine();
    await updateSettings({ inlayHints: true, parameterHints: false });
    scrollToLine(getSession(), 0);
  });

  test('shows the type of a let, also after an emoji', async () => {
    expect(await showHints('fn main() { /* 🦀 */ let n = 1; }')).toContain('let n: i32 = 1;');
  });

  test('leaves parameter names out by default', async () => {
    expect(await showHints(CALL)).toContain('let n: i32 = 1; add(1, 2);');
  });

  test('shows parameter names when they are turned on', async () => {
    await updateSettings({ parameterHints: true });

    expect(await showHints(CALL)).toContain('add(left: 1, 2);');
  });

  test('turning hints off removes them at once', async () => {
    await showHints(CALL);

    await updateSettings({ inlayHints: false });

    expect(getScreenText(getSession())).toBe(CALL);
  });

  test('hints follow the viewport and not the cursor', async () => {
    scrollToLine(getSession(), 2_000);

    const text = await showHints(`fn main() { let a = 1;${'\n'.repeat(2_000)}let b = 2; }`);

    expect(text.replace(/\n+/, ' ')).toBe('fn main() { let a = 1; let b: i32 = 2; }');
  });

  test('highlights the uses of the name under the cursor', async () => {
    await highlightUses();

    expect(listOccurrenceLines(getSession())).toEqual([2, 3]);
  });

  test('typing removes the highlights at once', async () => {
    await highlightUses();

    getSession().typeText(' ');

    expect(listOccurrenceLines(getSession())).toEqual([]);
  });
}
