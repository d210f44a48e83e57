import type { Text } from '@codemirror/state';
import { debounce } from 'es-toolkit';
import { shallow } from 'zustand/vanilla/shallow';

import { readCommittedFile } from '@/api/git/blobs';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { parseText } from '@/lib/documents/textFormat';
import { setGutterMarkers } from '@/lib/editor/decorations';
import type { Unsubscribe } from '@/lib/emitter';
import { createChangeMarkers } from '@/lib/git/changeMarkers';
import { hasEscapedBytes } from '@/lib/losslessText';
import { getRelativePath } from '@/lib/paths';

import type { OpenFilesData, OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectPaneFiles } from '../openFiles/selectors';
import type { GitStore, RepositoryState } from './GitState';

/** The comparison reads the whole file, so it waits for a pause in typing. */
const UPDATE_DELAY_MS = 400;

/** Comparing a longer file would delay the next keystroke. */
const MAX_LINE_COUNT = 20_000;

function selectPaneContents(state: OpenFilesData): Text[] {
  return selectPaneFiles(state).map(({ content }) => content);
}

/** Marks the lines of each pane's file that differ from the last commit, saved or not. */
export function trackChangedLines(git: GitStore, openFiles: OpenFilesStore): Unsubscribe {
  /** One entry for each index of `selectPaneFiles`. */
  const cache: { key: string; lines: string[] | null }[] = [];

  async function readBaseLines(
    state: RepositoryState,
    file: OpenFile,
    cacheIndex: number,
  ): Promise<string[] | null> {
    if (state.kind !== 'ready' || state.status.headHash === null) return null;
    if (file.isReadOnly || file.content.lines > MAX_LINE_COUNT) return null;
    const key = `${state.status.headHash}:${file.path}`;
    const cachedEntry = cache[cacheIndex];
    if (cachedEntry?.key === key) return cachedEntry.lines;
    const path = getRelativePath(state.repository.directory, file.path);
    // The Git tab reports a broken repository, and the editor works without marks.
    const oldFile = await readCommittedFile(state.repository, state.status.headHash, path).catch(
      () => null,
    );
    // The editor could not write back old text that is not UTF-8.
    const lines =
      oldFile === null || hasEscapedBytes(oldFile.text)
        ? null
        : parseText(oldFile.text).content.toJSON();
    cache[cacheIndex] = { key, lines };
    return lines;
  }

  async function updateMarkers(file: OpenFile, cacheIndex: number): Promise<void> {
    const { repositoryState } = git.getState();
    if (repositoryState.kind === 'unknown') return;
    const baseLines = await readBaseLines(repositoryState, file, cacheIndex);

    // Either change has scheduled another update.
    if (git.getState().repositoryState !== repositoryState) return;
    if (openFiles.getState().files[file.id]?.content !== file.content) return;

    const markers = baseLines === null ? [] : createChangeMarkers(baseLines, file.content);
    openFiles.getState().dispatchTransaction(file.id, setGutterMarkers('git', markers));
  }

  const scheduleUpdate = debounce(() => {
    selectPaneFiles(openFiles.getState()).forEach((file, index) => void updateMarkers(file, index));
  }, UPDATE_DELAY_MS);
  const unsubscribeFromGit = git.subscribe((state, previousState) => {
    if (state.repositoryState !== previousState.repositoryState) scheduleUpdate();
  });
  const unsubscribeFromFiles = openFiles.subscribe((state, previousState) => {
    if (!shallow(selectPaneContents(state), selectPaneContents(previousState))) scheduleUpdate();
  });

  return () => {
    unsubscribeFromGit();
    unsubscribeFromFiles();
    scheduleUpdate.cancel();
  };
}
