import { SINGLE_KEY_SOURCE } from '@tests/support/interactivePrograms';
import { ECHO_SOURCE, TYPE_ERROR_SOURCE } from '@tests/support/runs';

import { API_DOCS_SCREENS } from './apiDocsScreens';
import { COMMIT_SCREENS } from './commitScreens';
import { DEBUGGER_SCREENS } from './debuggerScreens';
import { DEPENDENCY_SCREENS } from './dependencyScreens';
import { LANGUAGE_SCREENS } from './languageScreens';
import { MERGE_SCREENS } from './mergeScreens';
import { PRACTICE_SCREENS } from './practiceScreens';
import { READER_SCREENS } from './readerScreens';
import type { Screen } from './support/Screen';
import {
  fillField,
  findButton,
  findLabel,
  findText,
  longPressButton,
  longPressText,
  pressBack,
  runCommand,
  tapButton,
  tapMenuItem,
  tapTab,
  tapText,
  throwUncaughtError,
} from './support/screenSteps';

const FAILING_TEST_SOURCE = 'fn main() {}\n#[test]\nfn fails() { panic!() }\n';

const OPEN_ABOUT = [tapTab('Settings'), tapButton(/^About Peacrab/)];
const OPEN_LICENSES = [...OPEN_ABOUT, tapButton(/^Tool licenses/)];
const OPEN_FILE_TREE = [tapTab('Editor'), tapButton('Files')];
const START_RUN = [tapTab('Editor'), tapButton('Run')];
const OPEN_PACKAGE_FORM = [tapMenuItem('Actions for demo', 'Build & Package')];

export const SCREENS: Screen[] = [
  { name: 'Projects', route: '(tabs)/index', steps: [findLabel('Actions for hello')] },
  { name: 'the project menu', steps: [tapButton('Actions for demo'), findText('Rename')] },
  {
    name: 'Rename project',
    steps: [tapMenuItem('Actions for hello', 'Rename'), findText('Rename project')],
  },
  {
    name: 'Delete project',
    steps: [tapMenuItem('Actions for hello', 'Delete'), findText('Cancel')],
  },
  {
    name: 'New Project',
    route: 'new-project',
    steps: [tapButton('New'), tapText('GUI'), findText('Template')],
  },
  {
    name: 'New Project with the keyboard',
    steps: [tapButton('New'), fillField('Project name', 'hello')],
  },
  { name: 'Clone', route: 'clone', steps: [tapButton('Clone'), findLabel('Repository URL')] },
  { name: 'Import', route: 'import', steps: [tapButton('Import'), findText('Choose folder')] },
  {
    name: 'Build & Package',
    route: 'package',
    steps: [...OPEN_PACKAGE_FORM, findLabel('Package id')],
  },
  {
    name: 'More options of Build & Package',
    steps: [...OPEN_PACKAGE_FORM, tapButton('More options'), findText('Permissions')],
  },
  {
    name: 'Packages',
    route: 'packages',
    steps: [...OPEN_PACKAGE_FORM, tapButton('Build package'), findLabel(/, failed$/)],
  },

  { name: 'Editor', route: '(tabs)/editor', steps: [tapTab('Editor'), findText('//')] },
  {
    name: 'Editor with the keyboard',
    steps: [tapTab('Editor'), tapText('//'), findLabel('Hide keyboard')],
  },
  {
    name: 'the line tools',
    steps: [tapTab('Editor'), tapButton('Line tools'), findLabel(/comment/i)],
  },
  {
    name: 'the editor menu',
    steps: [tapTab('Editor'), tapButton('More commands'), findText('Go to line')],
  },
  {
    name: 'the tab menu',
    steps: [tapTab('Editor'), longPressText('main.rs'), findText('Close all tabs')],
  },
  {
    name: 'the Run menu',
    steps: [tapTab('Editor'), longPressButton('Run'), findText('Trace this function')],
  },
  {
    name: 'the code menu',
    steps: [tapTab('Editor'), longPressText('fn main() {'), findLabel('Close menu')],
  },
  {
    name: 'the selection bar',
    steps: [
      tapTab('Editor'),
      longPressText('fn main() {'),
      pressBack,
      findLabel('Selection actions'),
    ],
  },
  ...LANGUAGE_SCREENS,
  ...READER_SCREENS,
  ...API_DOCS_SCREENS,
  ...PRACTICE_SCREENS,
  ...COMMIT_SCREENS,
  ...MERGE_SCREENS,
  { name: 'Replace', steps: [runCommand('Replace'), findLabel('Replace all')] },
  { name: 'Go to line', steps: [runCommand('Go to line'), findText(/^Enter a line number/)] },
  { name: 'All commands', steps: [runCommand('All commands'), findButton('Browse files')] },
  { name: 'Outline', steps: [runCommand('Outline'), findLabel(/^main, /)] },
  ...DEPENDENCY_SCREENS,
  { name: 'the file tree', steps: [...OPEN_FILE_TREE, findLabel('Actions for Cargo.toml')] },
  {
    name: 'New file',
    steps: [
      ...OPEN_FILE_TREE,
      tapButton('New file'),
      fillField('File name', 'parser.rs'),
      findText('Add as a module'),
    ],
  },
  {
    name: 'the Markdown preview',
    steps: [
      ...OPEN_FILE_TREE,
      tapButton('README.md'),
      tapButton('Preview Markdown'),
      findButton('Copy code'),
    ],
  },
  {
    name: 'Move',
    steps: [
      ...OPEN_FILE_TREE,
      tapMenuItem('Actions for Cargo.toml', 'Move'),
      findLabel('Open folder src'),
    ],
  },
  { name: 'Go to file', steps: [runCommand('Go to file'), findText('Cargo.toml')] },
  {
    name: 'Search',
    route: 'search',
    steps: [runCommand('Search project'), fillField('Search text', 'name'), findLabel(/, line 2/)],
  },
  {
    name: 'Replace in project',
    steps: [
      runCommand('Search project'),
      fillField('Search text', 'name'),
      tapButton('Replace in project'),
      findLabel('Include src/main.rs'),
    ],
  },

  { name: 'the output panel', steps: [...START_RUN, findText('Success')] },
  {
    name: 'Run Output',
    route: 'run',
    steps: [...START_RUN, findText('Success'), tapButton('Expand output'), findText('Run Output')],
  },
  {
    name: 'a program that reads keys',
    mainSource: SINGLE_KEY_SOURCE,
    steps: [...START_RUN, findLabel('Terminal output')],
  },
  ...DEBUGGER_SCREENS,
  {
    name: 'a failed build',
    mainSource: TYPE_ERROR_SOURCE,
    steps: [...START_RUN, findText('Failed')],
  },
  {
    name: 'the program input',
    mainSource: ECHO_SOURCE,
    steps: [...START_RUN, fillField('Program input', '42')],
  },
  {
    name: 'Editor during a run',
    mainSource: ECHO_SOURCE,
    steps: [...START_RUN, findLabel('Program input'), pressBack, findLabel('Code editor')],
  },
  {
    name: 'the test results',
    mainSource: FAILING_TEST_SOURCE,
    steps: [
      runCommand('Run Output'),
      tapMenuItem('Cargo commands', 'Test'),
      findLabel('fails failed'),
    ],
  },
  {
    name: 'Editor with a test',
    mainSource: FAILING_TEST_SOURCE,
    steps: [tapTab('Editor'), findLabel(/^Run test/)],
  },
  {
    name: 'Earlier runs',
    steps: [
      ...START_RUN,
      findText('Success'),
      tapMenuItem('Cargo commands', 'Earlier runs'),
      findButton(/Success/),
    ],
  },
  {
    name: 'the cargo menu',
    steps: [runCommand('Run Output'), tapButton('Cargo commands'), findText('Clippy')],
  },
  {
    name: 'Run target',
    route: 'run-target',
    steps: [runCommand('Run target'), findText('Run this target')],
  },

  { name: 'Terminal', route: '(tabs)/terminal', steps: [tapTab('Terminal'), findText('hello $')] },
  {
    name: 'Terminal with the keyboard',
    steps: [tapTab('Terminal'), tapText('hello $'), findLabel('Hide keyboard')],
  },

  { name: 'Git', route: '(tabs)/git', steps: [tapTab('Git'), findLabel('Include src/main.rs')] },
  { name: 'Branches', steps: [tapTab('Git'), tapButton(/^Branch: /), findText('New branch')] },
  {
    name: 'New branch',
    steps: [tapTab('Git'), tapButton(/^Branch: /), tapText('New branch'), findLabel('Branch name')],
  },
  {
    name: 'the Git identity',
    steps: [
      tapTab('Git'),
      fillField('Commit message', 'Start'),
      tapButton(/^Commit /),
      findLabel('Email'),
    ],
  },
  {
    name: 'the diff',
    route: 'diff',
    steps: [tapTab('Git'), tapButton(/^src\/main.rs, /), findLabel(/^Line 2, /)],
  },

  {
    name: 'Settings',
    route: '(tabs)/settings',
    steps: [tapTab('Settings'), findText('Rust toolchain')],
  },
  { name: 'Storage', steps: [tapTab('Settings'), findButton(/^Clear dependency cache/)] },
  {
    name: 'Back up release key',
    steps: [tapTab('Settings'), tapButton('Back up release key'), findLabel('Repeat password')],
  },
  {
    name: 'Check this phone',
    route: 'check-phone',
    steps: [...OPEN_ABOUT, tapButton(/^Check this phone/), findText('Run checks')],
  },
  {
    name: 'Last error',
    route: 'last-error',
    steps: [...OPEN_ABOUT, tapButton(/^Last error/), findText('No error so far')],
  },
  {
    name: 'the error screen',
    steps: [findButton('New'), throwUncaughtError, findButton('Continue')],
  },
  { name: 'About', route: 'about', steps: [...OPEN_ABOUT, findText('rustc')] },
  {
    name: 'Tool licenses',
    route: 'licenses/index',
    steps: [...OPEN_LICENSES, findButton(/^bash /)],
  },
  {
    name: 'a license',
    route: 'licenses/[name]',
    steps: [...OPEN_LICENSES, tapButton(/^bash /), findText(/GNU/)],
  },
];
