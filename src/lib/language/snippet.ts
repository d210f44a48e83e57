import { sortBy } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';

/** `$0` marks where the cursor ends, so it is visited last. */
const FINAL_STOP_NUMBER = 0;

/** An escape, a stop (`$1`), the start of a placeholder (`${1:` or `${1`), or a closing brace. */
const TOKEN_PATTERN = /(\\[\\$}]|\$\d+|\$\{\d+:?|\})/;

export interface TabStop extends OffsetRange {
  stopNumber: number;
}

interface Snippet {
  text: string;
  /** Offsets into `text`. */
  tabStops: TabStop[];
}

export function escapeSnippetText(text: string): string {
  return text.replace(/[\\$]/g, '\\$&');
}

/** Parses the subset of the LSP snippet syntax that rust-analyzer writes: stops and placeholders. */
export function parseSnippet(template: string): Snippet {
  const tabStops: TabStop[] = [];
  const openPlaceholders: TabStop[] = [];
  let text = '';

  template.split(TOKEN_PATTERN).forEach((part, index) => {
    const isToken = index % 2 === 1;
    if (!isToken) {
      text += part;
    } else if (part.startsWith('\\')) {
      text += part.slice(1);
    } else if (part === '}') {
      const placeholder = openPlaceholders.pop();
      if (placeholder === undefined) text += part;
      else placeholder.to = text.length;
    } else {
      const stopNumber = Number(part.replace(/\D/g, ''));
      const tabStop = { stopNumber, from: text.length, to: text.length };
      tabStops.push(tabStop);
      if (part.startsWith('${')) openPlaceholders.push(tabStop);
    }
  });
  return { text, tabStops };
}

/** Returns the ranges of `tabStops` in the order that Tab visits them. */
export function sortTabStops(tabStops: readonly TabStop[]): OffsetRange[] {
  const getRank = ({ stopNumber }: TabStop): number =>
    stopNumber === FINAL_STOP_NUMBER ? Infinity : stopNumber;
  return sortBy(tabStops, [getRank]).map(({ from, to }) => ({ from, to }));
}

/** Adds a last stop at the end of a snippet that names none. */
export function ensureFinalStop({ text, tabStops }: Snippet): TabStop[] {
  if (tabStops.some((stop) => stop.stopNumber === FINAL_STOP_NUMBER)) return tabStops;
  return [...tabStops, { stopNumber: FINAL_STOP_NUMBER, from: text.length, to: text.length }];
}
