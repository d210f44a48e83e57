import { intersection, isEqual, omit } from 'es-toolkit';

import type { AnalyzedProject } from '@/api/lsp/AnalyzedProject';
import { listFiles } from '@/api/ripgrep/ripgrepCommand';
import type { System } from '@/api/System';
import type { FileInfo } from '@/services/FileSystemService';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectProjectFiles } from '../openFiles/selectors';

const SOURCE_PATH_PATTERN = /\.(rs|toml)$/;

type FileInfosByPath = Record<string, FileInfo | null>;

async function readSourceInfos(
  { fileSystem, processRunner }: System,
  projectDirectory: string,
): Promise<FileInfosByPath> {
  const paths = (await listFiles(processRunner, projectDirectory, []))
    .filter((path) => SOURCE_PATH_PATTERN.test(path))
    .map((path) => `${projectDirectory}/${path}`);
  const entries = paths.map(async (path) => [path, await fileSystem.getFileInfo(path)] as const);
  return Object.fromEntries(await Promise.all(entries));
}

/**
 * Returns a function that resolves to whether a source file or manifest may have changed on disk
 * since this call. It ignores the files that stay open: their tabs report each change of the text,
 * and saving them is not one.
 */
export function createSourceChangeDetector(
  { system, openFiles }: { system: System; openFiles: OpenFilesStore },
  { projectId, projectDirectory }: AnalyzedProject,
): () => Promise<boolean> {
  const listOpenPaths = (): string[] =>
    selectProjectFiles(openFiles.getState(), projectId).map(({ path }) => path);
  const readInfos = (): Promise<FileInfosByPath | null> =>
    readSourceInfos(system, projectDirectory).catch(() => null);
  const initialOpenPaths = listOpenPaths();
  const initialRead = readInfos();

  return async () => {
    const [initialInfos, infos] = await Promise.all([initialRead, readInfos()]);
    if (initialInfos === null || infos === null) return true;
    const openPaths = intersection(initialOpenPaths, listOpenPaths());
    return !isEqual(omit(initialInfos, openPaths), omit(infos, openPaths));
  };
}
