import { mapValues } from 'es-toolkit';

import type { OffsetRange } from '../documents/positions';
import type { Side } from './unmergedFiles';

const CODE_INDENTATION_PATTERN = /^[ \t]*(?=\S)/gm;

/** Returns both sides of a conflict without the indentation that all of their lines share. */
export function dedentSides(text: string, sides: Record<Side, OffsetRange>): Record<Side, string> {
  const texts = mapValues(sides, ({ from, to }) => text.slice(from, to));
  const indentations: string[] = (texts.ours + texts.theirs).match(CODE_INDENTATION_PATTERN) ?? [];
  const sharedLength = indentations.reduce((min, { length }) => Math.min(min, length), Infinity);
  return mapValues(texts, (lines) =>
    lines.replace(CODE_INDENTATION_PATTERN, (indentation) => indentation.slice(sharedLength)),
  );
}
