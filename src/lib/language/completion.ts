import {
  ChangeSet,
  type ChangeSpec,
  type EditorState,
  type Text,
  type TransactionSpec,
} from '@codemirror/state';
import fuzzysort from 'fuzzysort';

import type { TextEdit } from '@/lib/documents/FileOperation';
import { getOffsetRange, type OffsetRange } from '@/lib/documents/positions';
import { addAutoClosedPair, findAdjacentPairs } from '@/lib/editor/commands/autoClosedPairs';
import { getIndentation, getIndentUnit } from '@/lib/editor/indentation';
import type { TextRange } from '@/lib/model/position';

import { ensureFinalStop, parseSnippet, sortTabStops } from './snippet';
import type { SymbolKind } from './symbolKind';
import { enterTabStops } from './tabStops';

/** Bounds the work per keystroke on a very long line. */
const MAX_PREFIX_LENGTH = 100;

const PATH_SEPARATOR_PATTERN = /(?:[^.]\.|::)$/;
/** `2.` is a whole float, unlike the tuple field in `pair.0.` or the name in `x2.`. */
const FLOAT_END_PATTERN = /(?:^|[^\p{L}\p{N}_.]|\.\.)\d[\d_]*\.$/u;

interface CompletionDetails {
  /** Markdown. */
  documentation: string;
  additionalEdits: TextEdit[];
}

export interface Completion {
  label: string;
  /** The label without its arguments, and without a `&` that accepting it adds. */
  name: string;
  kind: SymbolKind;
  isFromTrait: boolean;
  /** Unsafe or deprecated. */
  isDiscouraged: boolean;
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
  const followsSeparator =
    PATH_SEPARATOR_PATTERN.test(precedingText) && !FLOAT_END_PATTERN.test(precedingText);
  const isTriggered = text === '' ? followsSeparator : !/^\d/.test(text);
  return empty && (isTriggered || isExplicit) ? { from: head - text.length, text } : null;
}

/**
 * `filterText` alone is insufficient, because the server appends aliases to it: `Veclistvector`.
 */
export function hasName({ filterText, label }: Completion, name: string): boolean {
  return filterText === name || (name !== '' && label.split(/[(<]/, 1)[0] === name);
}

/** Fuzzy matches score between 0 and 1. Prefix matches tie, and so keep their order. */
function scoreMatch(completion: Completion, prefix: string): number | undefined {
  const { filterText } = completion;
  if (filterText.startsWith(prefix)) return hasName(completion, prefix) ? 4 : 3;
  if (filterText.toLowerCase().startsWith(prefix.toLowerCase())) return 2;
  return fuzzysort.single(prefix, filterText)?.score;
}

/** Returns the completions that match `prefix`, the closest match first. */
export function rankCompletions(completions: readonly Completion[], prefix: string): Completion[] {
  return completions
    .flatMap((completion) => {
      const score = scoreMatch(completion, prefix);
      return score === undefined ? [] : [{ completion, score }];
    })
    .sort((left, right) => right.score - left.score)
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

export function convertEditsToChanges(doc: Text, edits: readonly TextEdit[]): ChangeSpec {
  return edits.map(({ range, newText }) => ({ ...getOffsetRange(doc, range), insert: newText }));
}

/**
 * Since the request, only the name before the cursor may have changed, which leaves every position
 * in `completion` but the end of its range valid.
 */
function getReplacedRange({ doc, selection }: EditorState, completion: Completion): OffsetRange {
  const { head } = selection.main;
  return { from: Math.min(getOffsetRange(doc, completion.range).from, head), to: head };
}

/** True when accepting `completion` would change nothing. */
export function isTypedInFull(state: EditorState, completion: Completion): boolean {
  if (completion.importPath !== undefined || completion.additionalEdits.length > 0) return false;
  const { from, to } = getReplacedRange(state, completion);
  return parseSnippet(completion.template).text === state.sliceDoc(from, to);
}

/** Returns the edit that inserts `completion`, and the offset at which its text then starts. */
export function insertCompletion(
  state: EditorState,
  completion: Completion,
  tabWidth: number,
): { spec: TransactionSpec; startOffset: number } {
  const snippet = parseSnippet(indentTemplate(completion.template, state, tabWidth));
  const range = getReplacedRange(state, completion);
  const additionalChanges = convertEditsToChanges(state.doc, completion.additionalEdits);
  const startOffset = ChangeSet.of(additionalChanges, state.doc.length).mapPos(range.from, 1);
  const stops = sortTabStops(ensureFinalStop(snippet));
  const entry = enterTabStops(
    state,
    stops.map(({ from, to }) => ({ from: startOffset + from, to: startOffset + to })),
  );
  // The closers after the first stop behave like those that typing adds.
  const pairEffects = stops
    .slice(0, 1)
    .flatMap((stop) => findAdjacentPairs(snippet.text, stop))
    .map(({ openerOffset, closerOffset }) =>
      addAutoClosedPair.of({
        openerOffset: startOffset + openerOffset,
        closerOffset: startOffset + closerOffset,
      }),
    );
  const spec = {
    ...entry,
    effects: [...entry.effects, ...pairEffects],
    changes: [additionalChanges, { ...range, insert: snippet.text }],
    userEvent: 'input.complete',
  };
  return { spec, startOffset };
}
