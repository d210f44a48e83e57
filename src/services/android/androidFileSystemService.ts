import { File } from 'expo-file-system';

import { convertPathToUri } from '@/lib/language/fileUri';
import { requireFilesModule } from '@modules/toolchain/src/FilesModule';

import type { FileSystemService } from '../FileSystemService';
import { addPosixErrorCode } from './posixErrorCode';

async function readFile(path: string): Promise<Uint8Array> {
  try {
    return await new File(convertPathToUri(path)).bytes();
  } catch (error) {
    throw addPosixErrorCode(error);
  }
}

/**
 * expo-file-system reads. It cannot do the rest safely: it has no lstat, so its delete follows
 * symlinks; its move is not atomic; its write ignores a short write; its directory creation loses
 * the cause of a failure; and it lists, writes and deletes on the JavaScript thread.
 */
export function createAndroidFileSystemService(): FileSystemService {
  const native = requireFilesModule();
  return {
    readFile,
    writeFileAtomically: (path, bytes) => native.writeFileAtomically(path, bytes),
    appendFile: (path, bytes) => native.appendFile(path, bytes),
    syncFile: (path) => native.syncFile(path),
    listDirectory: (path) => native.listDirectory(path),
    getFileInfo: (path) => native.getFileInfo(path),
    createDirectory: (path) => native.createDirectory(path),
    movePath: (sourcePath, destinationPath) => native.movePath(sourcePath, destinationPath),
    deletePath: (path) => native.deletePath(path),
  };
}
