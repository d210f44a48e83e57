import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';
import { cloneUrlSchema } from '@/lib/git/cloneUrl';

import { TextField } from '../ui/TextField';
import { AddProjectForm, type SourceFieldProps } from './AddProjectForm';

const sourceSchema = cloneUrlSchema.prefault('');

function UrlField({ value = '', error, onChange, onSubmit }: SourceFieldProps<string>): ReactNode {
  return (
    <TextField
      label="Repository URL"
      hint="The address of the repository, or of one of its branches."
      placeholder="https://github.com/…"
      inputMode="url"
      returnKeyType="go"
      isMonospace
      autoFocus
      value={value}
      error={error}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}

export function CloneScreen(): ReactNode {
  const cloneProject = useAppStore('imports', (state) => state.cloneProject);
  return (
    <AddProjectForm
      title="Clone"
      subtitle="Copy a public Git repository to your phone."
      SourceField={UrlField}
      sourceSchema={sourceSchema}
      getSourceName={({ repositoryName }) => repositoryName}
      addProject={cloneProject}
    />
  );
}
