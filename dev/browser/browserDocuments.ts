import { getBaseName } from '@/lib/paths';
import type { DocumentService, StorageDocument } from '@/services/DocumentService';
import type { SystemServices } from '@/services/Services';

import { createStorageDocument, getStorageDirectory } from '../documents/simulatedDocuments';
import { pickStoragePath } from './storagePicker';
import { createButton, openSystemDialog } from './systemDialog';

/** Adds an interactive picker, share sheet and installer to the simulated device storage. */
export function createBrowserDocuments({
  documents,
  fileSystem,
  toolchain,
}: SystemServices): DocumentService {
  async function pickDocument(isDirectory: boolean): Promise<StorageDocument | null> {
    const storageDirectory = getStorageDirectory((await toolchain.getLayout()).dataDirectory);
    const path = await pickStoragePath(fileSystem, storageDirectory, isDirectory);
    return path === null ? null : createStorageDocument(path, isDirectory);
  }

  async function offerDownload(title: string, path: string): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([(await fileSystem.readFile(path)).slice()]));
    link.download = getBaseName(path);
    const dialog = openSystemDialog();
    const downloadButton = createButton('Download to this computer', () => {
      link.click();
      dialog.closeDialog();
    });
    dialog.setContent(title, link.download, [downloadButton]);
    await dialog.result;
    URL.revokeObjectURL(link.href);
  }

  // The dev host's services are proxies, which cannot be spread.
  return {
    pickFile: () => pickDocument(false),
    pickDirectory: () => pickDocument(true),
    shareFile: (path) => offerDownload('Share sheet (simulated)', path),
    installPackage: (path) => offerDownload('Package installer (simulated)', path),
    listDocuments: documents.listDocuments,
    renameDocument: documents.renameDocument,
    deleteDocument: documents.deleteDocument,
    copyFromStorage: documents.copyFromStorage,
    copyToStorage: documents.copyToStorage,
    cancelCopy: documents.cancelCopy,
    onCopyProgress: documents.onCopyProgress,
  };
}
