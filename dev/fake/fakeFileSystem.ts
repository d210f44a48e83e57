import {
  getBaseName,
  getParentDirectory,
  isInsideDirectory,
  isSameOrInside,
  mapPathThroughMove,
  normalizePath,
} from '@/lib/paths';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';

import { createPosixError } from '../posixError';

interface FakeNode {
  kind: 'file' | 'directory';
  bytes: Uint8Array;
  modifiedAtMs: number;
  fileKey: string;
}

/** An in-memory file tree without symlinks. The synchronous methods serve the fake programs. */
export interface FakeFileSystem extends FileSystemService {
  hasPath: (path: string) => boolean;
  readText: (path: string) => string;
  /** These two create missing parent directories. */
  writeText: (path: string, text: string) => void;
  writeBytes: (path: string, bytes: Uint8Array) => void;
  /** Returns the absolute paths of all files below `directory`, sorted. */
  listFilePaths: (directory: string) => string[];
}

/** Turns a thrown error into a rejection, as a native module does. */
function wrapInPromise<Args extends unknown[], Result>(
  operation: (...args: Args) => Result,
): (...args: Args) => Promise<Result> {
  return (...args) => new Promise((resolve) => resolve(operation(...args)));
}

export function createFakeFileSystem(): FakeFileSystem {
  const nodes = new Map<string, FakeNode>();
  let lastModifiedAtMs = 0;
  let nodeCount = 0;

  function setNode(path: string, kind: FakeNode['kind'], bytes = new Uint8Array()): void {
    lastModifiedAtMs = Math.max(Date.now(), lastModifiedAtMs + 1);
    const fileKey = String(nodeCount++);
    nodes.set(normalizePath(path), { kind, bytes, modifiedAtMs: lastModifiedAtMs, fileKey });
    const parentNode = findNode(getParentDirectory(path));
    if (parentNode !== undefined) parentNode.modifiedAtMs = lastModifiedAtMs;
  }

  function findNode(path: string): FakeNode | undefined {
    return nodes.get(normalizePath(path));
  }

  function getNode(path: string, expectedKind: FakeNode['kind']): FakeNode {
    const node = findNode(path);
    if (node === undefined) throw createPosixError('ENOENT', path);
    if (node.kind !== expectedKind) {
      throw createPosixError(node.kind === 'file' ? 'ENOTDIR' : 'EISDIR', path);
    }
    return node;
  }

  function listSubtree(rootPath: string): [string, FakeNode][] {
    return [...nodes].filter(([path]) => isSameOrInside(path, rootPath));
  }

  function writeFile(path: string, bytes: Uint8Array): void {
    getNode(getParentDirectory(path), 'directory');
    if (findNode(path)?.kind === 'directory') throw createPosixError('EISDIR', path);
    setNode(path, 'file', bytes.slice());
  }

  function appendFile(path: string, bytes: Uint8Array): void {
    const previousBytes = findNode(path)?.bytes ?? new Uint8Array();
    const joinedBytes = new Uint8Array(previousBytes.length + bytes.length);
    joinedBytes.set(previousBytes);
    joinedBytes.set(bytes, previousBytes.length);
    writeFile(path, joinedBytes);
  }

  function createDirectory(path: string): void {
    const node = findNode(path);
    if (node?.kind === 'file') throw createPosixError('EEXIST', path);
    if (node !== undefined) return;
    createDirectory(getParentDirectory(path));
    setNode(path, 'directory');
  }

  function movePath(sourcePath: string, destinationPath: string): void {
    if (findNode(sourcePath) === undefined) throw createPosixError('ENOENT', sourcePath);
    if (findNode(destinationPath) !== undefined) throw createPosixError('EEXIST', destinationPath);
    if (isInsideDirectory(destinationPath, sourcePath))
      throw createPosixError('EINVAL', sourcePath);
    getNode(getParentDirectory(destinationPath), 'directory');
    for (const [path, node] of listSubtree(sourcePath)) {
      nodes.delete(path);
      nodes.set(mapPathThroughMove(path, sourcePath, destinationPath), node);
    }
  }

  setNode('/', 'directory');

  return {
    hasPath: (path) => findNode(path) !== undefined,
    readText: (path) => decodeUtf8(getNode(path, 'file').bytes),
    writeText(path, text) {
      createDirectory(getParentDirectory(path));
      writeFile(path, encodeUtf8(text));
    },
    writeBytes(path, bytes) {
      createDirectory(getParentDirectory(path));
      writeFile(path, bytes);
    },
    listFilePaths: (directory) =>
      listSubtree(directory)
        .filter(([, node]) => node.kind === 'file')
        .map(([path]) => path)
        .sort(),
    readFile: wrapInPromise((path) => getNode(path, 'file').bytes.slice()),
    writeFileAtomically: wrapInPromise(writeFile),
    appendFile: wrapInPromise(appendFile),
    syncFile: wrapInPromise((path) => {
      getNode(path, 'file');
    }),
    listDirectory: wrapInPromise((directory) => {
      getNode(directory, 'directory');
      return listSubtree(directory)
        .filter(([path]) => getParentDirectory(path) === directory)
        .map(([path, { kind }]) => ({ name: getBaseName(path), kind, isSymlink: false }));
    }),
    getFileInfo: wrapInPromise((path) => {
      const node = findNode(path);
      if (node === undefined) return null;
      const { bytes, ...metadata } = node;
      return { ...metadata, sizeBytes: bytes.length };
    }),
    createDirectory: wrapInPromise(createDirectory),
    movePath: wrapInPromise(movePath),
    deletePath: wrapInPromise((rootPath) => {
      for (const [path] of listSubtree(rootPath)) nodes.delete(path);
    }),
  };
}
