import { unescape } from 'es-toolkit';
import type { MarkedToken, Token } from 'marked';

import { parseBlocks } from '@/lib/markdown/parseBlocks';

/** A link to an item by its path, such as [`Vec`] or [`push`][Vec::push]. */
const ITEM_LINK_PATTERN = /\[(`[^`\n]+`)\](?:\[[^\]\n]*\])?(?![(:])/g;

/** Words that link to an item, such as [a literal][`&str`] or [this module][crate::ptr]. */
const PHRASE_LINK_PATTERN = /(^|\s)\[([a-z][\w\s-]*)\]\[(?:`|\w+::)[^\]\n]+\]/gi;

/** rustdoc takes a code block as Rust unless it names another language. */
const RUST_INFO_PATTERN =
  /^($|rust|ignore|no_run|should_panic|compile_fail|edition|standalone|E\d)/;

/** Returns the top-level blocks of rustdoc's Markdown. */
export function parseRustdocMarkdown(markdown: string): MarkedToken[] {
  const source = markdown.replace(PHRASE_LINK_PATTERN, '$1$2').replace(ITEM_LINK_PATTERN, '$1');
  return parseBlocks(source);
}

/** Returns the spans of the first paragraph. Of the rest, only link definitions are parsed. */
export function getSummaryTokens(markdown: string): Token[] {
  const [firstBlock] = markdown.trim().split('\n\n', 1);
  const linkDefinitions = markdown.match(/^\[.+\]: .+$/gm) ?? [];
  const [paragraph] = parseRustdocMarkdown([firstBlock, '', ...linkDefinitions].join('\n'));
  return paragraph?.type === 'paragraph' ? paragraph.tokens : [];
}

/** Decodes the HTML entities that the standard library's documentation uses. */
export function decodeEntities(text: string): string {
  return unescape(text.replaceAll('&nbsp;', '\u00a0').replaceAll('&minus;', '−'));
}

export function isRustCodeBlock(infoString = ''): boolean {
  return RUST_INFO_PATTERN.test(infoString);
}

/** An example hides its setup lines behind `#`. */
export function removeHiddenLines(code: string): string {
  return code
    .split('\n')
    .filter((line) => !/^\s*#( |$)/.test(line))
    .join('\n');
}
