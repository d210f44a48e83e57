import errorWarningLine from '@iconify-icons/ri/error-warning-line';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState icon={errorWarningLine} tone="error" title={title} message={message}>
      <Button label="Retry" variant="outline" onPress={onRetry} />
    </EmptyState>
  );
}
