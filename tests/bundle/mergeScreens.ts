import { commitAllFiles, runHostGit } from '@tests/support/git/hostGit';

import type { Screen } from './support/Screen';
import { findButton, findText, tapButton, tapTab } from './support/screenSteps';

const BRANCH_NAME = 'feature/a-greeting-with-a-long-name';

function commitGreeting(directory: string, name: string) {
  commitAllFiles(directory, `Greet ${name}`, {
    'logo.png': `\0${name}`,
    'src/main.rs': `fn main() {\n    println!("Hello, ${name}!");\n}\n`,
  });
}

function createBranches(directory: string) {
  commitGreeting(directory, 'world');
  runHostGit(directory, 'switch', '--create', BRANCH_NAME);
  commitGreeting(directory, 'Ferris');
  runHostGit(directory, 'switch', 'main');
  runHostGit(directory, 'remote', 'add', '--fetch', 'origin', '.');
  commitGreeting(directory, 'Ada');
}

function startMerge(directory: string) {
  createBranches(directory);
  expect(() => runHostGit(directory, 'merge', BRANCH_NAME)).toThrow();
}

const OPEN_CONFLICT = [tapTab('Git'), tapButton('src/main.rs, conflicted')];

/** The part of the screen table that updates, merges and resolves conflicts. */
export const MERGE_SCREENS: Screen[] = [
  {
    name: 'Git with a remote',
    prepareProject: createBranches,
    steps: [tapTab('Git'), findButton('Push in terminal')],
  },
  {
    name: 'the branch menu',
    prepareProject: createBranches,
    steps: [
      tapTab('Git'),
      tapButton('Branch: main'),
      tapButton(`Actions for ${BRANCH_NAME}`),
      findText('Delete branch'),
    ],
  },
  {
    name: 'Git during a merge',
    prepareProject: startMerge,
    steps: [tapTab('Git'), findButton('Abort merge')],
  },
  {
    name: 'a conflict',
    route: 'conflict',
    prepareProject: startMerge,
    steps: [...OPEN_CONFLICT, findButton('Keep both')],
  },
  {
    name: 'the conflict menu',
    prepareProject: startMerge,
    steps: [...OPEN_CONFLICT, tapButton('More choices'), findText('Keep my whole file')],
  },
  {
    name: 'a conflict in a binary file',
    prepareProject: startMerge,
    steps: [
      ...OPEN_CONFLICT,
      tapButton('Keep mine'),
      tapButton('Next file'),
      findText('The whole file'),
    ],
  },
  {
    name: 'a conflict in the editor',
    prepareProject: startMerge,
    steps: [tapTab('Editor'), findButton('Resolve')],
  },
];
