import type { Screen } from './support/Screen';
import { findButton, findLabel, findText, tapButton, tapMenuItem } from './support/screenSteps';

const OPEN_EXERCISES = [tapButton('Learn'), tapButton(/^Exercises/)];
const OPEN_EXERCISE = [...OPEN_EXERCISES, tapButton('Start')];
const OPEN_EXAMPLE = [...OPEN_EXERCISE, tapMenuItem('Exercise actions', 'Read the chapter')];
const OPEN_SCRATCH = [...OPEN_EXAMPLE, tapButton('Edit')];

export const PRACTICE_SCREENS: Screen[] = [
  { name: 'Exercises', route: 'exercises', steps: [...OPEN_EXERCISES, findButton('Start')] },
  { name: 'an exercise', steps: [...OPEN_EXERCISE, findButton('Check exercise')] },
  {
    name: 'the exercise menu',
    steps: [...OPEN_EXERCISE, tapButton('Exercise actions'), findText('Reset exercise')],
  },
  { name: 'a hint', steps: [...OPEN_EXERCISE, tapButton('Hint'), findText(/nothing to fix/)] },
  {
    name: 'a solution',
    steps: [
      ...OPEN_EXERCISE,
      tapButton('Check exercise'),
      tapButton('Solution'),
      findButton('Copy code'),
    ],
  },
  {
    name: "an example's output",
    steps: [...OPEN_EXAMPLE, tapButton('Run example'), findText('Finished')],
  },
  { name: 'a scratch', steps: [...OPEN_SCRATCH, findButton('Back to page')] },
  {
    name: 'Save as project',
    steps: [
      ...OPEN_SCRATCH,
      tapMenuItem('Scratch actions', 'Save as project'),
      findLabel('Project name'),
    ],
  },
];
