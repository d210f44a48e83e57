import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAppStore } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import { backupPasswordSchema, MIN_BACKUP_PASSWORD_LENGTH } from '@/lib/validation/backupPassword';

import { FormDialog } from '../ui/FormDialog';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';

export function KeyBackupDialog({ onClose }: { onClose: () => void }): ReactNode {
  const backUpReleaseKey = useAppStore('packaging', (state) => state.backUpReleaseKey);
  const form = useForm({
    resolver: zodResolver(backupPasswordSchema),
    defaultValues: { password: '', repeatedPassword: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ password }) => {
    try {
      if (await backUpReleaseKey(password)) onClose();
      else form.setError('root', { message: 'The key has not been saved. Tap Save to try again.' });
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    }
  });

  return (
    <FormDialog
      title="Back up release key"
      submitLabel="Save"
      isSubmitting={isSubmitting}
      errorMessage={errors.root?.message}
      onSubmit={submitForm}
      onCancel={onClose}
      onShow={() => form.setFocus('password')}
    >
      <Text variant="caption" tone="mutedForeground">
        Keep a copy of the file somewhere other than this phone. A forgotten password cannot be
        recovered.
      </Text>
      <FormTextField
        control={form.control}
        name="password"
        label="Password"
        hint={`At least ${MIN_BACKUP_PASSWORD_LENGTH} characters.`}
        isMonospace
        secureTextEntry
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('repeatedPassword')}
      />
      <FormTextField
        control={form.control}
        name="repeatedPassword"
        label="Repeat password"
        isMonospace
        secureTextEntry
        onSubmitEditing={() => void submitForm()}
      />
    </FormDialog>
  );
}
