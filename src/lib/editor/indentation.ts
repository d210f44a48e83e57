import type { Line, Text } from '@codemirror/state';
import { maxBy, uniq } from 'es-toolkit';

/** The number of lines on each side of a line that are sampled to detect the file's indentation. */
const SAMPLE_RADIUS_LINE_COUNT = 200;

/** Four comes first, so that a line which is two such levels deep does not count as one of eight. */
const COMMON_INDENT_WIDTHS = [4, 2, 3];

export function getIndentation(text: string): string {
  return /^[ \t]*/.exec(text)?.[0] ?? '';
}

/** Returns the indentation of each line near `line` that is not blank. */
function sampleIndentations(doc: Text, line: Line): string[] {
  const firstNumber = Math.max(1, line.number - SAMPLE_RADIUS_LINE_COUNT);
  const lastNumber = Math.min(doc.lines, line.number + SAMPLE_RADIUS_LINE_COUNT);
  return Array.from(doc.iterLines(firstNumber, lastNumber + 1))
    .filter((text) => /\S/.test(text))
    .map(getIndentation);
}

function usesTabs(indentations: string[]): boolean {
  // One space is not an indent: block comments use it to align their asterisks.
  return indentations.find((text) => /^(?:\t| {2})/.test(text))?.startsWith('\t') ?? false;
}

/** Returns the indent width that matches most of the increases from one line to the next. */
function detectIndentWidth(indentations: string[], tabWidth: number): number | undefined {
  const candidateWidths = [Math.max(tabWidth, ...COMMON_INDENT_WIDTHS), ...COMMON_INDENT_WIDTHS];
  const widths = indentations.flatMap(({ length }, index) => {
    const increase = length - (indentations[index - 1]?.length ?? length);
    return candidateWidths.find((width) => increase > 0 && increase % width === 0) ?? [];
  });
  return maxBy(uniq(widths), (width) => widths.filter((other) => other === width).length);
}

/** Returns one level of the file's own indentation, or `tabWidth` spaces if it has none. */
export function getIndentUnit(doc: Text, line: Line, tabWidth: number): string {
  const indentations = sampleIndentations(doc, line);
  if (usesTabs([getIndentation(line.text), ...indentations])) return '\t';
  return ' '.repeat(detectIndentWidth(indentations, tabWidth) ?? tabWidth);
}

/** Removes a tab, or the spaces back to the previous level. */
export function removeIndentLevel(indentation: string, indentUnit: string): string {
  const spaceCount = indentation.length - indentation.lastIndexOf('\t') - 1;
  const removedLength = spaceCount === 0 ? 1 : ((spaceCount - 1) % indentUnit.length) + 1;
  return indentation.slice(0, -removedLength);
}
