/** The part of rustc's mid-level IR that decides ownership. The names are rustc's. */

/** The dump does not have the expected format, so none of it can be used. */
export class MirFormatError extends Error {}

/** Lines and columns count from 1, and columns count code points. */
export interface MirSpan {
  fileName: string;
  startLine: number;
  startColumn: number;
  endLine: number;
  endColumn: number;
}

/** rustc's term for a memory location: a local, or a path into one. */
export interface MirPlace {
  localIndex: number;
  /** From the local outwards: `*`, `.0`, `as Some`, `[]` or `[0 of 2]`. */
  projections: string[];
  /**
   * True when the path dereferences a reference or a raw pointer, so the local does not own the
   * place.
   */
  isIndirect: boolean;
  /** Empty when the dump does not include it. */
  type: string;
}

export type AccessKind =
  | 'assign'
  | 'borrow'
  | 'copy'
  | 'drop'
  | 'move'
  | 'mutableBorrow'
  | 'read'
  | 'storageDead'
  | 'storageLive';

export interface Access {
  kind: AccessKind;
  mirPlace: MirPlace;
}

/** A statement or a terminator. */
export interface Statement {
  /** Without string and character literals. */
  code: string;
  /** Statements whose spans are equal share one object. */
  span: MirSpan | null;
  /** In the order of execution. */
  accesses: Access[];
  /** Without the edges of a panic, or of a future that is dropped. */
  successorIndexes: number[];
}

interface OutlivesEdge {
  shorterRegion: string;
  /** The statement that produced the constraint, if it assigns to a variable. */
  assignmentIndex: number | null;
}

export interface Loan {
  region: string;
  /** The statements in the region, as inclusive ranges of indexes. */
  liveRanges: [number, number][];
}

export interface MirVariable {
  name: string;
  /** Has projections for a variable that a closure has captured. */
  mirPlace: MirPlace;
  span: MirSpan | null;
}

/** A function, a closure or an async block. */
export interface MirBody {
  /** Such as `main::{closure#0}`. */
  name: string;
  /** Local 0 is the return value, and the parameters follow it. */
  parameterCount: number;
  variables: MirVariable[];
  /** Those of all basic blocks. Execution starts at the first. */
  statements: Statement[];
  loansByStatementIndex: Map<number, Loan>;
  edgesByRegion: Map<string, OutlivesEdge[]>;
  /** Equal for statements from one macro call. Known for those that have a region constraint. */
  expansionIdsByStatementIndex: Map<number, string>;
}

/** True when `mirPlace` is `ancestor`, or is reached through it. */
export function isWithinPlace(mirPlace: MirPlace, ancestor: MirPlace): boolean {
  return (
    mirPlace.localIndex === ancestor.localIndex &&
    ancestor.projections.every((projection, index) => projection === mirPlace.projections[index])
  );
}

export function doPlacesOverlap(first: MirPlace, second: MirPlace): boolean {
  return isWithinPlace(first, second) || isWithinPlace(second, first);
}
