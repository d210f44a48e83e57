import type { Language, TokenKind } from './Language';
import { createLiteralScanner, type LiteralEnd } from './literalScanner';
import { findMatch, findStringEnd, findTokens, getMatchEnd } from './patterns';

const KEYWORDS = new Set(
  `as async await break const continue crate dyn else enum extern fn for if impl in let loop match
  mod move mut pub ref return self Self static struct super trait type unsafe use where while`.split(
    /\s+/,
  ),
);
const PRIMITIVE_TYPES = new Set(
  'bool char str f32 f64 i8 i16 i32 i64 i128 isize u8 u16 u32 u64 u128 usize'.split(' '),
);

/** A character literal is matched whole, because only its end distinguishes it from a lifetime. */
const LITERAL_OPENER_PATTERN =
  /\/[/*]|"|\b(?:[bc]|[bc]?r#*)"|(?:\bb)?'(?:[^\\']|[\uD800-\uDBFF].|\\(?:x\w\w|u\{\w*\}|.))'/g;
const COMMENT_DELIMITER_PATTERN = /\/\*|\*\//g;
const COMMENT_OPENER = '/*';

const ATTRIBUTE_PATTERN = /#!?\[[^\]]*\]?/;
const NUMBER_PATTERN = /\d[\d_]*(?:\.\d[\d_]*)?(?:[eE][+-]\d)?\w*/;
const NAME_PATTERN = /['$]?(?:r#)?[\w\u00C0-\uFFFF]+/;
const CODE_TOKEN_PATTERN = new RegExp(
  `(${ATTRIBUTE_PATTERN.source})|(${NUMBER_PATTERN.source})|${NAME_PATTERN.source}`,
  'g',
);

function readBlockComment(text: string, offset: number, startDepth: number): LiteralEnd {
  let depth = startDepth;
  let to = offset;
  while (depth > 0) {
    const delimiter = findMatch(COMMENT_DELIMITER_PATTERN, text, to);
    if (delimiter === null) {
      return { kind: 'comment', to: text.length, endState: `${COMMENT_OPENER}${depth}` };
    }
    depth += delimiter[0] === COMMENT_OPENER ? 1 : -1;
    to = getMatchEnd(delimiter);
  }
  return { kind: 'comment', to };
}

function readString(text: string, offset: number, opener: string): LiteralEnd {
  const hashes = opener.replace(/[^#]/g, '');
  const to = findStringEnd(text, offset, `"${hashes}`, !opener.includes('r'));
  if (to === null) return { kind: 'string', to: text.length, endState: opener };
  return { kind: 'string', to };
}

function readLiteral(text: string, offset: number, opener: string): LiteralEnd {
  if (opener === '//') return { kind: 'comment', to: text.length };
  if (opener.endsWith("'")) return { kind: 'string', to: offset };
  if (opener.endsWith('"')) return readString(text, offset, opener);
  // A comment that continues from an earlier line has its nesting depth after the opener.
  const depth = opener === COMMENT_OPENER ? 1 : Number(opener.slice(COMMENT_OPENER.length));
  return readBlockComment(text, offset, depth);
}

function classifyName(match: RegExpExecArray): TokenKind | null {
  const { 0: name, input: code, index } = match;
  const end = getMatchEnd(match);
  if (KEYWORDS.has(name)) return 'keyword';
  if (PRIMITIVE_TYPES.has(name)) return 'type';
  if (name.startsWith("'")) return 'lifetime';
  if (name.startsWith('$') || (code[end] === '!' && code[end + 1] !== '=')) return 'macro';
  if (/^(?:true|false|[A-Z][A-Z\d_]+)$/.test(name)) return 'constant';
  if (/^[A-Z]/.test(name)) return 'type';
  if (code[end] === '(' || code.startsWith('::<', end) || code.endsWith('fn ', index)) {
    return 'function';
  }
  return code[index - 1] === '.' && code[index - 2] !== '.' ? 'property' : null;
}

function classifyToken(match: RegExpExecArray): TokenKind | null {
  const { 1: attribute, 2: number } = match;
  if (attribute !== undefined) return 'attribute';
  return number === undefined ? classifyName(match) : 'number';
}

export const rustLanguage: Language = {
  scanLiterals: createLiteralScanner(LITERAL_OPENER_PATTERN, readLiteral),
  tokenizeCode: (code) => findTokens(CODE_TOKEN_PATTERN, code, classifyToken),
  commentPrefix: '//',
};
