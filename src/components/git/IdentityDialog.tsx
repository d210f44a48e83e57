import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useAppStore } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import { type GitIdentity, identitySchema } from '@/lib/validation/git';

import { FormDialog } from '../ui/FormDialog';
import { FormTextField } from '../ui/TextField';

interface IdentityDialogProps {
  submitLabel?: string;
  identity?: GitIdentity;
  onSaved: () => void;
  onCancel: () => void;
}

export function IdentityDialog({
  submitLabel = 'Commit',
  identity = { name: '', email: '' },
  onSaved,
  onCancel,
}: IdentityDialogProps): ReactNode {
  const saveIdentity = useAppStore('gitActions', (state) => state.saveIdentity);
  const form = useForm({
    resolver: zodResolver(identitySchema),
    defaultValues: identity,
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
    <FormDialog
      title="Who is committing?"
      submitLabel={submitLabel}
      isSubmitting={isSubmitting}
      errorMessage={errors.root?.message}
      onSubmit={submitForm}
      onCancel={onCancel}
      onShow={() => form.setFocus('name')}
    >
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
        hint="Both go in each new commit."
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={() => void submitForm()}
      />
    </FormDialog>
  );
}
