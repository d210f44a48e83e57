import arrowDownLine from '@iconify-icons/ri/arrow-down-line';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import { hasOmittedRows, type OutputRow, type RunOutput } from '@/lib/output/OutputBuffer';
import { groupRows, isBuildRow, type OutputItem } from '@/lib/output/outputItems';

import { Button } from '../ui/Button';
import { BuildOutputToggle } from './BuildOutputToggle';
import { LineBlock } from './LineBlock';
import { OutputRowView } from './OutputRowView';

/** Within this distance of the end, the list follows new output. */
const FOLLOW_DISTANCE = 48;

const CONTENT_STYLE = { paddingHorizontal: 12, paddingBottom: 8 };

function renderItem({ item }: { item: OutputItem }): ReactElement {
  return item.kind === 'lines' ? <LineBlock rows={item.rows} /> : <OutputRowView row={item} />;
}

/** While `isHeld`, takes only updates that append. An eviction would move the rows on screen. */
function useStableRows(rows: readonly OutputRow[], isHeld: boolean): readonly OutputRow[] {
  const [stableRows, setStableRows] = useState(rows);
  if (isHeld && hasOmittedRows(rows)) return stableRows;
  if (rows !== stableRows) setStableRows(rows);
  return rows;
}

/** Follows the end of the output until the user scrolls up, or until a compiler error appears. */
export function OutputList({ output }: { output: RunOutput }): ReactNode {
  const { rows: latestRows, programStartIndex } = output;
  const listRef = useRef<FlashListRef<OutputItem>>(null);
  const scrollState = useRef({ offset: 0, hasShownError: false }).current;
  const [isFollowing, setIsFollowing] = useState(true);
  const rows = useStableRows(latestRows, !isFollowing);
  const [isBuildExpanded, setIsBuildExpanded] = useState(false);
  const items = groupRows(
    isBuildExpanded ? rows : rows.filter((row) => !isBuildRow(row, programStartIndex)),
  );

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const endOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    if (endOffset - offset < FOLLOW_DISTANCE) setIsFollowing(true);
    else if (offset < scrollState.offset) setIsFollowing(false);
    scrollState.offset = offset;
  }

  function scrollToEnd(): void {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function followOutput(): void {
    if (!isFollowing || scrollState.hasShownError) return;
    const index = items.findIndex((item) => item.kind === 'message' && item.message.isError);
    scrollState.hasShownError = index !== -1;
    if (index === -1) scrollToEnd();
    else void listRef.current?.scrollToIndex({ index });
  }

  function resumeFollowing(): void {
    setIsFollowing(true);
    scrollToEnd();
  }

  const buildToggle = (
    <BuildOutputToggle
      warningCount={rows.filter((row) => row.kind === 'message').length}
      isExpanded={isBuildExpanded}
      onPress={() => {
        setIsBuildExpanded(!isBuildExpanded);
        setIsFollowing(isBuildExpanded);
      }}
    />
  );

  return (
    <>
      <FlashList
        ref={listRef}
        role="log"
        accessibilityLabel="Output"
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={programStartIndex === null ? <View className="h-2" /> : buildToggle}
        keyExtractor={(item) => String(item.index)}
        getItemType={(item) => item.kind}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={handleScroll}
        onLayout={followOutput}
        onContentSizeChange={followOutput}
      />
      {rows.at(-1)?.index !== latestRows.at(-1)?.index && (
        <View className="border-t border-border">
          <Button
            label="Show latest output"
            icon={arrowDownLine}
            variant="ghost"
            size="medium"
            onPress={resumeFollowing}
          />
        </View>
      )}
    </>
  );
}
