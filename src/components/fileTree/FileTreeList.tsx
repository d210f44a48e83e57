import folderOpenLine from '@iconify-icons/ri/folder-open-line';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useApp, useAppStore } from '@/hooks/useApp';
import type { TreeEntry } from '@/lib/fileTree/treeRows';
import { selectFocusedPath } from '@/stores/openFiles/selectors';

import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { FileTreeRow } from './FileTreeRow';

/** The list opens with at most this many rows above the active file. */
const LEADING_ROW_COUNT = 7;

interface FileTreeListProps {
  onMenuRequest: (entry: TreeEntry, event: GestureResponderEvent) => void;
}

export function FileTreeList({ onMenuRequest }: FileTreeListProps): ReactNode {
  const { refreshTree } = useApp().stores.fileTree.getState();
  const rows = useAppStore('fileTree', (state) => state.rows);
  const errorMessage = useAppStore('fileTree', (state) => state.errorMessage);
  const activePath = useAppStore('openFiles', selectFocusedPath);

  if (errorMessage !== null) {
    return (
      <ErrorState
        title="Cannot list files"
        message={errorMessage}
        onRetry={() => void refreshTree()}
      />
    );
  }
  if (rows === null) return <LoadingState message="Listing files…" />;
  if (rows.length === 0) {
    return (
      <EmptyState
        icon={folderOpenLine}
        title="No files"
        message="Add one with the buttons above."
      />
    );
  }

  const firstRowIndex = rows.findIndex((row) => row.entry.path === activePath) - LEADING_ROW_COUNT;
  return (
    <FlashList
      accessibilityLabel="File tree"
      data={rows}
      keyExtractor={(row) => row.entry.path}
      initialScrollIndex={firstRowIndex > 0 ? firstRowIndex : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <FileTreeRow {...item} onMenuRequest={onMenuRequest} />}
    />
  );
}
