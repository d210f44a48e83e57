import { EditorState, type Text } from '@codemirror/state';

import { createId } from '@/lib/createId';
import { createEditorExtensions } from '@/lib/editor/extensions';
import { getExtension } from '@/lib/paths';

import { createEditorView, type EditorView } from './EditorView';
import type { OpenFile } from './OpenFile';
import { getPositionAtOffset } from './positions';
import type { FormattedText } from './textFormat';

/** The text of a file as it is on disk. */
export interface SavedText extends FormattedText {
  checksum: number;
}

export type FileIdentity = Pick<OpenFile, 'id' | 'projectId' | 'path' | 'isReadOnly'>;

type DerivedField = 'content' | 'isDirty' | 'version' | 'cursorLine' | 'cursorCol';

/**
 * CodeMirror maps the ends of a selection inwards, so one inside replaced text would end before it
 * starts. It becomes a cursor at the start of the new text.
 */
const collapseInvertedSelection = EditorState.transactionFilter.of((transaction) => {
  const { from, to } = transaction.newSelection.main;
  return from <= to ? transaction : [transaction, { selection: { anchor: to }, sequential: true }];
});

function createEditorState({ path, isReadOnly }: FileIdentity, content: Text): EditorState {
  return EditorState.create({
    doc: content,
    extensions: [
      createEditorExtensions(path),
      EditorState.readOnly.of(isReadOnly),
      collapseInvertedSelection,
    ],
  });
}

export function createOpenFile(identity: FileIdentity, savedText: SavedText): OpenFile {
  return {
    ...identity,
    ...createEditorView(createId(), createEditorState(identity, savedText.content)),
    otherViews: [],
    content: savedText.content,
    savedContent: savedText.content,
    savedChecksum: savedText.checksum,
    textFormat: savedText.textFormat,
    isDirty: false,
    conflict: null,
    version: 1,
    undoStack: [],
    redoStack: [],
    isTyping: false,
  };
}

/** Sets `fields` and recomputes the fields that derive from them. */
export function updateOpenFile(
  file: OpenFile,
  fields: Partial<Omit<OpenFile, DerivedField>>,
): OpenFile {
  const updatedFile = { ...file, ...fields };
  const { doc: content, selection } = updatedFile.editorState;
  const cursor = getPositionAtOffset(content, selection.main.head);
  updatedFile.content = content;
  // `eq` compares lengths first and skips shared subtrees, so a keystroke does not scan the file.
  updatedFile.isDirty = updatedFile.conflict !== null || !content.eq(updatedFile.savedContent);
  updatedFile.version = content === file.content ? file.version : file.version + 1;
  updatedFile.cursorLine = cursor.line;
  updatedFile.cursorCol = cursor.column;
  return updatedFile;
}

export function markFileSaved(
  file: OpenFile,
  { content, checksum }: Omit<SavedText, 'textFormat'>,
): OpenFile {
  return updateOpenFile(file, { savedContent: content, savedChecksum: checksum, conflict: null });
}

export function setFilePath(file: OpenFile, path: string): OpenFile {
  if (getExtension(path) === getExtension(file.path)) return { ...file, path };
  // The extension selects the language, which is part of the state's configuration.
  function recreateView({ viewId, editorState: { doc, selection } }: EditorView): EditorView {
    const { state } = createEditorState({ ...file, path }, doc).update({ selection });
    return createEditorView(viewId, state);
  }
  return { ...file, ...recreateView(file), path, otherViews: file.otherViews.map(recreateView) };
}

export function isFormattable(file: OpenFile): boolean {
  return !file.isReadOnly && file.path.endsWith('.rs');
}
