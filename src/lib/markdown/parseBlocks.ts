import { BoundedLexer } from './BoundedLexer';
import type { BlockToken } from './tokens';

const HTML_TAG_PATTERN = /<!--[\s\S]*?(?:-->|$)|<(\/?[a-z]\w*)\b[^<>]*>/g;

function getAttribute(tag: string, name: string): string {
  return new RegExp(String.raw`\s${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';
}

/**
 * READMEs use HTML mostly to center a logo or a title. Other elements are reduced to their text.
 */
function convertTag(tag: string, name = ''): string {
  if (name === 'img') return `![${getAttribute(tag, 'alt')}](<${getAttribute(tag, 'src')}>)`;
  if (/^h[1-6]$/.test(name)) return `\n\n${'#'.repeat(Number(name[1]))} `;
  return /^\/(?:h[1-6]|p|summary|li|tr)$/.test(name) ? '\n\n' : '';
}

function lexBlocks(source: string): BlockToken[] {
  const tokens = new BoundedLexer().lex(source);
  return tokens.filter(({ type }) => type !== 'space' && type !== 'def') as BlockToken[];
}

/** Returns the blocks of the text in an element such as `<div class="warning">`. */
export function unwrapHtmlBlock(html: string): BlockToken[] {
  const source = html
    .replace(HTML_TAG_PATTERN, convertTag)
    .replace(/^(#+) \s+/gm, '$1 ')
    // Indented text would become a code block.
    .replace(/^[ \t]+/gm, '');
  return lexBlocks(source).filter(({ type }) => type !== 'html');
}

/** Returns the visible top-level blocks of GitHub Flavored Markdown. */
export function parseBlocks(source: string): BlockToken[] {
  return lexBlocks(source).flatMap((token) =>
    token.type === 'html' ? unwrapHtmlBlock(token.raw) : [token],
  );
}
