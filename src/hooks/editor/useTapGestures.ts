import { EditorSelection, type SelectionRange } from '@codemirror/state';
import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { FOLD_ARROW_GUTTER_WIDTH, toggleFoldAtPoint } from '@/lib/editor/folding/foldTargets';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import { getLongPressRange } from '@/lib/editor/longPress';
import { recordPressedOffset } from '@/lib/editor/pressedOffset';
import { findChangeMarkerAtPoint } from '@/lib/git/changeMarkers';
import { getPositionAtPoint, type GridPosition, type Point } from '@/lib/grid/geometry';
import { createTapCounter } from '@/lib/grid/tapCounter';

import { playHaptic } from '../haptics';
import { isRepeatedTapGesture, recordTapGesture } from '../tapGuard';
import { type AppContextValue, useApp } from '../useApp';
import { type EditorContextValue, useEditorContext, useEditorView } from './editorContext';

interface Touch extends Point {
  absoluteX: number;
  absoluteY: number;
}

const LONG_PRESS_DURATION_MS = 400;
const MAX_TAP_DISTANCE = 12;

/** Whether the user reads a paused or traced program, whose panel a keyboard would displace. */
function isInspectingProgram({ stores, softKeyboard, hardwareKeyboard }: AppContextValue): boolean {
  const hasKeyboard = softKeyboard.isOpen() || hardwareKeyboard.isConnected();
  const hasExecutionPoint = stores.executionPoint.getState().point !== null;
  return hasExecutionPoint && stores.runPanel.getState().isOpen && !hasKeyboard;
}

function createTapGestures(
  app: AppContextValue,
  { editor, geometry, viewStore }: EditorContextValue,
  excludedWidth: number,
): ComposedGesture {
  const countTap = createTapCounter();

  function getTextPoint({ x, y }: Touch): Point {
    const { viewport } = viewStore.getState();
    return { x: x + viewport.left - geometry.gutterWidth, y: y + viewport.top };
  }

  function getPositionAtTouch(touch: Touch): GridPosition {
    return getPositionAtPoint(getTextPoint(touch), geometry.metrics);
  }

  function getCursorAtTouch(touch: Touch): SelectionRange {
    const position = getPositionAtTouch(touch);
    return getDisplayMap(editor.getState(), geometry.wrapOptions).getCursorAt(position);
  }

  function selectRange(range: SelectionRange): void {
    editor.dispatchTransaction({
      selection: EditorSelection.create([range]),
      userEvent: 'select.pointer',
    });
  }

  function selectAtTouch(touch: Touch): void {
    const state = editor.getState();
    // Later taps start from the selection: the first may have opened the keyboard and moved the text.
    const { from } = state.selection.main;
    const line = state.doc.lineAt(from);
    const wasLineTapped = viewStore.getState().touchControls !== 'none';
    const tapCount = countTap({ x: touch.absoluteX, y: touch.absoluteY }, Date.now());
    if (tapCount === 1) selectRange(getCursorAtTouch(touch));
    else if (tapCount === 2) selectRange(state.wordAt(from) ?? state.selection.main);
    else selectRange(EditorSelection.range(line.from, line.to));

    const isSameLine =
      state.doc.lineAt(editor.getState().selection.main.from).number === line.number;
    const isSecondTapOnLine = wasLineTapped && isSameLine;
    if (!state.readOnly && (isSecondTapOnLine || !isInspectingProgram(app))) editor.showKeyboard();
  }

  function showOldText(touch: Touch): void {
    selectRange(getCursorAtTouch(touch));
    viewStore.setState({ touchControls: 'oldText' });
    recordTapGesture(touch, 'oldText');
    playHaptic('selection');
  }

  function handleTap(touch: Touch): void {
    if (isRepeatedTapGesture(touch)) return;
    if (findChangeMarkerAtPoint(editor.getState(), getTextPoint(touch), geometry)) {
      showOldText(touch);
      return;
    }
    const spec = toggleFoldAtPoint(editor.getState(), getTextPoint(touch), geometry);
    if (spec === null) {
      selectAtTouch(touch);
      return;
    }
    editor.dispatchTransaction(spec);
    recordTapGesture(touch, 'fold');
    playHaptic('selection');
  }

  function handleLongPress(touch: Touch): void {
    // In a browser, a long press activates outside its `hitSlop` too.
    if (touch.x < excludedWidth) return;
    const state = editor.getState();
    const range = getLongPressRange(state, getPositionAtTouch(touch), geometry.wrapOptions);
    selectRange(range);
    if (range === state.selection.main) {
      editor.dispatchTransaction(recordPressedOffset(state, getCursorAtTouch(touch).head));
    }
    viewStore.setState({ touchControls: 'menu' });
    playHaptic('medium');
  }

  return Gesture.Race(
    Gesture.Tap()
      .withTestId('code-tap')
      .runOnJS(true)
      .hitSlop({ left: -excludedWidth })
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(handleTap),
    Gesture.LongPress()
      .withTestId('code-long-press')
      .runOnJS(true)
      .hitSlop({ left: -excludedWidth })
      .minDuration(LONG_PRESS_DURATION_MS)
      .onStart(handleLongPress),
  );
}

/** One tap places the cursor, two select a word, three a line. A long press opens the menu. */
export function useTapGestures(): ComposedGesture {
  const app = useApp();
  const context = useEditorContext();
  // A gesture cancels the press of any button beneath it, so it starts at the fold arrows.
  const excludedWidth = useEditorView(({ viewport }) =>
    Math.max(0, context.geometry.gutterWidth - FOLD_ARROW_GUTTER_WIDTH - viewport.left),
  );
  return useMemo(
    () => createTapGestures(app, context, excludedWidth),
    [app, context, excludedWidth],
  );
}
