import folderOpenLine from '@iconify-icons/ri/folder-open-line';
import type { ReactNode } from 'react';

import { showTab } from '@/hooks/navigation';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoProjectState({ message }: { message: string }): ReactNode {
  return (
    <EmptyState icon={folderOpenLine} title="No project open" message={message}>
      <Button label="Go to Projects" onPress={() => showTab('/')} />
    </EmptyState>
  );
}
