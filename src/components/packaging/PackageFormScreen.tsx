import { type ReactNode, useCallback } from 'react';

import { useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';

import { StackScreen } from '../layout/StackScreen';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { GuiProjectGuard } from './GuiProjectGuard';
import { PACKAGE_FORM_TITLE, PackageForm } from './PackageForm';

function PackageFormLoader({ project }: { project: Project }): ReactNode {
  const { id, name } = project;
  const readOptions = useAppStore('packaging', (state) => state.readOptions);
  const options = useAsyncValue(
    useCallback(() => readOptions({ id, name }), [readOptions, id, name]),
  );

  if (options.status === 'loaded')
    return <PackageForm project={project} initialOptions={options.value} />;
  return (
    <StackScreen title={PACKAGE_FORM_TITLE}>
      {options.status === 'loading' ? (
        <LoadingState message="Loading the package details…" />
      ) : (
        <ErrorState
          title="Cannot load the package details"
          message={describeError(options.error)}
          onRetry={options.reloadValue}
        />
      )}
    </StackScreen>
  );
}

export function PackageFormScreen(): ReactNode {
  return (
    <GuiProjectGuard title={PACKAGE_FORM_TITLE}>
      {(project) => <PackageFormLoader project={project} />}
    </GuiProjectGuard>
  );
}
