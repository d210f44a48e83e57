import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { useEditor } from '@/hooks/editor/useEditor';
import { useIsEditorCompact } from '@/hooks/editor/useIsEditorCompact';
import { type ExerciseSheetKind, useExerciseCommands } from '@/hooks/practice/useExerciseCommands';
import { useApp, useAppStore } from '@/hooks/useApp';
import { type Exercise, type ExerciseCatalog, findTopic } from '@/lib/practice/exercises';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { CommandMenuButton } from './CommandMenuButton';
import { ExerciseSheet } from './ExerciseSheet';
import { SolvedIcon } from './SolvedIcon';

interface ExerciseBarProps {
  catalog: ExerciseCatalog;
  exercise: Exercise;
}

/** On a small phone, the keyboard takes the room of the bar that has Solved and Next. */
function useRevealBarWhenSolved(isSolved: boolean): void {
  const editor = useEditor();
  const isCompact = useIsEditorCompact();
  const revealBar = useEffectEvent(() => {
    if (isCompact) editor.hideKeyboard();
  });
  useEffect(() => {
    if (isSolved) revealBar();
  }, [isSolved]);
}

export function ExerciseBar({ catalog, exercise }: ExerciseBarProps): ReactNode {
  const { runCommand } = useApp().stores.commands.getState();
  const editor = useEditor();
  const isCompact = useIsEditorCompact();
  const isSolved = useAppStore('exercises', (state) => state.solvedNames.includes(exercise.name));
  const [sheetKind, setSheetKind] = useState<ExerciseSheetKind>();
  const { check, next, hint, solution, chapter, list, reset } = useExerciseCommands(
    catalog,
    exercise,
    (kind) => {
      editor.hideKeyboard();
      setSheetKind(kind);
    },
  );
  useRevealBarWhenSolved(isSolved);
  const position = `${catalog.exercises.indexOf(exercise) + 1} of ${catalog.exercises.length}`;
  const status = isSolved ? `Solved · ${position}` : position;
  const mainCommand = isSolved ? next : check;
  const helpCommand = isSolved ? solution : hint;
  const helpLabel = isSolved ? 'Solution' : 'Hint';

  return (
    <>
      {!isCompact && (
        <View className="flex-row items-center gap-1 border-b border-border bg-surface py-1">
          <Pressable
            role="button"
            aria-label={list.label}
            aria-valuetext={`${exercise.name}, ${status}`}
            className="min-h-11 flex-1 flex-row items-center gap-2 pl-3 active:opacity-60"
            onPress={() => runCommand(list.id)}
          >
            <SolvedIcon isSolved={isSolved} />
            <View className="flex-1">
              <Text variant="label" numberOfLines={1}>
                {exercise.name}
              </Text>
              <Text
                aria-live="polite"
                variant="caption"
                tone={isSolved ? 'success' : 'mutedForeground'}
                numberOfLines={1}
              >
                {status}
              </Text>
            </View>
          </Pressable>
          <IconButton
            icon={helpCommand.icon}
            label={helpLabel}
            caption={helpLabel}
            onPress={() => runCommand(helpCommand.id)}
          />
          <Button
            label={isSolved ? 'Next' : 'Check'}
            accessibilityLabel={mainCommand.label}
            variant={isSolved ? 'filled' : 'outline'}
            size="medium"
            className="ml-1"
            onPress={() => runCommand(mainCommand.id)}
          />
          <CommandMenuButton
            label="Exercise actions"
            commands={[chapter, hint, solution, check, next]}
            destructiveCommand={reset}
          />
        </View>
      )}
      {sheetKind && (
        <ExerciseSheet
          kind={sheetKind}
          exercise={exercise}
          topic={findTopic(catalog, exercise)}
          onClose={() => setSheetKind(undefined)}
        />
      )}
    </>
  );
}
