import type { ChangeSpec, EditorState, Line, TransactionSpec } from '@codemirror/state';
import { escapeRegExp } from 'es-toolkit';

import { getIndentation } from '../indentation';
import type { Language } from '../syntax/Language';
import { languageFacet } from '../syntax/languages';
import { editLines, getSelectedLines } from './lineCommands';

/** Returns null for a line that is not commented out, which includes `///` and `//!`. */
function removeComment(line: Line, { commentPrefix, commentSuffix }: Language): ChangeSpec | null {
  const indentLength = getIndentation(line.text).length;
  const suffixSource = commentSuffix === undefined ? '' : ` ?${escapeRegExp(commentSuffix)}`;
  const pattern = new RegExp(`^(${escapeRegExp(commentPrefix)}(?![/!]) ?).*?(${suffixSource})$`);
  const [, prefix, suffix] = pattern.exec(line.text.slice(indentLength)) ?? [];
  if (prefix === undefined || suffix === undefined) return null;
  const from = line.from + indentLength;
  return [
    { from, to: from + prefix.length },
    { from: line.to - suffix.length, to: line.to },
  ];
}

function addComments(lines: Line[], { commentPrefix, commentSuffix }: Language): ChangeSpec {
  const indentLength = lines.reduce(
    (length, line) => Math.min(length, getIndentation(line.text).length),
    Infinity,
  );
  return lines.map((line) => [
    { from: line.from + indentLength, insert: `${commentPrefix} ` },
    commentSuffix === undefined ? [] : { from: line.to, insert: ` ${commentSuffix}` },
  ]);
}

/** Uncomments the selected lines when all of them are comments, and otherwise comments them. */
export function toggleComment(state: EditorState): TransactionSpec {
  const language = state.facet(languageFacet);
  const lines = getSelectedLines(state);
  const removals = lines.map((line) => removeComment(line, language));
  const isCommented = removals.every((removal) => removal !== null);
  return editLines(state, isCommented ? removals : addComments(lines, language));
}
