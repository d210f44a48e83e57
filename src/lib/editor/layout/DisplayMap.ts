import { EditorSelection, type EditorState, type SelectionRange } from '@codemirror/state';
import { clamp } from 'es-toolkit';

import type { OffsetRange } from '@/lib/documents/positions';
import {
  type CellOptions,
  getColumnAtOffset,
  getOffsetAtColumn,
  splitCells,
} from '@/lib/grid/cells';
import type { GridPosition, GridSize } from '@/lib/grid/geometry';

import { findGraphemeBoundary } from '../boundaries';
import {
  type DisplayLine,
  getDisplayEnd,
  getDisplayOffset,
  getDisplayStart,
  getLineOffset,
} from './DisplayLine';
import { getLayoutTree, type LeafRow, type NodeLayout } from './layoutTree';
import type { WrapOptions, WrappedRow } from './wrapLine';

/** One row on screen. `from`, `to` and `lineStart` are document offsets. */
export interface DisplayRow extends OffsetRange, Required<CellOptions> {
  /** What is drawn, which includes inlays. */
  text: string;
  line: DisplayLine;
  lineStart: number;
  wrappedRow: WrappedRow;
}

interface Leaf {
  rows: LeafRow[];
  startOffset: number;
  startRow: number;
}

/** Maps the offsets of one state to rows and cells and back, through folds, inlays and wrapping. */
export class DisplayMap implements GridSize {
  readonly options: WrapOptions;
  readonly rowCount: number;
  /** The width of the widest row. */
  readonly columnCount: number;
  private readonly state: EditorState;
  private readonly root: NodeLayout;
  /** Rows are read sequentially, so most are in the same leaf as the previous one. */
  private lastLeaf: Leaf = { rows: [], startOffset: 0, startRow: 0 };

  constructor(state: EditorState, options: WrapOptions) {
    this.state = state;
    this.options = options;
    this.root = getLayoutTree(state, options);
    this.rowCount = this.root.rowCount;
    this.columnCount = this.root.columnCount;
  }

  /** Returns the first or the last row for a `rowIndex` that is out of range. */
  getRow(rowIndex: number): DisplayRow {
    const index = clamp(rowIndex, 0, this.rowCount - 1);
    if (this.lastLeaf.rows[index - this.lastLeaf.startRow] === undefined) {
      this.lastLeaf = this.findLeaf((_endOffset, endRow) => index < endRow);
    }
    const { rows, startOffset, startRow } = this.lastLeaf;
    const leafRow = rows[index - startRow];
    if (leafRow === undefined)
      throw new RangeError(`Row index is not an integer: rowIndex=${rowIndex}`);
    const { line, lineOffset, wrappedRow } = leafRow;
    const lineStart = startOffset + lineOffset;
    return {
      from: lineStart + getLineOffset(line, wrappedRow.from),
      to: lineStart + getLineOffset(line, wrappedRow.to),
      text: line.text.slice(wrappedRow.from, wrappedRow.to),
      startColumn: wrappedRow.startColumn,
      tabWidth: this.options.tabWidth,
      line,
      lineStart,
      wrappedRow,
    };
  }

  /**
   * Where a line wraps, one offset is in two rows, and a negative `assoc` chooses the earlier. A
   * hidden offset is at the end of its fold's placeholder.
   */
  getCursorPosition(offset: number, assoc = 1): GridPosition {
    return this.getPosition(offset, assoc, getDisplayOffset);
  }

  /** Leaves out the inlays at both ends of the range. */
  getRangePositions({ from, to }: OffsetRange): { start: GridPosition; end: GridPosition } {
    return {
      start: this.getPosition(from, 1, getDisplayStart),
      end: this.getPosition(to, -1, getDisplayEnd),
    };
  }

  /** Returns the cursor nearest to `position`, which may lie outside the text. It is never hidden. */
  getCursorAt(position: GridPosition): SelectionRange {
    const row = this.getRow(position.row);
    const { line, lineStart, wrappedRow } = row;
    const column = position.row < this.rowCount ? position.column : Infinity;
    const isInIndentation = wrappedRow.from === 0 && column < line.indentation.width;
    const displayOffset = isInIndentation
      ? Math.max(0, column)
      : wrappedRow.from + getOffsetAtColumn(row.text, column, row);

    let offset = lineStart + getLineOffset(line, displayOffset);
    const getCursorOffset = (): number => getDisplayOffset(line, offset - lineStart);
    // The cursor of an inlay that wraps can be in another row, so the next one in this row is taken.
    if (getCursorOffset() < wrappedRow.from && offset < row.to) {
      offset = findGraphemeBoundary(this.state, offset, 1);
    } else if (getCursorOffset() > wrappedRow.to && offset > row.from) {
      offset = findGraphemeBoundary(this.state, offset, -1);
    }
    return EditorSelection.cursor(offset, getCursorOffset() >= wrappedRow.to ? -1 : 1);
  }

  /** Returns the grapheme that is drawn at `position`. On an inlay or beside the text there is none. */
  findGrapheme(position: GridPosition): { offset: number; text: string } | undefined {
    const row = this.getRow(position.row);
    if (position.row >= this.rowCount || position.column < row.startColumn) return undefined;
    const cell = Array.from(splitCells(row.text, row)).find(
      ({ column, columnCount }) => position.column < column + columnCount,
    );
    if (cell === undefined) return undefined;
    const offset = row.wrappedRow.from + cell.offset;
    if (row.line.inlays.some(({ from, to }) => from <= offset && offset < to)) return undefined;
    return { offset: row.lineStart + getLineOffset(row.line, offset), text: cell.text };
  }

  /** Descends to the first leaf for which `containsTarget` holds, given the end of the leaf. */
  private findLeaf(containsTarget: (endOffset: number, endRow: number) => boolean): Leaf {
    let layout = this.root;
    let startOffset = 0;
    let startRow = 0;
    while (layout.children.length > 0) {
      for (const child of layout.children) {
        layout = child;
        if (containsTarget(startOffset + child.textLength, startRow + child.rowCount)) break;
        startOffset += child.textLength + 1;
        startRow += child.rowCount;
      }
    }
    return { rows: layout.rows, startOffset, startRow };
  }

  private getPosition(
    offset: number,
    assoc: number,
    convertOffset: (line: DisplayLine, offset: number) => number,
  ): GridPosition {
    const { length } = this.state.doc;
    if (offset < 0 || offset > length) {
      throw new RangeError(`Offset is outside the document: offset=${offset}, length=${length}`);
    }
    const { rows, startOffset, startRow } = this.findLeaf((endOffset) => offset <= endOffset);
    // For a hidden offset this is the last row of the fold's header, even in an earlier leaf.
    const lastRowIndex =
      startRow + rows.findLastIndex(({ lineOffset }) => startOffset + lineOffset <= offset);
    const { line, lineStart } = this.getRow(lastRowIndex);

    const displayOffset = Math.min(convertOffset(line, offset - lineStart), line.text.length);
    const indexInLine =
      assoc < 0
        ? line.rows.findIndex(({ to }) => displayOffset <= to)
        : line.rows.findLastIndex(({ from }) => from <= displayOffset);
    const rowIndex = lastRowIndex - (line.rows.length - 1 - indexInLine);
    if (displayOffset < line.indentation.width) return { row: rowIndex, column: displayOffset };
    const row = this.getRow(rowIndex);
    const column = getColumnAtOffset(row.text, displayOffset - row.wrappedRow.from, row);
    return { row: rowIndex, column };
  }
}

const mapsByState = new WeakMap<EditorState, DisplayMap>();

export function getDisplayMap(state: EditorState, options: WrapOptions): DisplayMap {
  const cachedMap = mapsByState.get(state);
  if (cachedMap?.options === options) return cachedMap;
  const displayMap = new DisplayMap(state, options);
  mapsByState.set(state, displayMap);
  return displayMap;
}
