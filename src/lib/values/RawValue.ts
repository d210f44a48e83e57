import type { ChildrenReference } from './DebugVariable';

/** A value as the script in gdb reports it. Type names have their module paths. */
export type RawValue =
  | { kind: 'literal' | 'char'; text: string }
  | { kind: 'float'; text: string; byteCount: number }
  | { kind: 'string'; text: string; isTruncated: boolean }
  | { kind: 'opaque'; type: string }
  | { kind: 'cycle' | 'unreadable' | 'optimizedOut' }
  | RawContainer;

/** A field name, an index, or the key of a map. */
export type RawKey = string | RawValue;

export interface RawContainer {
  kind: 'list' | 'set' | 'map' | 'tuple' | 'struct';
  name: string;
  count: number;
  /** The first of `count` items. */
  items: [RawKey, RawValue][];
}

export interface RawDescription {
  type: string;
  value: RawValue;
  children: ChildrenReference | null;
}

export interface RawFrame {
  functionName: string;
  /** True when part of the line has run, as after Step out. */
  isInsideLine: boolean;
  /** Outermost block first. `lineNumber` is that of the declaration. */
  variables: (RawDescription & { name: string; lineNumber: number })[];
}
