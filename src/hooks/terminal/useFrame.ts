import { useSyncExternalStore } from 'react';

import type { Emulator } from '@/lib/terminal/Emulator';
import type { TerminalFrame } from '@/lib/terminal/frameReader';

/** Subscribes to the part of the emulator's frame that `selector` returns. */
export function useFrame<Selection>(
  emulator: Emulator,
  selector: (frame: TerminalFrame) => Selection,
): Selection {
  return useSyncExternalStore(emulator.subscribe, () => selector(emulator.getFrame()));
}
