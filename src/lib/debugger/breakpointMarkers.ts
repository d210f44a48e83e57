import type { Text } from '@codemirror/state';

import type { GutterMarker } from '../editor/decorations';
import type { Breakpoint } from '../model/breakpoint';

/** By breakpoint id: the 1-based line at which it stops, or null when it has no code. */
export type ResolvedLines = Readonly<Partial<Record<string, number | null>>>;

type LineMarker = Pick<GutterMarker, 'kind' | 'label'> & { line: number };

function createActiveMarker(breakpoint: Breakpoint, line: number): LineMarker {
  const { condition, hitCount, logMessage } = breakpoint;
  if (logMessage !== undefined) return { line, kind: 'logpoint', label: `Log on line ${line}` };
  return condition === undefined && hitCount === undefined
    ? { line, kind: 'breakpoint', label: `Breakpoint on line ${line}` }
    : { line, kind: 'conditionalBreakpoint', label: `Conditional breakpoint on line ${line}` };
}

function listLineMarkers(breakpoint: Breakpoint, resolvedLines: ResolvedLines): LineMarker[] {
  const { id, line } = breakpoint;
  const { [id]: resolvedLine = line } = resolvedLines;
  if (resolvedLine === line) return [createActiveMarker(breakpoint, line)];
  if (resolvedLine === null) {
    return [{ line, kind: 'inactiveBreakpoint', label: `Inactive breakpoint on line ${line}` }];
  }
  return [
    { line, kind: 'inactiveBreakpoint', label: `Breakpoint moved to line ${resolvedLine}` },
    createActiveMarker(breakpoint, resolvedLine),
  ];
}

export function createBreakpointMarkers(
  content: Text,
  breakpoints: readonly Breakpoint[],
  resolvedLines: ResolvedLines,
): GutterMarker[] {
  return breakpoints
    .flatMap((breakpoint) => listLineMarkers(breakpoint, resolvedLines))
    .filter(({ line }) => line <= content.lines)
    .map(({ line, kind, label }) => ({ offset: content.line(line).from, kind, label }));
}
