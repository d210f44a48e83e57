import type { OpenFile } from '@/lib/documents/OpenFile';

import type { OpenFilesData } from './OpenFilesStore';

export function selectActiveFile({ files, activeFileId }: OpenFilesData): OpenFile | undefined {
  return activeFileId === null ? undefined : files[activeFileId];
}

export function selectFileByPath({ files }: OpenFilesData, path: string): OpenFile | undefined {
  return Object.values(files).find((file) => file.path === path);
}

/** Returns a new array, in tab order. */
export function selectProjectFiles({ files }: OpenFilesData, projectId: string): OpenFile[] {
  return Object.values(files).filter((file) => file.projectId === projectId);
}
