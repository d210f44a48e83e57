import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { debounce } from 'es-toolkit';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import { findBlockIndex, type MarkdownPage } from '@/lib/markdown/markdownPage';
import type { BlockToken } from '@/lib/markdown/tokens';

import { MarkdownBlock } from './MarkdownBlock';

/** Outlasts the scroll events that a change of width causes, which are not the user's. */
const ADDRESS_REPORT_DELAY_MS = 300;

/** Scrolls this far into a block's padding, so that rounding never shows the block before. */
const BLOCK_OFFSET = 2;

interface MarkdownReaderProps {
  page: MarkdownPage;
  label: string;
  /** The first visible block: see `findBlockIndex`. It stays at the top when the width changes. */
  address: string;
  onAddressChange: (address: string) => void;
}

function renderBlock(page: MarkdownPage, index: number): ReactElement | null {
  const block = page.getBlock(index);
  if (block === undefined) return null;
  return (
    <View
      className={clsx('w-full max-w-178 self-center px-4', block.type === 'list' ? 'pt-2' : 'pt-4')}
    >
      {/* A recycled row must not keep the previous block's sideways scroll position. */}
      <MarkdownBlock key={index} token={block} />
    </View>
  );
}

/** A page of any length, of which only the visible blocks are mounted. Needs `MarkdownContext`. */
export function MarkdownReader({
  page,
  label,
  address,
  onAddressChange,
}: MarkdownReaderProps): ReactNode {
  const listRef = useRef<FlashListRef<BlockToken['type']>>(null);
  const reportedAddressRef = useRef<string>(null);
  const [width, setWidth] = useState(0);
  const blockIndex = findBlockIndex(page, address);
  const [initialIndex] = useState(blockIndex);

  const reportAddress = useMemo(
    () =>
      debounce((index: number) => {
        reportedAddressRef.current = String(index);
        onAddressChange(String(index));
      }, ADDRESS_REPORT_DELAY_MS),
    [onAddressChange],
  );
  useEffect(() => reportAddress.flush, [reportAddress]);

  const scrollToAddress = useEffectEvent(() => {
    const viewOffset = blockIndex === 0 ? 0 : BLOCK_OFFSET;
    void listRef.current?.scrollToIndex({ index: blockIndex, viewOffset, animated: false });
  });
  useEffect(() => {
    if (address !== reportedAddressRef.current) scrollToAddress();
  }, [address]);
  useEffect(() => {
    if (width > 0) scrollToAddress();
  }, [width]);

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <FlashList
        ref={listRef}
        accessibilityLabel={label}
        data={page.blockTypes}
        getItemType={(blockType) => blockType}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        keyboardShouldPersistTaps="always"
        ListFooterComponent={<View className="h-12" />}
        extraData={page}
        renderItem={({ index }) => renderBlock(page, index)}
        onScroll={() => reportAddress(listRef.current?.getFirstVisibleIndex() ?? 0)}
      />
    </View>
  );
}
