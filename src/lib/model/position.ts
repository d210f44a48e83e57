/** Lines and columns are 0-based. A column counts UTF-16 code units. */
export interface TextPosition {
  line: number;
  column: number;
}

/** A half-open range, in the units of `TextPosition`. */
export interface TextRange {
  startLine: number;
  startCol: number;
  endLine: number;
  endCol: number;
}

export interface FileLocation extends TextPosition {
  /** Absolute path of the file. */
  path: string;
}
