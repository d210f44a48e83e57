import { debounce } from 'es-toolkit';

import { readCommittedText } from '@/api/git/diff';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { createDocument } from '@/lib/documents/textFormat';
import { setGutterMarkers } from '@/lib/editor/decorations';
import type { Unsubscribe } from '@/lib/emitter';
import { computeLineChanges } from '@/lib/git/lineChanges';
import { getRelativePath } from '@/lib/paths';

import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectActiveFile } from '../openFiles/selectors';
import type { GitStore, RepositoryState } from './GitState';

/** The comparison reads the whole file, so it waits for a pause in typing. */
const UPDATE_DELAY_MS = 400;

/** Comparing a longer file would delay the next keystroke. */
const MAX_LINE_COUNT = 20_000;

const MARKER_LABELS = { added: 'Added line', modified: 'Changed line', deleted: 'Deleted lines' };

/** Marks the lines of the active file that differ from the last commit, saved or not. */
export function trackChangedLines(git: GitStore, openFiles: OpenFilesStore): Unsubscribe {
  let cache: { key: string; lines: string[] | null } | undefined;

  async function readBaseLines(state: RepositoryState, file: OpenFile): Promise<string[] | null> {
    if (state.kind !== 'ready' || state.status.headHash === null) return null;
    if (file.isReadOnly || file.content.lines > MAX_LINE_COUNT) return null;
    const key = `${state.status.headHash}:${file.path}`;
    if (cache?.key !== key) {
      const path = getRelativePath(state.repository.directory, file.path);
      // The Git tab reports a broken repository, and the editor works without marks.
      const text = await readCommittedText(state.repository, state.status.headHash, path).catch(
        () => null,
      );
      cache = { key, lines: text === null ? null : createDocument(text).toJSON() };
    }
    return cache.lines;
  }

  async function updateMarkers(): Promise<void> {
    const { repositoryState } = git.getState();
    const file = selectActiveFile(openFiles.getState());
    if (file === undefined || repositoryState.kind === 'unknown') return;
    const baseLines = await readBaseLines(repositoryState, file);

    // Either change has scheduled another update.
    if (git.getState().repositoryState !== repositoryState) return;
    if (selectActiveFile(openFiles.getState())?.content !== file.content) return;

    const changes = baseLines === null ? [] : computeLineChanges(baseLines, file.content.toJSON());
    const markers = changes.map(({ lineIndex, kind }) => ({
      offset: file.content.line(lineIndex + 1).from,
      kind,
      label: MARKER_LABELS[kind],
    }));
    openFiles.getState().dispatchTransaction(file.id, setGutterMarkers('git', markers));
  }

  const scheduleUpdate = debounce(() => void updateMarkers(), UPDATE_DELAY_MS);
  const unsubscribeFromGit = git.subscribe((state, previousState) => {
    if (state.repositoryState !== previousState.repositoryState) scheduleUpdate();
  });
  const unsubscribeFromFiles = openFiles.subscribe((state, previousState) => {
    if (selectActiveFile(state)?.content !== selectActiveFile(previousState)?.content) {
      scheduleUpdate();
    }
  });

  return () => {
    unsubscribeFromGit();
    unsubscribeFromFiles();
    scheduleUpdate.cancel();
  };
}
