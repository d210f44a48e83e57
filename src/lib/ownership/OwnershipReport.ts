import type { Text } from '@codemirror/state';

import type { OffsetRange } from '@/lib/documents/positions';

import type { ValueState } from './VariableTrace';

export type LineState =
  | ValueState
  | 'borrowed'
  | 'mutablyBorrowed'
  /** A borrow is still needed after the access that the compiler rejects. */
  | 'conflict'
  /** The line is in a closure that has captured the variable. */
  | 'captured';

export type EventKind =
  | 'assign'
  | 'borrow'
  | 'borrowEnd'
  | 'copy'
  | 'declare'
  | 'drop'
  | 'error'
  | 'move'
  | 'mutableBorrow'
  | 'own'
  | 'read'
  | 'scopeEnd';

export interface OwnershipEvent {
  kind: EventKind;
  range: OffsetRange;
  /** User-facing text, with code in backticks. */
  sentence: string;
  /** The other code that the sentence refers to. */
  relatedRanges: OffsetRange[];
  /** True for an error that a live borrow causes. */
  isOverlap?: boolean;
}

/** The ownership events and states of one variable. */
export interface OwnershipReport {
  /** The analyzed text. The offsets and line numbers are valid only for it. */
  content: Text;
  name: string;
  /** Null for a report on the inside of a closure that has captured the variable. */
  declarationOffset: number | null;
  isReference: boolean;
  /** The state at the start of each 1-based line for which it is known. */
  statesByLineNumber: ReadonlyMap<number, LineState>;
  /** By line, and within a line in the order of execution. */
  events: OwnershipEvent[];
}
