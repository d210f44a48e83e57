import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { GRID_TEXT_STYLE } from '@/components/grid/gridTextStyle';
import { useTheme } from '@/hooks/useTheme';
import type { GutterMarker, MarkSeverity } from '@/lib/editor/decorations';
import {
  type EditorGeometry,
  GUTTER_GAP_WIDTH,
  LINE_NUMBER_SCALE,
} from '@/lib/editor/layout/editorGeometry';

interface GutterProps {
  lineNumber: number | null;
  markers: readonly GutterMarker[];
  geometry: EditorGeometry;
}

/** Most severe first. */
const SEVERITIES: MarkSeverity[] = ['error', 'warning', 'info'];

const CHANGE_BAR_CLASSES: Partial<Record<GutterMarker['kind'], string>> = {
  added: 'absolute inset-y-0 w-[3px] bg-success',
  modified: 'absolute inset-y-0 w-[3px] bg-info',
  deleted: 'absolute top-0 h-[3px] w-2 bg-error',
};
/** From the end of the line number to the change bar. */
const CHANGE_BAR_MARGIN = 4;

/** The line number of one row, with its problem dot and change bar. */
export function Gutter({ lineNumber, markers, geometry }: GutterProps): ReactNode {
  const { colors, syntax } = useTheme();
  const { fontSize, rowHeight } = geometry.metrics;
  const numberEnd = geometry.gutterWidth - GUTTER_GAP_WIDTH;
  const isFirstRow = lineNumber !== null;
  const severity = SEVERITIES.find((kind) => markers.some((marker) => marker.kind === kind));
  const change = markers.find(
    ({ kind }) => kind in CHANGE_BAR_CLASSES && (isFirstRow || kind !== 'deleted'),
  );

  return (
    <>
      {isFirstRow && (
        <Text
          allowFontScaling={false}
          style={[
            GRID_TEXT_STYLE,
            {
              width: numberEnd,
              textAlign: 'right',
              fontSize: fontSize * LINE_NUMBER_SCALE,
              lineHeight: rowHeight,
              color: severity === undefined ? syntax.comment : colors[severity],
            },
          ]}
        >
          {lineNumber}
        </Text>
      )}
      {isFirstRow && severity !== undefined && (
        <View
          accessible
          role="img"
          aria-label={markers.find(({ kind }) => kind === severity)?.label}
          className="absolute left-1.5 -mt-1 size-2 rounded-full"
          style={{ top: rowHeight / 2, backgroundColor: colors[severity] }}
        />
      )}
      {change !== undefined && (
        <View
          aria-label={isFirstRow ? change.label : undefined}
          className={CHANGE_BAR_CLASSES[change.kind]}
          style={{ left: numberEnd + CHANGE_BAR_MARGIN }}
        />
      )}
    </>
  );
}
