import fc from 'fast-check';

import { findMarks, setMarks } from '@/lib/editor/decorations';
import { addFolds, findFolds } from '@/lib/editor/folding/folds';
import { getScrollSnapshot, setScrollSnapshot } from '@/lib/editor/scrollSnapshot';
import { listTabs } from '@/lib/tabs/TabLayout';
import storedTabs from '@tests/fixtures/stored-data/v2/editorTabs.json';
import { type EditingSession, relaunchEditor, startEditing } from '@tests/support/editingSession';

import { createEditorDocument } from '../editor/EditorDocument';
import { selectFocusedTab, selectTabLayout } from './selectors';

const MAIN = 'src/main.rs';
const FILES = { [MAIN]: 'one\ntwo', 'a.rs': 'a', 'README.md': '# Title\n\nText' };

const getFocusedTab = ({ stores }: EditingSession) => selectFocusedTab(stores.openFiles.getState());

/** `|` separates the panes, `*` marks an active tab and `**` the focused one. */
function formatLayout(session: EditingSession) {
  const state = session.stores.openFiles.getState();
  const panes = selectTabLayout(state).panes.map(({ tabs, activeTabId }) =>
    tabs.map(({ id, kind, fileId }) => {
      const name = kind === 'code' ? state.files[fileId]!.path.split('/').at(-1)! : kind;
      const markCount = Number(id === activeTabId) + Number(id === getFocusedTab(session)?.id);
      return name + '*'.repeat(markCount);
    }),
  );
  return panes.map((names) => names.join(' ')).join(' | ');
}

/** The right view has the focus. */
async function splitMainFile() {
  const session = await startEditing(FILES);
  const leftView = createEditorDocument(session.stores.openFiles, session.fileId);
  leftView.dispatchTransaction({ selection: { anchor: 4, head: 7 } });
  session.actions.splitTab(leftView.viewId);
  const rightView = createEditorDocument(session.stores.openFiles, session.fileId);
  return { ...session, leftView, rightView };
}

describe('two views of one file', () => {
  test('start with the same selection', async () => {
    const { rightView } = await splitMainFile();

    expect(rightView.getState().selection.main).toMatchObject({ from: 4, to: 7 });
  });

  test('select independently', async () => {
    const { leftView, rightView } = await splitMainFile();

    rightView.dispatchTransaction({ selection: { anchor: 0 } });

    expect(leftView.getState().selection.main).toMatchObject({ from: 4, to: 7 });
  });

  test('keep the selection of one on its text when the other edits', async () => {
    const { leftView, rightView } = await splitMainFile();

    rightView.dispatchTransaction({ changes: { from: 0, insert: 'zero\n' } });

    const { from, to } = leftView.getState().selection.main;
    expect(leftView.getState().sliceDoc(from, to)).toBe('two');
  });

  test('keep the scroll position of one on its text when the other edits', async () => {
    const { leftView, rightView } = await splitMainFile();
    const { selection } = leftView.getState();
    leftView.dispatchTransaction(
      setScrollSnapshot({ topOffset: 4, selection, isCursorVisible: false }),
    );

    rightView.dispatchTransaction({ changes: { from: 0, insert: 'zero\n' } });

    expect(getScrollSnapshot(leftView.getState())?.topOffset).toBe(9);
    expect(getScrollSnapshot(rightView.getState())).toBeUndefined();
  });

  test('keep a fold of one on its text when the other edits', async () => {
    const { leftView, rightView } = await splitMainFile();
    const fold = { from: 3, to: 7, placeholder: '…' };
    leftView.dispatchTransaction(addFolds(leftView.getState(), [fold]));

    rightView.dispatchTransaction({ changes: { from: 0, insert: 'zero\n' } });

    const range = { from: 0, to: 12 };
    expect(findFolds(leftView.getState(), range)).toMatchObject([{ from: 8, to: 12 }]);
    expect(findFolds(rightView.getState(), range)).toEqual([]);
  });

  test('share marks', async () => {
    const { actions, fileId, leftView } = await splitMainFile();
    const mark = { from: 0, to: 3, style: { underline: 'error' } } as const;

    actions.dispatchTransaction(fileId, setMarks('diagnostics', [mark]));

    expect(findMarks(leftView.getState(), mark)).toEqual([mark]);
  });

  test('share the undo history', async () => {
    const { actions, fileId, leftView, rightView } = await splitMainFile();
    rightView.dispatchTransaction({ changes: { from: 0, insert: 'zero\n' } });
    actions.activateTab(leftView.viewId);

    actions.undoEdit(fileId);

    expect(rightView.getState().doc.toString()).toBe('one\ntwo');
  });

  test('give the focus to the one that moves its cursor', async () => {
    const session = await splitMainFile();

    session.leftView.dispatchTransaction({ selection: { anchor: 1 } });

    expect(formatLayout(session)).toBe('main.rs** | main.rs*');
    expect(session.getActiveFile().cursorCol).toBe(1);
  });

  test('keep unsaved text, with no question, when one closes', async () => {
    const { actions, fileId, getActiveFile, rightView, typeText } = await splitMainFile();
    typeText(fileId, '!');

    await actions.closeTab(rightView.viewId);

    expect(getActiveFile()).toMatchObject({ isDirty: true, otherViews: [] });
  });
});

describe('a page', () => {
  async function openReadme(isSplit = false) {
    const session = await startEditing(FILES);
    const request = { kind: 'markdown', path: session.disk.resolvePath('README.md') } as const;
    await session.actions.openPage({ ...request, isSplit });
    return { ...session, request };
  }

  test('opens with no code tab, and leaves no file active', async () => {
    const session = await openReadme();

    expect(formatLayout(session)).toBe('main.rs markdown**');
    expect(session.getActiveFile()).toBeUndefined();
  });

  test('opens beside the code on request, which keeps the focus', async () => {
    expect(formatLayout(await openReadme(true))).toBe('main.rs** | markdown*');
  });

  test('reuses its tab for another address', async () => {
    const session = await openReadme();
    const { id } = getFocusedTab(session)!;

    await session.actions.openPage({ ...session.request, address: 'title' });

    expect(getFocusedTab(session)).toMatchObject({ id, address: 'title' });
  });

  test('closes when its file is deleted', async () => {
    const session = await openReadme(true);

    await session.actions.applyFileOperations([{ type: 'delete', path: session.request.path }]);

    expect(formatLayout(session)).toBe('main.rs**');
  });
});

test('a pane takes the focus when its cursor moves', async () => {
  const session = await splitMainFile();
  await session.openFile('a.rs');
  await session.actions.closeTab(session.rightView.viewId);

  session.leftView.dispatchTransaction({ selection: { anchor: 1 } });

  expect(formatLayout(session)).toBe('main.rs** | a.rs*');
});

test('polling reloads the file in the pane without the focus', async () => {
  const { actions, disk, leftView, openFile } = await splitMainFile();
  await openFile('a.rs');
  await disk.writeFile(MAIN, 'theirs');

  await actions.checkActiveFile();

  expect(leftView.getState().doc.toString()).toBe('theirs');
});

test('a pane closes when its last tab moves to the other', async () => {
  const session = await startEditing(FILES);
  const { viewId } = session.getFile(await session.openFile('a.rs'));
  session.actions.moveTab(viewId);
  expect(formatLayout(session)).toBe('main.rs* | a.rs**');

  session.actions.moveTab(viewId);

  expect(formatLayout(session)).toBe('main.rs a.rs**');
});

test('a stored record with two panes opens whole', async () => {
  const session = await startEditing(FILES);
  await session.actions.flushSession();
  await session.services.keyValue.setItem(
    `editorTabs/${session.projectId}`,
    JSON.stringify(storedTabs),
  );

  const newSession = await relaunchEditor(session);

  expect(formatLayout(newSession)).toBe('README.md** | markdown* main.rs');
  expect(newSession.getActiveFile()).toMatchObject({ cursorLine: 2, cursorCol: 1 });
});

test('a pane whose file was deleted while the app was closed is not restored', async () => {
  const session = await startEditing(FILES);
  session.actions.moveTab(session.getFile(await session.openFile('a.rs')).viewId);
  await session.openFile('README.md');
  await session.actions.flushSession();

  await session.disk.deletePath(MAIN);

  expect(formatLayout(await relaunchEditor(session))).toBe('a.rs README.md**');
});

describe('after any edits and tab commands', () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('open', 'page', 'split', 'move', 'close', 'undo', 'edit', 'edit'),
    path: fc.constantFrom(...Object.keys(FILES)),
    tabSeed: fc.nat(),
    offsetSeed: fc.nat(),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' });
  type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  function listViews({ stores: { openFiles } }: EditingSession) {
    return listTabs(selectTabLayout(openFiles.getState()))
      .filter((tab) => tab.kind === 'code')
      .map(({ id, fileId }) => createEditorDocument(openFiles, fileId, id));
  }

  async function runStep(session: EditingSession, { action, path, tabSeed, offsetSeed }: Step) {
    const { actions, disk } = session;
    const views = listViews(session);
    const view = views[tabSeed % views.length];
    if (action === 'open' || view === undefined) await session.openFile(path);
    else if (action === 'page')
      await actions.openPage({ kind: 'markdown', path: disk.resolvePath(path), isSplit: true });
    else if (action === 'split') actions.splitTab(view.viewId);
    else if (action === 'move') actions.moveTab(view.viewId);
    else if (action === 'undo') actions.undoEdit(view.fileId);
    else if (action === 'close')
      await actions.saveFile(view.fileId).then(() => actions.closeTab(view.viewId));
    else {
      const from = offsetSeed % view.getState().doc.length;
      const changes = { from, to: from + 1, insert: 'x\n' };
      view.dispatchTransaction({ changes, selection: { anchor: from }, userEvent: 'input.type' });
    }
    await actions.flushSession();
  }

  async function runSteps(steps: Step[]) {
    const session = await startEditing(FILES);
    for (const step of steps) await runStep(session, step);
    return session;
  }

  test('every view has the text of its document', async () => {
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const session = await runSteps(steps);

        const views = listViews(session);
        expect(views.map((view) => view.getState().doc.toString())).toEqual(
          views.map(({ fileId }) => session.getFile(fileId).content.toString()),
        );
      }),
    );
  });

  test('a restart brings back the panes, and the text and cursor of each view', async () => {
    const describeSession = (session: EditingSession) => ({
      layout: formatLayout(session),
      views: listViews(session)
        .map((view) => view.getState())
        .map(({ doc, selection }) => [doc.toString(), selection.main.head]),
    });
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const session = await runSteps(steps);

        expect(describeSession(await relaunchEditor(session))).toEqual(describeSession(session));
      }),
    );
  });
});
