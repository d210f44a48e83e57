import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChangeKind, FileChange, LineCounts } from '@/lib/git/status';
import { getBaseName, getParentDirectory } from '@/lib/paths';

import { Icon } from '../ui/Icon';
import { PathCaption } from '../ui/PathCaption';
import { Pressable } from '../ui/Pressable';
import { Text, type Tone } from '../ui/Text';

const STATUS_LETTERS: Record<ChangeKind, { letter: string; tone: Tone }> = {
  modified: { letter: 'M', tone: 'warning' },
  added: { letter: 'A', tone: 'success' },
  untracked: { letter: 'A', tone: 'success' },
  deleted: { letter: 'D', tone: 'error' },
  conflicted: { letter: 'U', tone: 'error' },
};

interface ChangeRowProps {
  change: FileChange;
  lineCounts: LineCounts | undefined;
  checkbox: ReactNode;
  onPress: () => void;
}

export function ChangeRow({ change, lineCounts, checkbox, onPress }: ChangeRowProps): ReactNode {
  const { letter, tone } = STATUS_LETTERS[change.kind];
  const directory = getParentDirectory(change.path);
  const { addedCount = 0, removedCount = 0 } = lineCounts ?? {};
  return (
    <View className="flex-row border-t border-border">
      {checkbox}
      <Pressable
        role="button"
        aria-label={`${change.path}, ${change.kind}`}
        accessibilityHint="Shows the changed lines"
        className={clsx(
          'min-h-11 flex-1 flex-row items-center gap-2 pr-3 active:bg-muted',
          !checkbox && 'pl-3',
        )}
        onPress={onPress}
      >
        <Text variant="mono" tone={tone} className="font-mono-semibold">
          {letter}
        </Text>
        <View className="flex-1 py-1.5 pl-1">
          <Text variant="mono" numberOfLines={1}>
            {getBaseName(change.path)}
          </Text>
          {directory !== '.' && <PathCaption>{directory}</PathCaption>}
        </View>
        {change.kind === 'conflicted' && <Icon icon={arrowRightSLine} />}
        {addedCount > 0 && (
          <Text variant="mono" tone="success">
            +{addedCount}
          </Text>
        )}
        {removedCount > 0 && (
          <Text variant="mono" tone="error">
            −{removedCount}
          </Text>
        )}
      </Pressable>
    </View>
  );
}
