import { getVisibleCode, parseListing } from '@/lib/learn/Listing';

/** A code block of a doc comment or Markdown file, with its fences. ripgrep reads it too. */
export const NO_RUN_BLOCK_PATTERN = /(?:```|~~~).*\bno_run\b[\s\S]*?\n[ \t/!*]*(?:```|~~~)/g;

const COMMENT_PREFIX_PATTERN = /^\s*\/\/[/!]/;

/** Given the visible lines of an example, returns whether it is marked `no_run`. */
export type NoRunPredicate = (shownCode: string) => boolean;

function removeWhitespace(code: string): string {
  return code.replace(/\s+/g, '');
}

function getShownCode(block: string): string {
  const lines = block.split(/\r?\n/).slice(1, -1);
  // When `cfg_attr` chooses the opening fence, attributes come between it and the comment.
  const commentLines = lines
    .filter((line) => COMMENT_PREFIX_PATTERN.test(line))
    .map((line) => line.replace(COMMENT_PREFIX_PATTERN, ''));
  const text = (commentLines.length > 0 ? commentLines : lines).join('\n');
  const listing = parseListing({ type: 'code', text });
  return listing === null ? '' : getVisibleCode(listing);
}

/** rustdoc's HTML does not show `no_run`, so the marker comes from the crate's `sourceText`. */
export function createNoRunPredicate(sourceText: string): NoRunPredicate {
  const blocks = sourceText.match(NO_RUN_BLOCK_PATTERN) ?? [];
  const markedCodes = new Set(blocks.map(getShownCode).map(removeWhitespace));
  return (shownCode) => markedCodes.has(removeWhitespace(shownCode));
}
