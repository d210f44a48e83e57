import deleteLine from '@iconify-icons/ri/delete-bin-line';
import editLine from '@iconify-icons/ri/edit-line';
import fileAddLine from '@iconify-icons/ri/file-add-line';
import fileSearchLine from '@iconify-icons/ri/file-search-line';
import folderAddLine from '@iconify-icons/ri/folder-add-line';
import folderTransferLine from '@iconify-icons/ri/folder-transfer-line';
import searchEyeLine from '@iconify-icons/ri/search-eye-line';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFileTreeKeys } from '@/hooks/files/useFileTreeKeys';
import { useApp } from '@/hooks/useApp';
import type { TreeEntry } from '@/lib/fileTree/treeRows';
import { getParentDirectory } from '@/lib/paths';

import { IconButton } from '../ui/IconButton';
import { Menu, type MenuItem, useMenu } from '../ui/Menu';
import { Text } from '../ui/Text';
import { EntryForm, type EntryFormRequest } from './EntryForm';
import { FileTreeDrawer } from './FileTreeDrawer';
import { FileTreeList } from './FileTreeList';

interface FileTreeProps {
  projectDirectory: string;
  /** The Editor's content, which the tree is beside or over. */
  children: ReactNode;
}

/** The menu and forms are outside the drawer, so they stay open when its content unmounts. */
export function FileTree({ projectDirectory, children }: FileTreeProps): ReactNode {
  const { deleteEntry } = useApp().stores.fileTree.getState();
  const { runCommand } = useApp().stores.commands.getState();
  const { hasKeys, releaseKeys } = useFileTreeKeys();
  const { anchor, openMenu, closeMenu } = useMenu();
  const [menuEntry, setMenuEntry] = useState<TreeEntry>();
  const [formRequest, setFormRequest] = useState<EntryFormRequest>();

  function getMenuItems(entry: TreeEntry): MenuItem[] {
    const directory = entry.isDirectory ? entry.path : getParentDirectory(entry.path);
    return [
      {
        label: 'New file',
        icon: fileAddLine,
        onSelect: () => setFormRequest({ type: 'createFile', directory }),
      },
      {
        label: 'New folder',
        icon: folderAddLine,
        onSelect: () => setFormRequest({ type: 'createDirectory', directory }),
      },
      {
        label: 'Rename',
        icon: editLine,
        onSelect: () => setFormRequest({ type: 'rename', entry }),
      },
      {
        label: 'Move',
        icon: folderTransferLine,
        onSelect: () => setFormRequest({ type: 'move', entry }),
      },
      {
        label: 'Delete',
        icon: deleteLine,
        isDestructive: true,
        onSelect: () => void deleteEntry(entry),
      },
    ];
  }

  const content = (
    <>
      <View className="flex-row items-center border-b border-border pr-1 pl-4">
        <Text
          role="heading"
          variant="overline"
          tone="mutedForeground"
          numberOfLines={1}
          className="flex-1"
        >
          Files
        </Text>
        <IconButton
          icon={fileSearchLine}
          label="Go to file"
          onPress={() => runCommand('goToFile')}
        />
        <IconButton
          icon={searchEyeLine}
          label="Search project"
          onPress={() => runCommand('searchProject')}
        />
        <IconButton
          icon={folderAddLine}
          label="New folder"
          onPress={() => setFormRequest({ type: 'createDirectory', directory: projectDirectory })}
        />
        <IconButton
          icon={fileAddLine}
          label="New file"
          onPress={() => setFormRequest({ type: 'createFile', directory: projectDirectory })}
        />
      </View>
      <FileTreeList
        hasKeys={hasKeys}
        onFileOpened={releaseKeys}
        onMenuRequest={(entry, event) => {
          setMenuEntry(entry);
          openMenu(event);
        }}
      />
    </>
  );

  return (
    <>
      <FileTreeDrawer content={content}>{children}</FileTreeDrawer>
      {menuEntry && <Menu anchor={anchor} items={getMenuItems(menuEntry)} onClose={closeMenu} />}
      {formRequest && (
        <EntryForm
          request={formRequest}
          projectDirectory={projectDirectory}
          onClose={() => setFormRequest(undefined)}
        />
      )}
    </>
  );
}
