import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { playHaptic } from '@/hooks/haptics';
import { useApp } from '@/hooks/useApp';
import type { VariableHistory } from '@/lib/trace/stepVariables';

import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** A tap on a value goes to its step. */
export function VariableHistoryList({
  history,
  stepIndex,
}: {
  history: VariableHistory;
  stepIndex: number;
}): ReactNode {
  const { selectStep } = useApp().stores.trace.getState();
  return (
    <FlashList
      data={history.entries}
      extraData={stepIndex}
      keyExtractor={(entry) => String(entry.stepIndex)}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: entry, index }) => {
        const label =
          history.kind === 'iterations' ? `Pass ${index + 1}` : `Line ${entry.lineNumber}`;
        const isSelected = entry.stepIndex === stepIndex;
        return (
          <Pressable
            role="button"
            aria-label={`${label}: ${entry.summary}`}
            aria-selected={isSelected}
            className={clsx(
              'min-h-11 flex-row items-center gap-3 px-3 py-1 active:bg-muted',
              isSelected && 'bg-selection',
            )}
            onPress={() => {
              playHaptic('selection');
              selectStep(entry.stepIndex);
            }}
          >
            <Text variant="caption" tone="mutedForeground" className="min-w-14">
              {label}
            </Text>
            <Text
              variant="mono"
              tone={entry.isChanged ? 'foreground' : 'mutedForeground'}
              className="flex-1"
            >
              {entry.summary}
            </Text>
          </Pressable>
        );
      }}
    />
  );
}
