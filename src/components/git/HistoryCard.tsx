import shareLine from '@iconify-icons/ri/share-line';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import type { Repository } from '@/api/git/Repository';
import { useCommands } from '@/hooks/commands/useCommands';
import { useLastCommitCommands } from '@/hooks/git/useLastCommitCommands';
import { useAppStore } from '@/hooks/useApp';
import { formatCount } from '@/lib/formatCount';

import { Button } from '../ui/Button';
import { CardButton } from './CardButton';
import { CommitRow } from './CommitRow';
import { GitCard } from './GitCard';

export function HistoryCard({ repository }: { repository: Repository }): ReactNode {
  const details = useAppStore('git', (state) => state.details);
  const showMoreCommits = useAppStore('git', (state) => state.showMoreCommits);
  const sharePatch = useAppStore('remote', (state) => state.sharePatch);
  const lastCommitCommands = useLastCommitCommands();
  useCommands(useIsFocused() ? lastCommitCommands : []);
  if (details === null) return <GitCard title="History" subtitle="Reading commits" />;
  if (details.commits.length === 0) return <GitCard title="History" subtitle="No commits yet" />;

  const hasUnpushedCommits = details.unpushedCommitCount > 0;
  return (
    <GitCard
      title="History"
      subtitle={
        hasUnpushedCommits
          ? formatCount(details.unpushedCommitCount, 'unpushed commit')
          : 'No unpushed commits'
      }
      action={
        hasUnpushedCommits && (
          <Button
            label="Share as patch"
            icon={shareLine}
            variant="ghost"
            size="medium"
            onPress={() => void sharePatch()}
          />
        )
      }
    >
      {details.commits.map((commit, index) => (
        <CommitRow
          key={commit.hash}
          repository={repository}
          commit={commit}
          commands={index === 0 ? lastCommitCommands : []}
        />
      ))}
      {details.hasMoreCommits && (
        <CardButton label="Show older commits" onPress={() => void showMoreCommits()} />
      )}
    </GitCard>
  );
}
