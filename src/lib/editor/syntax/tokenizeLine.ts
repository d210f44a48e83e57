import type { Language, LineState, Token } from './Language';

/** Text past this length in one line is shown without colors, which bounds the work per row. */
export const MAX_HIGHLIGHTED_LENGTH = 2_000;
/** Several screens of lines, so that a keystroke tokenizes only the line that it changed. */
const MAX_CACHED_LINE_COUNT = 1_000;

const cachedLines = new Map<string, { language: Language; state: LineState; tokens: Token[] }>();

/** Replaces `literals` with spaces, which keeps every other offset in `text`. */
export function maskLiterals(text: string, literals: readonly Token[]): string {
  let code = '';
  for (const { from, to } of literals)
    code += text.slice(code.length, from) + ' '.repeat(to - from);
  return code + text.slice(code.length);
}

/** Tokens may overlap, as a string inside an attribute does. The later token wins. */
export function tokenizeLine(line: string, language: Language, state: LineState): readonly Token[] {
  const text = line.slice(0, MAX_HIGHLIGHTED_LENGTH);
  const cachedLine = cachedLines.get(text);
  if (cachedLine?.language === language && cachedLine.state === state) return cachedLine.tokens;

  const { literals } = language.scanLiterals(text, state);
  const tokens = language.tokenizeCode(maskLiterals(text, literals)).concat(literals);
  if (cachedLines.size >= MAX_CACHED_LINE_COUNT) cachedLines.clear();
  cachedLines.set(text, { language, state, tokens });
  return tokens;
}
