export type TokenKind =
  | 'attribute'
  | 'comment'
  | 'constant'
  | 'function'
  | 'keyword'
  | 'lifetime'
  | 'macro'
  | 'number'
  | 'property'
  | 'punctuation'
  | 'string'
  | 'type'
  | 'variable';

/** `from` and `to` are offsets in a line. */
export interface Token {
  from: number;
  to: number;
  kind: TokenKind;
}

/** The opener of the literal that is unclosed at the start of a line, such as `r#"`. */
export type LineState = string;

export const INITIAL_LINE_STATE: LineState = '';

export interface LineScan {
  literals: Token[];
  endState: LineState;
}

/** A line tokenizer in two passes. Only the first is needed for lines that are not on screen. */
export interface Language {
  /** Finds the literals in order: strings, comments and other text whose brackets do not count. */
  scanLiterals: (text: string, startState: LineState) => LineScan;
  /** Finds the remaining tokens in a line whose literals were replaced with spaces. */
  tokenizeCode: (code: string) => Token[];
  commentPrefix: string;
  commentSuffix?: string;
}
