import arrowDownLine from '@iconify-icons/ri/arrow-down-line';
import arrowLeftLine from '@iconify-icons/ri/arrow-left-line';
import arrowRightLine from '@iconify-icons/ri/arrow-right-line';
import arrowUpLine from '@iconify-icons/ri/arrow-up-line';
import type { ReactNode } from 'react';

import type { TerminalInput } from '@/hooks/terminal/useTerminalInput';

import { type ExtraKey, ExtraKeyRow } from '../grid/ExtraKeyRow';
import type { IconData } from '../ui/Icon';

const SYMBOLS = ['-', '/', '|', '~', '>', '&', '*', '$'];

export function TerminalKeys({ input }: { input: TerminalInput }): ReactNode {
  const { latchedModifiers, toggleModifier, pressKey } = input;

  function createKey(key: string, label = key): ExtraKey {
    return { label, onPress: () => pressKey({ key }) };
  }

  function createArrowKey(direction: string, icon: IconData): ExtraKey {
    return { ...createKey(`Arrow${direction}`, direction), icon, isRepeating: true };
  }

  function createModifierKey(label: string, modifier: keyof typeof latchedModifiers): ExtraKey {
    return {
      label,
      isLatched: latchedModifiers[modifier],
      onPress: () => toggleModifier(modifier),
    };
  }

  return (
    <ExtraKeyRow
      keys={[
        createKey('Escape', 'Esc'),
        createModifierKey('Ctrl', 'isCtrlPressed'),
        createKey('Tab'),
        createArrowKey('Up', arrowUpLine),
        createArrowKey('Down', arrowDownLine),
        createArrowKey('Left', arrowLeftLine),
        createArrowKey('Right', arrowRightLine),
        ...SYMBOLS.map((symbol) => createKey(symbol)),
        createModifierKey('Alt', 'isAltPressed'),
        createKey('Home'),
        createKey('End'),
        createKey('PageUp', 'PgUp'),
        createKey('PageDown', 'PgDn'),
      ]}
    />
  );
}
