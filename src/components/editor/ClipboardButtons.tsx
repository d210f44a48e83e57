import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { CommandItem } from '@/hooks/commands/useCommands';
import { playHaptic } from '@/hooks/haptics';

interface ClipboardButtonsProps {
  items: readonly CommandItem[];
  /** Runs before the pressed item's command. */
  onPress?: () => void;
  /** Separates the buttons from the menu items below them. */
  hasRule?: boolean;
}

/** Cut, Copy, Paste and Select all, side by side. */
export function ClipboardButtons({ items, onPress, hasRule }: ClipboardButtonsProps): ReactNode {
  return (
    <View className={clsx('flex-row', hasRule && 'border-b border-border')}>
      {items.map(({ id, label, icon, isDisabled, onSelect }) => (
        <Pressable
          key={id}
          role="menuitem"
          disabled={isDisabled}
          className={clsx(
            'min-h-12 flex-1 items-center justify-center active:bg-muted',
            isDisabled && 'opacity-40',
          )}
          onPress={() => {
            playHaptic('light');
            onPress?.();
            onSelect();
          }}
        >
          <Icon icon={icon} size={18} tone="foreground" />
          <Text numberOfLines={1} adjustsFontSizeToFit className="text-[11px] leading-4">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
