import { type ReactNode, useCallback, useState } from 'react';

import { useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';

import { StackScreen } from '../layout/StackScreen';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { GuiProjectGuard } from './GuiProjectGuard';
import { PACKAGE_FORM_TITLE, PackageForm } from './PackageForm';

function PackageFormLoader({ initialProject }: { initialProject: Project }): ReactNode {
  const readFormValues = useAppStore('packaging', (state) => state.readFormValues);
  // A build updates the project's record, which must not reload the form.
  const [project] = useState(initialProject);
  const values = useAsyncValue(
    useCallback(() => readFormValues(project), [readFormValues, project]),
  );

  if (values.status === 'loaded')
    return <PackageForm project={project} initialValues={values.value} />;
  return (
    <StackScreen title={PACKAGE_FORM_TITLE}>
      {values.status === 'loading' ? (
        <LoadingState message="Loading the package details…" />
      ) : (
        <ErrorState
          title="Cannot load the package details"
          message={describeError(values.error)}
          onRetry={values.reloadValue}
        />
      )}
    </StackScreen>
  );
}

export function PackageFormScreen(): ReactNode {
  return (
    <GuiProjectGuard title={PACKAGE_FORM_TITLE}>
      {(project) => <PackageFormLoader key={project.rootPath} initialProject={project} />}
    </GuiProjectGuard>
  );
}
