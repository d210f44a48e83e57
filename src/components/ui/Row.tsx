import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconData } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text, type Tone } from './Text';

export interface RowProps extends Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  subtitle?: string;
  icon?: IconData;
  tone?: Tone;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

const ROW_CLASSES = 'min-h-11 flex-row items-center gap-3 border-b border-border px-4 py-3';

/** A flat list row. With `onPress` it is a button. */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  isDisabled = false,
  ...pressableProps
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text tone={tone}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="mutedForeground">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!pressableProps.onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      className={clsx(ROW_CLASSES, 'active:bg-muted', isDisabled && 'opacity-40')}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}
