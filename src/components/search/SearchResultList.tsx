import { useIsFocused } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { Text as NativeText, useWindowDimensions, View } from 'react-native';

import type { ProjectSearchResult } from '@/api/ripgrep/searchProject';
import { useIsCompactLayout } from '@/hooks/files/useIsCompactLayout';
import { useAppStore } from '@/hooks/useApp';
import { formatCount } from '@/lib/formatCount';
import { createLineReplacer, type LineReplacer } from '@/lib/search/lineReplacer';
import type { LineResult } from '@/lib/search/ripgrepOutput';

import { FileIcon } from '../files/FileIcon';
import { Checkbox } from '../ui/Checkbox';
import { Pressable } from '../ui/Pressable';
import { SelectableList } from '../ui/SelectableList';
import { Text } from '../ui/Text';
import { ReplacementPreview } from './ReplacementPreview';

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
  /** Null while Replace is hidden. */
  replaceLine: LineReplacer | null;
}

function describeResult({ files, resultCount, isTruncated }: ProjectSearchResult): string {
  const results = formatCount(resultCount, 'result');
  return isTruncated
    ? `Stopped after ${results}. Narrow the search to see the rest.`
    : `${results} in ${formatCount(files.length, 'file')}`;
}

function FileHeading({ path }: { path: string }): ReactNode {
  const isReplaceVisible = useAppStore('projectSearch', (state) => state.isReplaceVisible);
  const isExcluded = useAppStore('projectSearch', (state) => state.excludedPaths.includes(path));
  const toggleExclusion = useAppStore('projectSearch', (state) => state.toggleExclusion);
  return (
    <View className="flex-row border-y border-border bg-surface pr-1">
      <View className="flex-1 flex-row items-center gap-2 px-3 py-2">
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
      {isReplaceVisible && (
        <Checkbox
          label={`Include ${path}`}
          value={!isExcluded}
          onToggle={() => toggleExclusion(path)}
        />
      )}
    </View>
  );
}

function LineRow({ path, lineResult, showsPath, replaceLine, onSelect }: LineRowProps): ReactNode {
  const isExcluded = useAppStore('projectSearch', (state) => state.excludedPaths.includes(path));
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
      {replaceLine !== null && !isExcluded ? (
        <ReplacementPreview lineResult={lineResult} changes={replaceLine(lineResult)} />
      ) : (
        <Text variant="mono" numberOfLines={1} className="flex-1">
          {before}
          <NativeText className="bg-search-match font-mono-semibold">{match}</NativeText>
          {after}
        </Text>
      )}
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
  const isFocused = useIsFocused();
  const replacement = useAppStore('projectSearch', (state) =>
    state.isReplaceVisible ? state.replacement : null,
  );
  const replaceLine = useMemo(
    () => (replacement === null ? null : createLineReplacer(result.query, replacement)),
    [result.query, replacement],
  );
  // In landscape, height is limited, so each row shows its path and there are no file headings.
  const showsPaths = width > height && replaceLine === null;
  const rows = useMemo(
    () =>
      result.files.flatMap<ResultRow>(({ path, lines }) => [
        ...(showsPaths ? [] : [{ path }]),
        ...lines.map((lineResult) => ({ path, lineResult })),
      ]),
    [result, showsPaths],
  );
  return (
    <SelectableList
      data={rows}
      keyExtractor={({ path, lineResult }) => `${path}:${lineResult?.line ?? ''}`}
      getItemType={({ lineResult }) => (lineResult === undefined ? 'heading' : 'line')}
      areKeysEnabled={isFocused}
      initialIndex={-1}
      resetKey={result.query}
      isItemSelectable={({ lineResult }) => lineResult !== undefined}
      onActivateItem={({ path, lineResult }) => lineResult && onSelect(path, lineResult)}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        isCompact && !result.isTruncated ? null : (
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
            showsPath={showsPaths}
            replaceLine={replaceLine}
            onSelect={onSelect}
          />
        )
      }
    />
  );
}
