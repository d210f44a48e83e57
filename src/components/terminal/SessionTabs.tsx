import { clsx } from 'clsx';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useApp, useAppStore } from '@/hooks/useApp';
import { getRelativePath, isInsideDirectory } from '@/lib/paths';
import type { TerminalSession } from '@/stores/terminal/terminalStore';

import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

function getStatus({ state, isBusy }: TerminalSession): { label: string; dotClass: string } {
  if (state === 'exited') return { label: 'exited', dotClass: 'bg-muted-foreground' };
  return isBusy
    ? { label: 'busy', dotClass: 'bg-warning' }
    : { label: 'ready', dotClass: 'bg-success' };
}

/** A numbered tab with a status dot for each session. The active one also shows its directory. */
export function SessionTabs(): ReactNode {
  const { directories } = useApp().system;
  const { sessions, activeSessionId, selectSession } = useAppStore('terminal', (state) => state);
  const scrollViewRef = useRef<ScrollView>(null);

  function formatDirectory(cwd: string): string {
    const root = [directories.workspace, directories.data].find((path) =>
      isInsideDirectory(cwd, path),
    );
    return root === undefined ? cwd : getRelativePath(root, cwd);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      {sessions.map((session, index) => {
        const isActive = session.id === activeSessionId;
        const status = getStatus(session);
        return (
          <Pressable
            key={session.id}
            role="tab"
            aria-label={`Session ${index + 1}, ${status.label}`}
            aria-selected={isActive}
            className={clsx(
              'h-11 max-w-40 min-w-11 flex-row items-center gap-2 border-r border-border px-3 active:bg-muted',
              isActive && 'bg-background',
            )}
            onLayout={({ nativeEvent: { layout } }) => {
              if (isActive) scrollViewRef.current?.scrollTo({ x: layout.x, animated: false });
            }}
            onPress={() => {
              playHaptic('selection');
              selectSession(session.id);
            }}
          >
            <View className={clsx('size-2 rounded-full', status.dotClass)} />
            <Text
              variant="mono"
              tone={isActive ? 'foreground' : 'mutedForeground'}
              numberOfLines={1}
              ellipsizeMode="head"
              className="shrink"
            >
              {isActive ? formatDirectory(session.cwd) : index + 1}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}
