import closeLine from '@iconify-icons/ri/close-line';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { debounce } from 'es-toolkit';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import type { ApiLocation } from '@/lib/apiDocs/apiLocation';
import type { RowList } from '@/lib/apiDocs/ApiPage';
import { filterRows } from '@/lib/apiDocs/filterRows';

import { READING_COLUMN_CLASSES } from '../markdown/readingColumn';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { ApiRowView } from './ApiRowView';

/** Shorter than the time from the end of a scroll to a tap on a row. */
const SCROLL_REPORT_DELAY_MS = 100;

interface ApiRowListProps {
  rows: RowList;
  /** The plural name of the row type, such as `Methods`. */
  label: string;
  /** Hidden while a filter is typed, which leaves room for matches above the keyboard. */
  introduction: ReactNode;
  tabs: ReactNode;
  location: ApiLocation;
  /** Must be memoized. */
  onLocationChange: (changes: Partial<ApiLocation>) => void;
  onOpenTarget: (target: string) => void;
}

/** A filterable list, of which only the visible rows are decoded until a filter is typed. */
export function ApiRowList({
  rows,
  label,
  introduction,
  tabs,
  location: { filterText, scrollAddress },
  onLocationChange,
  onOpenTarget,
}: ApiRowListProps): ReactNode {
  const listRef = useRef<FlashListRef<number>>(null);
  const rowIndexes = useMemo(() => filterRows(rows, filterText), [filterText, rows]);
  const [initialIndex] = useState(() => Math.min(Number(scrollAddress), rowIndexes.length - 1));
  const filterLabel = `Filter ${label.toLowerCase()}`;

  const reportIndex = useMemo(
    () =>
      debounce(
        (index: number) => onLocationChange({ scrollAddress: String(Math.max(index, 0)) }),
        SCROLL_REPORT_DELAY_MS,
      ),
    [onLocationChange],
  );
  useEffect(() => reportIndex.cancel, [reportIndex]);

  function setFilterText(text: string): void {
    onLocationChange({ filterText: text, scrollAddress: '0' });
    listRef.current?.scrollToTop();
  }

  return (
    <FlashList
      ref={listRef}
      accessibilityLabel={label}
      data={rowIndexes}
      extraData={rows}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className={`${READING_COLUMN_CLASSES} gap-3 pt-3 pb-1`}>
          {filterText === '' && introduction}
          {tabs}
          <View className="flex-row items-center">
            <Input
              label={filterLabel}
              placeholder={filterLabel}
              className="flex-1"
              value={filterText}
              onChangeText={setFilterText}
            />
            {filterText !== '' && (
              <IconButton icon={closeLine} label="Clear filter" onPress={() => setFilterText('')} />
            )}
          </View>
        </View>
      }
      ListEmptyComponent={
        <Text tone="mutedForeground" className="p-6 text-center">
          Nothing matches. Try part of a name, or a word for what it does.
        </Text>
      }
      ListFooterComponent={<View className="h-12" />}
      renderItem={({ item }) => <ApiRowView row={rows.getRow(item)} onOpenTarget={onOpenTarget} />}
      onScroll={() => reportIndex(listRef.current?.getFirstVisibleIndex() ?? 0)}
    />
  );
}
