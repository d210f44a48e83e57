import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { usePackageRun, useProjectArtifacts } from '@/hooks/usePackaging';
import { isRunActive } from '@/lib/model/buildRun';
import { type PackageOptions, packageOptionsSchema } from '@/lib/model/packageOptions';
import type { Project } from '@/lib/model/project';

import { FormScreen } from '../layout/FormScreen';
import { Button, type ButtonProps } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FormTextField } from '../ui/TextField';
import { IconField } from './IconField';
import { KeyBackupDialog } from './KeyBackupDialog';
import { VARIANT_OPTIONS, VARIANTS } from './variants';

export const PACKAGE_FORM_TITLE = 'Build & Package';

interface PackageFormProps {
  project: Project;
  initialOptions: PackageOptions;
}

function showPackages(): void {
  Keyboard.dismiss();
  router.navigate('/packages');
}

export function PackageForm({ project, initialOptions }: PackageFormProps): ReactNode {
  const { saveOptions, startPackaging } = useApp().stores.packaging.getState();
  const artifactCount = useProjectArtifacts(project.id).length;
  const packageRun = usePackageRun(project.id);
  const [isBackupOpen, setIsBackupOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(packageOptionsSchema),
    defaultValues: initialOptions,
  });
  const { field: variantField } = useController({ control: form.control, name: 'variant' });

  // Leaving the screen without building keeps what was typed.
  useEffect(
    () => () => {
      const { data: options } = packageOptionsSchema.safeParse(form.getValues());
      if (options) void saveOptions(project.id, options);
    },
    [form, project.id, saveOptions],
  );

  const submitForm = form.handleSubmit(async (options) => {
    if ((await startPackaging(project, options)) !== null) showPackages();
  });

  const isBuilding = packageRun && isRunActive(packageRun.run);
  const buildButton: ButtonProps = {
    label: 'Build package',
    haptic: 'medium',
    isBusy: form.formState.isSubmitting,
    onPress: () => void submitForm(),
  };

  return (
    <FormScreen
      title={PACKAGE_FORM_TITLE}
      subtitle={`Make ${project.name} an app to install or share.`}
      submitButton={isBuilding ? { label: 'Show progress', onPress: showPackages } : buildButton}
      footer={
        !isBuilding &&
        artifactCount > 0 && (
          <Button label={`Packages (${artifactCount})`} variant="outline" onPress={showPackages} />
        )
      }
    >
      <FormTextField control={form.control} name="label" label="App label" autoCapitalize="words" />
      <FormTextField
        control={form.control}
        name="packageId"
        label="Package id"
        hint="Android treats packages with the same id as one app."
        placeholder="com.example.demo"
        isMonospace
      />
      <FormTextField
        control={form.control}
        name="version"
        label="Version"
        placeholder="1.0.0"
        isMonospace
      />
      <IconField projectId={project.id} />
      <Field label="Variant" hint={VARIANTS[variantField.value].description}>
        <SegmentedControl
          label="Variant"
          options={VARIANT_OPTIONS}
          value={variantField.value}
          onChange={variantField.onChange}
        />
      </Field>
      {variantField.value === 'release' && (
        <Notice tone="info" message="Without your release key, you cannot update this app.">
          <Button
            label="Back up"
            variant="ghost"
            size="medium"
            onPress={() => setIsBackupOpen(true)}
          />
        </Notice>
      )}
      {isBackupOpen && <KeyBackupDialog onClose={() => setIsBackupOpen(false)} />}
    </FormScreen>
  );
}
