import { EditorSelection, type SelectionRange, type Text } from '@codemirror/state';
import { sumBy } from 'es-toolkit';

import { getColumnAtOffset, getOffsetAtColumn } from '@/lib/grid/cells';
import type { GridPosition } from '@/lib/grid/geometry';
import { wrapLine, type WrapOptions, type WrappedRow } from '@/lib/grid/wrapLine';

interface GridSize {
  rowCount: number;
  /** The width of the widest row. */
  columnCount: number;
}

interface NodeLayout extends GridSize {
  options: WrapOptions;
  /** The rows of a leaf, with offsets relative to it. A branch has none. */
  rows: WrappedRow[];
}

/** An edit replaces only the document nodes that it touches, so the others keep their layout. */
const layoutsByNode = new WeakMap<Text, NodeLayout>();

function computeLeafLayout(leaf: Text, options: WrapOptions): NodeLayout {
  const rows: WrappedRow[] = [];
  let columnCount = 0;
  let lineOffset = 0;
  for (const text of leaf.toJSON()) {
    for (const { from, to, startColumn, endColumn } of wrapLine(text, options)) {
      rows.push({ from: lineOffset + from, to: lineOffset + to, startColumn, endColumn });
      columnCount = Math.max(columnCount, endColumn);
    }
    lineOffset += text.length + 1;
  }
  return { options, rows, rowCount: rows.length, columnCount };
}

function computeBranchLayout(children: readonly Text[], options: WrapOptions): NodeLayout {
  const layouts = children.map((child) => getNodeLayout(child, options));
  return {
    options,
    rows: [],
    rowCount: sumBy(layouts, (layout) => layout.rowCount),
    columnCount: Math.max(...layouts.map((layout) => layout.columnCount)),
  };
}

function getNodeLayout(node: Text, options: WrapOptions): NodeLayout {
  const cachedLayout = layoutsByNode.get(node);
  if (
    cachedLayout?.options.columnCount === options.columnCount &&
    cachedLayout.options.tabWidth === options.tabWidth
  ) {
    return cachedLayout;
  }
  const layout =
    node.children === null
      ? computeLeafLayout(node, options)
      : computeBranchLayout(node.children, options);
  layoutsByNode.set(node, layout);
  return layout;
}

/** Descends to the first leaf for which `containsTarget` holds, given the end of the leaf. */
function findLeaf(
  doc: Text,
  options: WrapOptions,
  containsTarget: (endOffset: number, endRow: number) => boolean,
): { rows: WrappedRow[]; startOffset: number; startRow: number } {
  let node = doc;
  let startOffset = 0;
  let startRow = 0;
  while (node.children !== null) {
    for (const child of node.children) {
      node = child;
      const { rowCount } = getNodeLayout(child, options);
      if (containsTarget(startOffset + child.length, startRow + rowCount)) break;
      startOffset += child.length + 1;
      startRow += rowCount;
    }
  }
  return { rows: getNodeLayout(node, options).rows, startOffset, startRow };
}

export function getGridSize(doc: Text, options: WrapOptions): GridSize {
  return getNodeLayout(doc, options);
}

/** Returns the row with document offsets, or undefined when `rowIndex` is out of range. */
export function getVisualRow(
  doc: Text,
  rowIndex: number,
  options: WrapOptions,
): WrappedRow | undefined {
  if (rowIndex >= getGridSize(doc, options).rowCount) return undefined;
  const { rows, startOffset, startRow } = findLeaf(doc, options, (_, endRow) => rowIndex < endRow);
  const row = rows[rowIndex - startRow];
  return row && { ...row, from: startOffset + row.from, to: startOffset + row.to };
}

/** Where a line wraps, one offset is in two rows. A negative `assoc` chooses the earlier row. */
export function getGridPosition(
  doc: Text,
  offset: number,
  options: WrapOptions,
  assoc = 1,
): GridPosition {
  const { rows, startOffset, startRow } = findLeaf(doc, options, (end) => offset <= end);
  const leafOffset = offset - startOffset;
  const rowIndex =
    assoc < 0
      ? rows.findIndex(({ to }) => leafOffset <= to)
      : rows.findLastIndex(({ from }) => from <= leafOffset);
  const row = rows[rowIndex];
  if (row === undefined || offset > doc.length) {
    throw new RangeError(`Offset is outside the document: offset=${offset}, length=${doc.length}`);
  }
  const text = doc.sliceString(startOffset + row.from, startOffset + row.to);
  const cellOptions = { tabWidth: options.tabWidth, startColumn: row.startColumn };
  return {
    row: startRow + rowIndex,
    column: getColumnAtOffset(text, leafOffset - row.from, cellOptions),
  };
}

/** Returns the cursor nearest to `position`, which may lie outside the text. */
export function getCursorAtGridPosition(
  doc: Text,
  position: GridPosition,
  options: WrapOptions,
): SelectionRange {
  const row = getVisualRow(doc, Math.max(0, position.row), options);
  if (row === undefined) return EditorSelection.cursor(doc.length);
  const text = doc.sliceString(row.from, row.to);
  const cellOptions = { tabWidth: options.tabWidth, startColumn: row.startColumn };
  const offset = row.from + getOffsetAtColumn(text, position.column, cellOptions);
  return EditorSelection.cursor(offset, offset === row.to ? -1 : 1);
}
