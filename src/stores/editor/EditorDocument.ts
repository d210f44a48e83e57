import { EditorState, type Transaction } from '@codemirror/state';

import type { TextTarget } from '@/lib/editor/commands/EditorCommand';
import { createEditorExtensions } from '@/lib/editor/extensions';
import type { Unsubscribe } from '@/lib/emitter';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';

/** One open file, as the code view sees it. */
export interface EditorDocument extends TextTarget {
  fileId: string;
  subscribe: (listener: () => void) => Unsubscribe;
  onTransaction: (listener: (transaction: Transaction) => void) => Unsubscribe;
}

/** Subscribers of a file that has just closed read this until React unmounts them. */
const CLOSED_FILE_STATE = EditorState.create({ extensions: createEditorExtensions('') });

export function createEditorDocument(openFiles: OpenFilesStore, fileId: string): EditorDocument {
  const { dispatchTransaction, onFileEvent } = openFiles.getState();
  return {
    fileId,
    getState: () => openFiles.getState().files[fileId]?.editorState ?? CLOSED_FILE_STATE,
    dispatchTransaction: (spec) => dispatchTransaction(fileId, spec),
    subscribe: openFiles.subscribe,
    onTransaction: (listener) =>
      onFileEvent((event) => {
        if (event.file.id === fileId && 'transaction' in event) listener(event.transaction);
      }),
  };
}
