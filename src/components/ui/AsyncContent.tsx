import type { ReactNode } from 'react';

import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeError } from '@/lib/errors';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface AsyncContentProps<Value> {
  /** Completes "Reading …" and "Cannot read …". */
  subject: string;
  /** Must be memoized. */
  loadValue: () => Promise<Value>;
  children: (value: Value) => ReactNode;
}

export function AsyncContent<Value>({
  subject,
  loadValue,
  children,
}: AsyncContentProps<Value>): ReactNode {
  const result = useAsyncValue(loadValue);
  switch (result.status) {
    case 'loading':
      return <LoadingState message={`Reading ${subject}…`} />;
    case 'failed':
      return (
        <ErrorState
          title={`Cannot read ${subject}`}
          message={describeError(result.error)}
          onRetry={result.reloadValue}
        />
      );
    case 'loaded':
      return children(result.value);
  }
}
