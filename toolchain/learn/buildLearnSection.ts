import type { LearnSection } from '@/lib/learn/learnContent';

import { buildBooks } from './books/buildBooks';
import { buildExercises } from './exercises/buildExercises';
import type { LearnSource } from './LearnSource';

const SECTION_BUILDERS: Record<LearnSection, (source: LearnSource) => Promise<string>> = {
  books: buildBooks,
  exercises: buildExercises,
};

/** Returns the directory of `section`, which is built only when its own inputs have changed. */
export function buildLearnSection(section: LearnSection, source: LearnSource): Promise<string> {
  return SECTION_BUILDERS[section](source);
}
