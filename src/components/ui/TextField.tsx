import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

type TextFieldProps = InputProps & Omit<FieldProps, 'children'>;

export function TextField({ hint, error, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Input isInvalid={error !== undefined} {...props} />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` that takes its value and error from a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={(text) => {
        field.onChange(text);
        props.onChangeText?.(text);
      }}
    />
  );
}
