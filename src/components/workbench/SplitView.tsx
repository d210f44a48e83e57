import { clsx } from 'clsx';
import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useApp, useAppStore } from '@/hooks/useApp';
import type { Size } from '@/lib/layout/windowLayout';

import { Divider } from './Divider';

type Direction = 'row' | 'column';

/** In dp: about 24 columns of code, or a header and two lines. */
const MIN_PART_LENGTHS: Record<Direction, number> = { row: 240, column: 88 };

interface SplitViewProps {
  /** With `direction`, the key in `Settings.dividerFractions`. */
  dividerId: 'panel' | 'panes';
  direction: Direction;
  /** The fraction of the length that `first` gets, until the user drags the divider. */
  initialFraction: number;
  dividerLabel: string;
  /** Removes the divider: this part takes all the space that the other's content leaves. */
  expandedPart?: 'first' | 'second';
  first: ReactNode;
  second: ReactNode;
}

/** Two parts with a draggable divider. No change of its props remounts a part. */
export function SplitView({
  dividerId,
  direction,
  initialFraction,
  dividerLabel,
  expandedPart,
  first,
  second,
}: SplitViewProps): ReactNode {
  const { updateSettings } = useApp().stores.settings.getState();
  const fractions = useAppStore('settings', (state) => state.dividerFractions);
  const fractionKey = `${dividerId}-${direction}`;
  const [size, setSize] = useState<Size>(useWindowDimensions());
  const length = direction === 'row' ? size.width : size.height;
  const min = Math.min(MIN_PART_LENGTHS[direction], length / 2);
  const max = length - min;
  const position = clamp((fractions[fractionKey] ?? initialFraction) * length, min, max);

  function moveDivider(newPosition: number): void {
    void updateSettings({
      dividerFractions: { ...fractions, [fractionKey]: newPosition / length },
    });
  }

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
          onMove={moveDivider}
        />
      )}
      <View className="overflow-hidden" style={{ flex: getFlex('second') }}>
        {second}
      </View>
    </View>
  );
}
