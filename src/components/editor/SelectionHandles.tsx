import { EditorSelection } from '@codemirror/state';
import { type ReactNode, useEffect, useRef } from 'react';

import { SelectionHandle } from '@/components/grid/SelectionHandle';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useCursorPosition, useSelectionPositions } from '@/hooks/editor/useSelectionPositions';
import { playHaptic } from '@/hooks/haptics';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import type { GridPosition } from '@/lib/grid/geometry';
import { selectHasHandles } from '@/stores/editor/editorViewStore';

const HANDLE_LABELS = { start: 'Selection start', end: 'Selection end', cursor: 'Cursor handle' };
/** The same as in Android's text fields. */
const CURSOR_HANDLE_TIMEOUT_MS = 4_000;

interface HandleProps {
  side: keyof typeof HANDLE_LABELS;
  position: GridPosition;
}

function Handle({ side, position }: HandleProps): ReactNode {
  const { editor, geometry, viewStore } = useEditorContext();
  /** The end of the selection that is fixed during a drag. */
  const anchorRef = useRef(0);

  function handleDragStart(): void {
    const { from, to } = editor.getState().selection.main;
    anchorRef.current = side === 'start' ? to : from;
    viewStore.setState({ touchControls: 'draggedHandle' });
  }

  function handleDrag(dragPosition: GridPosition): void {
    const state = editor.getState();
    const cursor = getDisplayMap(state, geometry.wrapOptions).getCursorAt(dragPosition);
    const range =
      side === 'cursor'
        ? cursor
        : EditorSelection.range(anchorRef.current, cursor.head, undefined, undefined, cursor.assoc);
    // An empty selection would unmount this handle, which would cancel the drag.
    if (side !== 'cursor' && range.empty) return;
    if (cursor.head !== state.selection.main.head) playHaptic('selection');
    editor.dispatchTransaction({
      selection: EditorSelection.create([range]),
      scrollIntoView: true,
      userEvent: 'select.pointer.drag',
    });
  }

  function handleDragEnd(): void {
    // A tap with slight movement also ends as a drag, and `showCursorBar` has already run.
    if (viewStore.getState().touchControls !== 'draggedHandle') return;
    viewStore.setState({ touchControls: 'handles' });
  }

  const showCursorBar = (): void => viewStore.setState({ touchControls: 'cursorBar' });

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
      onDragEnd={handleDragEnd}
      onTap={side === 'cursor' ? showCursorBar : undefined}
    />
  );
}

/** The handle covers code, so it hides after `CURSOR_HANDLE_TIMEOUT_MS` without use. */
function CursorHandle(): ReactNode {
  const { viewStore } = useEditorContext();
  const position = useCursorPosition();
  const isInUse = useEditorView((state) => state.touchControls !== 'handles');
  useEffect(() => {
    if (isInUse) return undefined;
    const hideHandle = (): void => viewStore.setState({ touchControls: 'none' });
    const timeout = setTimeout(hideHandle, CURSOR_HANDLE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [viewStore, isInUse, position]);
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

export function SelectionHandles(): ReactNode {
  return useEditorView(selectHasHandles) && <VisibleHandles />;
}
