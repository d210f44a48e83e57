import { zodResolver } from '@hookform/resolvers/zod';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { showTab } from '@/hooks/navigation';
import { useAppStore } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';
import { createProjectNameSchema } from '@/lib/validation/projectName';
import { suggestProjectName } from '@/lib/validation/suggestProjectName';

import { FormScreen } from '../layout/FormScreen';
import { Notice } from '../ui/Notice';
import { FormTextField } from '../ui/TextField';

export interface SourceFieldProps<Value> {
  /** Undefined until the user enters or picks something. */
  value: Value | undefined;
  error: string | undefined;
  onChange: (value: Value) => void;
  onSubmit: () => void;
}

interface AddProjectFormProps<Value, Source> {
  title: 'Clone' | 'Import';
  subtitle: string;
  SourceField: ComponentType<SourceFieldProps<Value>>;
  sourceSchema: z.ZodType<Source, Value | undefined>;
  getSourceName: (source: Source) => string;
  /** Resolves to null when the user cancels. */
  addProject: (source: Source, name: string) => Promise<Project | null>;
}

/** Asks where a project comes from and what to name it, then opens it in the editor. */
export function AddProjectForm<Value, Source>({
  title,
  subtitle,
  SourceField,
  sourceSchema,
  getSourceName,
  addProject,
}: AddProjectFormProps<Value, Source>): ReactNode {
  const projectNames = useAppStore('projects', (state) => state.projects).map(({ name }) => name);
  const [sourceValue, setSourceValue] = useState<Value>();
  const [hasTypedName, setHasTypedName] = useState(false);
  const parsedSource = sourceSchema.safeParse(sourceValue);
  const form = useForm({
    resolver: zodResolver(z.object({ name: createProjectNameSchema(projectNames) })),
    defaultValues: { name: '' },
    shouldFocusError: parsedSource.success,
  });
  const { errors, isSubmitted, isSubmitting } = form.formState;

  function changeSource(value: Value): void {
    setSourceValue(value);
    form.clearErrors('root');
    const source = sourceSchema.safeParse(value).data;
    if (hasTypedName || source === undefined) return;
    const name = suggestProjectName(getSourceName(source), projectNames);
    form.setValue('name', name, { shouldValidate: true });
  }

  const submitForm = form.handleSubmit(async ({ name }) => {
    if (!parsedSource.success) return;
    // On a small screen the keyboard would cover the error message.
    Keyboard.dismiss();
    try {
      if ((await addProject(parsedSource.data, name)) !== null) showTab('/editor');
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    }
  });

  return (
    <FormScreen
      title={title}
      subtitle={`${subtitle} None of its code runs until you trust it.`}
      submitButton={{ label: title, isBusy: isSubmitting, onPress: () => void submitForm() }}
    >
      <SourceField
        value={sourceValue}
        error={isSubmitted ? parsedSource.error?.issues[0]?.message : undefined}
        onChange={changeSource}
        onSubmit={() => void submitForm()}
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Project name"
        hint="Lowercase letters, digits, - and _."
        isMonospace
        onChangeText={(name) => setHasTypedName(name !== '')}
        onSubmitEditing={() => void submitForm()}
      />
      {errors.root?.message !== undefined && (
        <Notice
          tone="error"
          title={`Cannot ${title.toLowerCase()}`}
          message={errors.root.message}
        />
      )}
    </FormScreen>
  );
}
