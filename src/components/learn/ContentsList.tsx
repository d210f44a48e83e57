import checkLine from '@iconify-icons/ri/check-line';
import { clsx } from 'clsx';
import { type ReactNode, useMemo } from 'react';

import type { BookPage } from '@/api/learn/readBooks';
import { useReadingProgress } from '@/hooks/learn/useReadingProgress';
import { type ContentsRow, listContentsRows } from '@/lib/learn/contentsRows';
import type { DocAddress } from '@/lib/learn/DocAddress';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { SheetList } from '../ui/SheetList';
import { Text } from '../ui/Text';

const INDENT_WIDTH = 16;

/** The list opens with this many rows above the current page. */
const CONTEXT_ROW_COUNT = 3;

interface ContentsListProps {
  bookPage: BookPage;
  onSelect: (address: DocAddress) => void;
}

export function ContentsList({
  bookPage: { bookId, contents, entry, page },
  onSelect,
}: ContentsListProps): ReactNode {
  const finishedPaths = useReadingProgress(bookId)?.finishedPaths ?? [];
  const rows = useMemo(() => listContentsRows(contents, entry, page), [contents, entry, page]);
  const currentIndex = contents.indexOf(entry);
  const selectRow = ({ path, position }: ContentsRow): void =>
    onSelect({ source: bookId, path, position });

  return (
    <SheetList
      data={rows}
      initialIndex={currentIndex}
      initialScrollIndex={
        currentIndex > CONTEXT_ROW_COUNT ? currentIndex - CONTEXT_ROW_COUNT : undefined
      }
      onActivateItem={selectRow}
      renderItem={({ item: row, index }) => {
        const isHeading = row.position !== '';
        const isFinished = !isHeading && finishedPaths.includes(row.path);
        const tone = isHeading ? 'mutedForeground' : 'foreground';
        return (
          <Pressable
            role="button"
            aria-label={isFinished ? `${row.title}, read` : row.title}
            aria-selected={index === currentIndex}
            className="min-h-11 flex-row items-center gap-2 px-4 py-2 active:bg-muted"
            onPress={() => selectRow(row)}
          >
            <Text
              variant={row.depth === 0 ? 'header' : 'caption'}
              tone={index === currentIndex ? 'accent' : tone}
              className={clsx('flex-1', index === currentIndex && 'font-sans-semibold')}
              style={{ marginLeft: row.depth * INDENT_WIDTH }}
            >
              {row.title}
            </Text>
            {isFinished && <Icon icon={checkLine} size={18} tone="success" />}
          </Pressable>
        );
      }}
    />
  );
}
