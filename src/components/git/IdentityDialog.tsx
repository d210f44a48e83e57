import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import { identitySchema } from '@/lib/validation/git';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { FormTextField } from '../ui/TextField';

interface IdentityDialogProps {
  onSaved: () => void;
  onCancel: () => void;
}

export function IdentityDialog({ onSaved, onCancel }: IdentityDialogProps): ReactNode {
  const saveIdentity = useAppStore('gitActions', (state) => state.saveIdentity);
  const form = useForm({
    resolver: zodResolver(identitySchema),
    defaultValues: { name: '', email: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (identity) => {
    try {
      await saveIdentity(identity);
      onSaved();
    } catch (error) {
      form.setError('root', { message: describeError(error) });
    }
  });

  return (
    <Dialog title="Who is committing?" onCancel={onCancel} onShow={() => form.setFocus('name')}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        hint="Asked once. Both go in each commit."
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={() => void submitForm()}
      />
      {errors.root?.message !== undefined && <Notice tone="error" message={errors.root.message} />}
      <View className="flex-row gap-3">
        <Button label="Cancel" variant="outline" className="flex-1" onPress={onCancel} />
        <Button
          label="Commit"
          className="flex-1"
          isBusy={isSubmitting}
          onPress={() => void submitForm()}
        />
      </View>
    </Dialog>
  );
}
