import { CharCategory, type EditorState } from '@codemirror/state';
import { collectGraphemes } from 'unicode-segmenter/grapheme';

export type Direction = -1 | 1;

/** The longest emoji sequence has 15 code units. The bound keeps a long line from being read. */
const MAX_GRAPHEME_LENGTH = 64;

export function findGraphemeBoundary(
  { doc }: EditorState,
  offset: number,
  direction: Direction,
): number {
  const grapheme =
    direction < 0
      ? collectGraphemes(doc.sliceString(offset - MAX_GRAPHEME_LENGTH, offset)).at(-1)
      : collectGraphemes(doc.sliceString(offset, offset + MAX_GRAPHEME_LENGTH))[0];
  return offset + direction * (grapheme?.length ?? 0);
}

/** Skips spaces, then one word or one run of punctuation. A line break is a step of its own. */
export function findWordBoundary(
  state: EditorState,
  startOffset: number,
  direction: Direction,
): number {
  const line = state.doc.lineAt(startOffset);
  const lineLimit = direction < 0 ? line.from : line.to;
  if (startOffset === lineLimit) return findGraphemeBoundary(state, startOffset, direction);

  const getCategory = state.charCategorizer(startOffset);
  let runCategory = CharCategory.Space;
  let offset = startOffset;
  while (offset !== lineLimit) {
    const next = findGraphemeBoundary(state, offset, direction);
    const category = getCategory(state.sliceDoc(Math.min(offset, next), Math.max(offset, next)));
    if (runCategory !== CharCategory.Space && category !== runCategory) break;
    runCategory = category;
    offset = next;
  }
  return offset;
}
