import arrowUpLine from '@iconify-icons/ri/arrow-up-line';
import folderLine from '@iconify-icons/ri/folder-line';
import { type ReactNode, useCallback, useState, useTransition } from 'react';
import { View } from 'react-native';

import { listTreeEntries } from '@/api/files/listTreeEntries';
import { type KeyHandlers, useKeyLayer } from '@/hooks/keyboard/useKeyLayer';
import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useUnmountSignal } from '@/hooks/useUnmountSignal';
import { describeError } from '@/lib/errors';
import type { TreeEntry } from '@/lib/fileTree/treeRows';
import { getParentDirectory, getRelativePath } from '@/lib/paths';

import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { IconButton } from '../ui/IconButton';
import { LoadingState } from '../ui/LoadingState';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { SheetList } from '../ui/SheetList';
import { Text } from '../ui/Text';

interface SubdirectoryListProps {
  directory: string;
  excludedPath: string;
  onSelect: (directory: string) => void;
}

function SubdirectoryList({ directory, excludedPath, onSelect }: SubdirectoryListProps): ReactNode {
  const { fileSystem } = useApp().system;
  const listing = useAsyncValue(
    useCallback(() => listTreeEntries(fileSystem, directory), [fileSystem, directory]),
  );

  if (listing.status === 'loading') return <LoadingState message="Listing folders…" />;
  if (listing.status === 'failed') {
    const message = describeError(listing.error);
    return (
      <ErrorState title="Cannot list folders" message={message} onRetry={listing.reloadValue} />
    );
  }
  const subdirectories = listing.value.filter(
    ({ isDirectory, path }) => isDirectory && path !== excludedPath,
  );
  return (
    <SheetList
      data={subdirectories}
      keyExtractor={({ path }) => path}
      resetKey={directory}
      onActivateItem={({ path }) => onSelect(path)}
      ListEmptyComponent={
        <Text tone="mutedForeground" className="p-6 text-center">
          No folders in here.
        </Text>
      }
      renderItem={({ item }) => (
        <Row
          title={item.name}
          aria-label={`Open folder ${item.name}`}
          icon={folderLine}
          onPress={() => onSelect(item.path)}
        />
      )}
    />
  );
}

/** Mounted in the sheet's content, so that its key layer is above the sheet's modal layer. */
function SheetKeys({ handlers }: { handlers: KeyHandlers }): ReactNode {
  useKeyLayer(handlers);
  return null;
}

interface MoveSheetProps {
  entry: TreeEntry;
  projectDirectory: string;
  onClose: () => void;
}

export function MoveSheet({ entry, projectDirectory, onClose }: MoveSheetProps): ReactNode {
  const { feedback, fileTree } = useApp().stores;
  const [directory, setDirectory] = useState(projectDirectory);
  const [isMoving, startMove] = useTransition();
  const getUnmountSignal = useUnmountSignal();

  async function moveEntry(): Promise<void> {
    try {
      await fileTree.getState().moveEntry(entry, directory, getUnmountSignal());
      onClose();
    } catch (error) {
      feedback.getState().reportError(`Cannot move ${entry.name}`, error);
    }
  }

  const canMove = directory !== getParentDirectory(entry.path);
  const hasParent = directory !== projectDirectory;
  const openParent = (): void => setDirectory(getParentDirectory(directory));

  return (
    <Sheet isOpen title={`Move “${entry.name}”`} onClose={onClose}>
      <View className="flex-row items-center gap-2 border-b border-border py-2 pr-3 pl-1">
        <IconButton
          icon={arrowUpLine}
          label="Parent folder"
          isDisabled={!hasParent}
          onPress={openParent}
        />
        <Text variant="mono" numberOfLines={1} ellipsizeMode="head" className="flex-1">
          {getRelativePath(getParentDirectory(projectDirectory), directory)}
        </Text>
        <Button
          label="Move here"
          size="medium"
          isDisabled={!canMove}
          isBusy={isMoving}
          onPress={() => startMove(moveEntry)}
        />
      </View>
      <SheetKeys
        handlers={{
          ...(hasParent && { ArrowLeft: openParent }),
          ...(canMove && { 'Ctrl+Enter': () => void moveEntry() }),
        }}
      />
      <SubdirectoryList directory={directory} excludedPath={entry.path} onSelect={setDirectory} />
    </Sheet>
  );
}
