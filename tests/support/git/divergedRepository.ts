import { rmSync } from 'node:fs';

import { type ConflictChoice, parseConflicts } from '@/lib/git/conflictMarkers';
import { selectOperation } from '@/stores/git/GitState';

import { writeFiles } from '../hostFiles';
import { startEmptyRepository } from './gitProject';
import { commitAllFiles } from './hostGit';

/** Null deletes the file. */
export type FileEdits = Record<string, string | Uint8Array | null>;

export const CONFLICTING_EDITS = {
  main: { 'a.txt': 'main\ntwo\n' },
  feature: { 'a.txt': 'feature\ntwo\n' },
};

function commitEdits(directory: string, message: string, edits: FileEdits) {
  for (const [path, content] of Object.entries(edits)) {
    rmSync(`${directory}/${path}`, { recursive: true, force: true });
    if (content !== null) writeFiles(directory, { [path]: content });
  }
  commitAllFiles(directory, message);
}

/** Starts on `main`. It and `feature` each have one commit after `base`, if they have edits. */
export async function startWithBranches(edits: {
  base?: FileEdits;
  main?: FileEdits;
  feature: FileEdits;
}) {
  const fixture = await startEmptyRepository();
  const { app, directory, runGit } = fixture;
  commitEdits(directory, 'Initial commit', edits.base ?? {});
  runGit('switch', '--create', 'feature');
  commitEdits(directory, 'Edit on feature', edits.feature);
  runGit('switch', 'main');
  if (edits.main) commitEdits(directory, 'Edit on main', edits.main);

  return {
    ...fixture,
    mergeFeature: () => fixture.actions.mergeRef('refs/heads/feature'),
    readOperation: async () => {
      await app.stores.git.getState().refreshStatus();
      return selectOperation(app.stores.git.getState());
    },
    /** Opens `path` on the conflict screen, and taps each choice on the card that is then first. */
    chooseLines: async (path: string, ...choices: ConflictChoice[]) => {
      await fixture.actions.openConflict(path);
      for (const choice of choices) {
        const { text } = app.stores.conflicts.getState().session!.view;
        await fixture.actions.keepLines(parseConflicts(text!)[0]!, choice);
      }
    },
    typeUnsavedText: async (path: string, insert: string) => {
      await app.stores.settings.getState().updateSettings({ autoSaveDelaySec: 0 });
      const { openFile, dispatchTransaction } = app.stores.openFiles.getState();
      dispatchTransaction((await openFile(`${directory}/${path}`))!, {
        changes: { from: 0, insert },
      });
    },
  };
}
