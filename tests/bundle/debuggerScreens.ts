import type { Screen } from './support/Screen';
import {
  findButton,
  findLabel,
  runCommand,
  runPaletteCommand,
  tapButton,
  tapMenuItem,
  tapText,
} from './support/screenSteps';

const PANIC_SOURCE = 'fn main() {\n    let count = 3;\n    panic!("{count} left");\n}\n';
const PRINT_SOURCE = 'fn main() {\n    let count = 3;\n    println!("{count} left");\n}\n';

const DEBUG_UNTIL_PANIC = [
  runCommand('Run Output'),
  tapMenuItem('Cargo commands', 'Debug'),
  findLabel('count = 3'),
];
const START_TRACE = [
  runCommand('Run Output'),
  tapMenuItem('Cargo commands', 'Trace'),
  findLabel(/^Step 1 of/),
];

/** The part of the screen table that shows the debugger and Trace. */
export const DEBUGGER_SCREENS: Screen[] = [
  {
    name: 'the breakpoint dialog',
    steps: [runPaletteCommand('Edit breakpoint'), findLabel('Stop only if')],
  },
  { name: 'the debugger at a panic', mainSource: PANIC_SOURCE, steps: DEBUG_UNTIL_PANIC },
  {
    name: 'the call stack',
    mainSource: PANIC_SOURCE,
    steps: [...DEBUG_UNTIL_PANIC, tapText('Stack'), findButton(/main/)],
  },
  {
    name: 'Add watch',
    mainSource: PANIC_SOURCE,
    steps: [...DEBUG_UNTIL_PANIC, tapButton('Add watch'), findLabel('Expression')],
  },
  { name: 'Trace', mainSource: PRINT_SOURCE, steps: START_TRACE },
  {
    name: 'the history of a traced variable',
    mainSource: PRINT_SOURCE,
    steps: [
      ...START_TRACE,
      tapButton('Next step'),
      tapButton(/^count = 3/),
      findButton('Back to variables'),
    ],
  },
];
