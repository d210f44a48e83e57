import type { LearnSection } from '@/lib/learn/learnContent';

import { buildBooks } from './books/buildBooks';
import { buildExercises } from './exercises/buildExercises';
import type { LearnSource } from './LearnSource';
import { buildSearchSection } from './search/buildSearchSection';
import { buildStdDocs } from './std/buildStdDocs';

const SECTION_BUILDERS: Record<LearnSection, (source: LearnSource) => Promise<string>> = {
  books: buildBooks,
  exercises: buildExercises,
  std: buildStdDocs,
  search: buildSearchSection,
};

/** Returns the directory of `section`, which is built only when its own inputs have changed. */
export function buildLearnSection(section: LearnSection, source: LearnSource): Promise<string> {
  return SECTION_BUILDERS[section](source);
}
