import { Lexer, type Token, type TokensList } from 'marked';

/** Each level is a recursive call here, and several native views whose drawing recurses too. */
const MAX_NESTING_DEPTH = 12;

/** In UTF-16 code units. Matching emphasis marks can take quadratic time in one paragraph. */
const MAX_INLINE_LENGTH = 4_000;

/** Treats what is nested too deeply, or is too long to parse quickly, as plain text. */
export class BoundedLexer extends Lexer {
  private depth = 0;

  override blockTokens(source: string, tokens: Token[] = [], isClipped?: boolean): TokensList {
    if (this.depth < MAX_NESTING_DEPTH) {
      this.runNested(() => super.blockTokens(source, tokens, isClipped));
    } else {
      tokens.push({
        type: 'paragraph',
        raw: source,
        text: source,
        tokens: this.inlineTokens(source),
      });
    }
    return tokens as TokensList;
  }

  override inlineTokens(source: string, tokens: Token[] = []): Token[] {
    if (this.depth < MAX_NESTING_DEPTH && source.length <= MAX_INLINE_LENGTH) {
      this.runNested(() => super.inlineTokens(source, tokens));
    } else {
      tokens.push({ type: 'text', raw: source, text: source });
    }
    return tokens;
  }

  private runNested(lexTokens: () => unknown): void {
    this.depth++;
    lexTokens();
    this.depth--;
  }
}
