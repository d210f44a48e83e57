import type { Unsubscribe } from '@/lib/emitter';

/** A file or directory in device storage, which the app reaches only through the system picker. */
export interface StorageDocument {
  /** An opaque `content://` URI. It is not a path: no process or other service can open it. */
  uri: string;
  name: string;
  isDirectory: boolean;
}

export interface CopyOptions {
  /** Chosen by the caller, for `onCopyProgress` and `cancelCopy`. */
  copyId: string;
  /** The copy rejects with `EFBIG` before it writes more bytes. */
  maxByteCount?: number;
  /** The copy rejects with `E2BIG` past this many files and directories. */
  maxEntryCount?: number;
  /** The files and directories to skip, relative to the source. */
  excludedPaths?: readonly string[];
}

/**
 * The system picker, share sheet and installer. File contents never pass through JavaScript.
 * A copy that fails deletes what it created, and rejects with a POSIX name as `error.code`.
 */
export interface DocumentService {
  /** Resolves to null when the user dismisses the picker. */
  pickFile: (mimeTypes: readonly string[]) => Promise<StorageDocument | null>;
  /** Resolves to null when the user dismisses the picker. */
  pickDirectory: () => Promise<StorageDocument | null>;
  listDocuments: (directoryUri: string) => Promise<StorageDocument[]>;
  renameDocument: (uri: string, name: string) => Promise<void>;
  /** Deletes recursively. */
  deleteDocument: (uri: string) => Promise<void>;
  /** Copies a file or a tree. Rejects with `EEXIST` when `destinationPath` exists. */
  copyFromStorage: (uri: string, destinationPath: string, options: CopyOptions) => Promise<void>;
  /**
   * Copies a file or a tree to a new document, and resolves to its URI. It never overwrites.
   * Rejects with `EINVAL` when storage cannot represent an entry exactly: a symlink, or a name that
   * already exists, differs from another only in case, or has a character such as `:`.
   */
  copyToStorage: (
    sourcePath: string,
    directoryUri: string,
    name: string,
    options: CopyOptions,
  ) => Promise<string>;
  /** Makes the running copy reject with `ECANCELED`. */
  cancelCopy: (copyId: string) => void;
  /** Reports the total copied so far, a few times per second. */
  onCopyProgress: (copyId: string, listener: (byteCount: number) => void) => Unsubscribe;
  /** Opens the share sheet. The receiving app can read `path` later, so keep the file. */
  shareFile: (path: string, mimeType: string) => Promise<void>;
  /** Opens the APK at `path` in the system installer. */
  installPackage: (path: string) => Promise<void>;
}
