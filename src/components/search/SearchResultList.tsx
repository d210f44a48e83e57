import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { Text as NativeText, useWindowDimensions, View } from 'react-native';

import type { ProjectSearchResult } from '@/api/ripgrep/searchProject';
import { useIsCompactLayout } from '@/hooks/files/useIsCompactLayout';
import { formatCount } from '@/lib/formatCount';
import type { LineResult } from '@/lib/search/ripgrepOutput';

import { FileIcon } from '../files/FileIcon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** A row with no `lineResult` is the heading of its file. */
interface ResultRow {
  path: string;
  lineResult?: LineResult;
}

interface SearchResultListProps {
  result: ProjectSearchResult;
  onSelect: (path: string, lineResult: LineResult) => void;
}

interface LineRowProps extends Required<ResultRow>, Pick<SearchResultListProps, 'onSelect'> {
  showsPath: boolean;
}

function describeResult({ files, resultCount, isTruncated }: ProjectSearchResult): string {
  const results = formatCount(resultCount, 'result');
  return isTruncated
    ? `Stopped after ${results}. Narrow the search to see the rest.`
    : `${results} in ${formatCount(files.length, 'file')}`;
}

function FileHeading({ path }: { path: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2 border-y border-border bg-surface px-3 py-2">
      <FileIcon path={path} />
      <Text
        role="heading"
        variant="label"
        numberOfLines={1}
        ellipsizeMode="head"
        className="flex-1"
      >
        {path}
      </Text>
    </View>
  );
}

function LineRow({ path, lineResult, showsPath, onSelect }: LineRowProps): ReactNode {
  const { before, match, after } = lineResult.preview;
  const lineNumber = lineResult.line + 1;
  return (
    <Pressable
      role="button"
      aria-label={`${path}, line ${lineNumber}: ${before}${match}${after}`}
      className="min-h-11 flex-row items-center gap-3 pr-3 pl-1 active:bg-muted"
      onPress={() => onSelect(path, lineResult)}
    >
      <Text variant="mono" tone="mutedForeground" className="min-w-8 text-right text-xs">
        {lineNumber}
      </Text>
      <Text variant="mono" numberOfLines={1} className="flex-1">
        {before}
        <NativeText className="bg-search-match font-mono-semibold">{match}</NativeText>
        {after}
      </Text>
      {showsPath && (
        <Text
          variant="caption"
          tone="mutedForeground"
          numberOfLines={1}
          ellipsizeMode="head"
          className="max-w-56"
        >
          {path}
        </Text>
      )}
    </Pressable>
  );
}

export function SearchResultList({ result, onSelect }: SearchResultListProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const { width, height } = useWindowDimensions();
  // Landscape has the width for a path in each row, and no height to spare for headings.
  const isLandscape = width > height;
  const rows = useMemo(
    () =>
      result.files.flatMap<ResultRow>(({ path, lines }) => [
        ...(isLandscape ? [] : [{ path }]),
        ...lines.map((lineResult) => ({ path, lineResult })),
      ]),
    [result, isLandscape],
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={({ path, lineResult }) => `${path}:${lineResult?.line ?? ''}`}
      getItemType={({ lineResult }) => (lineResult === undefined ? 'heading' : 'line')}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        isCompact && rows.length > 0 ? null : (
          <Text aria-live="polite" variant="caption" tone="mutedForeground" className="px-3 py-2">
            {describeResult(result)}
          </Text>
        )
      }
      renderItem={({ item: { path, lineResult } }) =>
        lineResult === undefined ? (
          <FileHeading path={path} />
        ) : (
          <LineRow
            path={path}
            lineResult={lineResult}
            showsPath={isLandscape}
            onSelect={onSelect}
          />
        )
      }
    />
  );
}
