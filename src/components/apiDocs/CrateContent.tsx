import shieldLine from '@iconify-icons/ri/shield-line';
import { type ReactNode, useEffect } from 'react';

import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeError } from '@/lib/errors';

import { NoProjectState } from '../layout/NoProjectState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';

interface CrateContentProps<Value> {
  /** Must be memoized. It is called again whenever the project has changed. */
  loadValue: () => Promise<Value>;
  children: (value: Value) => ReactNode;
}

function TrustedContent<Value>({ loadValue, children }: CrateContentProps<Value>): ReactNode {
  const { onProjectChange } = useApp().stores.apiDocs.getState();
  const progressMessage = useAppStore('apiDocs', (state) => state.progressMessage);
  const result = useAsyncValue(loadValue);
  const { reloadValue } = result;
  useEffect(() => onProjectChange(reloadValue), [onProjectChange, reloadValue]);

  if (result.status === 'loaded') return children(result.value);
  if (result.status === 'loading') {
    return <LoadingState message={progressMessage ?? 'Reading the documentation…'} />;
  }
  const message = describeError(result.error);
  return (
    <ErrorState title="Cannot make the documentation" message={message} onRetry={reloadValue} />
  );
}

/** Loads content by running cargo in the open project, so it requires the project to be trusted. */
export function CrateContent<Value>(props: CrateContentProps<Value>): ReactNode {
  const { requestTrust } = useApp().stores.projects.getState();
  const project = useActiveProject();
  if (!project) return <NoProjectState message="Open a project to read about its crates." />;
  if (project.isTrusted) return <TrustedContent key={project.rootPath} {...props} />;
  return (
    <EmptyState
      icon={shieldLine}
      title="Project not trusted"
      message="Making documentation runs the build scripts and macros of the project."
    >
      <Button label="Trust project" onPress={() => void requestTrust(project.id)} />
    </EmptyState>
  );
}
