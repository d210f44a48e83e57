import type { EditorState } from '@codemirror/state';

import type { OpenFile } from '@/lib/documents/OpenFile';
import { getPositionAtOffset } from '@/lib/documents/positions';
import { getPressedOffset } from '@/lib/editor/pressedOffset';
import type { FileLocation } from '@/lib/model/position';

export function isRustFile(
  file: OpenFile | undefined,
): file is OpenFile & { path: `${string}.rs` } {
  return file?.path.endsWith('.rs') ?? false;
}

export function getSelectionStart({ path, content, editorState }: OpenFile): FileLocation {
  return { path, ...getPositionAtOffset(content, editorState.selection.main.from) };
}

/** Returns a location in the name that the user pressed, or else the start of the selection. */
export function getSymbolLocation({ path, content, editorState }: OpenFile): FileLocation {
  const offset = getPressedOffset(editorState) ?? editorState.selection.main.from;
  return { path, ...getPositionAtOffset(content, offset) };
}

/** Whether a response computed for `file` is still valid for the current text and selection. */
export function hasSameTextAndSelection(
  file: OpenFile,
  currentFile: OpenFile | undefined,
): currentFile is OpenFile {
  return (
    currentFile?.id === file.id &&
    currentFile.version === file.version &&
    currentFile.editorState.selection.eq(file.editorState.selection)
  );
}

/** True when the name that the user pressed is followed by `!`, or is in an attribute. */
export function isMacroPressed(state: EditorState): boolean {
  const word = state.wordAt(getPressedOffset(state) ?? state.selection.main.from);
  if (word === null) return false;
  const isCall = state.sliceDoc(word.to, word.to + 1) === '!';
  return isCall || /^\s*#\[/.test(state.doc.lineAt(word.from).text);
}
