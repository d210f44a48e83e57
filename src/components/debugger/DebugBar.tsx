import bracesLine from '@iconify-icons/ri/braces-line';
import stackLine from '@iconify-icons/ri/stack-line';
import terminalLine from '@iconify-icons/ri/terminal-line';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '@/hooks/useApp';

import { IconButton } from '../ui/IconButton';
import type { Tone } from '../ui/Text';
import { DEBUG_CONTROLS, type DebugControl } from './debugControls';

const VIEWS = [
  { view: 'values', label: 'Values', icon: bracesLine },
  { view: 'stack', label: 'Stack', icon: stackLine },
  { view: 'output', label: 'Output', icon: terminalLine },
] as const;

/** The most used control is last, where it is easiest to reach with the right thumb. */
const STEP_CONTROLS = [
  DEBUG_CONTROLS.runToCursor,
  DEBUG_CONTROLS.stepOut,
  DEBUG_CONTROLS.stepInto,
  DEBUG_CONTROLS.stepOver,
];

export type DebugView = (typeof VIEWS)[number]['view'];

interface DebugBarProps {
  isPaused: boolean;
  shownView: DebugView;
  onViewChange: (view: DebugView) => void;
}

/** The three view tabs and the step controls, in one row to save the panel's height. */
export const DebugBar = memo(function DebugBar({
  isPaused,
  shownView,
  onViewChange,
}: DebugBarProps): ReactNode {
  const { runCommand } = useApp().stores.commands.getState();

  function renderControl(control: DebugControl, tone: Tone, isDisabled = false): ReactNode {
    return (
      <IconButton
        key={control.id}
        icon={control.icon}
        label={control.label}
        caption={control.caption}
        tone={tone}
        isDisabled={isDisabled}
        isRepeatable
        haptic="selection"
        onPress={() => runCommand(control.id)}
      />
    );
  }

  return (
    <View className="flex-row flex-wrap border-t border-border bg-surface px-1">
      {VIEWS.map(({ view, label, icon }) => (
        <IconButton
          key={view}
          icon={icon}
          label={label}
          caption={label}
          isSelected={view === shownView}
          isDisabled={!isPaused && view !== shownView}
          onPress={() => onViewChange(view)}
        />
      ))}
      <View className="ml-auto shrink flex-row flex-wrap">
        {STEP_CONTROLS.map((control) => renderControl(control, 'foreground', !isPaused))}
        {renderControl(isPaused ? DEBUG_CONTROLS.continue : DEBUG_CONTROLS.pause, 'accent')}
      </View>
    </View>
  );
});
