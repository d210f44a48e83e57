import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GutterMarker } from '@/lib/editor/decorations';

/** Each kind has a shape of its own, so that color is not the only difference. */
const BREAKPOINT_CLASSES: Partial<Record<GutterMarker['kind'], string>> = {
  breakpoint: 'rounded-r-full border border-error bg-error/25',
  conditionalBreakpoint: 'rounded-full border border-warning bg-warning/25',
  logpoint: 'border border-info bg-info/25',
  inactiveBreakpoint: 'rounded-r-full border border-dashed border-muted-foreground',
};

interface DebugMarksProps {
  markers: readonly GutterMarker[];
  isFirstRow: boolean;
  /** The width of a breakpoint's tag, which lies behind the line number. */
  tagWidth: number;
}

export function isDebugMarker({ kind }: GutterMarker): boolean {
  return kind === 'execution' || kind in BREAKPOINT_CLASSES;
}

/** A row's breakpoint, and the fill of the line that the program is about to run. */
export function DebugMarks({ markers, isFirstRow, tagWidth }: DebugMarksProps): ReactNode {
  const execution = markers.find(({ kind }) => kind === 'execution');
  const breakpoint = markers.find(({ kind }) => kind in BREAKPOINT_CLASSES);
  return (
    <>
      {execution && (
        <View
          aria-label={isFirstRow ? execution.label : undefined}
          className="absolute inset-0 border-l-[3px] border-accent bg-accent/15"
        />
      )}
      {isFirstRow && breakpoint && (
        <View
          accessible
          role="img"
          aria-label={breakpoint.label}
          className={clsx('absolute inset-y-px left-0', BREAKPOINT_CLASSES[breakpoint.kind])}
          style={{ width: tagWidth }}
        />
      )}
    </>
  );
}
