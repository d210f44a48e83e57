import { createEmitter } from '@/lib/emitter';
import { getBaseName, getParentDirectory } from '@/lib/paths';
import type { DocumentService, StorageDocument } from '@/services/DocumentService';
import type { FileSystemService } from '@/services/FileSystemService';

import { type CopyFile, copyTree, type TreeCopy } from './copyTree';

/** Makes a URI unusable as a path, as it is on a phone. */
const URI_PREFIX = 'content://simulated-storage/';

interface DocumentState {
  /** The result of both pickers. Null simulates a dismissal. */
  pickedPath: string | null;
  sharedFiles: { path: string; mimeType: string }[];
  installedPackagePaths: string[];
}

/** Device storage as an ordinary directory, with pickers whose result a test sets. */
export interface SimulatedDocuments extends DocumentService {
  /** Exists once something has been created in it. */
  storageDirectory: string;
  state: DocumentState;
}

export function getStorageDirectory(dataDirectory: string): string {
  return `${dataDirectory}/device-storage`;
}

export function createStorageDocument(path: string, isDirectory: boolean): StorageDocument {
  return { uri: URI_PREFIX + encodeURIComponent(path), name: getBaseName(path), isDirectory };
}

function getPath(uri: string): string {
  return decodeURIComponent(uri.slice(URI_PREFIX.length));
}

export function createSimulatedDocuments(
  fileSystem: FileSystemService,
  dataDirectory: string,
  copyFile: CopyFile = async (sourcePath, destinationPath) =>
    fileSystem.appendFile(destinationPath, await fileSystem.readFile(sourcePath)),
): SimulatedDocuments {
  const state: DocumentState = { pickedPath: null, sharedFiles: [], installedPackagePaths: [] };
  const progress = createEmitter<{ copyId: string; byteCount: number }>();
  const runningCopyIds = new Set<string>();

  function pickDocument(isDirectory: boolean): Promise<StorageDocument | null> {
    if (state.pickedPath === null) return Promise.resolve(null);
    return Promise.resolve(createStorageDocument(state.pickedPath, isDirectory));
  }

  async function runCopy(copy: TreeCopy): Promise<void> {
    const { copyId } = copy;
    runningCopyIds.add(copyId);
    await copyTree(copy, {
      fileSystem,
      copyFile,
      isCancelled: () => !runningCopyIds.has(copyId),
      onProgress: (byteCount) => progress.emitEvent({ copyId, byteCount }),
    }).finally(() => runningCopyIds.delete(copyId));
  }

  return {
    state,
    storageDirectory: getStorageDirectory(dataDirectory),
    pickFile: () => pickDocument(false),
    pickDirectory: () => pickDocument(true),
    async listDocuments(directoryUri) {
      const directory = getPath(directoryUri);
      const entries = await fileSystem.listDirectory(directory);
      return entries.map(({ name, kind }) =>
        createStorageDocument(`${directory}/${name}`, kind === 'directory'),
      );
    },
    renameDocument: (uri, name) =>
      fileSystem.movePath(getPath(uri), `${getParentDirectory(getPath(uri))}/${name}`),
    deleteDocument: (uri) => fileSystem.deletePath(getPath(uri)),
    copyFromStorage: (uri, destinationPath, options) =>
      runCopy({ ...options, sourcePath: getPath(uri), destinationPath, isToStorage: false }),
    async copyToStorage(sourcePath, directoryUri, name, options) {
      const destinationPath = `${getPath(directoryUri)}/${name}`;
      await runCopy({ ...options, sourcePath, destinationPath, isToStorage: true });
      return createStorageDocument(destinationPath, false).uri;
    },
    cancelCopy: (copyId) => runningCopyIds.delete(copyId),
    onCopyProgress: (copyId, listener) =>
      progress.subscribe((event) => {
        if (event.copyId === copyId) listener(event.byteCount);
      }),
    shareFile(path, mimeType) {
      state.sharedFiles.push({ path, mimeType });
      return Promise.resolve();
    },
    installPackage(path) {
      state.installedPackagePaths.push(path);
      return Promise.resolve();
    },
  };
}
