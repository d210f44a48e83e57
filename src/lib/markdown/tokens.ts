/**
 * What `components/markdown` renders. The Markdown lexer's tokens have these shapes, and the
 * converter of the books adds those that Markdown has no syntax for.
 */

export interface LinkToken {
  type: 'link';
  href: string;
  tokens: InlineToken[];
}

/** The properties of a book's image that are known before it is loaded. */
export interface Figure {
  /** In dp. */
  width: number;
  height: number;
  /** The image has only an alpha channel, and is drawn in the theme's text color. */
  isLineArt: boolean;
}

export interface ImageToken {
  type: 'image';
  href: string;
  /** The alt text. */
  text: string;
  figure?: Figure;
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

/** Returns `blocks` and the blocks nested in them, in reading order. */
export function listBlocks(blocks: readonly BlockToken[]): BlockToken[] {
  return blocks.flatMap((block) => {
    if (block.type === 'list')
      return [block, ...listBlocks(block.items.flatMap((item) => item.tokens))];
    const isContainer = block.type === 'note' || block.type === 'blockquote';
    return isContainer ? [block, ...listBlocks(block.tokens)] : block;
  });
}

/** Returns the spans of a paragraph or of each table cell. A container has none of its own. */
function listSpanGroups(block: BlockToken): InlineToken[][] {
  if (block.type === 'table')
    return [block.header, ...block.rows].flat().map((cell) => cell.tokens);
  return block.type === 'note' || block.type === 'blockquote' || !('tokens' in block)
    ? []
    : [block.tokens];
}

function flattenSpan(token: InlineToken): InlineToken[] {
  return 'tokens' in token ? [token, ...token.tokens.flatMap(flattenSpan)] : [token];
}

/** Returns every span in `blocks`, at any depth. */
export function listSpans(blocks: readonly BlockToken[]): InlineToken[] {
  return listBlocks(blocks).flatMap(listSpanGroups).flat().flatMap(flattenSpan);
}

/** Returns the text of `block` and its nested blocks, with a line for each. Code is included. */
export function getBlockText(block: BlockToken): string {
  const texts = listBlocks([block]).flatMap((token) => {
    if (token.type === 'note') return token.title ?? [];
    return token.type === 'code' ? token.text : listSpanGroups(token).map(getInlineText);
  });
  return texts.join('\n');
}
