import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { useUnmountSignal } from '@/hooks/useUnmountSignal';
import type { TreeEntry } from '@/lib/fileTree/treeRows';
import { getExtension, getParentDirectory, getRelativePath } from '@/lib/paths';

import { PromptDialog } from '../ui/PromptDialog';
import { MoveSheet } from './MoveSheet';
import { NewFileDialog } from './NewFileDialog';

export type EntryFormRequest =
  | { type: 'createFile' | 'createDirectory'; directory: string }
  | { type: 'rename' | 'move'; entry: TreeEntry };

interface EntryFormProps {
  request: EntryFormRequest;
  projectDirectory: string;
  onClose: () => void;
}

function getStemLength({ name, isDirectory }: TreeEntry): number {
  return isDirectory ? name.length : name.length - getExtension(name).length;
}

/** Asks for the name or destination that a change to the tree needs. */
export function EntryForm({ request, projectDirectory, onClose }: EntryFormProps): ReactNode {
  const { createDirectory, renameEntry } = useApp().stores.fileTree.getState();
  const getUnmountSignal = useUnmountSignal();
  const describeDirectory = (directory: string): string =>
    `Inside ${getRelativePath(getParentDirectory(projectDirectory), directory)}/`;

  switch (request.type) {
    case 'createFile':
      return (
        <NewFileDialog
          directory={request.directory}
          describeDirectory={describeDirectory}
          onClose={onClose}
        />
      );
    case 'createDirectory':
      return (
        <PromptDialog
          title="New folder"
          label="Folder name"
          hint={describeDirectory(request.directory)}
          confirmLabel="Create"
          onSubmit={(name) => createDirectory(request.directory, name)}
          onClose={onClose}
        />
      );
    case 'rename':
      return (
        <PromptDialog
          title={request.entry.isDirectory ? 'Rename folder' : 'Rename file'}
          label="New name"
          initialValue={request.entry.name}
          initialSelection={{ start: 0, end: getStemLength(request.entry) }}
          confirmLabel="Rename"
          onSubmit={(name) => renameEntry(request.entry, name, getUnmountSignal())}
          onClose={onClose}
        />
      );
    case 'move':
      return (
        <MoveSheet entry={request.entry} projectDirectory={projectDirectory} onClose={onClose} />
      );
  }
}
