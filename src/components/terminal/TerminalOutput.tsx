import { clamp } from 'es-toolkit';
import { type ReactNode, useCallback, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { playHaptic } from '@/hooks/haptics';
import { isRepeatedTapGesture } from '@/hooks/tapGuard';
import { useFrame } from '@/hooks/terminal/useFrame';
import type { TerminalController } from '@/hooks/terminal/useTerminalController';
import { getPositionAtPoint, type GridPosition, type Point } from '@/lib/grid/geometry';

import { GridList } from '../grid/GridList';
import { SelectionHandle } from '../grid/SelectionHandle';
import { SelectionHighlight } from '../grid/SelectionHighlight';
import { TerminalCursor } from './TerminalCursor';
import { TerminalRow } from './TerminalRow';

const SELECTION_EDGES = ['start', 'end'] as const;

/** A touch that moves further is a scroll. */
const MAX_TAP_DISTANCE = 10;

/** The width of a selection handle's teardrop shape, in dp. */
const HANDLE_WIDTH = 20;

interface TerminalOutputProps {
  terminal: TerminalController;
  onTap: (position: GridPosition) => void;
}

export function TerminalOutput({
  terminal: { pty, metrics, scroll, selection },
  onTap,
}: TerminalOutputProps): ReactNode {
  const { emulator } = pty;
  const { range } = selection;
  const rowCount = useFrame(emulator, (frame) => frame.rowCount);
  const screenRowCount = useFrame(emulator, (frame) => frame.rowCount - frame.scrollbackRowCount);
  const columnCount = useFrame(emulator, (frame) => frame.columnCount);
  const isAlternateScreen = useFrame(emulator, (frame) => frame.isAlternateScreen);
  const draggedRowCountRef = useRef(0);

  const renderRow = useCallback(
    (row: number) => <TerminalRow emulator={emulator} row={row} metrics={metrics} />,
    [emulator, metrics],
  );

  function getTouchedCell({ x, y }: Point): GridPosition {
    const { row, column } = getPositionAtPoint({ x, y: y + scroll.getScrollOffset() }, metrics);
    return { row: clamp(row, 0, rowCount - 1), column: Math.floor(column) };
  }

  /** A handle points away from the selection, and is mirrored where the screen would clip it. */
  function getHandleSide(edge: 'start' | 'end', { column }: GridPosition): 'start' | 'end' {
    if (column * metrics.cellWidth < HANDLE_WIDTH) return 'end';
    return (columnCount - column) * metrics.cellWidth < HANDLE_WIDTH ? 'start' : edge;
  }

  function sendScrollStep(direction: 'Up' | 'Down', position: GridPosition): void {
    if (pty.sendMouseAction(`wheel${direction}`, position)) return;
    pty.sendKeys([{ key: `Arrow${direction}` }]);
  }

  const tap = Gesture.Tap()
    .withTestId('terminal-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((touch) => {
      if (!isRepeatedTapGesture(touch)) onTap(getTouchedCell(touch));
    });

  const longPress = Gesture.LongPress()
    .withTestId('terminal-long-press')
    .runOnJS(true)
    .onStart((point) => {
      playHaptic('medium');
      selection.selectWord(getTouchedCell(point));
    });

  // A full-screen program has no scrollback, so a drag becomes its mouse wheel or arrow keys.
  const arrowDrag = Gesture.Pan()
    .runOnJS(true)
    .enabled(isAlternateScreen)
    .onStart(() => (draggedRowCountRef.current = 0))
    .onUpdate(({ translationY, x, y }) => {
      const stepCount = Math.round(translationY / metrics.rowHeight) - draggedRowCountRef.current;
      draggedRowCountRef.current += stepCount;
      for (let step = 0; step < Math.abs(stepCount); step++) {
        sendScrollStep(stepCount > 0 ? 'Up' : 'Down', getTouchedCell({ x, y }));
      }
    });

  // A list that grew before the emulator's resize would scroll up, and so stop following output.
  const maxHeight = (screenRowCount + 1) * metrics.rowHeight;

  return (
    <GestureDetector gesture={Gesture.Race(tap, longPress, arrowDrag)} touchAction="pan-y">
      <View
        collapsable={false}
        aria-label="Terminal output"
        className="flex-1"
        style={{ maxHeight }}
      >
        <GridList
          ref={scroll.attachList}
          rowCount={rowCount}
          metrics={metrics}
          renderRow={renderRow}
          paddingBottom={metrics.rowHeight}
          onScroll={scroll.handleScroll}
          underlay={
            <>
              {range && (
                <SelectionHighlight {...range} columnCount={columnCount} metrics={metrics} />
              )}
            </>
          }
          overlay={
            <>
              <TerminalCursor emulator={emulator} metrics={metrics} />
              {range &&
                SELECTION_EDGES.map((edge) => (
                  <SelectionHandle
                    key={edge}
                    side={getHandleSide(edge, range[edge])}
                    position={range[edge]}
                    metrics={metrics}
                    accessibilityLabel={`Selection ${edge}`}
                    getScrollPosition={() => ({ x: 0, y: scroll.getScrollOffset() })}
                    onDrag={(position) => {
                      selection.moveEdge(edge, position);
                      scroll.revealRow(position.row);
                    }}
                  />
                ))}
            </>
          }
        />
      </View>
    </GestureDetector>
  );
}
