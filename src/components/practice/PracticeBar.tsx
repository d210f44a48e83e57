import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';

import { ExerciseBar } from './ExerciseBar';
import { ScratchBar } from './ScratchBar';

/** The row above the code of an exercise or a scratch. Other projects have none. */
export function PracticeBar(): ReactNode {
  const projectId = useAppStore('projects', (state) => state.activeProjectId);
  const catalog = useAppStore('exercises', (state) => state.catalog);
  const exercise = useAppStore('exercises', (state) =>
    state.projectId === projectId ? state.currentExercise : null,
  );
  const scratch = useAppStore('scratches', (state) => state.currentScratch);

  if (catalog && exercise)
    return <ExerciseBar key={exercise.name} catalog={catalog} exercise={exercise} />;
  return scratch?.projectId === projectId && <ScratchBar scratch={scratch} />;
}
