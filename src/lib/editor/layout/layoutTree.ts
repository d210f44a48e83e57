import type { EditorState, RangeValue, Text } from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';
import type { GridSize } from '@/lib/grid/geometry';

import { findFolds, foldsField } from '../folding/folds';
import { findInlayHints, inlayHintsField } from '../inlayHints';
import { hasRanges, type RevisedRanges } from '../RevisedRanges';
import { findValueHints, valueHintsField } from '../valueHints';
import { createDisplayLine, type DisplayLine, type Inlay } from './DisplayLine';
import type { WrapOptions, WrappedRow } from './wrapLine';

export interface LeafRow {
  line: DisplayLine;
  /** The start of the line, relative to the leaf. */
  lineOffset: number;
  wrappedRow: WrappedRow;
}

/** The layout of one node of the document's rope. It is independent of the node's position. */
export interface NodeLayout extends GridSize {
  /** Identifies all inputs of the layout other than the node's text. */
  cacheKey: string;
  textLength: number;
  /** The layouts of a branch's children. A leaf has none. */
  children: NodeLayout[];
  /** The visible rows of a leaf. A branch has none. */
  rows: LeafRow[];
}

interface LayoutContext {
  state: EditorState;
  options: WrapOptions;
  optionsKey: string;
  folds: RevisedRanges<RangeValue>;
  hints: RevisedRanges<RangeValue>;
  values: RevisedRanges<RangeValue>;
}

/** Two panes can show one file at different widths and with different folds. */
const MAX_LAYOUT_COUNT_PER_NODE = 2;

/** An edit replaces only the nodes that it touches, so the others keep their layout. */
const layoutsByNode = new WeakMap<Text, NodeLayout[]>();

/** Typing replaces the same leaf with each key, and all but one of its lines stay the same. */
let lastLeaf = { optionsKey: '', linesByKey: new Map<string, DisplayLine>() };

function addLeafRows(
  layout: NodeLayout,
  leaf: Text,
  range: OffsetRange,
  { state, options, optionsKey }: LayoutContext,
): void {
  const folds = findFolds(state, range);
  const inlays: Inlay[] = [...findInlayHints(state, range), ...findValueHints(state, range)];
  for (const [index, { from, placeholder }] of folds.entries()) {
    if (from !== folds[index - 1]?.from) {
      inlays.push({ offset: from, label: placeholder, kind: 'fold' });
    }
  }

  const lastLines = lastLeaf.optionsKey === optionsKey ? lastLeaf.linesByKey : undefined;
  lastLeaf = { optionsKey, linesByKey: new Map() };
  let nextLineStart = range.from;
  for (const text of leaf.toJSON()) {
    const lineStart = nextLineStart;
    nextLineStart += text.length + 1;
    if (folds.some(({ from, to }) => from < lineStart && lineStart <= to)) continue;

    const lineInlays = inlays
      .filter(({ offset }) => lineStart <= offset && offset <= lineStart + text.length)
      .map((inlay) => ({ ...inlay, offset: inlay.offset - lineStart }));
    const lineKey = lineInlays.length === 0 ? text : `${text}\n${JSON.stringify(lineInlays)}`;
    const line = lastLines?.get(lineKey) ?? createDisplayLine(text, lineInlays, options);
    lastLeaf.linesByKey.set(lineKey, line);
    for (const wrappedRow of line.rows) {
      layout.rows.push({ line, lineOffset: lineStart - range.from, wrappedRow });
      layout.columnCount = Math.max(layout.columnCount, wrappedRow.endColumn);
    }
  }
  layout.rowCount = layout.rows.length;
}

function addChildLayouts(
  layout: NodeLayout,
  children: readonly Text[],
  startOffset: number,
  context: LayoutContext,
): void {
  let offset = startOffset;
  for (const child of children) {
    const childLayout = getNodeLayout(child, offset, context);
    layout.children.push(childLayout);
    layout.rowCount += childLayout.rowCount;
    layout.columnCount = Math.max(layout.columnCount, childLayout.columnCount);
    offset += child.length + 1;
  }
}

/** A leaf lists its own folds, so that opening one fold among thousands wraps only its own lines. */
function getFoldKey(node: Text, range: OffsetRange, { state, folds }: LayoutContext): string {
  if (!hasRanges(folds.ranges, range)) return '';
  if (node.children !== null) return ` folds ${folds.revision}`;
  return findFolds(state, range)
    .map(({ from, to, placeholder }) => ` ${from - range.from} ${to - range.from}${placeholder}`)
    .join();
}

function getNodeLayout(node: Text, startOffset: number, context: LayoutContext): NodeLayout {
  const { optionsKey, hints, values } = context;
  const range = { from: startOffset, to: startOffset + node.length };
  const hintKey = hasRanges(hints.ranges, range) ? ` hints ${hints.revision}` : '';
  const valueKey = hasRanges(values.ranges, range) ? ` values ${values.revision}` : '';
  const cacheKey = optionsKey + hintKey + valueKey + getFoldKey(node, range, context);
  const cachedLayouts = layoutsByNode.get(node) ?? [];
  const cachedLayout = cachedLayouts.find((layout) => layout.cacheKey === cacheKey);
  if (cachedLayout !== undefined) return cachedLayout;

  const layout: NodeLayout = {
    cacheKey,
    textLength: node.length,
    children: [],
    rows: [],
    rowCount: 0,
    columnCount: 0,
  };
  if (node.children === null) addLeafRows(layout, node, range, context);
  else addChildLayouts(layout, node.children, startOffset, context);
  layoutsByNode.set(node, [layout, ...cachedLayouts].slice(0, MAX_LAYOUT_COUNT_PER_NODE));
  return layout;
}

/** After an edit this lays out one leaf and its ancestors, whatever the size of the document. */
export function getLayoutTree(state: EditorState, options: WrapOptions): NodeLayout {
  return getNodeLayout(state.doc, 0, {
    state,
    options,
    optionsKey: [options.columnCount, options.tabWidth, options.hasNarrowIndentation].join(),
    folds: state.field(foldsField),
    hints: state.field(inlayHintsField),
    values: state.field(valueHintsField),
  });
}
