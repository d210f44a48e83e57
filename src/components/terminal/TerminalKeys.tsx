import arrowDownLine from '@iconify-icons/ri/arrow-down-line';
import arrowLeftLine from '@iconify-icons/ri/arrow-left-line';
import arrowRightLine from '@iconify-icons/ri/arrow-right-line';
import arrowUpLine from '@iconify-icons/ri/arrow-up-line';
import keyboardLine from '@iconify-icons/ri/keyboard-line';
import type { ReactNode } from 'react';

import type { TerminalInput } from '@/hooks/terminal/useTerminalInput';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';

import { type ExtraKey, ExtraKeyRow } from '../grid/ExtraKeyRow';
import type { IconData } from '../ui/Icon';

const SYMBOLS = ['-', '/', '|', '~', '>', '&', '*', '$'];

interface TerminalKeysProps {
  input: TerminalInput;
  onFocusRequest: () => void;
}

export function TerminalKeys({ input, onFocusRequest }: TerminalKeysProps): ReactNode {
  const { latchedModifiers, toggleModifier, pressKey } = input;
  const isKeyboardOpen = useIsKeyboardOpen();
  // A tap on the output cannot open the keyboard while the program takes it as a click.
  const keyboardKey = { label: 'Show keyboard', icon: keyboardLine, onPress: onFocusRequest };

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
      pinnedKeys={isKeyboardOpen ? undefined : [keyboardKey]}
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
