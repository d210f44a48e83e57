import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useApp } from '@/hooks/useApp';

import { Button } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

export type TestView = 'tests' | 'output';

interface TestBarProps {
  summary: string;
  view: TestView;
  canRerunFailed: boolean;
  onViewChange: (view: TestView) => void;
}

/** The two view tabs of a test run and Rerun failed, in one row to save the panel's height. */
export function TestBar({ summary, view, canRerunFailed, onViewChange }: TestBarProps): ReactNode {
  const { runCommand } = useApp().stores.commands.getState();

  function renderOption(optionView: TestView, label: string): ReactNode {
    const isSelected = optionView === view;
    return (
      <Pressable
        role="radio"
        aria-checked={isSelected}
        className={clsx(
          'min-h-11 shrink justify-center border-b-2 px-3 active:bg-muted',
          isSelected ? 'border-accent' : 'border-transparent',
        )}
        onPress={() => {
          playHaptic('selection');
          onViewChange(optionView);
        }}
      >
        <Text variant="label" tone={isSelected ? 'foreground' : 'mutedForeground'}>
          {label}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className="flex-row flex-wrap justify-between border-b border-border">
      <View role="radiogroup" aria-label="View" className="shrink flex-row">
        {renderOption('tests', summary)}
        {renderOption('output', 'Full output')}
      </View>
      {canRerunFailed && (
        <Button
          label="Rerun failed"
          variant="ghost"
          size="medium"
          haptic="medium"
          onPress={() => runCommand('rerunFailed')}
        />
      )}
    </View>
  );
}
