import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import type { Tone } from './Text';

interface SpinnerProps {
  label?: string;
  size?: number;
  tone?: Tone;
}

export function Spinner({ label, size = 20, tone = 'accent' }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator accessibilityLabel={label} size={size} color={colors[tone]} />;
}
