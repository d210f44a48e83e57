import type { OpenFile } from '@/lib/documents/OpenFile';
import { getPositionAtOffset } from '@/lib/documents/positions';
import type { FileLocation } from '@/lib/model/position';

export function isRustFile(
  file: OpenFile | undefined,
): file is OpenFile & { path: `${string}.rs` } {
  return file?.path.endsWith('.rs') ?? false;
}

/** A long press selects a name, and the server finds a name from its start. */
export function getSelectionStart({ path, content, editorState }: OpenFile): FileLocation {
  return { path, ...getPositionAtOffset(content, editorState.selection.main.from) };
}

/** Tells whether an answer computed for `file` still fits what the user sees. */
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
