import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { tv } from 'tailwind-variants';

import { useTheme } from '@/hooks/useTheme';
import type { Mark } from '@/lib/editor/decorations';
import type { CodeRowData } from '@/lib/editor/layout/codeRow';
import type { EditorGeometry } from '@/lib/editor/layout/editorGeometry';
import { getColumnAtOffset } from '@/lib/grid/cells';
import { getCellRectangle } from '@/lib/grid/geometry';

interface RowMarkProps {
  mark: Mark;
  row: CodeRowData;
  geometry: EditorGeometry;
}

/** Keeps the inlays of adjacent rows from merging into one shape. */
const INLAY_INSET = 1;
const WAVE_LENGTH = 6;
const WAVE_HEIGHT = 4;
const WAVE_PATH = 'q 1.5 -2.5 3 0 t 3 0';

const markStyles = tv({
  base: 'absolute justify-end rounded-xs',
  variants: {
    background: {
      match: 'bg-search-match',
      activeMatch: 'border border-accent bg-selection',
      occurrence: 'bg-selection/60',
      hint: 'rounded-sm border border-muted bg-current-line',
      placeholder: 'rounded-sm bg-muted',
    },
  },
});

/** A background or a wavy underline, which Android's text styles lack, behind part of a row. */
export function RowMark({ mark: { from, to, style }, row, geometry }: RowMarkProps): ReactNode {
  const { colors } = useTheme();
  const cellOptions = { tabWidth: geometry.wrapOptions.tabWidth, startColumn: row.startColumn };
  const column = getColumnAtOffset(row.text, from, cellOptions);
  const columnCount = Math.max(1, getColumnAtOffset(row.text, to, cellOptions) - column);
  const rectangle = getCellRectangle({ row: 0, column }, geometry.metrics, columnCount);
  const inset = style.background === 'hint' || style.background === 'placeholder' ? INLAY_INSET : 0;

  return (
    <View
      className={markStyles({ background: style.background })}
      style={{ ...rectangle, top: inset, height: rectangle.height - 2 * inset }}
    >
      {style.underline !== undefined && (
        <Svg width={rectangle.width} height={WAVE_HEIGHT}>
          <Path
            d={`M 0 ${WAVE_HEIGHT / 2} ${WAVE_PATH.repeat(Math.ceil(rectangle.width / WAVE_LENGTH))}`}
            fill="none"
            stroke={colors[style.underline]}
            strokeWidth={1.2}
          />
        </Svg>
      )}
    </View>
  );
}
