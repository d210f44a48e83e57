import arrowDownLine from '@iconify-icons/ri/arrow-down-line';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import { useHardwareFocus } from '@/hooks/keyboard/useHardwareFocus';
import { showTab } from '@/hooks/navigation';
import { useTerminalInput } from '@/hooks/terminal/useTerminalInput';
import { useTerminalResize } from '@/hooks/terminal/useTerminalResize';
import { useTerminalScroll } from '@/hooks/terminal/useTerminalScroll';
import { useTerminalSelection } from '@/hooks/terminal/useTerminalSelection';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useCellMetrics } from '@/hooks/useCellMetrics';
import type { GridPosition } from '@/lib/grid/geometry';
import type { FileLink } from '@/lib/output/fileLinks';
import { containsPosition, findRowLinks } from '@/lib/terminal/bufferText';
import { openTerminalLink } from '@/stores/terminal/openTerminalLink';
import type { TerminalSession } from '@/stores/terminal/terminalStore';

import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SessionBar } from './SessionBar';
import { TerminalKeys } from './TerminalKeys';
import { TerminalOutput } from './TerminalOutput';

export function SessionView({ session }: { session: TerminalSession }): ReactNode {
  const { pty } = session;
  const { system, stores, KeyboardInput, softKeyboard } = useApp();
  const allowsComposition = useAppStore('settings', (state) => state.keyboardComposition);
  const metrics = useCellMetrics(useAppStore('settings', (state) => state.fontSize));
  const handleLayout = useTerminalResize(metrics);
  const scroll = useTerminalScroll(pty.emulator, metrics.rowHeight);
  const selection = useTerminalSelection(pty.emulator);
  const input = useTerminalInput(pty, selection, () => {
    selection.clearSelection();
    scroll.followOutput();
  });
  useBackHandler(selection.range !== null, selection.clearSelection);
  useHardwareFocus(input.keyboardRef);

  // The keyboard stays open when the user switches sessions.
  const takeKeyboardFocus = useEffectEvent(() => {
    if (softKeyboard.isOpen()) input.showKeyboard();
  });
  useEffect(() => takeKeyboardFocus(), []);

  async function openLink(link: FileLink, row: number): Promise<void> {
    const directory = pty.emulator.getRowDirectory(row) ?? session.cwd;
    if (await openTerminalLink({ system, stores }, directory, link)) showTab('/editor');
  }

  function handleTap(position: GridPosition): void {
    const links = findRowLinks(pty.emulator.getBuffer(), position.row);
    const link = links.find((candidate) => containsPosition(candidate, position));
    if (selection.range !== null) selection.clearSelection();
    else if (link !== undefined) void openLink(link, position.row);
    else input.showKeyboard();
  }

  return (
    <View className="flex-1">
      <SessionBar session={session} input={input} selection={selection} />
      <View className="mx-2 mt-1 flex-1" onLayout={handleLayout}>
        <TerminalOutput
          pty={pty}
          metrics={metrics}
          scroll={scroll}
          selection={selection}
          onTap={handleTap}
        />
        {!scroll.isFollowingOutput && (
          <Card className="absolute right-1 bottom-3">
            <IconButton icon={arrowDownLine} label="Scroll to end" onPress={scroll.followOutput} />
          </Card>
        )}
      </View>
      {session.state === 'running' && (
        <View className="border-t border-border">
          <TerminalKeys input={input} />
          <KeyboardInput
            ref={input.keyboardRef}
            accessibilityLabel="Terminal input"
            allowsComposition={allowsComposition}
            onInput={input.handleKeyboardEvent}
          />
        </View>
      )}
    </View>
  );
}
