import listOrdered from '@iconify-icons/ri/list-ordered';
import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { useProjectDirectory } from '@/hooks/files/useProjectDirectory';
import { useApp } from '@/hooks/useApp';
import { describeShortcut } from '@/lib/commands/shortcuts';
import type { PaletteItem, PaletteRow } from '@/lib/palette/paletteRows';
import { getRelativePath } from '@/lib/paths';

import { FileIcon } from '../files/FileIcon';
import { SymbolIcon } from '../language/SymbolLabel';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface RowContent {
  label: string;
  icon: ReactNode;
  title: ReactNode;
  subtitle?: ReactNode;
}

/** Returns `text.slice(from, to)` with its matched characters in the accent color. */
function highlightMatches(
  text: string,
  matchedIndexes: readonly number[],
  from = 0,
  to = text.length,
): ReactNode[] {
  const nodes: ReactNode[] = [];
  let offset = from;
  for (const index of matchedIndexes.filter((candidate) => candidate >= from && candidate < to)) {
    nodes.push(
      text.slice(offset, index),
      <NativeText key={index} className="font-sans-semibold text-accent">
        {text[index]}
      </NativeText>,
    );
    offset = index + 1;
  }
  return [...nodes, text.slice(offset, to)];
}

function getRowContent(item: PaletteItem, projectDirectory: string): RowContent {
  switch (item.type) {
    case 'file': {
      const { path, matchedIndexes } = item;
      const nameIndex = path.lastIndexOf('/') + 1;
      return {
        label: path,
        icon: <FileIcon path={path} />,
        title: highlightMatches(path, matchedIndexes, nameIndex),
        subtitle: nameIndex > 0 && highlightMatches(path, matchedIndexes, 0, nameIndex - 1),
      };
    }
    case 'command': {
      const { label, icon } = item.command;
      const title = highlightMatches(label, item.matchedIndexes);
      return { label, icon: <Icon icon={icon} size={18} />, title };
    }
    case 'symbol': {
      const { name, kind, containerName, location } = item.symbol;
      const source = `${getRelativePath(projectDirectory, location.path)}:${location.line + 1}`;
      return {
        label: `${name}, ${kind}, ${source}`,
        icon: <SymbolIcon kind={kind} />,
        title: highlightMatches(name, item.matchedIndexes),
        subtitle: containerName ? `${containerName} · ${source}` : source,
      };
    }
    case 'line': {
      const { line, column } = item.position;
      const label = `Go to line ${line + 1}${column > 0 ? `, column ${column + 1}` : ''}`;
      return { label, icon: <Icon icon={listOrdered} size={18} />, title: label };
    }
  }
}

interface PaletteRowViewProps {
  row: PaletteRow;
  onPress: () => void;
}

export function PaletteRowView({ row, onPress }: PaletteRowViewProps): ReactNode {
  const { hardwareKeyboard } = useApp();
  const projectDirectory = useProjectDirectory() ?? '/';
  if (row.type === 'heading') {
    return (
      <Text role="heading" variant="overline" tone="mutedForeground" className="px-4 pt-3 pb-1">
        {row.title}
      </Text>
    );
  }
  const { label, icon, title, subtitle } = getRowContent(row, projectDirectory);
  const shortcut = row.type === 'command' ? row.command.shortcuts?.[0] : undefined;
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="min-h-11 flex-row items-center gap-3 px-4 py-1 active:bg-muted"
      onPress={onPress}
    >
      <View className="w-5 items-center">{icon}</View>
      <View className="flex-1">
        <Text numberOfLines={1}>{title}</Text>
        {subtitle && (
          <Text variant="caption" tone="mutedForeground" numberOfLines={1} ellipsizeMode="head">
            {subtitle}
          </Text>
        )}
      </View>
      {shortcut !== undefined && hardwareKeyboard.isConnected() && (
        <Text variant="mono" tone="mutedForeground" className="text-xs">
          {describeShortcut(shortcut)}
        </Text>
      )}
    </Pressable>
  );
}
