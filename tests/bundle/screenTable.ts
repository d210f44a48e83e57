import type { App } from './support/App';
import type { TextPattern } from './support/queries';
import { chooseMenuItem, openAnalyzedEditor, openTab, runEditorCommand } from './support/steps';

type Step = (app: App) => Promise<unknown>;

interface Screen {
  name: string;
  /** The file in app/, without its extension. A sheet, menu or dialog has none. */
  route?: string;
  /** They lead from Projects, on the phone of `preparePhoneForEachTest`, to the loaded screen. */
  steps: Step[];
}

const tapTab =
  (label: string): Step =>
  (app) =>
    openTab(app, label);
const tapButton =
  (name: TextPattern): Step =>
  (app) =>
    app.tapControl(name);
const tapText =
  (text: TextPattern): Step =>
  (app) =>
    app.tapText(text);
const longPressText =
  (text: TextPattern): Step =>
  (app) =>
    app.longPressText(text);
const tapMenuItem =
  (buttonLabel: string, itemLabel: string): Step =>
  (app) =>
    chooseMenuItem(app, buttonLabel, itemLabel);
const runCommand =
  (label: string): Step =>
  (app) =>
    runEditorCommand(app, label);
const fillField =
  (label: string, text: string): Step =>
  (app) =>
    app.fillField(label, text);
const typeText =
  (text: string): Step =>
  (app) =>
    app.typeText(text);
const findButton =
  (name: TextPattern): Step =>
  (app) =>
    app.findControl(name);
const findText =
  (text: TextPattern): Step =>
  (app) =>
    app.findText(text);
const findLabel =
  (label: TextPattern): Step =>
  (app) =>
    app.findLabel(label);

const OPEN_ABOUT = [tapTab('Settings'), tapButton(/^About Peacrab/)];
const OPEN_LICENSES = [...OPEN_ABOUT, tapButton(/^Tool licenses/)];
const OPEN_FILE_TREE = [tapTab('Editor'), tapButton('Files')];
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
  { name: 'Clone', route: 'clone', steps: [tapButton('Clone'), findLabel('Repository URL')] },
  { name: 'Import', route: 'import', steps: [tapButton('Import'), findText('Choose folder')] },
  {
    name: 'Build & Package',
    route: 'package',
    steps: [...OPEN_PACKAGE_FORM, findLabel('Package id')],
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
    name: 'the code menu',
    steps: [tapTab('Editor'), longPressText('fn main() {'), findLabel('Close menu')],
  },
  {
    name: 'the completions',
    steps: [openAnalyzedEditor, tapText('}'), typeText('\nstr'), findLabel('Completions')],
  },
  { name: 'Replace', steps: [runCommand('Replace'), findLabel('Replace all')] },
  { name: 'Go to line', steps: [runCommand('Go to line'), findLabel('Line number')] },
  { name: 'Outline', steps: [runCommand('Outline'), findLabel(/^main, /)] },
  {
    name: 'Problems',
    steps: [tapTab('Editor'), tapButton('Problems'), findText(/unused variable/)],
  },
  { name: 'Dependencies', steps: [runCommand('Dependencies'), findText(/^No dependencies yet/)] },
  { name: 'the file tree', steps: [...OPEN_FILE_TREE, findLabel('Actions for Cargo.toml')] },
  {
    name: 'Move',
    steps: [
      ...OPEN_FILE_TREE,
      tapMenuItem('Actions for Cargo.toml', 'Move'),
      findLabel('Open folder src'),
    ],
  },
  {
    name: 'Go to file',
    route: 'go-to-file',
    steps: [runCommand('Go to file'), findText('Cargo.toml')],
  },
  {
    name: 'Search',
    route: 'search',
    steps: [runCommand('Search project'), fillField('Search text', 'name'), findLabel(/, line 2/)],
  },

  {
    name: 'Run Output',
    route: 'run',
    steps: [tapTab('Editor'), tapButton('Run'), findText('Success')],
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
    name: 'the diff',
    route: 'diff',
    steps: [tapTab('Git'), tapButton(/^src\/main.rs, /), findLabel(/^Line 2, /)],
  },

  {
    name: 'Settings',
    route: '(tabs)/settings',
    steps: [tapTab('Settings'), findText('Rust toolchain')],
  },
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
