import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconData } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/hooks/haptics';
import { useInterval } from '@/hooks/useInterval';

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
  /** What holding the key does. Its text shows in the corner. */
  alternate?: { text: string; onPress: () => void };
}

interface ExtraKeyRowProps {
  keys: readonly ExtraKey[];
  /** These stay at the right end while `keys` scroll. */
  pinnedKeys?: readonly ExtraKey[];
}

/** Both match Gboard's defaults. */
const HOLD_DELAY_MS = 300;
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

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isLatched}
      isRepeatable={isLatched === undefined}
      className="h-11 min-w-11 px-0.5 py-1"
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      onLongPress={() => {
        playHaptic('selection');
        setIsHeld(true);
        (alternate ?? extraKey).onPress();
      }}
      onPressOut={() => setIsHeld(false)}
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
        </View>
      )}
    </Pressable>
  );
}

function renderKey(extraKey: ExtraKey): ReactNode {
  return <KeyButton key={extraKey.label} extraKey={extraKey} />;
}

/** The row of keys that a phone keyboard lacks. */
export function ExtraKeyRow({ keys, pinnedKeys }: ExtraKeyRowProps): ReactNode {
  return (
    <View className="flex-row bg-surface pl-0.5">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {keys.map(renderKey)}
      </ScrollView>
      {pinnedKeys && (
        <View className="flex-row border-l border-border px-0.5">{pinnedKeys.map(renderKey)}</View>
      )}
    </View>
  );
}
