import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { debounce, range } from 'es-toolkit';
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

import { RevealViewContext, useListReveal } from '@/hooks/useListReveal';
import {
  findBlockIndex,
  formatScrollAddress,
  getBlockFraction,
  type MarkdownPage,
} from '@/lib/markdown/markdownPage';
import type { BlockToken } from '@/lib/markdown/tokens';

import { MarkdownBlock } from './MarkdownBlock';
import { READING_COLUMN_CLASSES } from './readingColumn';

/** Longer than the burst of scroll events that a width change causes, which must be ignored. */
const ADDRESS_REPORT_DELAY_MS = 300;

/** Scrolls this far into a block's padding, so that rounding never shows the block before. */
const BLOCK_OFFSET = 2;

/** The block types that get less top spacing, because they continue the previous block. */
const CLOSE_BLOCK_TYPES = new Set<BlockToken['type']>(['list', 'caption', 'grammar']);

interface MarkdownReaderProps {
  page: MarkdownPage;
  label: string;
  /** The first visible block: see `findBlockIndex`. It stays at the top when the width changes. */
  address: string;
  onAddressChange: (address: string) => void;
  /** Precedes the first block, and is part of the top of the page. */
  header?: ReactElement;
  /** Follows the last block. */
  footer?: ReactNode;
  onEndReached?: () => void;
}

function renderBlock(page: MarkdownPage, index: number): ReactElement | null {
  const block = page.getBlock(index);
  if (block === undefined) return null;
  return (
    <View
      className={clsx(READING_COLUMN_CLASSES, CLOSE_BLOCK_TYPES.has(block.type) ? 'pt-2' : 'pt-4')}
    >
      {/* A recycled row must not keep the previous block's sideways scroll position. */}
      <MarkdownBlock key={index} token={block} />
    </View>
  );
}

function getScrollAddress(list: FlashListRef<number>): string {
  const blockIndex = list.getFirstVisibleIndex();
  const { y = 0, height = 0 } = list.getLayout(blockIndex) ?? {};
  const hiddenHeight = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() - y;
  return formatScrollAddress(blockIndex, hiddenHeight / height);
}

/** A page of any length, of which only the visible blocks are mounted. Needs `MarkdownContext`. */
export function MarkdownReader({
  page,
  label,
  address,
  onAddressChange,
  header,
  footer,
  onEndReached,
}: MarkdownReaderProps): ReactNode {
  const listRef = useRef<FlashListRef<number>>(null);
  const reportedAddressRef = useRef<string>(null);
  const [width, setWidth] = useState(0);
  const blockIndexes = useMemo(() => range(page.blockTypes.length), [page]);
  const blockIndex = findBlockIndex(page, address);
  const [initialIndex] = useState(blockIndex);
  const { viewportProps, revealFocusedInput, revealView } = useListReveal(listRef);

  const reportAddress = useMemo(
    () =>
      debounce((newAddress: string) => {
        reportedAddressRef.current = newAddress;
        onAddressChange(newAddress);
      }, ADDRESS_REPORT_DELAY_MS),
    [onAddressChange],
  );
  useEffect(() => reportAddress.flush, [reportAddress]);

  const scrollToAddress = useEffectEvent(() => {
    const hiddenHeight =
      getBlockFraction(address) * (listRef.current?.getLayout(blockIndex)?.height ?? 0);
    const viewOffset = Math.max(hiddenHeight, blockIndex === 0 ? 0 : BLOCK_OFFSET);
    if (viewOffset === 0) listRef.current?.scrollToTop();
    else void listRef.current?.scrollToIndex({ index: blockIndex, viewOffset, animated: false });
  });
  useEffect(() => {
    if (address === reportedAddressRef.current) return;
    reportedAddressRef.current = null;
    reportAddress.cancel();
    scrollToAddress();
  }, [address, reportAddress]);
  useEffect(() => {
    if (width === 0) return undefined;
    // The list measures its blocks at the new width after this effect.
    const frameId = requestAnimationFrame(() => scrollToAddress());
    return () => cancelAnimationFrame(frameId);
  }, [width]);

  return (
    <View
      {...viewportProps}
      className="flex-1"
      onLayout={({ nativeEvent }) => {
        setWidth(nativeEvent.layout.width);
        revealFocusedInput();
      }}
    >
      <RevealViewContext value={revealView}>
        <FlashList
          ref={listRef}
          accessibilityLabel={label}
          data={blockIndexes}
          getItemType={(index) => page.blockTypes[index]}
          initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
          keyboardShouldPersistTaps="always"
          ListHeaderComponent={header}
          ListFooterComponent={
            <View className={clsx(READING_COLUMN_CLASSES, 'py-6')}>{footer}</View>
          }
          onEndReached={onEndReached}
          onContentSizeChange={revealFocusedInput}
          extraData={page}
          renderItem={({ item }) => renderBlock(page, item)}
          onScroll={() => {
            if (listRef.current !== null) reportAddress(getScrollAddress(listRef.current));
          }}
        />
      </RevealViewContext>
    </View>
  );
}
