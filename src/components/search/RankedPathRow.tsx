import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import type { RankedPath } from '@/lib/search/pathRanker';

import { FileIcon } from '../files/FileIcon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** Returns `path.slice(from, to)` with its matched characters in the accent color. */
function highlightSlice(
  { path, matchedIndexes }: RankedPath,
  from: number,
  to: number,
): ReactNode[] {
  const nodes: ReactNode[] = [];
  let offset = from;
  for (const index of matchedIndexes.filter((candidate) => candidate >= from && candidate < to)) {
    nodes.push(
      path.slice(offset, index),
      <NativeText key={index} className="font-sans-semibold text-accent">
        {path[index]}
      </NativeText>,
    );
    offset = index + 1;
  }
  return [...nodes, path.slice(offset, to)];
}

interface RankedPathRowProps {
  rankedPath: RankedPath;
  onPress: () => void;
}

export function RankedPathRow({ rankedPath, onPress }: RankedPathRowProps): ReactNode {
  const { path } = rankedPath;
  const separatorIndex = path.lastIndexOf('/');
  return (
    <Pressable
      role="button"
      aria-label={path}
      className="min-h-14 flex-row items-center gap-3 border-b border-border px-4 py-1.5 active:bg-muted"
      onPress={onPress}
    >
      <FileIcon path={path} />
      <View className="flex-1">
        <Text numberOfLines={1}>{highlightSlice(rankedPath, separatorIndex + 1, path.length)}</Text>
        {separatorIndex !== -1 && (
          <Text variant="caption" tone="mutedForeground" numberOfLines={1} ellipsizeMode="head">
            {highlightSlice(rankedPath, 0, separatorIndex)}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
