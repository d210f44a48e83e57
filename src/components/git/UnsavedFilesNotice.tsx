import type { ReactNode } from 'react';

import { useApp, useAppStore } from '@/hooks/useApp';
import { formatCount } from '@/lib/formatCount';
import { selectProjectFiles } from '@/stores/openFiles/selectors';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function UnsavedFilesNotice({ projectId }: { projectId: string }): ReactNode {
  const { openFiles, feedback } = useApp().stores;
  const dirtyFileCount = useAppStore(
    'openFiles',
    (state) => selectProjectFiles(state, projectId).filter((file) => file.isDirty).length,
  );
  if (dirtyFileCount === 0) return null;

  function saveFiles(): void {
    openFiles
      .getState()
      .saveProjectFiles(projectId)
      .catch((error: unknown) =>
        feedback.getState().reportError('Not every file was saved', error),
      );
  }

  return (
    <Notice
      tone="info"
      message={`Unsaved edits in ${formatCount(dirtyFileCount, 'file')} are not counted below.`}
    >
      <Button label="Save all" variant="ghost" size="medium" onPress={saveFiles} />
    </Notice>
  );
}
