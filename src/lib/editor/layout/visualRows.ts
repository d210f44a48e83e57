import { EditorSelection, type SelectionRange, type Text } from '@codemirror/state';
import { sumBy } from 'es-toolkit';

import { getColumnAtOffset, getOffsetAtColumn } from '@/lib/grid/cells';
import type { GridPosition, GridSize } from '@/lib/grid/geometry';
import { wrapLine, type WrapOptions, type WrappedRow } from '@/lib/grid/wrapLine';

interface NodeLayout extends GridSize {
  options: WrapOptions;
  textLength: number;
  /** The layouts of a branch's children. A leaf has none. */
  children: NodeLayout[];
  /** The rows of a leaf, with offsets relative to it. A branch has none. */
  rows: WrappedRow[];
}

/** An edit replaces only the document nodes that it touches, so the others keep their layout. */
const layoutsByNode = new WeakMap<Text, NodeLayout>();

/** Typing replaces the same leaf with each key, and all but one of its lines stay the same. */
let lastLeaf: { options: WrapOptions; rowsByText: Map<string, WrappedRow[]> } | undefined;

function areOptionsEqual(first: WrapOptions, second: WrapOptions): boolean {
  return first.columnCount === second.columnCount && first.tabWidth === second.tabWidth;
}

function getLineRows(text: string, options: WrapOptions): WrappedRow[] {
  if (lastLeaf === undefined || !areOptionsEqual(lastLeaf.options, options)) {
    return wrapLine(text, options);
  }
  return lastLeaf.rowsByText.get(text) ?? wrapLine(text, options);
}

function computeLeafLayout(leaf: Text, options: WrapOptions): NodeLayout {
  const rows: WrappedRow[] = [];
  const rowsByText = new Map<string, WrappedRow[]>();
  let columnCount = 0;
  let lineOffset = 0;
  for (const text of leaf.toJSON()) {
    const lineRows = getLineRows(text, options);
    rowsByText.set(text, lineRows);
    for (const { from, to, startColumn, endColumn } of lineRows) {
      rows.push({ from: lineOffset + from, to: lineOffset + to, startColumn, endColumn });
      columnCount = Math.max(columnCount, endColumn);
    }
    lineOffset += text.length + 1;
  }
  lastLeaf = { options, rowsByText };
  return {
    options,
    textLength: leaf.length,
    children: [],
    rows,
    rowCount: rows.length,
    columnCount,
  };
}

function computeLayout(node: Text, options: WrapOptions): NodeLayout {
  if (node.children === null) return computeLeafLayout(node, options);
  const layouts = node.children.map((child) => getNodeLayout(child, options));
  return {
    options,
    textLength: node.length,
    children: layouts,
    rows: [],
    rowCount: sumBy(layouts, (layout) => layout.rowCount),
    columnCount: Math.max(...layouts.map((layout) => layout.columnCount)),
  };
}

function getNodeLayout(node: Text, options: WrapOptions): NodeLayout {
  const cachedLayout = layoutsByNode.get(node);
  if (cachedLayout !== undefined && areOptionsEqual(cachedLayout.options, options)) {
    return cachedLayout;
  }
  const layout = computeLayout(node, options);
  layoutsByNode.set(node, layout);
  return layout;
}

/** Descends to the first leaf for which `containsTarget` holds, given the end of the leaf. */
function findLeaf(
  doc: Text,
  options: WrapOptions,
  containsTarget: (endOffset: number, endRow: number) => boolean,
): { rows: WrappedRow[]; startOffset: number; startRow: number } {
  let layout = getNodeLayout(doc, options);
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

/** `columnCount` is the width of the widest row. */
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
