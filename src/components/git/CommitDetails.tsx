import shareLine from '@iconify-icons/ri/share-line';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { readCommitFiles } from '@/api/git/history';
import type { Repository } from '@/api/git/Repository';
import { useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { Command } from '@/lib/commands/Command';
import { describeError } from '@/lib/errors';
import type { Commit } from '@/lib/git/log';

import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Text } from '../ui/Text';
import { CardButton } from './CardButton';
import { ChangeList } from './ChangeList';

interface CommitDetailsProps {
  repository: Repository;
  commit: Commit;
  /** Shown as buttons under the commit's files. */
  commands: readonly Command[];
}

export function CommitDetails({ repository, commit, commands }: CommitDetailsProps): ReactNode {
  const sharePatch = useAppStore('remote', (state) => state.sharePatch);
  const files = useAsyncValue(
    useCallback(() => readCommitFiles(repository, commit.hash), [repository, commit.hash]),
  );
  return (
    <>
      {commit.body !== '' && (
        <Text selectable variant="caption" className="px-3 pb-3">
          {commit.body}
        </Text>
      )}
      <View className="bg-background">
        {files.status === 'loading' && <LoadingState message="Reading the commit" />}
        {files.status === 'failed' && (
          <ErrorState
            title="Cannot read the commit"
            message={describeError(files.error)}
            onRetry={files.reloadValue}
          />
        )}
        {files.status === 'loaded' && <ChangeList {...files.value} commitHash={commit.hash} />}
        {commands.map(({ id, label, icon, runCommand }) => (
          <CardButton key={id} label={label} icon={icon} onPress={runCommand} />
        ))}
        {!commit.isMerge && (
          <CardButton
            label="Share this commit"
            icon={shareLine}
            onPress={() => void sharePatch(commit)}
          />
        )}
      </View>
    </>
  );
}
