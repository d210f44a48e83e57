import fileLine from '@iconify-icons/ri/file-line';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useCallback } from 'react';

import { type DiffTarget, readDiff } from '@/api/git/diff';
import type { Repository } from '@/api/git/Repository';
import { useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { getLanguageByPath } from '@/lib/editor/syntax/languages';
import { describeError } from '@/lib/errors';

import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { DiffRowView } from './DiffRowView';

interface DiffViewProps {
  repository: Repository;
  target: DiffTarget;
}

export function DiffView({ repository, target }: DiffViewProps): ReactNode {
  const fontSize = useAppStore('settings', (state) => state.fontSize);
  const rows = useAsyncValue(useCallback(() => readDiff(repository, target), [repository, target]));
  if (rows.status === 'loading') return <LoadingState message="Comparing" />;
  if (rows.status === 'failed') {
    const message = describeError(rows.error);
    return (
      <ErrorState title="Cannot show the changes" message={message} onRetry={rows.reloadValue} />
    );
  }
  if (rows.value.length === 0) {
    return (
      <EmptyState
        icon={fileLine}
        title="No changed lines"
        message="This file is empty, or its text is the same."
      />
    );
  }

  const language = getLanguageByPath(target.change.path);
  const maxLineNumber = rows.value.reduce(
    (max, row) => (row.kind === 'note' ? max : Math.max(max, row.lineNumber)),
    0,
  );
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      data={rows.value}
      getItemType={(row) => row.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <DiffRowView
          row={item}
          language={language}
          fontSize={fontSize}
          digitCount={String(maxLineNumber).length}
        />
      )}
    />
  );
}
