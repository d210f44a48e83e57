import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useEditorContext } from '@/hooks/editor/editorContext';
import { playHaptic } from '@/hooks/haptics';
import { useApp } from '@/hooks/useApp';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import { getPositionAtPoint } from '@/lib/grid/geometry';
import { canHaveBreakpoints, type FileLine } from '@/stores/debugger/breakpointsStore';

const LONG_PRESS_DURATION_MS = 500;

/**
 * A tap on a line number puts the cursor at the start of its row. In a Rust file it also toggles a
 * breakpoint, and leaves the keyboard as it is. A long press edits that breakpoint.
 */
export function LineNumberTarget(): ReactNode {
  const { editor, geometry } = useEditorContext();
  const { breakpoints, openFiles } = useApp().stores;
  /** Null once the long press has fired or the touch has ended. */
  const longPressTimer = useRef<ReturnType<typeof setTimeout>>(null);
  const isRustFile = (): boolean => canHaveBreakpoints(openFiles.getState().files[editor.fileId]);

  function cancelLongPress(): void {
    if (longPressTimer.current !== null) clearTimeout(longPressTimer.current);
    longPressTimer.current = null;
  }
  useEffect(() => cancelLongPress, []);

  function selectRowStart(y: number): FileLine {
    const state = editor.getState();
    const position = getPositionAtPoint({ x: 0, y }, geometry.metrics);
    const { head } = getDisplayMap(state, geometry.wrapOptions).getCursorAt(position);
    editor.dispatchTransaction({ selection: { anchor: head }, userEvent: 'select.pointer' });
    return { fileId: editor.fileId, line: state.doc.lineAt(head).number };
  }

  function handleLongPress(y: number): void {
    if (!isRustFile()) return;
    cancelLongPress();
    playHaptic('medium');
    breakpoints.getState().editBreakpoint(selectRowStart(y));
  }

  function handleRelease(y: number): void {
    if (longPressTimer.current === null) return;
    cancelLongPress();
    const fileLine = selectRowStart(y);
    if (isRustFile()) {
      playHaptic('selection');
      breakpoints.getState().toggleBreakpoint(fileLine);
    } else if (!editor.getState().readOnly) {
      editor.showKeyboard();
    }
  }

  return (
    <View
      testID="line-numbers"
      className="flex-1"
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { locationY } }) => {
        longPressTimer.current = setTimeout(
          () => handleLongPress(locationY),
          LONG_PRESS_DURATION_MS,
        );
      }}
      onResponderRelease={({ nativeEvent }) => handleRelease(nativeEvent.locationY)}
      onResponderTerminate={cancelLongPress}
    />
  );
}
