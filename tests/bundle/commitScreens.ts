import type { Screen } from './support/Screen';
import {
  fillField,
  findButton,
  findLabel,
  findText,
  type Step,
  tapButton,
  tapTab,
  tapText,
  typeText,
} from './support/screenSteps';

const COMMIT_FILES = [
  tapTab('Git'),
  fillField('Commit message', 'Start'),
  tapButton(/^Commit /),
  fillField('Name', 'Ferris'),
  fillField('Email', 'ferris@example.com'),
  tapButton('Commit'),
  findText('1 unpushed commit'),
];
const CHANGE_LINE = [
  ...COMMIT_FILES,
  tapTab('Editor'),
  tapText(/^let name/),
  typeText(' '),
  findLabel('Changed line'),
  tapButton('Hide keyboard'),
];

const tapChangeMarker: Step = (app) => app.tapLabel('Changed line');

/** The part of the screen table that reviews and commits changes. */
export const COMMIT_SCREENS: Screen[] = [
  {
    name: 'a diff with hunks',
    steps: [
      ...CHANGE_LINE,
      tapTab('Git'),
      tapButton('src/main.rs, modified'),
      findButton(/^Revert line/),
    ],
  },
  {
    name: 'the old text',
    steps: [...CHANGE_LINE, tapChangeMarker, findText('In the last commit')],
  },
  {
    name: 'Amend and Stashes',
    steps: [
      ...CHANGE_LINE,
      tapTab('Git'),
      findButton('src/main.rs, modified'),
      tapButton('Stash changes'),
      findText('Stashes'),
      tapButton(/^Start/),
      tapButton('Amend last commit'),
      findButton('Cancel amend'),
    ],
  },
  {
    name: 'Add to .gitignore',
    steps: [
      tapTab('Git'),
      tapButton(/^src\/main.rs, /),
      tapButton('Add to .gitignore'),
      findText('This file'),
    ],
  },
  {
    name: 'Commit author',
    steps: [
      tapTab('Settings'),
      findText('Not set'),
      tapButton(/^Commit author/),
      findLabel('Email'),
    ],
  },
];
