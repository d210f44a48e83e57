import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenExercise, useSolvedCount } from '@/hooks/practice/useExercises';
import { useApp, useAppStore } from '@/hooks/useApp';
import { type ExerciseCatalog, findNextExercise } from '@/lib/practice/exercises';

import { CenteredColumn } from '../layout/CenteredColumn';
import { StackScreen } from '../layout/StackScreen';
import { AsyncContent } from '../ui/AsyncContent';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { ExerciseList } from './ExerciseList';

function ProgressFooter({ catalog: { exercises } }: { catalog: ExerciseCatalog }): ReactNode {
  const openExercise = useOpenExercise();
  const solvedCount = useSolvedCount();
  const hasStarted = useAppStore('exercises', (state) => state.projectId !== null);
  const pendingExercise = useAppStore('exercises', ({ currentExercise, solvedNames }) =>
    currentExercise && !solvedNames.includes(currentExercise.name)
      ? currentExercise
      : findNextExercise(exercises, solvedNames, currentExercise?.name),
  );
  return (
    <View className="gap-3 border-t border-border p-3">
      <View className="gap-2">
        <Text variant="label">
          {pendingExercise
            ? `${solvedCount} of ${exercises.length} solved`
            : `You have solved all ${exercises.length}. Well done!`}
        </Text>
        <ProgressBar label="Solved exercises" fraction={solvedCount / exercises.length} />
      </View>
      {pendingExercise && (
        <Button
          label={hasStarted ? `Continue with ${pendingExercise.name}` : 'Start'}
          onPress={() => void openExercise(pendingExercise)}
        />
      )}
    </View>
  );
}

export function ExercisesScreen(): ReactNode {
  const { loadExercises } = useApp().stores.exercises.getState();
  return (
    <StackScreen title="Exercises">
      <AsyncContent subject="the exercises" loadValue={loadExercises}>
        {(catalog) => (
          <CenteredColumn>
            <ExerciseList catalog={catalog} />
            <ProgressFooter catalog={catalog} />
          </CenteredColumn>
        )}
      </AsyncContent>
    </StackScreen>
  );
}
