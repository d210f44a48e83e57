import { readdir, readFile, stat } from 'node:fs/promises';

import { isEqual } from 'es-toolkit';
import fc from 'fast-check';

import type { LanguageSession } from './languageSession';

/** A tap, a long press, or a long press and then Expand selection that many times. */
const EXPANSION_COUNTS = [null, 0, 1, 2];

interface Position {
  path: string;
  from: number;
  to: number;
  expansionCount: number | null;
}

/** Returns the text of each source file, and null for each directory. */
async function readSources({ directory }: LanguageSession) {
  const sources: Record<string, string | null> = {};
  for (const path of await readdir(directory, { recursive: true })) {
    if (path.endsWith('.rs')) sources[path] = await readFile(`${directory}/${path}`, 'utf8');
    else if ((await stat(`${directory}/${path}`)).isDirectory()) sources[path] = null;
  }
  return sources;
}

function samplePositions(
  sources: Record<string, string | null>,
  positionCount: number,
): Position[] {
  const words = Object.keys(sources)
    .filter((path) => path.startsWith('src/'))
    .sort()
    .flatMap((path) =>
      [...(sources[path] ?? '').matchAll(/\/\/.*|\w+/g)]
        .filter(([text]) => !text.startsWith('//'))
        .map(({ 0: word, index }) => ({ path, from: index, to: index + word.length })),
    );
  const [sampledWords] = fc.sample(
    fc.noBias(fc.shuffledSubarray(words, { minLength: positionCount, maxLength: positionCount })),
    1,
  );
  return sampledWords!.map((word, index) => ({
    ...word,
    expansionCount: EXPANSION_COUNTS[index % EXPANSION_COUNTS.length] ?? null,
  }));
}

async function listActions(session: LanguageSession, { path, from, to, expansionCount }: Position) {
  const fileId = await session.openFile(path);
  const selection = { anchor: from, head: expansionCount === null ? from : to };
  session.stores.openFiles.getState().dispatchTransaction(fileId!, { selection });
  for (let count = expansionCount ?? 0; count > 0; count--) await session.tools.expandSelection();
  session.tools.closePanel();
  await session.tools.showCodeActions();
  const { panel } = session.stores.languageTools.getState();
  return panel?.type === 'codeActions' ? panel.actions : [];
}

/**
 * Applies and undoes every code action at `positionCount` seeded positions. Resolves to the titles
 * of the actions, and to a description of each broken invariant.
 */
export async function sweepCodeActions(session: LanguageSession, positionCount: number) {
  const { feedback, openFiles } = session.stores;
  const listTabs = () => Object.values(openFiles.getState().files);
  const originalSources = await readSources(session);
  const appliedTitles: string[] = [];
  const failures: string[] = [];

  function findApplyFailure() {
    const hasInvalidSelection = listTabs().some(({ editorState: { selection, doc } }) => {
      const { from, to } = selection.main;
      return !(from >= 0 && from <= to && to <= doc.length);
    });
    if (hasInvalidSelection) return 'The selection is invalid';
    return session.getToast()?.startsWith('Cannot') ? session.getToast() : undefined;
  }

  async function findUndoFailure() {
    if (listTabs().some(({ isDirty }) => isDirty)) return 'Undo left a tab changed';
    return isEqual(await readSources(session), originalSources)
      ? undefined
      : 'Undo left the disk changed';
  }

  for (const position of samplePositions(originalSources, positionCount)) {
    for (const { title } of await listActions(session, position)) {
      // An action is valid for one version of the file, so each is listed anew.
      const action = (await listActions(session, position)).find((other) => other.title === title);
      if (action === undefined) continue;

      await session.tools.applyCodeAction(action);
      const applyFailure = findApplyFailure();
      openFiles.getState().undoEdit(session.getActiveFile().id);
      await openFiles.getState().checkDiskChanges();

      const failure = applyFailure ?? (await findUndoFailure());
      if (failure) failures.push(`${title} at ${JSON.stringify(position)}: ${failure}`);
      appliedTitles.push(title);
      feedback.getState().dismissToast();
    }
  }
  return { appliedTitles, failures };
}
