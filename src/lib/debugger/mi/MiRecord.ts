/** In a list of named values, such as `[frame={…},frame={…}]`, the names are dropped. */
export type MiValue = string | MiTuple | MiValue[];

export interface MiTuple {
  [name: string]: MiValue | undefined;
}

/** One line of output of gdb's machine interface, GDB/MI. */
export type MiRecord =
  | { type: 'result'; token: number | null; className: string; results: MiTuple }
  | { type: 'async'; className: string; results: MiTuple }
  | { type: 'console' | 'log'; text: string };
