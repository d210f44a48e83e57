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
    mainSource: 'fn main() {\n    let unused_variable: u8 = 1;\n}\n',
    steps: [openAnalyzedEditor, tapText(/^let unused_variable/), findText('unused_variable: u8')],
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
