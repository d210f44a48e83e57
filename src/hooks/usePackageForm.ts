import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, union } from 'es-toolkit';
import { useCallback, useEffect, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { AppState } from 'react-native';

import {
  IDENTITY_FIELDS,
  type PackageFormField,
  packageFormSchema,
  type PackageFormValues,
} from '@/lib/model/packageOptions';
import type { Project } from '@/lib/model/project';

import { useApp } from './useApp';

interface PackageFormState {
  form: UseFormReturn<PackageFormValues>;
  submitForm: () => Promise<void>;
}

/** The Build & Package form. It saves its edits before a build, and when it leaves the screen. */
export function usePackageForm(
  project: Project,
  initialValues: PackageFormValues,
  onBuildStart: () => void,
): PackageFormState {
  const { feedback, packaging } = useApp().stores;
  const form = useForm({ resolver: zodResolver(packageFormSchema), defaultValues: initialValues });
  const savedValues = useRef(initialValues);

  const saveForm = useCallback(
    async (requiredFields: readonly PackageFormField[] = []): Promise<boolean> => {
      const values = form.getValues();
      const editedFields = packageFormSchema
        .keyof()
        .options.filter((field) => !isEqual(values[field], savedValues.current[field]));
      const fields = union(editedFields, requiredFields);
      try {
        if (fields.length > 0) await packaging.getState().saveFormValues(project, values, fields);
        savedValues.current = values;
        return true;
      } catch (error) {
        feedback.getState().reportError('Cannot save the package details', error);
        return false;
      }
    },
    [feedback, form, packaging, project],
  );

  useEffect(() => {
    // Android can end the app in the background without notice, even behind the icon picker.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void saveForm();
    });
    return () => {
      subscription.remove();
      void saveForm();
    };
  }, [saveForm]);

  async function startBuild({ variant }: PackageFormValues): Promise<void> {
    // The defaults follow the project's name, which an import or a rename can change.
    if (!(await saveForm(IDENTITY_FIELDS))) return;
    if ((await packaging.getState().startPackaging(project, variant)) !== null) onBuildStart();
  }

  return { form, submitForm: () => form.handleSubmit(startBuild)() };
}
