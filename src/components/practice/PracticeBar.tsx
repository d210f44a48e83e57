import { type ReactNode, useEffect } from 'react';

import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp, useAppStore } from '@/hooks/useApp';

import { ExerciseBar } from './ExerciseBar';
import { ScratchBar } from './ScratchBar';

/** It waits for the Editor, because at start-up Setup can still be unpacking the exercises. */
function useFollowActiveFile(): void {
  const { exercises, scratches } = useApp().stores;
  const fileId = useAppStore('openFiles', (state) => state.activeFileId);
  const isTrusted = useActiveProject()?.isTrusted;
  useEffect(() => {
    void exercises.getState().followActiveFile();
    void scratches.getState().followActiveFile();
  }, [exercises, fileId, isTrusted, scratches]);
}

/** The row above the code of an exercise or a scratch. Other projects have none. */
export function PracticeBar(): ReactNode {
  const projectId = useAppStore('projects', (state) => state.activeProjectId);
  const catalog = useAppStore('exercises', (state) => state.catalog);
  const exercise = useAppStore('exercises', (state) =>
    state.projectId === projectId ? state.currentExercise : null,
  );
  const scratch = useAppStore('scratches', (state) => state.currentScratch);
  useFollowActiveFile();

  if (catalog && exercise)
    return <ExerciseBar key={exercise.name} catalog={catalog} exercise={exercise} />;
  return scratch?.projectId === projectId && <ScratchBar scratch={scratch} />;
}
