import { setInlayHints } from '@/lib/editor/inlayHints';
import { getCursorRectangle } from '@/lib/editor/layout/editorGeometry';
import { setValueHints } from '@/lib/editor/valueHints';
import { viewportLinesField } from '@/lib/editor/viewportLines';
import { registerCleanup } from '@tests/support/cleanup';
import { openTestEditor } from '@tests/support/testEditor';

import { createViewportController } from './ViewportController';

/** The viewport is 400 dp, or 20 rows, high. */
async function openViewport(text = 'a\n'.repeat(200), geometryFields = {}) {
  const { editor, viewStore, ...testEditor } = await openTestEditor(text);
  const geometry = { ...testEditor.geometry, ...geometryFields };
  const scrollViewTo = jest.fn();
  const controller = createViewportController(editor, viewStore, geometry, scrollViewTo);
  editor.onTransaction(controller.handleTransaction);
  registerCleanup(controller.finishScrolling);
  return {
    ...testEditor,
    editor,
    viewStore,
    controller,
    scrollViewTo,
    selectLine: (lineNumber: number, userEvent = 'select.keyboard') => {
      const anchor = editor.getState().doc.line(lineNumber).from;
      editor.dispatchTransaction({ selection: { anchor }, scrollIntoView: true, userEvent });
    },
    getCursorOnScreen: () => {
      const state = editor.getState();
      const { viewport } = viewStore.getState();
      const cell = getCursorRectangle(state, state.selection.main, geometry);
      return { x: cell.left - viewport.left, row: (cell.top - viewport.top) / cell.height };
    },
  };
}

test('does not scroll for a cursor that is well in view', async () => {
  const { selectLine, scrollViewTo } = await openViewport();

  selectLine(10);

  expect(scrollViewTo).not.toHaveBeenCalled();
});

test('keeps two rows below a cursor that moves down', async () => {
  const { selectLine, getCursorOnScreen } = await openViewport();

  selectLine(50);

  expect(getCursorOnScreen().row).toBe(17);
});

test('keeps a cursor that moves up below the sticky rows', async () => {
  const { selectLine, getCursorOnScreen } = await openViewport();
  selectLine(100);

  selectLine(50);

  expect(getCursorOnScreen().row).toBe(2);
});

test('centers the target of a jump', async () => {
  const { selectLine, getCursorOnScreen } = await openViewport();

  selectLine(100, 'select.jump');

  expect(getCursorOnScreen().row).toBe(10);
});

test('keeps the cursor above a keyboard that opens', async () => {
  const { controller, selectLine, getCursorOnScreen } = await openViewport();
  selectLine(17);

  controller.handleResize(400, 200);

  expect(getCursorOnScreen().row).toBe(8);
});

test('keeps the scroll position while a maximized panel hides the view', async () => {
  const { controller, selectLine, getCursorOnScreen } = await openViewport();
  selectLine(10);

  controller.handleResize(400, 0);
  controller.handleResize(400, 400);

  expect(getCursorOnScreen().row).toBe(9);
});

test('a resize does not return to a cursor that the user has scrolled away from', async () => {
  const { controller, scrollViewTo } = await openViewport();
  controller.handleScroll({ top: 2_000 });

  controller.handleResize(400, 360);

  expect(scrollViewTo).not.toHaveBeenCalled();
});

test('follows the cursor sideways without soft wrap', async () => {
  const { actions, getCursorOnScreen } = await openViewport('a'.repeat(100), {
    isWrapped: false,
    wrapOptions: { columnCount: 1_000, tabWidth: 4 },
  });

  actions.pressKey('End');

  expect(getCursorOnScreen().x).toBe(360);
});

test('a snapshot restores the scroll position', async () => {
  const { controller, scrollViewTo } = await openViewport();
  controller.handleScroll({ top: 2_000 });
  const snapshot = controller.takeSnapshot();
  controller.handleScroll({ top: 0 });

  controller.restoreSnapshot(snapshot);

  expect(scrollViewTo).toHaveBeenLastCalledWith({ x: 0, y: 2_000 });
});

test('keeps two rows below the wrapped values of a paused line', async () => {
  const { editor, getCursorOnScreen } = await openViewport();
  const { from, to } = editor.getState().doc.line(50);
  const values = setValueHints([{ offset: to, label: ` ${'v'.repeat(50)}`, kind: 'value' }]);

  editor.dispatchTransaction({ ...values, selection: { anchor: from }, scrollIntoView: true });

  expect(getCursorOnScreen().row).toBeLessThan(17);
});

const WRAPPING_HINT = { offset: 1, label: ` ${'T'.repeat(50)}`, kind: 'type' } as const;

test('a hint that wraps above the line being typed leaves it in place, even in a short file', async () => {
  const { editor, actions, getCursorOnScreen } = await openViewport('a\n$0');
  actions.typeText('b');

  editor.dispatchTransaction(setInlayHints([WRAPPING_HINT]));

  expect(getCursorOnScreen().row).toBe(1);
});

test('a hint that wraps above the screen leaves the visible text in place', async () => {
  const { editor, controller } = await openViewport();
  controller.handleScroll({ top: 2_000 });
  const { topOffset } = controller.takeSnapshot();

  editor.dispatchTransaction(setInlayHints([WRAPPING_HINT]));

  expect(controller.takeSnapshot().topOffset).toBe(topOffset);
});

test('Fold all keeps the function at the top of the screen there', async () => {
  const { actions, controller } = await openViewport('fn f() {\n    a();\n}\n\n'.repeat(100));
  controller.handleScroll({ top: 2_000 });
  const { topOffset } = controller.takeSnapshot();

  ['Ctrl+K', 'Ctrl+0'].forEach(actions.pressKey);

  expect(controller.takeSnapshot().topOffset).toBe(topOffset);
});

test('an import that opens a fold above the screen does not move the visible text', async () => {
  const { editor, actions, selectLine, getCursorOnScreen } = await openViewport(
    'use a;\n'.repeat(30) + 'b\n'.repeat(200),
  );
  ['Ctrl+K', 'Ctrl+0'].forEach(actions.pressKey);
  selectLine(100, 'select.jump');

  editor.dispatchTransaction({ changes: { from: 14, insert: 'use c;\n' } });

  expect(getCursorOnScreen().row).toBe(10);
});

test('a refactoring that removes lines above the cursor leaves its row in place', async () => {
  const { editor, selectLine, getCursorOnScreen } = await openViewport();
  selectLine(100, 'select.jump');

  editor.dispatchTransaction({ changes: { from: 0, to: 60 }, userEvent: 'refactor' });

  expect(getCursorOnScreen().row).toBe(10);
});

test('a refactoring does not move text that the user has scrolled to', async () => {
  const { editor, controller } = await openViewport();
  controller.handleScroll({ top: 2_000 });
  const { topOffset } = controller.takeSnapshot();

  editor.dispatchTransaction({ changes: { from: 2, to: 62 }, userEvent: 'refactor' });

  expect(controller.takeSnapshot().topOffset).toBe(topOffset - 60);
});

test('records the lines around the screen when the user scrolls away from the cursor', async () => {
  const { editor, controller } = await openViewport('a\n'.repeat(2_000));

  controller.handleScroll({ top: 1_200 * 20 });

  expect(editor.getState().field(viewportLinesField)).toEqual({
    startLine: 1_140,
    endLine: 1_320,
    isScrolling: true,
  });
});

test('its own scrolling does not show the scroll handle', async () => {
  const { controller, viewStore, selectLine } = await openViewport();
  selectLine(100);

  controller.handleScroll({ top: viewStore.getState().viewport.top });

  expect(viewStore.getState().hasUserScrolled).toBe(false);
});
