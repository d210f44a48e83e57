import type { Exercise } from '@/lib/practice/exercises';

import { showTab } from '../navigation';
import { useApp, useAppStore } from '../useApp';

/** Returns a function that shows an exercise in the Editor. */
export function useOpenExercise(): (exercise: Exercise) => Promise<void> {
  const { openExercise } = useApp().stores.exercises.getState();
  return async (exercise) => {
    if (await openExercise(exercise)) showTab('/editor');
  };
}

/** Counts only the exercises that the current content has. */
export function useSolvedCount(): number {
  return useAppStore(
    'exercises',
    ({ catalog, solvedNames }) =>
      catalog?.exercises.filter(({ name }) => solvedNames.includes(name)).length ?? 0,
  );
}
