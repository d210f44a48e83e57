import type { EditorState, Line, Text } from '@codemirror/state';

import { INITIAL_LINE_STATE, type Language, type LineState, type TokenKind } from './Language';
import { languageFacet } from './languages';
import { maskLiterals } from './tokenizeLine';

type NodeScanner<Result> = (node: Text, language: Language, startState: LineState) => Result;

/**
 * A document is a tree of immutable nodes, and an edit replaces only the nodes that it touches.
 * Caching by node and start state therefore makes a scan incremental, with nothing to invalidate.
 */
export function memoizeNodeScanner<Result>(scanNode: NodeScanner<Result>): NodeScanner<Result> {
  const cache = new WeakMap<Text, { language: Language; startState: LineState; result: Result }>();
  return (node, language, startState) => {
    const entry = cache.get(node);
    if (entry?.startState === startState && entry.language === language) return entry.result;
    const result = scanNode(node, language, startState);
    cache.set(node, { language, startState, result });
    return result;
  };
}

const getLineEndStates = memoizeNodeScanner((leaf, language, startState) => {
  let state = startState;
  return leaf.toJSON().map((text) => {
    state = language.scanLiterals(text, state).endState;
    return state;
  });
});

export const getEndState: NodeScanner<LineState> = memoizeNodeScanner(
  (node, language, startState) =>
    node.children === null
      ? (getLineEndStates(node, language, startState).at(-1) ?? startState)
      : node.children.reduce((state, child) => getEndState(child, language, state), startState),
);

/** The state at the start of each line of one leaf. */
interface LeafStates {
  doc: Text;
  language: Language;
  firstLineNumber: number;
  states: LineState[];
}

/** Lines are read sequentially, so most are in the same leaf as the previous one. */
let lastLeaf: LeafStates | undefined;

function findLeafStates(doc: Text, language: Language, lineNumber: number): LeafStates {
  let node = doc;
  let firstLineNumber = 1;
  let state = INITIAL_LINE_STATE;
  while (node.children !== null) {
    for (const child of node.children) {
      node = child;
      if (lineNumber < firstLineNumber + child.lines) break;
      firstLineNumber += child.lines;
      state = getEndState(child, language, state);
    }
  }
  const states = [state, ...getLineEndStates(node, language, state)];
  return { doc, language, firstLineNumber, states };
}

/** Scans no further than the leaf that holds `line`. */
export function getLineState(editorState: EditorState, line: Line): LineState {
  const language = editorState.facet(languageFacet);
  if (lastLeaf?.doc === editorState.doc && lastLeaf.language === language) {
    const state = lastLeaf.states[line.number - lastLeaf.firstLineNumber];
    if (state !== undefined) return state;
  }
  lastLeaf = findLeafStates(editorState.doc, language, line.number);
  return lastLeaf.states[line.number - lastLeaf.firstLineNumber] ?? INITIAL_LINE_STATE;
}

export interface SyntaxContext {
  /** The line up to the offset. */
  textBefore: string;
  /** The same text with comments replaced by spaces. */
  codeBefore: string;
  /** The kind of literal into which text at the offset would go, or null in code. */
  literalKind: TokenKind | null;
}

export function getSyntaxContext(editorState: EditorState, offset: number): SyntaxContext {
  const line = editorState.doc.lineAt(offset);
  const textBefore = line.text.slice(0, offset - line.from);
  // The appended space belongs to a literal only when that literal is still open. The apostrophe
  // completes a character literal, which is not recognized without its end.
  const { literals } = editorState
    .facet(languageFacet)
    .scanLiterals(`${textBefore} '`, getLineState(editorState, line));
  const { length } = textBefore;
  const comments = literals.filter(({ kind }) => kind === 'comment');
  return {
    textBefore,
    codeBefore: maskLiterals(textBefore, comments).slice(0, length),
    literalKind: literals.find(({ from, to }) => from <= length && to > length)?.kind ?? null,
  };
}
