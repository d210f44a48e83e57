import arrowLeftSLine from '@iconify-icons/ri/arrow-left-s-line';
import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BookPage } from '@/api/learn/readBooks';
import { useCommands } from '@/hooks/commands/useCommands';
import { type ContentsEntry, formatEntryTitle } from '@/lib/learn/books';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** Next is first, so that it directly follows the page's text. */
const DIRECTIONS = [
  { name: 'Next', step: 1, icon: arrowRightSLine, tone: 'accent', className: 'flex-row' },
  {
    name: 'Previous',
    step: -1,
    icon: arrowLeftSLine,
    tone: 'foreground',
    className: 'flex-row-reverse',
  },
] as const;

type PageTurn = (typeof DIRECTIONS)[number] & { title: string; turnPage: () => void };

/** Returns the actions that open the next and previous pages, and registers them as commands. */
export function usePageTurns(
  { contents, entry }: BookPage,
  onTurnPage: (entry: ContentsEntry) => void,
): PageTurn[] {
  const isFocused = useIsFocused();
  const pageTurns = DIRECTIONS.flatMap((direction) => {
    const neighbor = contents[contents.indexOf(entry) + direction.step];
    if (neighbor === undefined) return [];
    return {
      ...direction,
      title: formatEntryTitle(neighbor),
      turnPage: () => onTurnPage(neighbor),
    };
  });
  useCommands(
    (isFocused ? pageTurns : []).map(({ name, icon, turnPage }) => ({
      id: `show${name}Page`,
      label: `${name} page`,
      icon,
      runCommand: turnPage,
    })),
  );
  return pageTurns;
}

export function PageTurnButtons({ pageTurns }: { pageTurns: readonly PageTurn[] }): ReactNode {
  return (
    <View className="gap-2 pt-2">
      {pageTurns.map(({ name, icon, tone, className, title, turnPage }) => (
        <Card key={name}>
          <Pressable
            role="button"
            aria-label={`${name}: ${title}`}
            className={clsx('items-center gap-2 p-3 active:bg-muted', className)}
            onPress={turnPage}
          >
            <View className="flex-1">
              <Text variant="caption" tone="mutedForeground">
                {name}
              </Text>
              <Text variant="header" tone={tone}>
                {title}
              </Text>
            </View>
            <Icon icon={icon} tone={tone} />
          </Pressable>
        </Card>
      ))}
    </View>
  );
}
