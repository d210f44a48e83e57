import type { Screen } from './support/Screen';
import {
  findButton,
  findLabel,
  findText,
  longPressText,
  tapButton,
  tapTab,
  tapText,
  typeText,
} from './support/screenSteps';
import { openAnalyzedEditor } from './support/steps';

const USE_AFTER_MOVE_SOURCE = `fn main() {
    let names = vec![String::new()];
    drop(names);
    drop(names);
}
`;

const UNUSED_VARIABLE_SOURCE = 'fn main() {\n    let unused_variable = 1;\n}\n';

const OPEN_SYMBOL_MENU = [openAnalyzedEditor, longPressText(/^let unused_variable/)];

/** The part of the screen table that shows answers of the language server or the compiler. */
export const LANGUAGE_SCREENS: Screen[] = [
  {
    name: 'Code Actions',
    steps: [
      openAnalyzedEditor,
      longPressText(/^let name/),
      tapText('Code Actions'),
      findButton(/underscore/),
    ],
  },
  {
    name: 'Rename symbol',
    mainSource: UNUSED_VARIABLE_SOURCE,
    steps: [...OPEN_SYMBOL_MENU, tapText('Rename symbol'), findLabel('New name')],
  },
  {
    name: 'References',
    mainSource: UNUSED_VARIABLE_SOURCE,
    steps: [...OPEN_SYMBOL_MENU, tapText('Find references'), findText(/^References \(/)],
  },
  {
    name: 'the ownership card',
    mainSource: UNUSED_VARIABLE_SOURCE,
    steps: [...OPEN_SYMBOL_MENU, tapText('Show ownership'), findButton('Next ownership step')],
  },
  {
    name: 'the type at the cursor',
    // The tapped line has no warning, whose message would leave no room above the keyboard.
    mainSource: 'fn main() {\n    let unused = 1;\n    let _ignored_variable = 1;\n}\n',
    steps: [openAnalyzedEditor, tapText(/_ignored_var/), findText('_ignored_variable: i32')],
  },
  {
    name: 'the completions',
    steps: [openAnalyzedEditor, tapText('}'), typeText('\nstr'), findLabel('Completions')],
  },
  {
    name: 'Problems',
    steps: [
      tapTab('Editor'),
      tapButton('Problems'),
      tapButton('Show details'),
      findButton('Hide details'),
    ],
  },
  {
    name: 'an expanded error report',
    mainSource: USE_AFTER_MOVE_SOURCE,
    steps: [
      tapTab('Editor'),
      tapButton('Problems'),
      tapButton('Show details'),
      findText('value moved here'),
    ],
  },
];
