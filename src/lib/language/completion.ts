import { ChangeSet, type EditorState, type TransactionSpec } from '@codemirror/state';
import fuzzysort from 'fuzzysort';

import type { TextEdit } from '@/lib/documents/FileOperation';
import { getOffsetRange } from '@/lib/documents/positions';
import { getIndentation, getIndentUnit } from '@/lib/editor/indentation';
import type { TextRange } from '@/lib/model/position';

import { ensureFinalStop, parseSnippet, sortTabStops } from './snippet';
import type { SymbolKind } from './symbolKind';
import { enterTabStops } from './tabStops';

/** Bounds the work per keystroke on a very long line. */
const MAX_PREFIX_LENGTH = 100;

interface CompletionDetails {
  /** Markdown. */
  documentation: string;
  additionalEdits: TextEdit[];
}

export interface Completion {
  label: string;
  kind: SymbolKind;
  typeText: string | undefined;
  /** The path that accepting it imports. Only `resolveDetails` gives the edit for that. */
  importPath: string | undefined;
  filterText: string;
  /** The server's order of relevance. */
  sortText: string;
  range: TextRange;
  /** The inserted text, in snippet syntax. */
  template: string;
  additionalEdits: TextEdit[];
  /** Valid only until the text changes. Resolves to null when the request was dropped. */
  resolveDetails: (abortSignal?: AbortSignal) => Promise<CompletionDetails | null>;
}

export interface CompletionPrefix {
  from: number;
  text: string;
}

/** Returns the part of a name before the cursor, or null where no completion should open. */
export function getCompletionPrefix(
  state: EditorState,
  isExplicit: boolean,
): CompletionPrefix | null {
  const { head, empty } = state.selection.main;
  const precedingText = state.sliceDoc(Math.max(head - MAX_PREFIX_LENGTH, 0), head);
  const text = /[\p{L}\p{N}_]*$/u.exec(precedingText)?.[0] ?? '';
  const isTriggered = text === '' ? /([^.]\.|::)$/.test(precedingText) : !/^\d/.test(text);
  return empty && (isTriggered || isExplicit) ? { from: head - text.length, text } : null;
}

export function isSameCompletion(left: Completion, right: Completion): boolean {
  return left.label === right.label && left.importPath === right.importPath;
}

/** Fuzzy matches score between 0 and 1. Prefix matches tie, and so keep the server's order. */
function scoreMatch(filterText: string, prefix: string): number | undefined {
  if (filterText === prefix) return 4;
  if (filterText.startsWith(prefix)) return 3;
  if (filterText.toLowerCase().startsWith(prefix.toLowerCase())) return 2;
  return fuzzysort.single(prefix, filterText)?.score;
}

function compareText(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Returns the completions that match `prefix`, best first. */
export function rankCompletions(completions: readonly Completion[], prefix: string): Completion[] {
  return completions
    .flatMap((completion) => {
      const score = scoreMatch(completion.filterText, prefix);
      return score === undefined ? [] : [{ completion, score }];
    })
    .sort(
      (left, right) =>
        right.score - left.score ||
        compareText(left.completion.sortText, right.completion.sortText) ||
        compareText(left.completion.filterText, right.completion.filterText),
    )
    .map(({ completion }) => completion);
}

/** The server indents a template's lines from column 0, by four spaces a level. */
function indentTemplate(template: string, state: EditorState, tabWidth: number): string {
  const line = state.doc.lineAt(state.selection.main.head);
  return template.replace(/\n((?: {4})*)/g, (_lineBreak, spaces: string) => {
    const indentUnit = getIndentUnit(state.doc, line, tabWidth);
    return `\n${getIndentation(line.text)}${indentUnit.repeat(spaces.length / 4)}`;
  });
}

/**
 * Inserts `completion` as one undo step. Since the request, only the name before the cursor may
 * have changed, which leaves every position in `completion` but the end of its range valid.
 */
export function insertCompletion(
  state: EditorState,
  completion: Completion,
  tabWidth: number,
): TransactionSpec {
  const snippet = parseSnippet(indentTemplate(completion.template, state, tabWidth));
  const { head } = state.selection.main;
  const from = Math.min(getOffsetRange(state.doc, completion.range).from, head);
  const additionalChanges = completion.additionalEdits.map(({ range, newText }) => ({
    ...getOffsetRange(state.doc, range),
    insert: newText,
  }));
  const newFrom = ChangeSet.of(additionalChanges, state.doc.length).mapPos(from, 1);
  const stops = sortTabStops(ensureFinalStop(snippet)).map((stop) => ({
    from: newFrom + stop.from,
    to: newFrom + stop.to,
  }));
  return {
    ...enterTabStops(state, stops),
    changes: [...additionalChanges, { from, to: head, insert: snippet.text }],
    userEvent: 'input.complete',
  };
}
