import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { applyTemplate } from '@/api/packaging/applyTemplate';
import { showTab } from '@/hooks/navigation';
import { useApp, useAppStore } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import type { TemplateName } from '@/lib/gui/templates';
import { type ProjectKind, projectSchema } from '@/lib/model/project';
import { createProjectNameSchema } from '@/lib/validation/projectName';

import { FormScreen } from '../layout/FormScreen';
import { TemplatePicker } from '../packaging/TemplatePicker';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FormTextField } from '../ui/TextField';
import { PROJECT_KINDS } from './projectKinds';

const KIND_OPTIONS = projectSchema.shape.kind.options.map((kind) => ({
  value: kind,
  label: PROJECT_KINDS[kind].label,
}));

export function NewProjectScreen(): ReactNode {
  const { system, stores } = useApp();
  const { reportError, showToast } = stores.feedback.getState();
  const navigation = useNavigation();
  const projects = useAppStore('projects', (state) => state.projects);
  const [kind, setKind] = useState<ProjectKind>('bin');
  const [templateName, setTemplateName] = useState<TemplateName>('egui');
  const nameSchema = createProjectNameSchema(projects.map((project) => project.name));
  const form = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: '' },
  });
  const { errors, isSubmitting } = form.formState;

  function selectKind(nextKind: ProjectKind): void {
    // The keyboard would cover the templates, which appear below this field.
    if (nextKind === 'gui') Keyboard.dismiss();
    setKind(nextKind);
  }

  const submitForm = form.handleSubmit(async ({ name }) => {
    try {
      await stores.projects.getState().createProject({
        name,
        packageKind: kind === 'bin' ? 'bin' : 'lib',
        applyTemplate:
          kind === 'gui'
            ? (directory) => applyTemplate(system.fileSystem, templateName, directory)
            : undefined,
        shouldOpen: () => navigation.isFocused(),
      });
      if (navigation.isFocused()) showTab('/editor');
      else showToast(`Created “${name}”`);
    } catch (error) {
      if (!navigation.isFocused()) {
        reportError(`Cannot create ${name}`, error);
        return;
      }
      // On a small screen the keyboard would cover the error message.
      Keyboard.dismiss();
      form.setError('root', { message: describeError(error) });
    }
  });

  return (
    <FormScreen
      title="New Project"
      subtitle="Cargo sets up the files and a Git repository."
      submitButton={{ label: 'Create', isBusy: isSubmitting, onPress: () => void submitForm() }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Project name"
        hint="Lowercase letters, digits, - and _."
        placeholder="hello"
        isMonospace
        autoFocus
      />
      <Field label="Kind" hint={PROJECT_KINDS[kind].description}>
        <SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={selectKind} />
      </Field>
      {kind === 'gui' && <TemplatePicker value={templateName} onChange={setTemplateName} />}
      {errors.root?.message !== undefined && (
        <Notice tone="error" title="Cannot create the project" message={errors.root.message} />
      )}
    </FormScreen>
  );
}
