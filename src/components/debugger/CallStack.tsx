import { clsx } from 'clsx';
import { noop } from 'es-toolkit';
import { type ReactNode, useCallback } from 'react';
import { FlatList, ScrollView } from 'react-native';

import type { DebugSession, StackFrame } from '@/api/debugger/DebugSession';
import { findProjectFrame, type Pause, type PauseInspector } from '@/api/debugger/PauseInspector';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { getBaseName } from '@/lib/paths';

import { Notice } from '../ui/Notice';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { ToggleChip } from '../ui/ToggleChip';

interface CallStackProps {
  pause: Pause;
  session: DebugSession;
  inspector: PauseInspector;
}

interface FrameRowProps {
  frame: StackFrame;
  isSelected: boolean;
  onPress: () => void;
}

function FrameRow({
  frame: { functionName, source },
  isSelected,
  onPress,
}: FrameRowProps): ReactNode {
  const location = source === null ? '' : `${getBaseName(source.path)}:${source.lineNumber}`;
  return (
    <Pressable
      role="button"
      aria-label={`${functionName}, ${location}`}
      aria-selected={isSelected}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 border-l-[3px] px-3 py-1 active:bg-muted',
        isSelected ? 'border-accent bg-accent/15' : 'border-transparent',
      )}
      onPress={onPress}
    >
      <Text variant="mono" numberOfLines={2} className="flex-1">
        {functionName}
      </Text>
      <Text variant="mono" tone={isSelected ? 'foreground' : 'mutedForeground'} className="text-xs">
        {location}
      </Text>
    </Pressable>
  );
}

/** The threads, and the selected thread's calls in the project's code, innermost first. */
export function CallStack({ pause, session, inspector }: CallStackProps): ReactNode {
  const { threadId, stopEvent } = pause;
  const readStack = useCallback(async () => {
    const [threads, frames] = await Promise.all([
      session.listThreads(),
      session.listFrames(threadId),
    ]);
    return { stopEvent, threads, frames: frames.filter(({ isProjectCode }) => isProjectCode) };
  }, [session, threadId, stopEvent]);
  const stack = useAsyncValue(readStack);

  async function selectThread(id: number): Promise<void> {
    const frame = await findProjectFrame(session, id);
    if (frame !== undefined) inspector.selectFrame(id, frame);
  }

  if (stack.status === 'loading') return null;
  if (stack.status === 'failed') {
    return <Notice variant="banner" tone="error" message="The call stack cannot be read." />;
  }
  const { threads, frames } = stack.value;
  const threadChips = (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel="Threads"
      keyboardShouldPersistTaps="always"
      contentContainerClassName="gap-2 px-3"
    >
      {threads.map(({ id, name }) => (
        <ToggleChip
          key={id}
          role="radio"
          label={`Thread ${id}: ${name}`}
          isChecked={id === threadId}
          // This fails only when the program has resumed meanwhile.
          onPress={() => void selectThread(id).catch(noop)}
        />
      ))}
    </ScrollView>
  );
  return (
    <FlatList
      accessibilityLabel="Call stack"
      data={frames}
      keyboardShouldPersistTaps="always"
      ListHeaderComponent={threads.length > 1 ? threadChips : null}
      ListEmptyComponent={
        <Text variant="caption" tone="mutedForeground" className="p-3">
          This thread is outside your code.
        </Text>
      }
      renderItem={({ item: frame }) => (
        <FrameRow
          frame={frame}
          isSelected={frame.index === pause.frame.index}
          onPress={() => inspector.selectFrame(threadId, frame)}
        />
      )}
    />
  );
}
