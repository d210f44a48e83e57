import {
  INITIAL_LINE_STATE,
  type Language,
  type LineState,
  type Token,
  type TokenKind,
} from './Language';
import { findMatch, getMatchEnd } from './patterns';

export interface LiteralEnd {
  kind: TokenKind;
  to: number;
  /** Set when the literal continues on the next line. */
  endState?: LineState;
}

/** `readLiteral` reads the rest of the literal that `opener` began, starting at `offset`. */
export function createLiteralScanner(
  openerPattern: RegExp,
  readLiteral: (text: string, offset: number, opener: string) => LiteralEnd,
): Language['scanLiterals'] {
  return (text, startState) => {
    const literals: Token[] = [];
    let literal: LiteralEnd | undefined;
    if (startState !== INITIAL_LINE_STATE) {
      literal = readLiteral(text, 0, startState);
      literals.push({ from: 0, to: literal.to, kind: literal.kind });
    }
    let opener = findMatch(openerPattern, text, literal?.to ?? 0);
    while (opener !== null) {
      literal = readLiteral(text, getMatchEnd(opener), opener[0]);
      literals.push({ from: opener.index, to: literal.to, kind: literal.kind });
      opener = findMatch(openerPattern, text, literal.to);
    }
    return { literals, endState: literal?.endState ?? INITIAL_LINE_STATE };
  };
}
