import { clsx } from 'clsx';
import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Size } from '@/lib/layout/windowLayout';

import { Divider } from './Divider';

type Direction = 'row' | 'column';

/** In dp: about 24 columns of code, or a header and three lines. */
const MIN_PART_LENGTHS: Record<Direction, number> = { row: 240, column: 120 };

interface SplitViewProps {
  direction: Direction;
  /** The share of `first`, until the user drags the divider. */
  initialFraction: number;
  dividerLabel: string;
  /** Removes the divider: this part takes all the space that the other's content leaves. */
  expandedPart?: 'first' | 'second';
  first: ReactNode;
  second: ReactNode;
}

/** Two parts with a draggable divider. No change of its props remounts a part. */
export function SplitView({
  direction,
  initialFraction,
  dividerLabel,
  expandedPart,
  first,
  second,
}: SplitViewProps): ReactNode {
  const [fractions, setFractions] = useState<Partial<Record<Direction, number>>>({});
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const length = direction === 'row' ? size.width : size.height;
  const min = Math.min(MIN_PART_LENGTHS[direction], length / 2);
  const max = length - min;
  const position = clamp((fractions[direction] ?? initialFraction) * length, min, max);

  function getFlex(part: 'first' | 'second'): number | undefined {
    if (expandedPart !== undefined) return part === expandedPart ? 1 : undefined;
    return part === 'first' ? position : length - position;
  }

  return (
    <View
      className={clsx('flex-1', direction === 'row' && 'flex-row')}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden behind another can have no size.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      <View className="overflow-hidden" style={{ flex: getFlex('first') }}>
        {first}
      </View>
      {expandedPart === undefined && (
        <Divider
          label={dividerLabel}
          isVertical={direction === 'row'}
          position={position}
          range={{ min, max }}
          onMove={(newPosition) =>
            setFractions({ ...fractions, [direction]: newPosition / length })
          }
        />
      )}
      <View className="overflow-hidden" style={{ flex: getFlex('second') }}>
        {second}
      </View>
    </View>
  );
}
