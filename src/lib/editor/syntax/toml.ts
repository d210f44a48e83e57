import type { Language, Token, TokenKind } from './Language';
import { createLiteralScanner, type LiteralEnd } from './literalScanner';
import { findStringEnd, findTokens, getMatchEnd } from './patterns';

const LITERAL_OPENER_PATTERN = /#|"""|'''|"|'/g;
const TABLE_HEADER_PATTERN = /^\s*\[[^,=]+\]\s*$/g;
const WORD_PATTERN = /[\w+.:-]+/g;

function readLiteral(text: string, offset: number, opener: string): LiteralEnd {
  if (opener === '#') return { kind: 'comment', to: text.length };
  const to = findStringEnd(text, offset, opener, opener.startsWith('"'));
  if (to !== null) return { kind: 'string', to };
  const isMultiline = opener.length > 1;
  return { kind: 'string', to: text.length, endState: isMultiline ? opener : undefined };
}

function classifyWord(match: RegExpExecArray): TokenKind | null {
  if (/^\s*=/.test(match.input.slice(getMatchEnd(match)))) return 'property';
  if (/^(?:true|false)$/.test(match[0])) return 'constant';
  return /^[+-]?(?:\d|inf$|nan$)/.test(match[0]) ? 'number' : null;
}

function tokenizeCode(code: string): Token[] {
  const headerTokens = findTokens(TABLE_HEADER_PATTERN, code, () => 'keyword');
  return headerTokens.length > 0 ? headerTokens : findTokens(WORD_PATTERN, code, classifyWord);
}

export const tomlLanguage: Language = {
  scanLiterals: createLiteralScanner(LITERAL_OPENER_PATTERN, readLiteral),
  tokenizeCode,
  commentPrefix: '#',
};
