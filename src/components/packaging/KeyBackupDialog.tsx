import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import { backupPasswordSchema, MIN_BACKUP_PASSWORD_LENGTH } from '@/lib/validation/backupPassword';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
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
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    }
  });

  return (
    <Dialog title="Back up release key" onCancel={onClose} onShow={() => form.setFocus('password')}>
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
      {errors.root?.message !== undefined && <Notice tone="error" message={errors.root.message} />}
      <View className="flex-row gap-3">
        <Button label="Cancel" variant="outline" className="flex-1" onPress={onClose} />
        <Button
          label="Save"
          className="flex-1"
          isBusy={isSubmitting}
          onPress={() => void submitForm()}
        />
      </View>
    </Dialog>
  );
}
