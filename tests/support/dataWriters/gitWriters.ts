import { parseConflicts } from '@/lib/git/conflictMarkers';
import type { AppRuntime } from '@/stores/startApp';

import { createConflictingBranch } from '../git/conflictingBranch';
import {
  type DataWriter,
  getActiveProject,
  readProjectFile,
  type WriterContext,
  writeProjectFile,
} from './DataWriter';

const MAIN_PATH = 'src/main.rs';

async function readRepository({ stores }: AppRuntime) {
  await stores.git.getState().refreshStatus();
  await stores.git.getState().refreshDetails();
  const { repositoryState, details } = stores.git.getState();
  if (repositoryState.kind !== 'ready') {
    throw new Error(`The repository is not ready: kind=${repositoryState.kind}`);
  }
  return { ...repositoryState, details };
}

async function readWorkingTree(context: WriterContext) {
  const { status, details } = await readRepository(context);
  return {
    changes: status.changes,
    subjects: details?.commits.map(({ subject }) => subject),
    source: readProjectFile(context, MAIN_PATH),
    ignoredPaths: readProjectFile(context, '.gitignore'),
  };
}

function createBranch(context: WriterContext) {
  return createConflictingBranch(context, MAIN_PATH, (text) => {
    writeProjectFile(context, MAIN_PATH, text);
    return Promise.resolve();
  });
}

async function changeFiles(context: WriterContext) {
  await createBranch(context);
  writeProjectFile(context, MAIN_PATH, `${readProjectFile(context, MAIN_PATH)}// Changed\n`);
  writeProjectFile(context, '.env', 'KEY=1\n');
}

async function findChange(context: WriterContext, path: string) {
  const { repository, status } = await readRepository(context);
  return { repository, change: status.changes.find((change) => change.path === path) };
}

/** The writers of the Git tab. What git itself writes is in `tests/integration/git/`. */
export const GIT_WRITERS: DataWriter[] = [
  {
    name: 'a commit draft',
    writeData(context) {
      const { updateMessages, setSelection } = context.stores.commitDrafts.getState();
      updateMessages(getActiveProject(context).id, { message: 'Start' });
      setSelection(getActiveProject(context).id, ['.env'], 'none');
    },
    readData({ stores }) {
      const { messagesByProjectId, selectionsByProjectId } = stores.commitDrafts.getState();
      return {
        messages: Object.values(messagesByProjectId),
        selections: Object.values(selectionsByProjectId),
      };
    },
  },
  {
    name: 'a commit',
    prepareData: changeFiles,
    async writeData(context) {
      if ((await findChange(context, MAIN_PATH)).change === undefined) return;
      await context.stores.gitActions.getState().commitFiles([MAIN_PATH], 'Change');
    },
    readData: readWorkingTree,
  },
  {
    name: 'a reverted hunk',
    prepareData: changeFiles,
    async writeData(context) {
      const { diff, gitActions } = context.stores;
      const { repository, change } = await findChange(context, MAIN_PATH);
      if (change === undefined) return;
      const { hunks } = await diff.getState().readDiff(repository, { change, commitHash: null });
      await gitActions.getState().revertHunk(change, hunks[0]!.id!);
    },
    readData: readWorkingTree,
  },
  {
    name: 'an ignored file',
    prepareData: changeFiles,
    async writeData(context) {
      if ((await findChange(context, '.env')).change === undefined) return;
      await context.stores.gitActions.getState().ignoreFile('.env');
    },
    readData: readWorkingTree,
  },
  {
    name: 'the lines of a conflict',
    async prepareData(context) {
      await context.stores.merges.getState().mergeRef(await createBranch(context));
    },
    async writeData(context) {
      const [conflict] = parseConflicts(readProjectFile(context, MAIN_PATH));
      if (conflict === undefined) return;
      await context.stores.conflicts.getState().openConflict(MAIN_PATH);
      await context.stores.conflicts.getState().keepLines(conflict, 'both');
    },
    readData: readWorkingTree,
  },
];
