import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { MAX_ROW_COUNT, type OutputRow } from '@/lib/output/OutputBuffer';

import { Text } from '../ui/Text';
import { OutputRowView } from './OutputRowView';

/** Within this distance of the end, the list follows new output. */
const FOLLOW_DISTANCE = 48;

const CONTENT_STYLE = { paddingHorizontal: 12, paddingVertical: 8 };

function renderRow({ item }: { item: OutputRow }): ReactElement {
  return <OutputRowView row={item} />;
}

function TruncationNote(): ReactNode {
  return (
    <Text variant="caption" tone="mutedForeground" className="pb-2">
      Only the last {MAX_ROW_COUNT.toLocaleString('en')} lines are shown.
    </Text>
  );
}

/** Follows the end of the output until the user scrolls up, or until a compiler error appears. */
export function OutputList({ rows }: { rows: readonly OutputRow[] }): ReactNode {
  const listRef = useRef<FlashListRef<OutputRow>>(null);
  const scrollState = useRef({ isFollowing: true, offset: 0, hasShownError: false }).current;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const endOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    if (endOffset - offset < FOLLOW_DISTANCE) scrollState.isFollowing = true;
    else if (offset < scrollState.offset) scrollState.isFollowing = false;
    scrollState.offset = offset;
  }

  function followOutput(): void {
    if (!scrollState.isFollowing || scrollState.hasShownError) return;
    const index = rows.findIndex((row) => row.kind === 'message' && row.message.isError);
    scrollState.hasShownError = index !== -1;
    if (index === -1) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    else void listRef.current?.scrollToIndex({ index });
  }

  return (
    <FlashList
      ref={listRef}
      role="log"
      accessibilityLabel="Output"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => String(row.index)}
      getItemType={(row) => row.kind}
      ListHeaderComponent={rows[0] && rows[0].index > 0 ? TruncationNote : null}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onScroll={handleScroll}
      onLayout={followOutput}
      onContentSizeChange={followOutput}
    />
  );
}
