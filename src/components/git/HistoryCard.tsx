import shareLine from '@iconify-icons/ri/share-line';
import type { ReactNode } from 'react';

import type { Repository } from '@/api/git/Repository';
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
      {details.commits.map((commit) => (
        <CommitRow key={commit.hash} repository={repository} commit={commit} />
      ))}
      {details.hasMoreCommits && (
        <CardButton label="Show older commits" onPress={() => void showMoreCommits()} />
      )}
    </GitCard>
  );
}
