import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { showTab } from '@/hooks/navigation';
import { useAppStore } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import { cloneUrlSchema } from '@/lib/git/cloneUrl';
import { createProjectNameSchema } from '@/lib/validation/projectName';
import { suggestProjectName } from '@/lib/validation/suggestProjectName';

import { FormScreen } from '../layout/FormScreen';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { FormTextField } from '../ui/TextField';

export function CloneScreen(): ReactNode {
  const cloneProject = useAppStore('imports', (state) => state.cloneProject);
  const projectNames = useAppStore('projects', (state) => state.projects).map(({ name }) => name);
  const form = useForm({
    resolver: zodResolver(
      z.object({ url: cloneUrlSchema, name: createProjectNameSchema(projectNames) }),
    ),
    defaultValues: { url: '', name: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const [hasTypedName, setHasTypedName] = useState(false);

  function suggestName(url: string): void {
    const source = cloneUrlSchema.safeParse(url).data;
    if (hasTypedName || source === undefined) return;
    const name = suggestProjectName(source.repositoryName, projectNames);
    form.setValue('name', name, { shouldValidate: true });
  }

  const submitForm = form.handleSubmit(async ({ url: source, name }) => {
    try {
      if ((await cloneProject(source, name)) !== null) showTab('/editor');
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    }
  });

  return (
    <FormScreen
      title="Clone"
      subtitle="Copy a public Git repository to your phone. None of its code runs until you trust it."
      footer={<Button label="Clone" isBusy={isSubmitting} onPress={() => void submitForm()} />}
    >
      <FormTextField
        control={form.control}
        name="url"
        label="Repository URL"
        hint="The address of the repository, or of one of its branches."
        placeholder="https://github.com/…"
        inputMode="url"
        isMonospace
        autoFocus
        onChangeText={suggestName}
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
        <Notice tone="error" title="Cannot clone" message={errors.root.message} />
      )}
    </FormScreen>
  );
}
