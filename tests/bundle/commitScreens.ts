import { getCenter, getWindowRect } from './fabric/geometry';
import { findTouchTarget } from './fabric/hitTest';
import type { App } from './support/App';
import type { Screen } from './support/Screen';
import {
  fillField,
  findButton,
  findLabel,
  findText,
  tapButton,
  tapTab,
  tapText,
  typeText,
} from './support/screenSteps';
import { performTouch } from './support/touch';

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

/** The marker is drawn under the gutter's touch target, so this taps its position. */
async function tapChangeMarker(app: App) {
  // The top bar returns when the keyboard has closed, and moves the code down.
  await app.findControl('Git', 'tab');
  const point = getCenter(getWindowRect(await app.findLabel('Changed line')));
  const target = findTouchTarget(app.surface.getTopWindow(), point)!;
  await performTouch(app, { target, point }, 'TapGestureHandler');
}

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
