import folderOpenLine from '@iconify-icons/ri/folder-open-line';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { useApp, useAppStore } from '@/hooks/useApp';
import type { TreeEntry } from '@/lib/fileTree/treeRows';
import { selectFocusedPath } from '@/stores/openFiles/selectors';

import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { SelectableList } from '../ui/SelectableList';
import { FileTreeRow } from './FileTreeRow';

/** The list opens with at most this many rows above the active file. */
const LEADING_ROW_COUNT = 7;

interface FileTreeListProps {
  hasKeys: boolean;
  onFileOpened: () => void;
  onMenuRequest: (entry: TreeEntry, event: GestureResponderEvent) => void;
}

export function FileTreeList({
  hasKeys,
  onFileOpened,
  onMenuRequest,
}: FileTreeListProps): ReactNode {
  const { fileTree, openFiles } = useApp().stores;
  const { refreshTree, toggleDirectory } = fileTree.getState();
  const rows = useAppStore('fileTree', (state) => state.rows);
  const errorMessage = useAppStore('fileTree', (state) => state.errorMessage);
  const activePath = useAppStore('openFiles', selectFocusedPath);

  async function openEntry({ isDirectory, path }: TreeEntry): Promise<void> {
    if (isDirectory) await toggleDirectory(path);
    else if (await openFiles.getState().openFile(path)) onFileOpened();
  }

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

  const activeIndex = rows.findIndex((row) => row.entry.path === activePath);
  const firstRowIndex = activeIndex - LEADING_ROW_COUNT;
  return (
    <SelectableList
      accessibilityLabel="File tree"
      data={rows}
      keyExtractor={(row) => row.entry.path}
      initialScrollIndex={firstRowIndex > 0 ? firstRowIndex : undefined}
      areKeysEnabled={hasKeys}
      initialIndex={Math.max(0, activeIndex)}
      onActivateItem={({ entry }) => void openEntry(entry)}
      renderItem={({ item }) => (
        <FileTreeRow
          {...item}
          onOpen={() => void openEntry(item.entry)}
          onMenuRequest={onMenuRequest}
        />
      )}
    />
  );
}
