import type { Element } from 'domhandler';
import { attempt, compact } from 'es-toolkit';

import { hasClass } from '@/lib/html/elements';
import { formatListingSource, type ListingLine } from '@/lib/learn/Listing';
import type { CodeToken } from '@/lib/markdown/tokens';

import { findElement, getText } from './dom';
import type { NoRunPredicate } from './noRunExamples';

/** rustdoc shows these attributes of an example as classes. */
const MARKER_CLASSES = ['ignore', 'compile_fail', 'should_panic'];

/** Returns undefined for a malformed value, which HTML in a doc comment can have. */
function readQueryParameter(url: string, name: string): string | undefined {
  const value = new RegExp(`[?&]${name}=([^&]*)`).exec(url)?.[1];
  return value && (attempt(() => decodeURIComponent(value.replaceAll('+', ' ')))[1] ?? undefined);
}

/**
 * Marks the lines of `program` that `shownCode` lacks as hidden. rustdoc indents the shown lines
 * when it wraps them in `fn main`, which would change a string literal, so they keep their own text.
 */
export function markHiddenLines(program: string, shownCode: string): ListingLine[] {
  const shownLines = shownCode.split('\n');
  const lines: ListingLine[] = [];
  let shownIndex = 0;
  for (const text of program.split('\n').filter((line) => line.trim() !== '')) {
    while (shownLines[shownIndex]?.trim() === '') {
      lines.push({ text: shownLines[shownIndex++] ?? '', isHidden: false });
    }
    const isHidden = text.trim() !== shownLines[shownIndex]?.trim();
    lines.push({ text: isHidden ? text : (shownLines[shownIndex++] ?? ''), isHidden });
  }
  // rustdoc has moved a line, as it does with an attribute of the crate that follows other code.
  const isReordered = shownLines.slice(shownIndex).some((line) => line.trim() !== '');
  return isReordered ? program.split('\n').map((text) => ({ text, isHidden: false })) : lines;
}

/** Converts a `div.example-wrap`. The whole program of a Rust example is in its playground link. */
export function convertExample(wrapper: Element, isNoRun: NoRunPredicate): CodeToken {
  const pre = findElement(wrapper, ({ name }) => name === 'pre') ?? wrapper;
  const shownCode = getText(pre).trimEnd();
  if (!hasClass(pre, 'rust')) {
    const lang = /\blanguage-(\S+)/.exec(pre.attribs.class ?? '')?.[1] ?? 'text';
    return { type: 'code', text: shownCode, lang };
  }
  const url = findElement(wrapper, (link) => hasClass(link, 'test-arrow'))?.attribs.href ?? '';
  const edition = readQueryParameter(url, 'edition');
  const markers = MARKER_CLASSES.filter((name) => hasClass(wrapper, name));
  if (isNoRun(shownCode)) markers.push('no_run');
  const program = readQueryParameter(url, 'code') ?? shownCode;
  return {
    type: 'code',
    text: formatListingSource(markHiddenLines(program, shownCode)),
    lang: compact(['rust', ...markers, edition && `edition${edition}`]).join(','),
  };
}
