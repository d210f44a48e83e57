import { zodResolver } from '@hookform/resolvers/zod';
import playFill from '@iconify-icons/ri/play-fill';
import { xor } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useApp, useAppStore } from '@/hooks/useApp';
import { pickStorableFields, validRunConfigurationSchema } from '@/lib/cargo/runConfiguration';
import {
  applyActiveFile,
  listExecutables,
  selectExecutable,
  selectProjectPackage,
} from '@/lib/cargo/runTarget';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import type { Project } from '@/lib/model/project';
import { selectConfiguration } from '@/stores/cargo/runTargetsStore';
import { selectActiveFile } from '@/stores/openFiles/selectors';

import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { FormScrollView } from '../ui/FormScrollView';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FormTextField } from '../ui/TextField';
import { ChipGroup } from './ChipGroup';
import { PackageChips } from './PackageChips';

const PROFILE_OPTIONS = [
  { value: 'debug', label: 'Debug' },
  { value: 'release', label: 'Release' },
] as const;

const PROGRAM_ARGUMENTS_HELP = {
  placeholder: 'frog "my poem.txt"',
  hint: 'What follows “cargo run --”. For > and |, use the terminal.',
};

const TEST_ARGUMENTS_HELP = {
  placeholder: 'test_name --show-output',
  hint: 'What follows “cargo test --”.',
};

interface RunTargetFormProps {
  project: Project;
  workspace: CargoWorkspace;
  onRun: () => Promise<void>;
}

/** Stores each change at once, so going back loses nothing. */
export function RunTargetForm({ project, workspace, onRun }: RunTargetFormProps): ReactNode {
  const { runTargets } = useApp().stores;
  const { control, formState, handleSubmit, setValue, subscribe, trigger, watch } = useForm({
    resolver: zodResolver(validRunConfigurationSchema),
    mode: 'onChange',
    defaultValues: selectConfiguration(runTargets.getState(), project.id),
  });
  // A stored text can be invalid.
  useEffect(() => void trigger(), [trigger]);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          void runTargets.getState().updateConfiguration(project.id, pickStorableFields(values));
        },
      }),
    [subscribe, runTargets, project.id],
  );

  const activeFilePath = useAppStore('openFiles', (state) => selectActiveFile(state)?.path);
  const { packageName, target, features, usesDefaultFeatures, profile } = applyActiveFile(
    workspace,
    watch(),
    activeFilePath,
  );
  const cargoPackage = selectProjectPackage(project, workspace, packageName);
  const selectedExecutable = selectExecutable(cargoPackage, target);
  const isPreviewed = project.kind === 'gui';

  const targetChips = listExecutables(cargoPackage).map((executable) => ({
    label: executable.kind === 'bin' ? executable.name : `example ${executable.name}`,
    isChecked: executable === selectedExecutable,
    onPress: () => {
      setValue('packageName', cargoPackage.name);
      setValue('target', { kind: executable.kind, name: executable.name });
    },
  }));
  if (selectExecutable(cargoPackage, null) === undefined) {
    const isChecked = selectedExecutable === undefined;
    targetChips.unshift({ label: 'tests', isChecked, onPress: () => setValue('target', null) });
  }

  const featureChips = cargoPackage.featureNames.map((name) =>
    name === 'default'
      ? {
          label: name,
          isChecked: usesDefaultFeatures,
          onPress: () => setValue('usesDefaultFeatures', !usesDefaultFeatures),
        }
      : {
          label: name,
          isChecked: features.includes(name),
          onPress: () => setValue('features', xor(features, [name])),
        },
  );

  return (
    <FormScrollView>
      <PackageChips
        workspace={workspace}
        selectedName={cargoPackage.name}
        onSelect={(name) => setValue('packageName', name)}
      />
      {!isPreviewed && targetChips.length > 1 && (
        <ChipGroup label="Target" role="radio" chips={targetChips} />
      )}
      <Field label="Profile" hint="Release takes longer to build, and runs faster.">
        <SegmentedControl
          label="Profile"
          options={PROFILE_OPTIONS}
          value={profile}
          onChange={(value) => setValue('profile', value)}
        />
      </Field>
      {featureChips.length > 0 && (
        <ChipGroup label="Features" role="checkbox" chips={featureChips} />
      )}
      {!isPreviewed && (
        <>
          <FormTextField
            control={control}
            name="argumentsText"
            label="Arguments"
            {...(selectedExecutable ? PROGRAM_ARGUMENTS_HELP : TEST_ARGUMENTS_HELP)}
            isMonospace
          />
          <FormTextField
            control={control}
            name="environmentText"
            label="Environment variables"
            placeholder="RUST_BACKTRACE=1 IGNORE_CASE=1"
            isMonospace
          />
        </>
      )}
      <Button
        label="Run this target"
        icon={playFill}
        haptic="medium"
        className="mt-auto"
        isBusy={formState.isSubmitting}
        onPress={() => void handleSubmit(onRun)()}
      />
    </FormScrollView>
  );
}
