import { clsx } from 'clsx';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { getInlineText, type TableCell, type TableToken } from '@/lib/markdown/tokens';

import { Text } from '../ui/Text';
import { MarkdownImage } from './MarkdownImage';
import { MarkdownInline } from './MarkdownInline';

/** Slightly more than the average character width in a cell, in dp at a font scale of 1. */
const CHARACTER_WIDTH = 9;
const CELL_PADDING = 12;

/** In characters. `CHARACTER_WIDTH` can underestimate the width of a shorter word. */
const MIN_COLUMN_LENGTH = 5;

/** A cell with more characters wraps. */
const MAX_COLUMN_LENGTH = 16;

function getColumnLength(rows: readonly TableCell[][], columnIndex: number): number {
  const cellLengths = rows.map((cells) => getInlineText(cells[columnIndex]?.tokens ?? []).length);
  return clamp(Math.max(...cellLengths), MIN_COLUMN_LENGTH, MAX_COLUMN_LENGTH);
}

interface CellContentProps {
  cell: TableCell;
  isHeader: boolean;
  align: 'left' | 'center' | 'right';
}

function CellContent({ cell: { tokens }, isHeader, align }: CellContentProps): ReactNode {
  const [firstToken] = tokens;
  const isFigure =
    tokens.length === 1 && firstToken?.type === 'image' && firstToken.figure !== undefined;
  if (isFigure) return <MarkdownImage token={firstToken} />;
  return (
    <Text
      role={isHeader ? 'columnheader' : 'cell'}
      variant={isHeader ? 'label' : 'caption'}
      style={{ textAlign: align }}
    >
      <MarkdownInline tokens={tokens} />
    </Text>
  );
}

/** Scrolls sideways when its columns are wider than the page. */
export function MarkdownTable({ table }: { table: TableToken }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const rows = [table.header, ...table.rows];
  const columnWidths = table.header.map(
    (_cell, columnIndex) =>
      getColumnLength(rows, columnIndex) * CHARACTER_WIDTH * fontScale + 2 * CELL_PADDING,
  );
  return (
    <View className="overflow-hidden rounded-lg border border-border">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        horizontal
        persistentScrollbar
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View role="table" className="grow">
          {rows.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              className={clsx(
                'flex-row',
                rowIndex === 0 ? 'bg-muted/50' : 'border-t border-border',
              )}
            >
              {cells.map((cell, columnIndex) => (
                <View
                  key={columnIndex}
                  className="grow py-2"
                  style={{ width: columnWidths[columnIndex], paddingHorizontal: CELL_PADDING }}
                >
                  <CellContent
                    cell={cell}
                    isHeader={rowIndex === 0}
                    align={table.align[columnIndex] ?? 'left'}
                  />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
