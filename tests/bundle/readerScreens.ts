import type { Screen } from './support/Screen';
import { findButton, findText, tapButton, tapMenuItem } from './support/screenSteps';

const OPEN_BOOK = [tapButton('Learn'), tapButton(/^The Rust Book/), findText(/Steve Klabnik/)];

/** The part of the screen table that shows Learn and its books. */
export const READER_SCREENS: Screen[] = [
  { name: 'Learn', route: 'learn', steps: [tapButton('Learn'), findButton(/^The Rust Book/)] },
  {
    name: 'a book with no project open',
    route: 'docs',
    steps: [tapMenuItem('Actions for hello', 'Delete'), tapButton('Delete'), ...OPEN_BOOK],
  },
  { name: 'a book in a tab', steps: OPEN_BOOK },
  { name: 'Contents', steps: [...OPEN_BOOK, tapButton('Contents'), findButton('Foreword')] },
];
