import type { Language, LineState, Token } from './Language';

/** Text past this length in one line is shown without colors, which bounds the work per row. */
export const MAX_HIGHLIGHTED_LENGTH = 2_000;
/** Several screens of lines, so that a keystroke tokenizes only the line that it changed. */
const MAX_CACHED_LINE_COUNT = 1_000;

export interface LineSyntax {
  literals: Token[];
  /** The line with its literals replaced by spaces, and without trailing spaces. */
  code: string;
  /** True when the line has a comment and nothing else. */
  isComment: boolean;
}

interface CachedLine extends LineSyntax {
  language: Language;
  state: LineState;
  tokens?: Token[];
}

const cachedLines = new Map<string, CachedLine>();

/** Replaces `literals` with spaces, which keeps every other offset in `text`. */
export function maskLiterals(text: string, literals: readonly Token[]): string {
  let code = '';
  for (const { from, to } of literals)
    code += text.slice(code.length, from) + ' '.repeat(to - from);
  return code + text.slice(code.length);
}

function getCachedLine(line: string, language: Language, state: LineState): CachedLine {
  const text = line.slice(0, MAX_HIGHLIGHTED_LENGTH);
  const cachedLine = cachedLines.get(text);
  if (cachedLine?.language === language && cachedLine.state === state) return cachedLine;

  const { literals } = language.scanLiterals(text, state);
  const code = maskLiterals(text, literals).trimEnd();
  const isComment = code === '' && literals[0]?.kind === 'comment';
  const newLine = { language, state, literals, code, isComment };
  if (cachedLines.size >= MAX_CACHED_LINE_COUNT) cachedLines.clear();
  cachedLines.set(text, newLine);
  return newLine;
}

export function scanLine(line: string, language: Language, state: LineState): LineSyntax {
  return getCachedLine(line, language, state);
}

/** Tokens may overlap, as a string inside an attribute does. The later token wins. */
export function tokenizeLine(line: string, language: Language, state: LineState): readonly Token[] {
  const cachedLine = getCachedLine(line, language, state);
  cachedLine.tokens ??= language
    .tokenizeCode(maskLiterals(line.slice(0, MAX_HIGHLIGHTED_LENGTH), cachedLine.literals))
    .concat(cachedLine.literals);
  return cachedLine.tokens;
}
