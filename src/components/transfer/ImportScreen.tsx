import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { showTab } from '@/hooks/navigation';
import { useAppStore } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import { createProjectNameSchema } from '@/lib/validation/projectName';
import { suggestProjectName } from '@/lib/validation/suggestProjectName';
import type { StorageDocument } from '@/services/DocumentService';

import { FormScreen } from '../layout/FormScreen';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { FormTextField } from '../ui/TextField';
import { ImportSourceField } from './ImportSourceField';

const sourceSchema = z
  .custom<StorageDocument | null>()
  .refine((source) => source !== null, 'Choose a folder or an archive.');

export function ImportScreen(): ReactNode {
  const importProject = useAppStore('imports', (state) => state.importProject);
  const projectNames = useAppStore('projects', (state) => state.projects).map(({ name }) => name);
  const form = useForm({
    resolver: zodResolver(
      z.object({ source: sourceSchema, name: createProjectNameSchema(projectNames) }),
    ),
    defaultValues: { source: null, name: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const { field: sourceField } = useController({ control: form.control, name: 'source' });
  const [hasTypedName, setHasTypedName] = useState(false);

  function changeSource(source: StorageDocument): void {
    sourceField.onChange(source);
    form.clearErrors('root');
    if (hasTypedName) return;
    form.setValue('name', suggestProjectName(source.name, projectNames), { shouldValidate: true });
  }

  const submitForm = form.handleSubmit(async ({ source, name }) => {
    try {
      if ((await importProject(source, name)) !== null) showTab('/editor');
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    }
  });

  return (
    <FormScreen
      title="Import"
      subtitle="Copy a project from your phone's storage. None of its code runs until you trust it."
      footer={<Button label="Import" isBusy={isSubmitting} onPress={() => void submitForm()} />}
    >
      <ImportSourceField
        source={sourceField.value}
        error={errors.source?.message}
        onChange={changeSource}
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Project name"
        hint="Lowercase letters, digits, - and _."
        isMonospace
        onChangeText={(name) => setHasTypedName(name !== '')}
      />
      {errors.root?.message !== undefined && (
        <Notice tone="error" title="Cannot import" message={errors.root.message} />
      )}
    </FormScreen>
  );
}
