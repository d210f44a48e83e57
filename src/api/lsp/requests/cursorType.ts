import { isEqual } from 'es-toolkit';

import type { OpenFile } from '@/lib/documents/OpenFile';
import {
  getOffsetRange,
  getPositionAtOffset,
  getTextRange,
  type OffsetRange,
} from '@/lib/documents/positions';
import { findMatchingBracket } from '@/lib/editor/syntax/brackets';
import { parseBindingHover } from '@/lib/language/hoverText';

import type { LanguageClient } from '../LanguageClient';
import { requestHover } from './documentation';
import { requestExpressionType } from './expressionType';

/** Matches the text after a function's name, up to the parenthesis that opens its arguments. */
const ARGUMENTS_START_PATTERN = /^(::<[^(]*>)?(?=\()/;

/**
 * For any other range the server describes the enclosing expression, which has a different type.
 */
async function requestSelectionType(
  client: LanguageClient,
  { path, content }: OpenFile,
  { from, to }: OffsetRange,
  abortSignal: AbortSignal,
): Promise<string | null> {
  const text = content.sliceString(from, to);
  const trimmedRange = { from: to - text.trimStart().length, to: from + text.trimEnd().length };
  if (trimmedRange.from >= trimmedRange.to) return null;
  const range = getTextRange(content, trimmedRange);
  const expression = await requestExpressionType(client, path, range, abortSignal);
  return isEqual(expression?.range, range) ? (expression?.typeText ?? null) : null;
}

/** Resolves to `name(…): Type`, with its type parameters filled in, when `word` is being called. */
export async function requestCallType(
  client: LanguageClient,
  { path, content, editorState }: OpenFile,
  word: OffsetRange,
  abortSignal: AbortSignal,
): Promise<string | null> {
  const match = ARGUMENTS_START_PATTERN.exec(
    content.sliceString(word.to, content.lineAt(word.to).to),
  );
  if (match === null) return null;
  const openerOffset = word.to + match[0].length;
  const range = getTextRange(content, { from: word.from, to: openerOffset + 1 });
  const call = await requestExpressionType(client, path, range, abortSignal);
  if (call === null) return null;
  const closerOffset = getOffsetRange(content, call.range).to - 1;
  if (closerOffset !== findMatchingBracket(editorState, openerOffset)) return null;
  const argumentsText = closerOffset === openerOffset + 1 ? '()' : '(…)';
  return `${content.sliceString(word.from, word.to)}${argumentsText}: ${call.typeText}`;
}

/** Describes the type of the selected expression, or of the name at the cursor. */
export async function requestCursorType(
  client: LanguageClient,
  file: OpenFile,
  abortSignal: AbortSignal,
): Promise<string | null> {
  const { path, content, editorState } = file;
  const selection = editorState.selection.main;
  const word = editorState.wordAt(selection.from);
  if (word === null || selection.to > word.to) {
    return requestSelectionType(client, file, selection, abortSignal);
  }
  const location = { path, ...getPositionAtOffset(content, word.from) };
  return (
    (await requestCallType(client, file, word, abortSignal)) ??
    parseBindingHover((await requestHover(client, location, abortSignal)) ?? '') ??
    (await requestSelectionType(client, file, word, abortSignal))
  );
}
