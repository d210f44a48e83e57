import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Text, type TextStyle, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { isPrintableAscii } from '@/lib/grid/cells';
import { type CellMetrics, getCellRectangle } from '@/lib/grid/geometry';
import { type GridRun, type GridStyle, groupGridRuns } from '@/lib/grid/gridRun';
import { FONT_FAMILIES } from '@/theme/fonts';

import { GRID_TEXT_STYLE } from './gridTextStyle';

/** Spare width in each text view, so that rounding or a wide fallback glyph never wraps it. */
const PADDING_COLUMN_COUNT = 2;

interface GridRowProps {
  runs: readonly GridRun[];
  metrics: CellMetrics;
}

function getTextStyle({ color, isBold, isUnderlined }: GridStyle): TextStyle | null {
  if (color === undefined && !isBold && !isUnderlined) return null;
  return {
    color,
    fontFamily: isBold ? FONT_FAMILIES.monoSemibold : undefined,
    textDecorationLine: isUnderlined ? 'underline' : undefined,
  };
}

function renderRun({ text, style }: GridRun, index: number): ReactNode {
  const textStyle = getTextStyle(style);
  if (textStyle === null) return text;
  return (
    <Text key={index} style={textStyle}>
      {text}
    </Text>
  );
}

function renderBackground(
  { column, columnCount, style }: GridRun,
  metrics: CellMetrics,
): ReactNode {
  const { backgroundColor } = style;
  if (backgroundColor === undefined) return null;
  const rectangle = getCellRectangle({ row: 0, column }, metrics, columnCount);
  return <View key={column} style={{ position: 'absolute', ...rectangle, backgroundColor }} />;
}

function renderGroup(
  runs: [GridRun, ...GridRun[]],
  metrics: CellMetrics,
  color: string,
): ReactNode {
  const [{ column, text }] = runs;
  const isCentered = !isPrintableAscii(text);
  const style: TextStyle = {
    left: (isCentered ? column - PADDING_COLUMN_COUNT / 2 : column) * metrics.cellWidth,
    width: (sumBy(runs, (run) => run.columnCount) + PADDING_COLUMN_COUNT) * metrics.cellWidth,
    textAlign: isCentered ? 'center' : 'left',
    fontSize: metrics.fontSize,
    lineHeight: metrics.rowHeight,
    color,
  };
  return (
    <Text key={column} allowFontScaling={false} style={[GRID_TEXT_STYLE, style]}>
      {runs.map(renderRun)}
    </Text>
  );
}

export function GridRow({ runs, metrics }: GridRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ height: metrics.rowHeight }}>
      {runs.map((run) => renderBackground(run, metrics))}
      {groupGridRuns(runs).map((group) => renderGroup(group, metrics, colors.foreground))}
    </View>
  );
}
