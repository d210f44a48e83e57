/**
 * What `components/markdown` renders. The Markdown lexer's tokens have these shapes, and the
 * converter of the books adds those that Markdown has no syntax for.
 */

export interface LinkToken {
  type: 'link';
  href: string;
  tokens: InlineToken[];
}

export interface ImageToken {
  type: 'image';
  href: string;
  /** The description. */
  text: string;
}

export type InlineToken =
  | LinkToken
  | ImageToken
  /** `text` still has its entities and line ends. `literal` is shown as it is. */
  | { type: 'text' | 'escape' | 'literal' | 'codespan' | 'html'; text: string }
  | { type: 'strong' | 'em' | 'del'; tokens: InlineToken[] }
  | { type: 'br' };

export interface CodeToken {
  type: 'code';
  text: string;
  /** What follows the opening fence, such as `rust,no_run`. */
  lang?: string;
  fileName?: string;
}

export interface ListToken {
  type: 'list';
  ordered: boolean;
  start: number | '';
  items: { task?: boolean; checked?: boolean; tokens: BlockToken[] }[];
}

export interface TableCell {
  tokens: InlineToken[];
}

export interface TableToken {
  type: 'table';
  align: ('left' | 'center' | 'right' | null)[];
  header: TableCell[];
  rows: TableCell[][];
}

/** A box beside the main text. */
export interface NoteToken {
  type: 'note';
  tone: 'info' | 'warning';
  title?: string;
  tokens: BlockToken[];
}

export type BlockToken =
  | CodeToken
  | ListToken
  | TableToken
  | NoteToken
  | { type: 'heading'; depth: number; tokens: InlineToken[] }
  /** `caption` follows a listing or figure, and `grammar` is monospace text with links. */
  | { type: 'paragraph' | 'text' | 'caption' | 'grammar'; tokens: InlineToken[] }
  | { type: 'blockquote'; tokens: BlockToken[] }
  | { type: 'html'; raw: string }
  | { type: 'hr' };

export function getInlineText(tokens: readonly InlineToken[]): string {
  const texts = tokens.map((token) => {
    if (token.type === 'html' || token.type === 'image') return '';
    if (token.type === 'br') return '\n';
    return 'tokens' in token ? getInlineText(token.tokens) : token.text;
  });
  return texts.join('');
}
