import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { recordCellWidth } from '@/hooks/useCellMetrics';

import { GRID_TEXT_STYLE } from './gridTextStyle';

/** Layout rounds a width to whole pixels. Measuring 200 characters reduces that error per cell. */
const PROBE_TEXT = 'm'.repeat(200);

/** Measures the font's advance, which differs from the nominal one where Android rounds the size. */
export function CellProbe({ fontSize }: { fontSize: number }): ReactNode {
  return (
    <View aria-hidden className="absolute size-0 overflow-hidden opacity-0">
      <View style={{ width: PROBE_TEXT.length * fontSize }}>
        <Text
          key={fontSize}
          allowFontScaling={false}
          style={[GRID_TEXT_STYLE, { fontSize }]}
          onLayout={({ nativeEvent: { layout } }) => {
            if (layout.width > 0) recordCellWidth(fontSize, layout.width / PROBE_TEXT.length);
          }}
        >
          {PROBE_TEXT}
        </Text>
      </View>
    </View>
  );
}
