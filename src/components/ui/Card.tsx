import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { tv } from 'tailwind-variants';

const cardStyles = tv({ base: 'overflow-hidden rounded-xl border border-border bg-surface' });

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={cardStyles({ className })} {...props} />;
}
