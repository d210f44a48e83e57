/** The kind of a symlink is that of its target. A broken link, socket or device is `other`. */
export type FileKind = 'file' | 'directory' | 'other';

export interface DirectoryEntry {
  name: string;
  kind: FileKind;
  isSymlink: boolean;
}

export interface FileInfo {
  kind: FileKind;
  sizeBytes: number;
  modifiedAtMs: number;
  /** The device and inode. A move preserves it, and a new file can reuse that of a deleted one. */
  fileKey: string;
}

/**
 * Files by absolute path. A rejection carries the POSIX error name, such as `ENOENT`, `EEXIST`
 * or `ENOSPC`, as `error.code`: test it with `hasErrorCode`.
 */
export interface FileSystemService {
  readFile: (path: string) => Promise<Uint8Array>;
  /**
   * If the process is killed, the file has either its old or its new content. It keeps the file's
   * mode, writes through a symlink, and rejects with `ENOENT` when the parent directory is missing.
   */
  writeFileAtomically: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Creates the file when it is missing. */
  appendFile: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Calls `fsync`, so that what was appended survives a power failure. */
  syncFile: (path: string) => Promise<void>;
  /** Lists one level, in no particular order. */
  listDirectory: (path: string) => Promise<DirectoryEntry[]>;
  /** Follows symlinks. Resolves to null when nothing exists at `path`. */
  getFileInfo: (path: string) => Promise<FileInfo | null>;
  /** Creates missing parents, and accepts an existing directory. */
  createDirectory: (path: string) => Promise<void>;
  /** Renames atomically. Rejects with `EEXIST` when `destinationPath` exists. */
  movePath: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes recursively without following symlinks, and accepts a missing path. */
  deletePath: (path: string) => Promise<void>;
}
