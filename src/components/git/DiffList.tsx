import fileLine from '@iconify-icons/ri/file-line';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import type { ChangeActions } from '@/hooks/git/useChangeActions';
import { useAppStore } from '@/hooks/useApp';
import { useCellMetrics } from '@/hooks/useCellMetrics';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { getWrapColumnCount, isNarrowView } from '@/lib/editor/layout/editorGeometry';
import type { WrapOptions } from '@/lib/editor/layout/wrapLine';
import { getLanguageByPath } from '@/lib/editor/syntax/languages';
import { buildDiffRows, type DiffRow } from '@/lib/git/diffRows';
import type { FileDiff } from '@/lib/git/hunks';

import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { DiffLineView } from './DiffLineView';
import { HunkHeader } from './HunkHeader';

/** The sign and the padding of a row, beside its line number. */
const MARGIN_COLUMN_COUNT = 5;

interface DiffListProps {
  path: string;
  diff: FileDiff;
  /** Null in a commit's diff. */
  actions: ChangeActions | null;
}

function countLineNumberDigits(rows: readonly DiffRow[]): number {
  const maxLineIndex = rows.reduce(
    (max, row) => ('lineIndex' in row ? Math.max(max, row.lineIndex) : max),
    0,
  );
  return String(maxLineIndex + 1).length;
}

/** Indentation is as narrow as in an editor of the same width. */
function useWrapOptions(fontSize: number, digitCount: number): WrapOptions {
  const metrics = useCellMetrics(fontSize);
  const width = useContainerWidth() - (digitCount + MARGIN_COLUMN_COUNT) * metrics.cellWidth;
  const tabWidth = useAppStore('settings', (state) => state.tabWidth);
  const allowsNarrowing = useAppStore('settings', (state) => state.narrowIndentation);
  return useMemo(
    () => ({
      columnCount: getWrapColumnCount(width, metrics, true),
      tabWidth,
      hasNarrowIndentation: allowsNarrowing && isNarrowView(width, metrics),
    }),
    [width, metrics, tabWidth, allowsNarrowing],
  );
}

export function DiffList({ path, diff, actions }: DiffListProps): ReactNode {
  const fontSize = useAppStore('settings', (state) => state.fontSize);
  const language = getLanguageByPath(path);
  const rows = useMemo(() => buildDiffRows(diff, language), [diff, language]);
  const digitCount = useMemo(() => countLineNumberDigits(rows), [rows]);
  const wrapOptions = useWrapOptions(fontSize, digitCount);
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={fileLine}
        title="No changed lines"
        message="This file is empty, or its text is the same."
      />
    );
  }

  function renderRow({ item: row }: { item: DiffRow }): ReactElement {
    if (row.kind === 'hunk') return <HunkHeader hunk={row.hunk} actions={actions} />;
    if (row.kind === 'note') {
      return (
        <Text variant="caption" tone="mutedForeground" className="bg-surface px-3 py-2">
          {row.text}
        </Text>
      );
    }
    return (
      <DiffLineView
        row={row}
        language={language}
        fontSize={fontSize}
        digitCount={digitCount}
        wrapOptions={wrapOptions}
      />
    );
  }

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      data={rows}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={renderRow}
    />
  );
}
