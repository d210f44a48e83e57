import type { ReactNode } from 'react';
import { z } from 'zod';

import { useAppStore } from '@/hooks/useApp';
import type { StorageDocument } from '@/services/DocumentService';

import { AddProjectForm } from './AddProjectForm';
import { ImportSourceField } from './ImportSourceField';

const sourceSchema = z.custom<StorageDocument>(
  (source) => source !== undefined,
  'Choose a folder or an archive.',
);

export function ImportScreen(): ReactNode {
  const importProject = useAppStore('imports', (state) => state.importProject);
  return (
    <AddProjectForm
      title="Import"
      subtitle="Copy a project from your phone's storage."
      SourceField={ImportSourceField}
      sourceSchema={sourceSchema}
      getSourceName={({ name }) => name}
      addProject={importProject}
    />
  );
}
