import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { tv } from 'tailwind-variants';

import { useTheme } from '@/hooks/useTheme';

const inputStyles = tv({
  base: 'min-h-11 min-w-0 rounded-lg border bg-surface px-3 py-2 text-base text-foreground',
  variants: {
    isMonospace: { true: 'font-mono', false: 'font-sans' },
    isInvalid: { true: 'border-error', false: 'border-border focus:border-accent' },
  },
});

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  isMonospace?: boolean;
  isInvalid?: boolean;
}

/** A text box whose label only screen readers get. `TextField` shows the label and an error. */
export function Input({
  label,
  isMonospace = false,
  isInvalid = false,
  className,
  ...props
}: InputProps): ReactNode {
  const { colors, syntax } = useTheme();
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      cursorColor={colors.accent}
      selectionColor={colors.selection}
      selectionHandleColor={colors.accent}
      placeholderTextColor={syntax.comment}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={inputStyles({ isMonospace, isInvalid, className })}
      {...props}
    />
  );
}
