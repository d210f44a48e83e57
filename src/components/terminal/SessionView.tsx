import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { useHardwareFocus } from '@/hooks/keyboard/useHardwareFocus';
import { showTab } from '@/hooks/navigation';
import { useTerminalController } from '@/hooks/terminal/useTerminalController';
import { useApp } from '@/hooks/useApp';
import type { FileLink } from '@/lib/output/fileLinks';
import { openTerminalLink } from '@/stores/terminal/openTerminalLink';
import type { TerminalSession } from '@/stores/terminal/terminalStore';

import { SessionBar } from './SessionBar';
import { TerminalKeyboard } from './TerminalKeyboard';
import { TerminalKeys } from './TerminalKeys';
import { TerminalViewport } from './TerminalViewport';

export function SessionView({ session }: { session: TerminalSession }): ReactNode {
  const { system, stores, softKeyboard } = useApp();
  const terminal = useTerminalController(session.pty);
  const { input, selection } = terminal;
  useHardwareFocus(input.keyboardRef);

  // The keyboard stays open when the user switches sessions.
  const takeKeyboardFocus = useEffectEvent(() => {
    if (softKeyboard.isOpen()) input.showKeyboard();
  });
  useEffect(() => takeKeyboardFocus(), []);

  async function openFile(link: FileLink, row: number): Promise<void> {
    const directory = session.pty.emulator.getRowDirectory(row) ?? session.cwd;
    if (await openTerminalLink({ system, stores }, directory, link)) showTab('/editor');
  }

  return (
    <View className="flex-1">
      <SessionBar session={session} input={input} selection={selection} />
      <TerminalViewport
        terminal={terminal}
        onResize={stores.terminal.getState().resizeSessions}
        onOpenFile={(link, row) => void openFile(link, row)}
        onFocusRequest={input.showKeyboard}
      />
      {session.state === 'running' && (
        <View className="border-t border-border">
          <TerminalKeys input={input} onFocusRequest={input.showKeyboard} />
          <TerminalKeyboard input={input} />
        </View>
      )}
    </View>
  );
}
