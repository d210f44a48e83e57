import { zodResolver } from '@hookform/resolvers/zod';
import addLine from '@iconify-icons/ri/add-line';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { type DependencyRequest, dependencyRequestSchema } from '@/lib/cargo/dependencyRequest';
import { describeError } from '@/lib/errors';
import { OperationCancelledError } from '@/stores/cargo/dependenciesStore';

import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FormTextField } from '../ui/TextField';

const KIND_OPTIONS = [
  { value: 'normal', label: 'Code' },
  { value: 'dev', label: 'Tests' },
  { value: 'build', label: 'Build script' },
] as const;

interface AddDependencyFormProps {
  onAdd: (request: DependencyRequest) => Promise<void>;
  onCancel: () => void;
}

/** Shows only the name field until something is typed, to leave room for the list. */
export function AddDependencyForm({ onAdd, onCancel }: AddDependencyFormProps): ReactNode {
  const { control, formState, handleSubmit, reset, setError, setValue, watch } =
    useForm<DependencyRequest>({
      resolver: zodResolver(dependencyRequestSchema),
      defaultValues: { crate: '', features: '', kind: 'normal' },
    });
  const submitForm = handleSubmit(async (request) => {
    try {
      await onAdd(request);
      reset();
    } catch (error) {
      if (error instanceof OperationCancelledError) return;
      setError('crate', { message: describeError(error) });
    }
  });

  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name="crate"
        label="Add a crate"
        placeholder="rand or rand@0.8.5"
        isMonospace
        onSubmitEditing={() => void submitForm()}
      />
      {watch('crate') !== '' && (
        <>
          <FormTextField
            control={control}
            name="features"
            label="Features (optional)"
            placeholder="derive, rc"
            isMonospace
          />
          <Field label="Used by">
            <SegmentedControl
              label="Used by"
              options={KIND_OPTIONS}
              value={watch('kind')}
              onChange={(kind) => setValue('kind', kind)}
            />
          </Field>
          <Button
            label="Add"
            icon={addLine}
            isBusy={formState.isSubmitting}
            onPress={() => void submitForm()}
          />
          {formState.isSubmitting && <Button label="Cancel" variant="outline" onPress={onCancel} />}
        </>
      )}
    </View>
  );
}
