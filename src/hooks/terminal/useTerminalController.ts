import type { PtyScreen } from '@/api/terminal/PtyScreen';
import type { CellMetrics } from '@/lib/grid/geometry';

import { useAppStore } from '../useApp';
import { useBackHandler } from '../useBackHandler';
import { useCellMetrics } from '../useCellMetrics';
import { type TerminalInput, useTerminalInput } from './useTerminalInput';
import { type TerminalScroll, useTerminalScroll } from './useTerminalScroll';
import { type TerminalSelection, useTerminalSelection } from './useTerminalSelection';

export interface TerminalController {
  pty: PtyScreen;
  metrics: CellMetrics;
  scroll: TerminalScroll;
  selection: TerminalSelection;
  input: TerminalInput;
}

/** The state that the output, the keys and the actions of one terminal view share. */
export function useTerminalController(pty: PtyScreen): TerminalController {
  const metrics = useCellMetrics(useAppStore('settings', (state) => state.fontSize));
  const scroll = useTerminalScroll(pty.emulator, metrics.rowHeight);
  const selection = useTerminalSelection(pty.emulator);
  const input = useTerminalInput(pty, selection, () => {
    selection.clearSelection();
    scroll.followOutput();
  });
  useBackHandler(selection.range !== null, selection.clearSelection);
  return { pty, metrics, scroll, selection, input };
}
