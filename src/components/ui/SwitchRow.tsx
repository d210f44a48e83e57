import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one stop for screen readers. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Row
      role="switch"
      aria-label={title}
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      trailing={
        <View className={clsx('w-12 rounded-full p-1', value ? 'items-end bg-accent' : 'bg-muted')}>
          <View
            className={clsx(
              'size-5 rounded-full',
              value ? 'bg-accent-foreground' : 'bg-muted-foreground',
            )}
          />
        </View>
      }
    />
  );
}
