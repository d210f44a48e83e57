import arrowDownLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowUpLine from '@iconify-icons/ri/arrow-up-s-line';
import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Repository } from '@/api/git/Repository';
import type { Command } from '@/lib/commands/Command';
import type { Commit } from '@/lib/git/log';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { CommitDetails } from './CommitDetails';

interface CommitRowProps {
  repository: Repository;
  commit: Commit;
  /** Shown as buttons under the commit's files. */
  commands: readonly Command[];
}

export function CommitRow({ repository, commit, commands }: CommitRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const age = formatDistanceToNow(commit.authoredAtMs, { addSuffix: true });
  const lineCount = isExpanded ? undefined : 1;
  return (
    <View className="border-t border-border">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className="flex-row items-center gap-2 p-3 active:bg-muted"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View className="flex-1">
          <Text numberOfLines={lineCount}>{commit.subject}</Text>
          <Text variant="caption" tone="mutedForeground" numberOfLines={lineCount}>
            {commit.shortHash} · {age} · {commit.authorName}
          </Text>
        </View>
        <Icon icon={isExpanded ? arrowUpLine : arrowDownLine} />
      </Pressable>
      {isExpanded && <CommitDetails repository={repository} commit={commit} commands={commands} />}
    </View>
  );
}
