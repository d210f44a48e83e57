import { clsx } from 'clsx';
import { chunk } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon, type IconData } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useTooltip } from '@/components/ui/Tooltip';
import { playHaptic } from '@/hooks/haptics';
import { useInterval } from '@/hooks/useInterval';

import { KeyScroller } from './KeyScroller';

export interface ExtraKey {
  /** The accessibility label, and the text on a key that has neither `text` nor `icon`. */
  label: string;
  text?: string;
  icon?: IconData;
  onPress: () => void;
  /** Repeats `onPress` while the key is held. */
  isRepeating?: boolean;
  /** Makes the key a toggle. */
  isLatched?: boolean;
  /** The key's long-press action. Its text is shown in the corner. */
  alternate?: { text: string; onPress: () => void };
}

interface ExtraKeyRowProps {
  keys: readonly ExtraKey[];
  /** These stay at the right end while `keys` scroll. */
  pinnedKeys?: readonly ExtraKey[];
  /** With 2, both lists fill their columns from top to bottom. */
  rowCount?: 1 | 2;
}

/** Both match Gboard's defaults. */
const LONG_PRESS_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 50;

function KeyButton({ extraKey }: { extraKey: ExtraKey }): ReactNode {
  const {
    label,
    text = label,
    icon,
    onPress,
    isRepeating = false,
    isLatched,
    alternate,
  } = extraKey;
  const [isHeld, setIsHeld] = useState(false);
  const tone = isLatched ? 'accentForeground' : 'foreground';
  useInterval(isHeld && isRepeating, REPEAT_INTERVAL_MS, onPress);
  const { tooltip, pressHandlers: tooltipHandlers } = useTooltip(label);
  const hasTooltip = (icon !== undefined || text !== label) && !isRepeating;
  const longPressHandlers = {
    onLongPress(): void {
      playHaptic('selection');
      setIsHeld(true);
      (alternate ?? extraKey).onPress();
    },
    onPressOut: (): void => setIsHeld(false),
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isLatched}
      isRepeatable={isLatched === undefined}
      className="h-11 min-w-11 px-0.5 py-1"
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      {...(hasTooltip ? tooltipHandlers : longPressHandlers)}
    >
      {({ pressed }) => (
        <View
          className={clsx(
            'flex-1 items-center justify-center rounded-md border px-1.5',
            isLatched ? 'border-accent bg-accent' : 'border-border',
            !isLatched && (pressed ? 'bg-muted' : 'bg-background'),
          )}
        >
          {icon === undefined ? (
            <Text
              variant="mono"
              tone={tone}
              allowFontScaling={false}
              className={clsx(text.length <= 2 && 'text-base')}
            >
              {text}
            </Text>
          ) : (
            <Icon icon={icon} size={18} tone={tone} />
          )}
          {alternate && (
            <Text
              variant="mono"
              tone="mutedForeground"
              allowFontScaling={false}
              className="absolute top-0.5 right-1 text-[9px] leading-[11px]"
            >
              {alternate.text}
            </Text>
          )}
          {tooltip}
        </View>
      )}
    </Pressable>
  );
}

function renderColumns(keys: readonly ExtraKey[], rowCount: number): ReactNode {
  return chunk(keys, rowCount).map((column) => (
    <View key={column[0]?.label}>
      {column.map((extraKey) => (
        <KeyButton key={extraKey.label} extraKey={extraKey} />
      ))}
    </View>
  ));
}

/** The keys that a phone keyboard lacks. */
export function ExtraKeyRow({ keys, pinnedKeys, rowCount = 1 }: ExtraKeyRowProps): ReactNode {
  return (
    <View className="flex-row bg-surface pl-0.5">
      <KeyScroller>{renderColumns(keys, rowCount)}</KeyScroller>
      {pinnedKeys && (
        <View className="flex-row border-l border-border px-0.5">
          {renderColumns(pinnedKeys, rowCount)}
        </View>
      )}
    </View>
  );
}
