import { compact, isEqual, noop, uniq } from 'es-toolkit';

import { createDisposableStore } from '@/lib/DisposableStore';
import type { Unsubscribe } from '@/lib/emitter';
import { convertBuildError } from '@/lib/language/convertBuildError';
import { convertUriToPath } from '@/lib/language/fileUri';
import type { BuildRun } from '@/lib/model/buildRun';
import type { Diagnostic } from '@/lib/model/diagnostic';
import type { FileInfo } from '@/services/FileSystemService';

import { type BuildsState, listProjectRuns } from '../builds/BuildsState';
import { selectProjectFiles } from '../openFiles/selectors';
import type { DiagnosticsSession } from './DiagnosticsSession';

/**
 * Lists the errors of the latest build, since a check generates no code and so misses some, such as
 * a constant index out of bounds. Any change clears them, since only another build could confirm
 * them.
 */
export function trackBuildErrors(session: DiagnosticsSession): Unsubscribe {
  const { system, openFiles, builds, project, collection } = session;
  /** The latest run, for as long as the buffers hold the text that it compiles. */
  let currentRunId: string | undefined;
  let listed: { errors: Diagnostic[]; fileInfos: (FileInfo | null)[] } | null = null;

  function readFileInfos(errors: Diagnostic[]): Promise<(FileInfo | null)[]> {
    const paths = uniq(errors.map(({ fileUri }) => convertUriToPath(fileUri)));
    return Promise.all(paths.map((path) => system.fileSystem.getFileInfo(path).catch(() => null)));
  }

  function clearErrors(): void {
    currentRunId = undefined;
    listed = null;
    collection.setBuildErrors([]);
  }

  function handleBuildsChange(state: BuildsState, previousState: BuildsState): void {
    if (state.runs === previousState.runs) return;
    if (currentRunId !== undefined && !(currentRunId in state.runs)) {
      clearErrors();
      session.publishChanges();
    }
    const [latestRun] = listProjectRuns(state, project.projectId);
    if (latestRun === undefined || latestRun.id in previousState.runs) return;
    clearErrors();
    session.publishChanges();
    const files = selectProjectFiles(openFiles.getState(), project.projectId);
    if (!files.some((file) => file.isDirty)) currentRunId = latestRun.id;
  }

  async function listErrors(run: BuildRun): Promise<void> {
    if (run.id !== currentRunId || run.state !== 'failed') return;
    const { rows } = await builds.getState().readOutput(run.id);
    const messages = rows.flatMap((row) => (row.kind === 'message' ? [row.message] : []));
    const errors = compact(
      messages.map((item) => convertBuildError(item, project.projectDirectory)),
    );
    const fileInfos = await readFileInfos(errors);
    if (run.id !== currentRunId) return;
    listed = { errors, fileInfos };
    collection.setBuildErrors(errors);
    session.publishChanges();
  }

  async function clearErrorsOfChangedFiles(): Promise<void> {
    const listedBeforeRead = listed;
    if (listedBeforeRead === null) return;
    const fileInfos = await readFileInfos(listedBeforeRead.errors);
    if (listed !== listedBeforeRead || isEqual(fileInfos, listedBeforeRead.fileInfos)) return;
    clearErrors();
    session.publishChanges();
  }

  return createDisposableStore(
    clearErrors,
    builds.subscribe(handleBuildsChange),
    // Run Output reports a log that cannot be read.
    builds.getState().onRunEnd((run) => void listErrors(run).catch(noop)),
    openFiles.getState().onDiskChange(() => void clearErrorsOfChangedFiles()),
    openFiles.getState().onFileEvent(({ type, file }) => {
      const isChange = type === 'changed' || type === 'renamed';
      if (isChange && file.projectId === project.projectId) clearErrors();
    }),
  ).dispose;
}
