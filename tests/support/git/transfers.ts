import { cloneUrlSchema } from '@/lib/git/cloneUrl';
import type { AppRuntime } from '@/stores/startApp';
import { createStorageDocument } from '@dev/documents/simulatedDocuments';
import type { StandInServices } from '@dev/StandInServices';

export function cloneUrl({ stores }: AppRuntime, url: string) {
  return stores.imports.getState().cloneProject(cloneUrlSchema.parse(url), 'demo');
}

export async function importPath({ stores, system }: AppRuntime, path: string) {
  const isDirectory = (await system.fileSystem.getFileInfo(path))?.kind === 'directory';
  return stores.imports.getState().importProject(createStorageDocument(path, isDirectory), 'demo');
}

/** Makes the pickers return a new, empty directory of the simulated storage. */
export async function pickEmptyDirectory({ documents, fileSystem }: StandInServices) {
  const directory = `${documents.storageDirectory}/Documents`;
  await fileSystem.createDirectory(directory);
  documents.state.pickedPath = directory;
  return directory;
}

/** Cancels the next transfer as soon as its progress label starts with `labelPrefix`. */
export function cancelAtStep({ stores }: AppRuntime, labelPrefix: string) {
  stores.cancellableTask.subscribe(({ activeTask, cancelTask }) => {
    if (activeTask?.progress.label.startsWith(labelPrefix)) cancelTask();
  });
}

export async function expectNoProjectFiles({ stores, system }: AppRuntime) {
  expect(stores.projects.getState().projects).toEqual([]);
  expect(await system.fileSystem.listDirectory(system.directories.workspace)).toEqual([]);
  expect(await system.fileSystem.listDirectory(system.directories.staging)).toEqual([]);
}
