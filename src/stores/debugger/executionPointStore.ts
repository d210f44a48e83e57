import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createValueHints, type InlineValue } from '@/lib/debugger/inlineValues';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { setGutterMarkers } from '@/lib/editor/decorations';
import { setValueHints } from '@/lib/editor/valueHints';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';

const MARKER_SOURCE = 'execution';

interface ExecutionPoint {
  path: string;
  /** 1-based. */
  line: number;
  values: readonly InlineValue[];
}

interface ExecutionPointState {
  point: ExecutionPoint | null;
  /** Opens the file in the active project and marks the line. Null removes the mark. */
  showPoint: (point: ExecutionPoint | null) => void;
}

export type ExecutionPointStore = StoreApi<ExecutionPointState>;

/** The line that a paused or recorded program is about to run, with its values. */
export function createExecutionPointStore({
  openFiles,
}: {
  openFiles: OpenFilesStore;
}): ExecutionPointStore {
  const { dispatchTransaction, openFile } = openFiles.getState();
  let markedFileId: string | null = null;

  function clearMarks(): void {
    if (markedFileId === null) return;
    dispatchTransaction(markedFileId, setGutterMarkers(MARKER_SOURCE, []));
    dispatchTransaction(markedFileId, setValueHints([]));
    markedFileId = null;
  }

  function markLine({ id, content, editorState }: OpenFile, point: ExecutionPoint): void {
    const { from: offset, number } = content.line(Math.min(point.line, content.lines));
    markedFileId = id;
    const transaction = editorState.update(
      setGutterMarkers(MARKER_SOURCE, [{ offset, kind: 'execution', label: 'Current line' }]),
      setValueHints(createValueHints(content, number, point.values)),
      { selection: { anchor: offset }, scrollIntoView: true },
    );
    dispatchTransaction(id, transaction);
  }

  async function revealPoint(point: ExecutionPoint): Promise<void> {
    const fileId = await openFile(point.path);
    if (store.getState().point !== point) return;
    if (fileId !== markedFileId) clearMarks();
    const file = fileId === null ? undefined : openFiles.getState().files[fileId];
    if (file !== undefined) markLine(file, point);
  }

  const store = createStore<ExecutionPointState>()((set, get) => ({
    point: null,
    showPoint(point) {
      if (isEqual(point, get().point)) return;
      set({ point });
      if (point === null) clearMarks();
      else void revealPoint(point);
    },
  }));
  return store;
}
