import arrowRightLine from '@iconify-icons/ri/arrow-right-line';
import bookOpenLine from '@iconify-icons/ri/book-open-line';
import checkDoubleLine from '@iconify-icons/ri/check-double-line';
import eraserLine from '@iconify-icons/ri/eraser-line';
import keyLine from '@iconify-icons/ri/key-2-line';
import listCheck from '@iconify-icons/ri/list-check-2';
import questionLine from '@iconify-icons/ri/question-line';
import { router } from 'expo-router';

import type { Command } from '@/lib/commands/Command';
import { parseDocAddress } from '@/lib/learn/DocAddress';
import {
  type Exercise,
  type ExerciseCatalog,
  findNextExercise,
  findTopic,
} from '@/lib/practice/exercises';
import { selectActiveProject } from '@/stores/projects/ProjectsState';

import { useCommands } from '../commands/useCommands';
import { useOpenDoc } from '../learn/useOpenDoc';
import { useApp, useAppStore } from '../useApp';
import { useRevealOutput } from '../useRunPanel';
import { useOpenExercise } from './useExercises';

export type ExerciseSheetKind = 'hint' | 'solution';

type CommandName = 'check' | 'next' | 'hint' | 'solution' | 'chapter' | 'list' | 'reset';

/** Registers the commands of the open exercise, and returns them. */
export function useExerciseCommands(
  catalog: ExerciseCatalog,
  exercise: Exercise,
  showSheet: (kind: ExerciseSheetKind) => void,
): Record<CommandName, Command> {
  const { completion, exercises, projects, runTargets, signatureHelp } = useApp().stores;
  const solvedNames = useAppStore('exercises', (state) => state.solvedNames);
  const openExercise = useOpenExercise();
  const openDoc = useOpenDoc();
  const revealOutput = useRevealOutput();
  const nextExercise = findNextExercise(catalog.exercises, solvedNames, exercise.name);
  const chapter = parseDocAddress(findTopic(catalog, exercise)?.chapterAddress ?? '');
  const showList = (): void => router.navigate('/exercises');

  async function checkExercise(): Promise<void> {
    completion.getState().closeCompletions();
    signatureHelp.getState().closeSignature();
    const project = selectActiveProject(projects.getState());
    const runId = project && (await runTargets.getState().startCommand(project, { kind: 'check' }));
    if (runId) revealOutput();
  }

  const commands: Record<CommandName, Command> = {
    check: {
      id: 'checkExercise',
      label: 'Check exercise',
      icon: checkDoubleLine,
      runCommand: checkExercise,
    },
    next: {
      id: 'nextExercise',
      label: 'Next exercise',
      icon: arrowRightLine,
      runCommand: () => (nextExercise ? openExercise(nextExercise) : showList()),
    },
    hint: {
      id: 'showHint',
      label: 'Show hint',
      icon: questionLine,
      runCommand: () => showSheet('hint'),
    },
    solution: {
      id: 'showSolution',
      label: 'Show solution',
      icon: keyLine,
      isEnabled: solvedNames.includes(exercise.name),
      runCommand: () => showSheet('solution'),
    },
    chapter: {
      id: 'readChapter',
      label: 'Read the chapter',
      icon: bookOpenLine,
      isEnabled: chapter !== null,
      runCommand: () => chapter && openDoc(chapter),
    },
    list: { id: 'listExercises', label: 'All exercises', icon: listCheck, runCommand: showList },
    reset: {
      id: 'resetExercise',
      label: 'Reset exercise',
      icon: eraserLine,
      runCommand: exercises.getState().resetExercise,
    },
  };
  useCommands(Object.values(commands));
  return commands;
}
