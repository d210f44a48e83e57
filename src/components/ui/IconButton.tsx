import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { type HapticEffect, playHaptic } from '@/hooks/haptics';

import { Icon, type IconData } from './Icon';
import { Pressable } from './Pressable';
import { Text, type Tone } from './Text';
import { useTooltip } from './Tooltip';

interface IconButtonProps {
  icon: IconData;
  /** Read by screen readers, and shown at a long press. */
  label: string;
  /** One short word under the icon. */
  caption?: string;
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
  caption,
  onPress,
  tone = 'mutedForeground',
  isDisabled = false,
  isSelected,
  isRepeatable,
  haptic = 'light',
}: IconButtonProps): ReactNode {
  const { tooltip, pressHandlers } = useTooltip(label);
  const contentTone = isSelected ? 'accent' : tone;
  return (
    <Pressable
      {...pressHandlers}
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
      <Icon icon={icon} tone={contentTone} />
      {caption !== undefined && (
        <Text tone={contentTone} allowFontScaling={false} className="-mx-1 text-[11px] leading-3.5">
          {caption}
        </Text>
      )}
      {tooltip}
    </Pressable>
  );
}
