import type { ValueState } from '../ownership/VariableTrace';

export type VariableState =
  | ValueState
  /** A reference whose target has since been moved, dropped or changed. */
  | 'borrowEnded'
  /** The ownership analysis is pending or unavailable, so the bytes may be stale. */
  | 'unverified'
  | 'error';

/** A variable, field, element or watch expression, ready to draw. */
export interface DebugVariable {
  name: string;
  /** Without module paths, such as `Vec<String>`. */
  type: string;
  state: VariableState;
  /** The value as `{:?}` writes it if `state` is `live`, and otherwise words such as `moved`. */
  summary: string;
  /** Null when there is nothing to expand. Valid until the program continues. */
  children: ChildrenReference | null;
  /** 1-based. Null for anything but a variable. */
  declarationLineNumber: number | null;
}

export interface ChildrenReference {
  handle: number;
  count: number;
}

/** A stack frame of the paused program. */
export interface FrameLocation {
  threadId: number;
  /** gdb's frame level: 0 is the innermost. */
  frameIndex: number;
  /** Absolute. */
  path: string;
  /** 1-based. */
  lineNumber: number;
}

/** Each function costs one round trip to gdb, and never waits for the ownership analysis. */
export interface ValueReader {
  /** In the order of declaration, without temporaries and shadowed names. */
  readVariables: (frame: FrameLocation) => Promise<DebugVariable[]>;
  /** Returns the next page. More follow while fewer than `children.count` are read. */
  readChildren: (children: ChildrenReference, startIndex: number) => Promise<DebugVariable[]>;
  /** An expression that gdb refuses has the state `error`, with the reason as its summary. */
  readWatch: (frame: FrameLocation, expression: string) => Promise<DebugVariable>;
  /** Verifies and formats the values that gdb has embedded in `text`. It takes no round trip. */
  formatLogMessage: (
    source: Pick<FrameLocation, 'path' | 'lineNumber'>,
    text: string,
  ) => Promise<string>;
}
