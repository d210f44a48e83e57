import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { type HapticEffect, playHaptic } from '@/hooks/haptics';

import { Icon, type IconData } from './Icon';
import { Pressable } from './Pressable';
import type { Tone } from './Text';

interface IconButtonProps {
  icon: IconData;
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  tone?: Tone;
  isDisabled?: boolean;
  /** Makes the button a toggle. */
  isSelected?: boolean;
  /** Acts on every tap of a quick series. */
  isRepeatable?: boolean;
  haptic?: HapticEffect;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  isDisabled = false,
  isSelected,
  isRepeatable,
  haptic = 'light',
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      className={clsx(
        'size-11 items-center justify-center rounded-lg active:bg-muted',
        isSelected && 'bg-selection',
        isDisabled && 'opacity-40',
      )}
      onPress={(event) => {
        playHaptic(haptic);
        onPress(event);
      }}
    >
      <Icon icon={icon} tone={isSelected ? 'accent' : tone} />
    </Pressable>
  );
}
