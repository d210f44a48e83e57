import {
  INITIAL_LINE_STATE,
  type Language,
  type LineScan,
  type LineState,
  type TokenKind,
} from './Language';
import { createLiteralScanner, type LiteralEnd } from './literalScanner';
import { findStringEnd, findTokens } from './patterns';

const FENCE_OPENER_PATTERN = /^\s*(`{3,}(?=[^`]*$)|~{3,})/;
const INLINE_OPENER_PATTERN = /<!--|`+/g;
const COMMENT_OPENER = '<!--';

/** Where two of these overlap, the later one wins. */
const TOKEN_PATTERNS: [RegExp, TokenKind][] = [
  [/^\s*>.*/g, 'comment'],
  [/^\s*(?:[-*+]|\d+[.)])(?=\s)/g, 'keyword'],
  [/(\*{1,3})[^*\s][^*]*\1|\b(_{1,3})[^_\s][^_]*\2\b/g, 'type'],
  [/!?\[[^[\]]*\](?:\([^)]*\))?/g, 'function'],
  [/^ {0,3}#{1,6}(?:\s.*|$)/g, 'keyword'],
];

function readInlineLiteral(text: string, offset: number, opener: string): LiteralEnd {
  if (opener !== COMMENT_OPENER) {
    return { kind: 'string', to: findStringEnd(text, offset, opener, false) ?? offset };
  }
  const to = findStringEnd(text, offset, '-->', false);
  if (to === null) return { kind: 'comment', to: text.length, endState: opener };
  return { kind: 'comment', to };
}

const scanInlineLiterals = createLiteralScanner(INLINE_OPENER_PATTERN, readInlineLiteral);

function scanLiterals(text: string, startState: LineState): LineScan {
  if (startState === COMMENT_OPENER) return scanInlineLiterals(text, startState);
  const isInFence = startState !== INITIAL_LINE_STATE;
  const fence = isInFence ? startState : FENCE_OPENER_PATTERN.exec(text)?.[1];
  if (fence === undefined) return scanInlineLiterals(text, startState);
  const closesFence = isInFence && /^\s*[`~]+\s*$/.test(text) && text.includes(fence);
  return {
    literals: [{ from: 0, to: text.length, kind: 'string' }],
    endState: closesFence ? INITIAL_LINE_STATE : fence,
  };
}

export const markdownLanguage: Language = {
  scanLiterals,
  tokenizeCode: (code) =>
    TOKEN_PATTERNS.flatMap(([pattern, kind]) => findTokens(pattern, code, () => kind)),
  commentPrefix: COMMENT_OPENER,
  commentSuffix: '-->',
};
