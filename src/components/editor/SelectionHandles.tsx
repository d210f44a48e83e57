import { EditorSelection, Transaction } from '@codemirror/state';
import { type ReactNode, useEffect, useRef } from 'react';

import { SelectionHandle } from '@/components/grid/SelectionHandle';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useCursorPosition, useSelectionPositions } from '@/hooks/editor/useSelectionPositions';
import { playHaptic } from '@/hooks/haptics';
import { getCursorAtGridPosition } from '@/lib/editor/layout/visualRows';
import type { GridPosition } from '@/lib/grid/geometry';

const HANDLE_LABELS = { start: 'Selection start', end: 'Selection end', cursor: 'Cursor handle' };
/** The same as in Android's text fields. */
const CURSOR_HANDLE_TIMEOUT_MS = 4_000;

interface HandleProps {
  side: keyof typeof HANDLE_LABELS;
  position: GridPosition;
}

function Handle({ side, position }: HandleProps): ReactNode {
  const { editor, geometry, viewStore } = useEditorContext();
  /** The end of the selection that stays where it is during a drag. */
  const anchorRef = useRef(0);

  function handleDragStart(): void {
    const { from, to } = editor.getState().selection.main;
    anchorRef.current = side === 'start' ? to : from;
    viewStore.setState({ isDraggingHandle: true });
  }

  function handleDrag(dragPosition: GridPosition): void {
    const { doc, selection } = editor.getState();
    const cursor = getCursorAtGridPosition(doc, dragPosition, geometry.wrapOptions);
    const range =
      side === 'cursor'
        ? cursor
        : EditorSelection.range(anchorRef.current, cursor.head, undefined, undefined, cursor.assoc);
    // An empty selection has no such handle, so the drag would end under the finger.
    if (side !== 'cursor' && range.empty) return;
    if (cursor.head !== selection.main.head) playHaptic('selection');
    editor.dispatchTransaction({
      selection: EditorSelection.create([range]),
      scrollIntoView: true,
      userEvent: 'select.pointer',
    });
  }

  return (
    <SelectionHandle
      side={side}
      position={position}
      metrics={geometry.metrics}
      accessibilityLabel={HANDLE_LABELS[side]}
      getScrollPosition={() => {
        const { left, top } = viewStore.getState().viewport;
        return { x: left, y: top };
      }}
      onDragStart={handleDragStart}
      onDrag={handleDrag}
      onDragEnd={() => viewStore.setState({ isDraggingHandle: false })}
    />
  );
}

/** It covers code, so it goes away when it is not used. */
function CursorHandle(): ReactNode {
  const { viewStore } = useEditorContext();
  const position = useCursorPosition();
  const isDragging = useEditorView((state) => state.isDraggingHandle);
  useEffect(() => {
    if (isDragging) return undefined;
    const hideHandle = (): void => viewStore.setState({ areHandlesVisible: false });
    const timeout = setTimeout(hideHandle, CURSOR_HANDLE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [viewStore, isDragging, position]);
  return <Handle side="cursor" position={position} />;
}

function VisibleHandles(): ReactNode {
  const selection = useSelectionPositions();
  if (selection === null) return <CursorHandle />;
  return (
    <>
      <Handle side="start" position={selection.start} />
      <Handle side="end" position={selection.end} />
    </>
  );
}

/** Handles follow a touch or a command that selects text. Typing and jumping hide them. */
function shouldShowHandles(transaction: Transaction, isSelecting: boolean): boolean {
  if (transaction.isUserEvent('select.pointer')) return true;
  const isCommand = isSelecting || transaction.annotation(Transaction.userEvent) === 'select';
  return isCommand && !transaction.newSelection.main.empty;
}

export function SelectionHandles(): ReactNode {
  const { editor, viewStore } = useEditorContext();
  const areHandlesVisible = useEditorView((state) => state.areHandlesVisible);

  useEffect(() => {
    function endSelection(): void {
      viewStore.setState({ areHandlesVisible: false, isDraggingHandle: false, isSelecting: false });
    }
    endSelection();
    return editor.onTransaction((transaction) => {
      if (transaction.docChanged) {
        endSelection();
      } else if (transaction.selection !== undefined) {
        viewStore.setState(({ isSelecting }) => ({
          areHandlesVisible: shouldShowHandles(transaction, isSelecting),
        }));
      }
    });
  }, [editor, viewStore]);

  return areHandlesVisible && <VisibleHandles />;
}
