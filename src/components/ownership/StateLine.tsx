import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { LineState } from '@/lib/ownership/OwnershipReport';

import { STATE_STYLES } from './ownershipStyles';

const THICKNESS = 10;
const DOUBLE_LINE_OFFSETS = [2.5, 7.5];

interface StateLineProps {
  state: LineState;
  length: number;
  isHorizontal?: boolean;
}

/** A segment of the ownership bar, or its sample in the legend. */
export function StateLine({ state, length, isHorizontal = false }: StateLineProps): ReactNode {
  const { colors } = useTheme();
  const { tone, lineWidth, isDouble, dashes } = STATE_STYLES[state];
  const path = (isDouble ? DOUBLE_LINE_OFFSETS : [THICKNESS / 2])
    .map((offset) => (isHorizontal ? `M 0 ${offset} H ${length}` : `M ${offset} 0 V ${length}`))
    .join(' ');
  return (
    <Svg width={isHorizontal ? length : THICKNESS} height={isHorizontal ? THICKNESS : length}>
      <Path d={path} stroke={colors[tone]} strokeWidth={lineWidth} strokeDasharray={dashes} />
    </Svg>
  );
}
