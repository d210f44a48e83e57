import addLine from '@iconify-icons/ri/add-line';
import clipboardLine from '@iconify-icons/ri/clipboard-line';
import closeLine from '@iconify-icons/ri/close-line';
import stopCircleLine from '@iconify-icons/ri/stop-circle-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TerminalInput } from '@/hooks/terminal/useTerminalInput';
import type { TerminalSelection } from '@/hooks/terminal/useTerminalSelection';
import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp } from '@/hooks/useApp';
import type { TerminalSession } from '@/stores/terminal/terminalStore';

import { HideKeyboardButton } from '../ui/HideKeyboardButton';
import { IconButton } from '../ui/IconButton';
import { SelectionActions } from './SelectionActions';
import { SessionTabs } from './SessionTabs';

interface SessionBarProps {
  session: TerminalSession;
  input: TerminalInput;
  selection: TerminalSelection;
}

function SessionActions({ session, input }: SessionBarProps): ReactNode {
  const { startSession, requestCloseSession } = useApp().stores.terminal.getState();
  const project = useActiveProject();
  return (
    <>
      <SessionTabs />
      {/* First, so that no other button moves under the finger when it disappears. */}
      <HideKeyboardButton onPress={() => input.keyboardRef.current?.hideKeyboard()} />
      {session.isBusy && (
        <IconButton
          icon={stopCircleLine}
          label="Send Ctrl-C"
          tone="error"
          onPress={() => input.pressKey({ key: 'c', isCtrlPressed: true })}
        />
      )}
      {session.state === 'running' && (
        <IconButton icon={clipboardLine} label="Paste" onPress={input.pasteClipboard} />
      )}
      <IconButton icon={addLine} label="New session" onPress={() => void startSession(project)} />
      <IconButton
        icon={closeLine}
        label="Close session"
        onPress={() => void requestCloseSession(session)}
      />
    </>
  );
}

export function SessionBar(props: SessionBarProps): ReactNode {
  const { session, input, selection } = props;
  const onPaste = session.state === 'running' ? input.pasteClipboard : undefined;
  return (
    <View className="flex-row items-center border-b border-border bg-surface pr-1">
      {selection.range ? (
        <SelectionActions selection={selection} onPaste={onPaste} />
      ) : (
        <SessionActions {...props} />
      )}
    </View>
  );
}
