import { unescape } from 'es-toolkit';

import { parseBlocks } from '@/lib/markdown/parseBlocks';
import type { BlockToken, InlineToken } from '@/lib/markdown/tokens';

/** A link to an item by its path, such as [`Vec`] or [`push`][Vec::push]. */
const ITEM_LINK_PATTERN = /\[(`[^`\n]+`)\](?:\[[^\]\n]*\])?(?![(:])/g;

/** Words that link to an item, such as [a literal][`&str`] or [this module][crate::ptr]. */
const PHRASE_LINK_PATTERN = /(^|\s)\[([a-z][\w\s-]*)\]\[(?:`|\w+::)[^\]\n]+\]/gi;

/** Returns the top-level blocks of rustdoc's Markdown. */
export function parseRustdocMarkdown(markdown: string): BlockToken[] {
  const source = markdown.replace(PHRASE_LINK_PATTERN, '$1$2').replace(ITEM_LINK_PATTERN, '$1');
  return parseBlocks(source);
}

/** Returns the spans of the first paragraph. Of the rest, only link definitions are parsed. */
export function getSummaryTokens(markdown: string): InlineToken[] {
  const [firstBlock] = markdown.trim().split('\n\n', 1);
  const linkDefinitions = markdown.match(/^\[.+\]: .+$/gm) ?? [];
  const [paragraph] = parseRustdocMarkdown([firstBlock, '', ...linkDefinitions].join('\n'));
  return paragraph?.type === 'paragraph' ? paragraph.tokens : [];
}

/** Decodes the HTML entities that the standard library's documentation uses. */
export function decodeEntities(text: string): string {
  return unescape(text.replaceAll('&nbsp;', '\u00a0').replaceAll('&minus;', '−'));
}
