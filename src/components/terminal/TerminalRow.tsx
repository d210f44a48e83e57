import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';

import { useFrame } from '@/hooks/terminal/useFrame';
import { useTheme } from '@/hooks/useTheme';
import type { CellMetrics } from '@/lib/grid/geometry';
import type { Emulator } from '@/lib/terminal/Emulator';
import { readRowRuns } from '@/lib/terminal/rowRuns';

import { GridRow } from '../grid/GridRow';

/** A frame reads every screen row again, and most of them turn out unchanged. */
const MemoizedGridRow = memo(GridRow, isEqual);

interface TerminalRowProps {
  emulator: Emulator;
  row: number;
  metrics: CellMetrics;
}

export function TerminalRow({ emulator, row, metrics }: TerminalRowProps): ReactNode {
  const { colors, terminal } = useTheme();
  useFrame(emulator, (frame) =>
    row < frame.scrollbackRowCount ? `scrollback ${frame.scrollbackRevision}` : frame.revision,
  );
  const runs = readRowRuns(emulator.getBuffer(), row, {
    foreground: colors.foreground,
    dimForeground: colors.mutedForeground,
    background: colors.background,
    ansiColors: terminal,
  });
  return <MemoizedGridRow runs={runs} metrics={metrics} />;
}
