import refreshLine from '@iconify-icons/ri/refresh-line';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import type { Repository } from '@/api/git/Repository';
import { useApp, useAppStore } from '@/hooks/useApp';
import type { GitStatus } from '@/lib/git/status';
import { selectOperation } from '@/stores/git/GitState';

import { ProjectNotices } from '../transfer/ProjectNotices';
import { FormScrollView } from '../ui/FormScrollView';
import { IconButton } from '../ui/IconButton';
import { LoadingState } from '../ui/LoadingState';
import { BranchChip } from './BranchChip';
import { ChangesCard } from './ChangesCard';
import { CommitCard } from './CommitCard';
import { HistoryCard } from './HistoryCard';
import { MergeCard } from './MergeCard';
import { MergeChangeCards } from './MergeChangeCards';
import { MergeIdentityDialog } from './MergeIdentityDialog';
import { RemoteCard } from './RemoteCard';
import { StashesCard } from './StashesCard';
import { UnsavedFilesNotice } from './UnsavedFilesNotice';

interface RepositoryViewProps {
  projectId: string;
  repository: Repository;
  status: GitStatus;
}

export function RepositoryView({ projectId, repository, status }: RepositoryViewProps): ReactNode {
  const { refreshDetails, refreshStatus } = useApp().stores.git.getState();
  const operation = useAppStore('git', selectOperation);
  const areDraftsLoaded = useAppStore('commitDrafts', (state) => state.isLoaded);

  useEffect(() => void refreshDetails(), [refreshDetails, status]);
  if (!areDraftsLoaded) return <LoadingState message="Reading the repository" />;

  return (
    <FormScrollView className="w-full max-w-2xl gap-3 self-center p-3">
      <View className="flex-row items-center justify-between gap-3">
        <BranchChip repository={repository} branchName={status.branchName} />
        <IconButton icon={refreshLine} label="Refresh" onPress={() => void refreshStatus()} />
      </View>
      <ProjectNotices variant="card" />
      <UnsavedFilesNotice projectId={projectId} />
      {operation ? (
        <>
          <MergeCard operation={operation} />
          <MergeChangeCards
            projectId={projectId}
            repository={repository}
            kind={operation.kind}
            changes={status.changes}
          />
        </>
      ) : (
        <>
          <RemoteCard />
          <ChangesCard projectId={projectId} changes={status.changes} />
          <CommitCard projectId={projectId} status={status} />
          <StashesCard />
        </>
      )}
      <HistoryCard repository={repository} />
      <MergeIdentityDialog projectId={projectId} />
    </FormScrollView>
  );
}
