import { EditorState, type Transaction } from '@codemirror/state';

import { findView } from '@/lib/documents/fileViews';
import type { TextTarget } from '@/lib/editor/commands/EditorCommand';
import { createEditorExtensions } from '@/lib/editor/extensions';
import type { Unsubscribe } from '@/lib/emitter';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';

/** One view of an open file, as the components that draw it see it. */
export interface EditorDocument extends TextTarget {
  fileId: string;
  viewId: string;
  subscribe: (listener: () => void) => Unsubscribe;
  onTransaction: (listener: (transaction: Transaction) => void) => Unsubscribe;
}

/** Subscribers of a file that has just closed read this until React unmounts them. */
const CLOSED_FILE_STATE = EditorState.create({ extensions: createEditorExtensions('') });

/** `viewId` defaults to the file's current view. */
export function createEditorDocument(
  openFiles: OpenFilesStore,
  fileId: string,
  viewId = openFiles.getState().files[fileId]?.viewId ?? '',
): EditorDocument {
  const { dispatchTransaction, onViewUpdate } = openFiles.getState();
  return {
    fileId,
    viewId,
    getState: () =>
      findView(openFiles.getState().files[fileId], viewId)?.editorState ?? CLOSED_FILE_STATE,
    dispatchTransaction: (spec) => dispatchTransaction(fileId, spec, viewId),
    subscribe: openFiles.subscribe,
    onTransaction: (listener) =>
      onViewUpdate((update) => {
        if (update.viewId === viewId) listener(update.transaction);
      }),
  };
}
