import type { ReactNode } from 'react';

import type { TerminalInput } from '@/hooks/terminal/useTerminalInput';
import { useApp, useAppStore } from '@/hooks/useApp';

/** The invisible view that receives the soft and hardware keyboards' input. */
export function TerminalKeyboard({ input }: { input: TerminalInput }): ReactNode {
  const { KeyboardInput } = useApp();
  const { keyboardRef, handleKeyboardEvent } = input;
  const allowsComposition = useAppStore('settings', (state) => state.keyboardComposition);
  return (
    <KeyboardInput
      ref={keyboardRef}
      accessibilityLabel="Terminal input"
      allowsComposition={allowsComposition}
      onInput={handleKeyboardEvent}
    />
  );
}
