import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { ProgramScreen } from '@/api/build/ProgramConsole';
import { useTerminalController } from '@/hooks/terminal/useTerminalController';
import { useApp } from '@/hooks/useApp';
import { useOpenLocation } from '@/hooks/useOpenLocation';

import { SelectionActions } from '../terminal/SelectionActions';
import { TerminalKeyboard } from '../terminal/TerminalKeyboard';
import { TerminalKeys } from '../terminal/TerminalKeys';
import { TerminalViewport } from '../terminal/TerminalViewport';

/** A running program that moves the cursor or reads single keys. */
export function ProgramTerminal({ pty, readsKeys }: ProgramScreen): ReactNode {
  const { hardwareKeyboard, softKeyboard, stores } = useApp();
  const { setFocus } = stores.runPanel.getState();
  const terminal = useTerminalController(pty);
  const { input, selection } = terminal;
  const openLocation = useOpenLocation();

  function takeFocus(): void {
    setFocus(true);
    input.showKeyboard();
  }

  // Keys that are meant for the program would otherwise edit the code.
  const takeOpenKeyboard = useEffectEvent(() => {
    const needsKeyboard = readsKeys || stores.runPanel.getState().hasFocus;
    if (needsKeyboard && (softKeyboard.isOpen() || hardwareKeyboard.isConnected())) takeFocus();
  });
  useEffect(() => takeOpenKeyboard(), [readsKeys]);

  return (
    <>
      <TerminalViewport
        terminal={terminal}
        onResize={stores.builds.getState().resizeDisplay}
        onOpenFile={(link) => void openLocation(link)}
        onFocusRequest={takeFocus}
      />
      <View className="border-t border-border bg-surface">
        {selection.range ? (
          <View className="flex-row flex-wrap items-center">
            <SelectionActions selection={selection} onPaste={input.pasteClipboard} />
          </View>
        ) : (
          <TerminalKeys input={input} onFocusRequest={takeFocus} />
        )}
        <TerminalKeyboard input={input} />
      </View>
    </>
  );
}
