import type { SelectionRange } from '@codemirror/state';

import { requestOccurrences } from '@/api/lsp/requests/occurrences';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { getOffsetRange, getPositionAtOffset } from '@/lib/documents/positions';
import { hasMarks, type MarkStyle, setMarks } from '@/lib/editor/decorations';

import type { DecorationSource } from './trackDecorations';

const MARK_SOURCE = 'occurrences';
const MARK_STYLE: MarkStyle = { background: 'occurrence' };

/** Returns the word that holds the selection. One that is being typed does not count. */
function findCursorWord({ editorState, isTyping }: OpenFile): SelectionRange | null {
  const { from, to } = editorState.selection.main;
  const word = isTyping ? null : editorState.wordAt(from);
  return word !== null && to <= word.to ? word : null;
}

/** Highlights the uses of the name under the cursor, if it has any besides that one. */
export const occurrenceSource: DecorationSource = {
  requestDelayMs: 200,
  listInputs: (file) => [findCursorWord(file)?.from],
  removeStaleDecorations: ({ editorState }) =>
    hasMarks(editorState, MARK_SOURCE) ? setMarks(MARK_SOURCE, []) : null,
  async requestDecorations({ client, file, abortSignal }) {
    const word = findCursorWord(file);
    if (word === null) return null;
    const location = { path: file.path, ...getPositionAtOffset(file.content, word.from) };
    const ranges = await requestOccurrences(client, location, abortSignal);
    const marks = ranges.map((range) => ({
      ...getOffsetRange(file.content, range),
      style: MARK_STYLE,
    }));
    return marks.length > 1 ? setMarks(MARK_SOURCE, marks) : null;
  },
};
