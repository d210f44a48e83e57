import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

import { type HapticEffect, playHaptic } from '@/hooks/haptics';

import { Icon, type IconData } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text, type Tone } from './Text';

const buttonStyles = tv({
  slots: {
    root: 'min-w-11 items-center justify-center',
    content: 'flex-row items-center gap-2',
    label: 'shrink text-center',
  },
  variants: {
    variant: {
      filled: { root: 'bg-accent active:opacity-80' },
      destructive: { root: 'bg-error active:opacity-80' },
      outline: { root: 'border border-border active:bg-muted' },
      ghost: { root: 'active:bg-muted' },
    },
    size: {
      medium: { root: 'min-h-11 rounded-lg px-3' },
      large: { root: 'min-h-12 rounded-[10px] px-3', label: 'text-base' },
    },
    isDisabled: { true: { root: 'opacity-40' } },
    isBusy: { true: { content: 'opacity-0' } },
  },
});

const TONES_BY_VARIANT = {
  filled: 'accentForeground',
  destructive: 'accentForeground',
  outline: 'foreground',
  ghost: 'accent',
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  variant?: keyof typeof TONES_BY_VARIANT;
  size?: 'medium' | 'large';
  icon?: IconData;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Acts on every tap of a quick series. */
  isRepeatable?: boolean;
  haptic?: HapticEffect;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'filled',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  isRepeatable,
  haptic = 'light',
  className,
}: ButtonProps): ReactNode {
  const styles = buttonStyles({ variant, size, isDisabled, isBusy });
  const tone = TONES_BY_VARIANT[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      className={styles.root({ className })}
      onPress={() => {
        playHaptic(haptic);
        onPress();
      }}
    >
      <View className={styles.content()}>
        {icon && <Icon icon={icon} size={18} tone={tone} />}
        <Text variant="label" tone={tone} className={styles.label()}>
          {label}
        </Text>
      </View>
      {isBusy && (
        <View className="absolute">
          <Spinner tone={tone} />
        </View>
      )}
    </Pressable>
  );
}
