import arrowDownLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowRightLine from '@iconify-icons/ri/arrow-right-s-line';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { GRID_TEXT_STYLE } from '@/components/grid/gridTextStyle';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import { type GutterMarker, MARK_SEVERITIES } from '@/lib/editor/decorations';
import type { CodeRowData } from '@/lib/editor/layout/codeRow';
import {
  type EditorGeometry,
  GUTTER_GAP_WIDTH,
  LINE_NUMBER_SCALE,
} from '@/lib/editor/layout/editorGeometry';

import { ConflictFill, isConflictMarker } from './ConflictFill';
import { DebugMarks, isDebugMarker } from './DebugMarks';

interface GutterProps extends Pick<CodeRowData, 'lineNumber' | 'foldState'> {
  markers: readonly GutterMarker[];
  geometry: EditorGeometry;
}

const FOLD_ARROWS = {
  folded: <Icon icon={arrowRightLine} size={16} tone="accent" />,
  unfolded: <Icon icon={arrowDownLine} size={14} />,
};

/** Beside a run button, the problem dot becomes a badge in its corner. */
const DOT_CLASSES = {
  centered: 'absolute left-1 -mt-1 size-2 rounded-full',
  badge: 'absolute left-2.5 -mt-2.5 size-1.5 rounded-full',
};

const CHANGE_BAR_CLASSES: Partial<Record<GutterMarker['kind'], string>> = {
  added: 'absolute inset-y-0 w-[3px] bg-success',
  modified: 'absolute inset-y-0 w-[3px] bg-info',
  deleted: 'absolute top-0 h-[3px] w-2 bg-error',
};
/** From the end of the line number to the change bar. */
const CHANGE_BAR_MARGIN = 1;
/** From the end of the line number to the end of a breakpoint's tag. */
const TAG_PADDING = 5;

/** The line number of one row, with its problem dot, change bar and fold arrow. */
export function Gutter({ lineNumber, foldState, markers, geometry }: GutterProps): ReactNode {
  const { colors, syntax } = useTheme();
  const { fontSize, rowHeight } = geometry.metrics;
  const numberEnd = geometry.gutterWidth - GUTTER_GAP_WIDTH;
  const isFirstRow = lineNumber !== null;
  const severity = MARK_SEVERITIES.find((kind) => markers.some((marker) => marker.kind === kind));
  const hasRunButton = markers.some(({ kind }) => kind === 'run');
  const change = markers.find(
    ({ kind }) => kind in CHANGE_BAR_CLASSES && (isFirstRow || kind !== 'deleted'),
  );
  const hasDebugMark = markers.some(isDebugMarker);
  const conflictMarker = markers.find(isConflictMarker);
  const plainColor = severity === undefined ? syntax.comment : colors[severity];

  return (
    <>
      {conflictMarker && <ConflictFill marker={conflictMarker} />}
      {hasDebugMark && (
        <DebugMarks markers={markers} isFirstRow={isFirstRow} tagWidth={numberEnd + TAG_PADDING} />
      )}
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
              color: hasDebugMark ? colors.foreground : plainColor,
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
          className={hasRunButton ? DOT_CLASSES.badge : DOT_CLASSES.centered}
          style={{ top: rowHeight / 2, backgroundColor: colors[severity] }}
        />
      )}
      {foldState !== null && (
        <View
          testID={`${foldState}-arrow`}
          className="absolute justify-center"
          style={{ left: numberEnd + CHANGE_BAR_MARGIN, height: rowHeight }}
        >
          {FOLD_ARROWS[foldState]}
        </View>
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
