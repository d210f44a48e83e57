import { appendFileSync } from 'node:fs';

import { writeFiles } from '@tests/support/hostFiles';

import type { Screen } from './support/Screen';
import {
  fillField,
  findButton,
  findText,
  runCommand,
  tapButton,
  tapText,
} from './support/screenSteps';

const CRATE_NAME = 'a-helper-with-a-long-name';

/** The phone is offline, so the dependency is a local one. */
function addDependency(directory: string) {
  writeFiles(directory, {
    'helper/Cargo.toml': `[package]\nname = "${CRATE_NAME}"\nedition = "2024"\n`,
    'helper/src/lib.rs': '',
  });
  appendFileSync(`${directory}/Cargo.toml`, `${CRATE_NAME} = { path = "helper" }\n`);
}

const OPEN_SHEET = runCommand('Dependencies');

/** The part of the screen table that shows the Dependencies sheet. */
export const DEPENDENCY_SCREENS: Screen[] = [
  { name: 'Dependencies', steps: [OPEN_SHEET, findText(/^No dependencies yet/)] },
  {
    name: 'a crate that is not downloaded',
    steps: [OPEN_SHEET, tapButton(/^rand, /), findButton('Retry')],
  },
  {
    name: 'a local dependency',
    prepareProject: addDependency,
    steps: [OPEN_SHEET, tapText(CRATE_NAME), findText('Save features')],
  },
  {
    name: 'a listed dependency',
    prepareProject: addDependency,
    steps: [OPEN_SHEET, findButton(`Remove ${CRATE_NAME}`)],
  },
  {
    name: 'pasted dependencies',
    steps: [OPEN_SHEET, fillField('Add a crate', 'cargo add serde -F derive'), findText('To add')],
  },
];
