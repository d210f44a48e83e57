import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  children: ReactNode;
}

/** A form control with its label above, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  const footnote = error ?? hint;
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      {children}
      {footnote !== undefined && (
        <Text
          aria-live="polite"
          variant="caption"
          tone={error === undefined ? 'mutedForeground' : 'error'}
        >
          {footnote}
        </Text>
      )}
    </View>
  );
}
