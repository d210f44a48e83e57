import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { describeError } from '@/lib/errors';

import { FormDialog } from './FormDialog';
import { FormTextField } from './TextField';

interface PromptDialogProps extends Pick<
  TextInputProps,
  'inputMode' | 'onChangeText' | 'placeholder' | 'secureTextEntry'
> {
  title: string;
  label: string;
  hint?: string;
  initialValue?: string;
  /** The part of `initialValue` that typing replaces. By default that is all of it. */
  initialSelection?: TextInputProps['selection'];
  confirmLabel: string;
  /** The dialog closes when this succeeds, and shows its error under the field otherwise. */
  onSubmit: (value: string) => void | Promise<void>;
  onClose: () => void;
  /** Options under the field. */
  children?: ReactNode;
}

/** Asks for one line of text, while it is mounted. */
export function PromptDialog({
  title,
  initialValue = '',
  initialSelection,
  confirmLabel,
  onSubmit,
  onClose,
  children,
  ...fieldProps
}: PromptDialogProps): ReactNode {
  const form = useForm({ defaultValues: { value: initialValue } });
  const { isSubmitting } = form.formState;
  // Controlled only until the field has the focus, so that the user can then move the cursor.
  const [selection, setSelection] = useState(initialSelection);

  const submitForm = form.handleSubmit(async ({ value }) => {
    try {
      await onSubmit(value);
      onClose();
    } catch (error) {
      form.setError('value', { message: describeError(error) });
    }
  });

  return (
    <FormDialog
      title={title}
      submitLabel={confirmLabel}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
      onCancel={onClose}
      onShow={() => form.setFocus('value')}
    >
      <FormTextField
        {...fieldProps}
        control={form.control}
        name="value"
        isMonospace
        selectTextOnFocus={initialSelection === undefined}
        selection={selection}
        onFocus={() => setSelection(undefined)}
        submitBehavior="submit"
        onSubmitEditing={() => {
          if (!isSubmitting) void submitForm();
        }}
      />
      {children}
    </FormDialog>
  );
}
