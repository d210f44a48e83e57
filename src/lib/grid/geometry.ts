/** Sizes in dp. */
export interface CellMetrics {
  fontSize: number;
  cellWidth: number;
  rowHeight: number;
}

/** A 0-based row and a column that counts cells. */
export interface GridPosition {
  row: number;
  column: number;
}

export interface GridSize {
  columnCount: number;
  rowCount: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The column keeps its fraction, so that the caller can choose the nearest cell or boundary. */
export function getPositionAtPoint({ x, y }: Point, metrics: CellMetrics): GridPosition {
  return { row: Math.floor(y / metrics.rowHeight), column: x / metrics.cellWidth };
}

export function getCellRectangle(
  { row, column }: GridPosition,
  metrics: CellMetrics,
  columnCount = 1,
  rowCount = 1,
): Rectangle {
  return {
    left: column * metrics.cellWidth,
    top: row * metrics.rowHeight,
    width: columnCount * metrics.cellWidth,
    height: rowCount * metrics.rowHeight,
  };
}

/** Covers the cells from `start` up to `end` in a grid that is `columnCount` wide. */
export function getRangeRectangles(
  start: GridPosition,
  end: GridPosition,
  columnCount: number,
  metrics: CellMetrics,
): Rectangle[] {
  if (start.row === end.row) return [getCellRectangle(start, metrics, end.column - start.column)];
  const innerRowCount = end.row - start.row - 1;
  return [
    getCellRectangle(start, metrics, Math.max(0, columnCount - start.column)),
    getCellRectangle({ row: start.row + 1, column: 0 }, metrics, columnCount, innerRowCount),
    getCellRectangle({ row: end.row, column: 0 }, metrics, end.column),
  ];
}
