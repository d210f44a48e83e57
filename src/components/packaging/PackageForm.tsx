import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { usePackageForm } from '@/hooks/usePackageForm';
import { usePackageRun, useProjectArtifacts } from '@/hooks/usePackaging';
import { isRunActive } from '@/lib/model/buildRun';
import type { PackageFormValues } from '@/lib/model/packageOptions';
import type { Project } from '@/lib/model/project';

import { FormScreen } from '../layout/FormScreen';
import { Button, type ButtonProps } from '../ui/Button';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FormTextField } from '../ui/TextField';
import { IconField } from './IconField';
import { KeyBackupDialog } from './KeyBackupDialog';
import { MorePackageOptions } from './MorePackageOptions';
import { VARIANT_OPTIONS, VARIANTS } from './variants';

export const PACKAGE_FORM_TITLE = 'Build & Package';

interface PackageFormProps {
  project: Project;
  initialValues: PackageFormValues;
}

function showPackages(): void {
  Keyboard.dismiss();
  router.navigate('/packages');
}

export function PackageForm({ project, initialValues }: PackageFormProps): ReactNode {
  const artifactCount = useProjectArtifacts(project.id).length;
  const packageRun = usePackageRun(project.id);
  const [isBackupOpen, setIsBackupOpen] = useState(false);
  const { form, submitForm } = usePackageForm(project, initialValues, showPackages);
  const { field: variantField } = useController({ control: form.control, name: 'variant' });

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
      <IconField project={project} />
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
      <MorePackageOptions project={project} control={form.control} />
      {isBackupOpen && <KeyBackupDialog onClose={() => setIsBackupOpen(false)} />}
    </FormScreen>
  );
}
