import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';

import { APK_MIME_TYPE } from '@/lib/apk/mimeType';
import { hasErrorCode } from '@/lib/errors';
import { convertPathToUri } from '@/lib/language/fileUri';
import { getBaseName, getParentDirectory } from '@/lib/paths';
import { requireDocumentsModule } from '@modules/toolchain/src/DocumentsModule';

import type { DocumentService } from '../DocumentService';

/** `Intent.FLAG_GRANT_READ_URI_PERMISSION`. */
const GRANT_READ_PERMISSION_FLAG = 1;

export function createAndroidDocumentService(): DocumentService {
  const native = requireDocumentsModule();
  return {
    async pickFile(mimeTypes) {
      // The picker's own copy has no size limit and blocks the main thread.
      const result = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: false });
      const file = result.assets?.[0];
      return file === undefined ? null : { uri: file.uri, name: file.name, isDirectory: false };
    },
    async pickDirectory() {
      try {
        return await native.getTreeRoot((await Directory.pickDirectoryAsync()).uri);
      } catch (error) {
        if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return null;
        throw error;
      }
    },
    listDocuments: (directoryUri) => native.listDocuments(directoryUri),
    renameDocument: (uri, name) => native.renameDocument(uri, name),
    deleteDocument: (uri) => native.deleteDocument(uri),
    async copyFromStorage(uri, destinationPath, options) {
      const destination = {
        parentId: getParentDirectory(destinationPath),
        name: getBaseName(destinationPath),
      };
      await native.copyFromStorage({ ...options, sourceId: uri, ...destination });
    },
    copyToStorage: (sourcePath, directoryUri, name, options) =>
      native.copyToStorage({ ...options, sourceId: sourcePath, parentId: directoryUri, name }),
    cancelCopy: (copyId) => native.cancelCopy(copyId),
    onCopyProgress(copyId, listener) {
      const subscription = native.addListener('onCopyProgress', (event) => {
        if (event.copyId === copyId) listener(event.byteCount);
      });
      return () => subscription.remove();
    },
    shareFile: (path, mimeType) => shareAsync(convertPathToUri(path), { mimeType }),
    async installPackage(path) {
      await startActivityAsync('android.intent.action.VIEW', {
        data: new File(convertPathToUri(path)).contentUri,
        type: APK_MIME_TYPE,
        flags: GRANT_READ_PERMISSION_FLAG,
      });
    },
  };
}
