import type { Screen } from './support/Screen';
import {
  fillField,
  findButton,
  findLabel,
  findText,
  tapButton,
  tapMenuItem,
  tapText,
} from './support/screenSteps';

const SEARCH_VEC = [tapButton('Learn'), tapButton(/^Search docs/), fillField('Search docs', 'vec')];
const OPEN_VEC = [...SEARCH_VEC, tapButton(/^Vec, Struct/), findLabel('Filter methods')];

/** The part of the screen table that shows API documentation and Search docs. */
export const API_DOCS_SCREENS: Screen[] = [
  { name: 'Search docs', route: 'search-docs', steps: [...SEARCH_VEC, findButton(/^Vec, Struct/)] },
  { name: 'the methods of a type', steps: OPEN_VEC },
  {
    name: 'a method',
    steps: [...OPEN_VEC, tapButton(/^new\b/), findButton('Run example')],
  },
  {
    name: 'the traits of a type',
    steps: [...OPEN_VEC, tapText('Traits'), findLabel('Filter traits')],
  },
  {
    name: 'the source of an item with no project open',
    steps: [
      tapMenuItem('Actions for hello', 'Delete'),
      tapButton('Delete'),
      ...OPEN_VEC,
      tapButton('Show source'),
      findText(/RawVec/),
    ],
  },
  { name: 'Crates', steps: [tapButton('Learn'), tapButton(/^Crates/), findText('This project')] },
];
