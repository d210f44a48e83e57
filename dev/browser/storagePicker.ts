import { sortBy } from 'es-toolkit';

import { getParentDirectory } from '@/lib/paths';
import type { DirectoryEntry, FileSystemService } from '@/services/FileSystemService';

import { createButton, openSystemDialog } from './systemDialog';

function chooseComputerFiles(isDirectory: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.webkitdirectory = isDirectory;
  input.click();
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
  });
}

/** Browses the simulated device storage. Resolves to the picked path, or to null on Cancel. */
export async function pickStoragePath(
  fileSystem: FileSystemService,
  storageDirectory: string,
  picksDirectory: boolean,
): Promise<string | null> {
  await fileSystem.createDirectory(`${storageDirectory}/Documents`);
  const dialog = openSystemDialog();

  async function uploadFiles(directory: string): Promise<void> {
    for (const file of await chooseComputerFiles(picksDirectory)) {
      const path = `${directory}/${file.webkitRelativePath || file.name}`;
      await fileSystem.createDirectory(getParentDirectory(path));
      await fileSystem.writeFileAtomically(path, new Uint8Array(await file.arrayBuffer()));
    }
    await showDirectory(directory);
  }

  function createEntryButton(directory: string, { name, kind }: DirectoryEntry): HTMLButtonElement {
    const path = `${directory}/${name}`;
    if (kind === 'directory') return createButton(`${name}/`, () => void showDirectory(path));
    return Object.assign(
      createButton(name, () => dialog.closeDialog(path)),
      { disabled: picksDirectory },
    );
  }

  async function showDirectory(directory: string): Promise<void> {
    const entries = sortBy(await fileSystem.listDirectory(directory), ['kind', 'name']);
    const children: Node[] = entries.map((entry) => createEntryButton(directory, entry));
    if (directory !== storageDirectory) {
      children.unshift(
        createButton('../', () => void showDirectory(getParentDirectory(directory))),
      );
    }
    children.push(
      document.createElement('br'),
      createButton('Add from this computer…', () => void uploadFiles(directory)),
    );
    if (picksDirectory)
      children.push(createButton('Use this folder', () => dialog.closeDialog(directory)));
    dialog.setContent('Device storage (simulated)', directory, children);
  }

  await showDirectory(storageDirectory);
  return (await dialog.result) || null;
}
