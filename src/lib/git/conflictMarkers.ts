import type { OffsetRange } from '@/lib/documents/positions';

import type { Side } from './unmergedFiles';

/** A marker is longer than 7 in a nested conflict, or with the `conflict-marker-size` attribute. */
const MARKER_PATTERN = /^(?:<{7,}|\|{7,}|>{7,})(?= |\r?$)|^={7,}(?=\r?$)/;

/** The order of the markers. The `diff3` styles add a section with the common ancestor. */
const UNAMBIGUOUS_SEQUENCES = ['<=>', '<|=>'];

interface Marker extends OffsetRange {
  character: string;
  lineIndex: number;
}

/** Its range covers whole lines, from the opening marker to the closing one. */
export interface Conflict extends OffsetRange {
  firstLineIndex: number;
  lastLineIndex: number;
  /** Null when a line of content looks like a marker, as the underline of a heading can. */
  sides: Record<Side, OffsetRange> | null;
}

export type ConflictChoice = Side | 'both';

function createConflict(opening: Marker, innerMarkers: Marker[], closing: Marker): Conflict {
  const sequence = [opening, ...innerMarkers, closing].map(({ character }) => character).join('');
  const ours = { from: opening.to, to: (innerMarkers[0] ?? closing).from };
  const theirs = { from: (innerMarkers.at(-1) ?? opening).to, to: closing.from };
  return {
    from: opening.from,
    to: closing.to,
    firstLineIndex: opening.lineIndex,
    lastLineIndex: closing.lineIndex,
    sides: UNAMBIGUOUS_SEQUENCES.includes(sequence) ? { ours, theirs } : null,
  };
}

/** Returns the outermost conflicts of a file that git has merged. */
export function parseConflicts(text: string): Conflict[] {
  if (!text.includes('<<<<<<<')) return [];
  const conflicts: Conflict[] = [];
  const openConflictsBySize = new Map<number, { opening: Marker; innerMarkers: Marker[] }>();

  function addMarker(marker: Marker, size: number): void {
    const openConflict = openConflictsBySize.get(size);
    if (openConflict === undefined) {
      if (marker.character === '<')
        openConflictsBySize.set(size, { opening: marker, innerMarkers: [] });
      return;
    }
    const { opening, innerMarkers } = openConflict;
    if (marker.character !== '>' || innerMarkers.length === 0) {
      innerMarkers.push(marker);
      return;
    }
    openConflictsBySize.delete(size);
    while ((conflicts.at(-1)?.to ?? 0) > opening.from) conflicts.pop();
    conflicts.push(createConflict(opening, innerMarkers, marker));
  }

  let from = 0;
  for (const [lineIndex, line] of text.split('\n').entries()) {
    const to = Math.min(from + line.length + 1, text.length);
    const size = MARKER_PATTERN.exec(line)?.[0].length;
    if (size !== undefined) addMarker({ from, to, lineIndex, character: line.charAt(0) }, size);
    from = to;
  }
  return conflicts;
}

/**
 * Replaces `conflict` with the chosen lines. git ends each side with a line break before the next
 * marker, so `hasAddedLineBreak` is true when the last kept side originally had none.
 */
export function resolveConflict(
  text: string,
  { from, to, sides }: Conflict,
  choice: ConflictChoice,
  hasAddedLineBreak: boolean,
): string {
  if (sides === null) throw new Error(`Conflict has ambiguous markers: from=${from}`);
  const ours = text.slice(sides.ours.from, sides.ours.to);
  const theirs = text.slice(sides.theirs.from, sides.theirs.to);
  // In a conflict on the first line, each side starts with the file's BOM.
  const both = ours + (ours === '' ? theirs : theirs.replace(/^\uFEFF/, ''));
  const lines = { ours, theirs, both }[choice];
  const keptText = hasAddedLineBreak ? lines.replace(/\r?\n$/, '') : lines;
  return text.slice(0, from) + keptText + text.slice(to);
}
