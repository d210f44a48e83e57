import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getOffsetAtPosition } from '@/lib/documents/positions';
import {
  getCursorRectangle,
  getGutterWidth,
  getWrapColumnCount,
  GUTTER_GAP_WIDTH,
} from '@/lib/editor/layout/editorGeometry';
import type { CellMetrics } from '@/lib/grid/geometry';
import { selectActiveFile } from '@/stores/openFiles/selectors';
import type { AppRuntime } from '@/stores/startApp';

type App = Pick<AppRuntime, 'stores'>;

/** Jest lays nothing out, so the editor keeps the default font's nominal metrics. */
const METRICS: CellMetrics = { fontSize: 14, cellWidth: 8.4, rowHeight: 22 };

function touchCode(gestureId: string, { stores }: App, line: number, column: number | 'gutter') {
  const { content, editorState } = selectActiveFile(stores.openFiles.getState())!;
  const { tabWidth, softWrap } = stores.settings.getState();
  const gutterWidth = getGutterWidth(content.lines, METRICS);
  const textWidth = Dimensions.get('window').width - gutterWidth;
  const wrapOptions = { tabWidth, columnCount: getWrapColumnCount(textWidth, METRICS, softWrap) };
  const { left, top } = getCursorRectangle(
    editorState,
    {
      head: getOffsetAtPosition(content, { line, column: column === 'gutter' ? 0 : column }),
      assoc: 1,
    },
    { metrics: METRICS, gutterWidth, wrapOptions, isWrapped: softWrap },
  );
  // Inside the character's cell, and nearer to its start than to its end.
  const x = column === 'gutter' ? gutterWidth - GUTTER_GAP_WIDTH : left + METRICS.cellWidth / 4;
  const y = top + METRICS.rowHeight / 2;
  const event = { state: State.ACTIVE, x, y, absoluteX: x, absoluteY: y };
  act(() => fireGestureHandler(getByGestureTestId(gestureId), [event]));
}

/** Taps a 0-based position in the active file, which must be scrolled to its top. */
export function tapCode(app: App, line: number, column: number) {
  touchCode('code-tap', app, line, column);
}

/** Taps where the change bar and the fold arrow of a 0-based line are. */
export function tapGutter(app: App, line: number) {
  touchCode('code-tap', app, line, 'gutter');
}

export function longPressCode(app: App, line: number, column: number) {
  touchCode('code-long-press', app, line, column);
}

export function tapCursorHandle() {
  act(() => fireGestureHandler(getByGestureTestId('cursor-handle-tap'), [{ state: State.ACTIVE }]));
}
