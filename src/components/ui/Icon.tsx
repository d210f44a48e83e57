import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import type { Tone } from './Text';

/** The default export of an `@iconify-icons/ri/*` module: SVG elements on a 24 by 24 grid. */
export interface IconData {
  body: string;
}

interface IconProps {
  icon: IconData;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, for a syntax color. */
  color?: string;
}

export const Icon = memo(function Icon({
  icon,
  size = 20,
  tone = 'mutedForeground',
  color,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="pointer-events-none">
      <SvgXml
        xml={`<svg viewBox="0 0 24 24">${icon.body}</svg>`}
        width={size}
        height={size}
        color={color ?? colors[tone]}
      />
    </View>
  );
});
