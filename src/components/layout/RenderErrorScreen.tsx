import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { formatErrorChain } from '@/lib/errorReport';

import { ErrorScreen } from './ErrorScreen';

/** Replaces the routes when one of them fails to render. */
export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { recordError } = useApp().stores.errors.getState();
  const report = useAsyncValue(useCallback(() => recordError(error), [recordError, error]));
  return (
    <ErrorScreen
      message="Peacrab could not show this screen. Your open files, builds and terminals are still there."
      reportText={report.status === 'loaded' ? report.value.text : formatErrorChain(error)}
      actionLabel="Continue"
      onAction={() => void retry()}
    />
  );
}
