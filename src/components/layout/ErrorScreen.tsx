import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeError } from '@/lib/errors';

import { ErrorState } from '../ui/ErrorState';

/** The props of an expo-router error boundary. */
interface ErrorScreenProps {
  error: unknown;
  retry: () => unknown;
}

export function ErrorScreen({ error, retry }: ErrorScreenProps): ReactNode {
  return (
    <View className="flex-1 bg-background">
      <ErrorState title="Something went wrong" message={describeError(error)} onRetry={retry} />
    </View>
  );
}
