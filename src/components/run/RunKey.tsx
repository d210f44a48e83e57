import arrowDownSLine from '@iconify-icons/ri/arrow-down-s-line';
import restartLine from '@iconify-icons/ri/restart-line';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useIsRestart } from '@/hooks/useRuns';
import { describeRunCommand, RUN_COMMAND_VERBS } from '@/lib/cargo/RunCommand';
import type { TargetChoice } from '@/lib/cargo/targetChoices';
import { selectLastCommand } from '@/stores/cargo/runTargetsStore';

import { Icon } from '../ui/Icon';
import type { MenuAnchor } from '../ui/Menu';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { RunChoiceMenu } from './RunChoiceMenu';
import { RUN_COMMAND_ICONS } from './runCommandIcons';

/** The menu keeps this distance from the touch, so that it never covers the key. */
const KEY_HEIGHT = 44;

interface RunKeyProps {
  projectId: string;
  /** Puts the label under the icon, so that the key is 44 dp wide. */
  isStacked?: boolean;
  /** Without it, only a long press opens the menu. */
  hasMenuButton?: boolean;
}

/** Repeats the last command and names it. Its menu chooses another. */
export function RunKey({
  projectId,
  isStacked = false,
  hasMenuButton = false,
}: RunKeyProps): ReactNode {
  const { commands, runTargets } = useApp().stores;
  const command = useAppStore('runTargets', (state) => selectLastCommand(state, projectId));
  const isRestart = useIsRestart(projectId) && command.kind === 'run';
  const [menu, setMenu] = useState<{ anchor: MenuAnchor; targets: TargetChoice[] }>();

  /** Waits for the targets, since items that arrived later would move the others. */
  async function openMenu({ nativeEvent }: GestureResponderEvent): Promise<void> {
    playHaptic('light');
    // A press by screen reader or keyboard has no coordinates.
    const y = (nativeEvent.pageY || 0) - KEY_HEIGHT;
    const anchor = { x: nativeEvent.pageX || 0, y: Math.max(0, y), height: 2 * KEY_HEIGHT };
    setMenu({ anchor, targets: await runTargets.getState().listTargets(projectId) });
  }

  return (
    <View className={clsx('flex-row gap-px', !hasMenuButton && 'pr-1.5')}>
      <Pressable
        role="button"
        aria-label={isRestart ? 'Restart' : 'Run'}
        aria-valuetext={command.kind === 'run' ? undefined : describeRunCommand(command)}
        className="h-11 min-w-11 py-[3px] active:opacity-80"
        onPress={() => {
          playHaptic('medium');
          commands.getState().runCommand('run');
        }}
        onLongPress={(event) => void openMenu(event)}
      >
        <View
          pointerEvents="none"
          className={clsx(
            'flex-1 items-center justify-center bg-accent',
            hasMenuButton ? 'rounded-l-lg' : 'rounded-lg',
            !isStacked && 'flex-row gap-1 pr-3 pl-2',
          )}
        >
          <Icon
            icon={isRestart ? restartLine : RUN_COMMAND_ICONS[command.kind]}
            size={18}
            tone="accentForeground"
          />
          <Text
            variant="label"
            tone="accentForeground"
            maxFontSizeMultiplier={isStacked ? 1 : 1.2}
            className={clsx(isStacked && 'text-[10px] leading-[13px]')}
          >
            {isRestart ? 'Restart' : RUN_COMMAND_VERBS[command.kind]}
          </Text>
        </View>
      </Pressable>
      {hasMenuButton && (
        <Pressable
          role="button"
          aria-label="Choose what to run"
          className="size-11 py-[3px] active:opacity-80"
          onPress={(event) => void openMenu(event)}
        >
          <View
            pointerEvents="none"
            className="w-9 flex-1 items-center justify-center rounded-r-lg bg-accent"
          >
            <Icon icon={arrowDownSLine} tone="accentForeground" />
          </View>
        </Pressable>
      )}
      {menu && <RunChoiceMenu {...menu} projectId={projectId} onClose={() => setMenu(undefined)} />}
    </View>
  );
}
