import { type ReactNode, useCallback } from 'react';

import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import { describeError } from '@/lib/errors';

import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';

interface WorkspaceLoaderProps {
  projectId: string;
  children: (workspace: CargoWorkspace, reloadWorkspace: () => void) => ReactNode;
}

export function WorkspaceLoader({ projectId, children }: WorkspaceLoaderProps): ReactNode {
  const { loadWorkspace } = useApp().stores.runTargets.getState();
  const result = useAsyncValue(
    useCallback(() => loadWorkspace(projectId), [loadWorkspace, projectId]),
  );
  if (result.status === 'loading') return <LoadingState message="Reading Cargo.toml…" />;
  if (result.status === 'loaded') return children(result.value, result.reloadValue);
  return (
    <ErrorState
      title="Cannot read the project"
      message={describeError(result.error)}
      onRetry={result.reloadValue}
    />
  );
}
