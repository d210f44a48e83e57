import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFrame } from '@/hooks/terminal/useFrame';
import { type CellMetrics, getCellRectangle } from '@/lib/grid/geometry';
import type { Emulator } from '@/lib/terminal/Emulator';

interface TerminalCursorProps {
  emulator: Emulator;
  metrics: CellMetrics;
}

export function TerminalCursor({ emulator, metrics }: TerminalCursorProps): ReactNode {
  const cursor = useFrame(emulator, (frame) => frame.cursor);
  if (cursor === null) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute bg-accent opacity-50"
      style={getCellRectangle(cursor, metrics)}
    />
  );
}
