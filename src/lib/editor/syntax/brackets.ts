import type { EditorState, Text } from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';

import { INITIAL_LINE_STATE, type Language, type LineState } from './Language';
import { languageFacet } from './languages';
import { getEndState, memoizeNodeScanner } from './lineStates';
import { findPatternMatches } from './patterns';
import { maskLiterals, MAX_HIGHLIGHTED_LENGTH } from './tokenizeLine';

interface Bracket {
  offset: number;
  character: string;
}

export const CLOSERS_BY_OPENER = new Map([
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
]);
export const OPENERS_BY_CLOSER = new Map(
  Array.from(CLOSERS_BY_OPENER, ([opener, closer]) => [closer, opener]),
);

const BRACKET_PATTERN = /[()[\]{}]/g;

/** Each type of bracket is matched separately, so an unclosed `(` does not affect the braces. */
function removeMatchedPairs(brackets: Iterable<Bracket>): Bracket[] {
  const stacks: Record<string, Bracket[]> = {};
  for (const bracket of brackets) {
    const opener = OPENERS_BY_CLOSER.get(bracket.character);
    const stack = (stacks[opener ?? bracket.character] ??= []);
    if (opener !== undefined && stack.at(-1)?.character === opener) stack.pop();
    else stack.push(bracket);
  }
  return Object.values(stacks).flat();
}

const getLeafBrackets = memoizeNodeScanner((leaf, language, startState) => {
  const brackets: Bracket[] = [];
  let state = startState;
  let lineOffset = 0;
  for (const text of leaf.toJSON()) {
    const { literals, endState } = language.scanLiterals(text, state);
    const code = text.length > MAX_HIGHLIGHTED_LENGTH ? '' : maskLiterals(text, literals);
    for (const match of findPatternMatches(BRACKET_PATTERN, code)) {
      brackets.push({ offset: lineOffset + match.index, character: match[0] });
    }
    state = endState;
    lineOffset += text.length + 1;
  }
  return brackets;
});

const getUnmatchedBrackets = memoizeNodeScanner((node, language, startState) =>
  removeMatchedPairs(iterateBrackets(node, language, startState, { from: 0, to: node.length })),
);

/** Yields the brackets in a range of `node`, but skips the matched pairs of whole children. */
function* iterateBrackets(
  node: Text,
  language: Language,
  startState: LineState,
  { from, to }: OffsetRange,
): Generator<Bracket> {
  if (node.children === null) {
    const brackets = getLeafBrackets(node, language, startState);
    yield* brackets.filter(({ offset }) => offset >= from && offset < to);
    return;
  }
  let state = startState;
  let childOffset = 0;
  for (const child of node.children) {
    const range = { from: from - childOffset, to: to - childOffset };
    if (range.from < child.length) {
      const brackets =
        range.from <= 0 && range.to >= child.length
          ? getUnmatchedBrackets(child, language, state)
          : iterateBrackets(child, language, state, range);
      for (const { offset, character } of brackets)
        yield { offset: childOffset + offset, character };
    }
    if (range.to <= child.length) return;
    state = getEndState(child, language, state);
    childOffset += child.length + 1;
  }
}

function findBrackets(state: EditorState, from: number, to: number): Iterable<Bracket> {
  return iterateBrackets(state.doc, state.facet(languageFacet), INITIAL_LINE_STATE, { from, to });
}

/** Returns the offset of each `opener` that is still unclosed at `offset`, outermost first. */
export function findOpenBrackets(state: EditorState, offset: number, opener: string): number[] {
  return removeMatchedPairs(findBrackets(state, 0, offset))
    .filter(({ character }) => character === opener)
    .map((bracket) => bracket.offset);
}

function findClosingBracket(state: EditorState, opener: Bracket): number | undefined {
  const closer = CLOSERS_BY_OPENER.get(opener.character);
  let depth = 0;
  for (const { offset, character } of findBrackets(state, opener.offset + 1, state.doc.length)) {
    if (character === opener.character) depth++;
    if (character === closer) depth--;
    if (depth < 0) return offset;
  }
  return undefined;
}

export function findMatchingBracket(state: EditorState, offset: number): number | undefined {
  const [bracket] = findBrackets(state, offset, offset + 1);
  if (bracket === undefined) return undefined;
  const opener = OPENERS_BY_CLOSER.get(bracket.character);
  if (opener === undefined) return findClosingBracket(state, bracket);
  return findOpenBrackets(state, offset, opener).at(-1);
}

/** Returns the offsets of the bracket beside the cursor and of its match, or no offsets. */
export function findBracketPairAtCursor(state: EditorState): number[] {
  const { head, empty } = state.selection.main;
  if (!empty) return [];
  for (const offset of [head - 1, head]) {
    const matchOffset = findMatchingBracket(state, offset);
    if (matchOffset !== undefined) return [offset, matchOffset];
  }
  return [];
}
