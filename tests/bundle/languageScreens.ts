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
    name: 'the ownership card',
    mainSource: 'fn main() {\n    let unused_variable = 1;\n}\n',
    steps: [
      openAnalyzedEditor,
      longPressText(/^let unused_variable/),
      tapText('Show ownership'),
      findButton('Next ownership step'),
    ],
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
