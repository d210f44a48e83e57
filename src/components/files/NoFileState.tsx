import fileCodeLine from '@iconify-icons/ri/file-code-line';
import type { ReactNode } from 'react';

import { useApp, useAppStore } from '@/hooks/useApp';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';

export function NoFileState(): ReactNode {
  const { openDrawer } = useApp().stores.fileTree.getState();
  const { runCommand } = useApp().stores.commands.getState();
  const isRestoring = useAppStore('openFiles', (state) => state.isRestoring);

  if (isRestoring) return <LoadingState message="Opening files…" />;
  return (
    <EmptyState icon={fileCodeLine} title="No file open" message="Choose a file to start editing.">
      <Button label="Browse files" onPress={openDrawer} />
      <Button label="Go to file" variant="outline" onPress={() => runCommand('goToFile')} />
      <Button label="Run" variant="outline" onPress={() => runCommand('run')} />
    </EmptyState>
  );
}
