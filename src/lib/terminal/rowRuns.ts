import type { IBuffer, IBufferCell } from '@xterm/headless';

import type { GridRun, GridStyle } from '../grid/gridRun';
import { getPaletteColor } from '../output/ansiPalette';
import { containsPosition, findRowLinks } from './bufferText';

const MAX_ASCII_CODE = 0x7e;

export interface TerminalPalette {
  foreground: string;
  dimForeground: string;
  background: string;
  ansiColors: readonly string[];
}

function formatRgbColor(rgb: number): string {
  return `#${rgb.toString(16).padStart(6, '0')}`;
}

function getForegroundColor(cell: IBufferCell, palette: TerminalPalette): string | undefined {
  if (cell.isFgPalette()) return getPaletteColor(cell.getFgColor(), palette.ansiColors);
  if (cell.isFgRGB()) return formatRgbColor(cell.getFgColor());
  return cell.isDim() ? palette.dimForeground : undefined;
}

function getBackgroundColor(cell: IBufferCell, palette: TerminalPalette): string | undefined {
  if (cell.isBgPalette()) return getPaletteColor(cell.getBgColor(), palette.ansiColors);
  return cell.isBgRGB() ? formatRgbColor(cell.getBgColor()) : undefined;
}

function getCellColors(cell: IBufferCell, palette: TerminalPalette): GridStyle {
  const color = getForegroundColor(cell, palette);
  const backgroundColor = getBackgroundColor(cell, palette);
  if (cell.isInverse()) {
    return {
      color: backgroundColor ?? palette.background,
      backgroundColor: color ?? palette.foreground,
    };
  }
  // The theme's colors contrast with its background, and not with each other.
  const hasThemeFill = cell.isBgPalette() && cell.getBgColor() < palette.ansiColors.length;
  return { color: hasThemeFill ? palette.background : color, backgroundColor };
}

function getCellStyle(cell: IBufferCell, palette: TerminalPalette, isLink: boolean): GridStyle {
  const { color, backgroundColor } = getCellColors(cell, palette);
  const isUnderlined = isLink || cell.isUnderline() !== 0;
  return { color, backgroundColor, isBold: cell.isBold() !== 0, isUnderlined };
}

function areStylesEqual(first: GridStyle, second: GridStyle): boolean {
  return (
    first.color === second.color &&
    first.backgroundColor === second.backgroundColor &&
    first.isBold === second.isBold &&
    first.isUnderlined === second.isUnderlined
  );
}

/** Converts one buffer row to grid runs, with its file links underlined. */
export function readRowRuns(buffer: IBuffer, row: number, palette: TerminalPalette): GridRun[] {
  const line = buffer.getLine(row);
  const links = findRowLinks(buffer, row);
  const cell = buffer.getNullCell();
  const runs: GridRun[] = [];
  let asciiRun: GridRun | null = null;

  for (let column = 0; line?.getCell(column, cell); column += cell.getWidth() || 1) {
    const text = (cell.isInvisible() ? '' : cell.getChars()) || ' ';
    const isAscii = cell.getCode() <= MAX_ASCII_CODE;
    const isLink = links.some((link) => containsPosition(link, { row, column }));
    const style = getCellStyle(cell, palette, isLink);
    if (isAscii && asciiRun !== null && areStylesEqual(asciiRun.style, style)) {
      asciiRun.text += text;
      asciiRun.columnCount++;
    } else {
      const run = { text, style, column, columnCount: cell.getWidth() };
      runs.push(run);
      asciiRun = isAscii ? run : null;
    }
  }
  return runs;
}
