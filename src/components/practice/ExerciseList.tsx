import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useOpenExercise } from '@/hooks/practice/useExercises';
import { useAppStore } from '@/hooks/useApp';
import { type Exercise, type ExerciseCatalog, findTopic } from '@/lib/practice/exercises';

import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { SelectableList } from '../ui/SelectableList';
import { SolvedIcon } from './SolvedIcon';

/** The list opens with this many rows above the current exercise. */
const CONTEXT_ROW_COUNT = 3;

function ExerciseRow({ exercise }: { exercise: Exercise }): ReactNode {
  const { name } = exercise;
  const openExercise = useOpenExercise();
  const isSolved = useAppStore('exercises', (state) => state.solvedNames.includes(name));
  const isCurrent = useAppStore('exercises', (state) => state.currentExercise?.name === name);
  return (
    <Row
      title={name}
      aria-label={isSolved ? `${name}, solved` : name}
      trailing={
        <>
          {isCurrent && <Badge label="Current" tone="accent" />}
          <SolvedIcon isSolved={isSolved} />
        </>
      }
      onPress={() => void openExercise(exercise)}
    />
  );
}

/** A quiz comes between two topics, so a topic's heading can appear more than once. */
export function ExerciseList({ catalog }: { catalog: ExerciseCatalog }): ReactNode {
  const { exercises } = catalog;
  const openExercise = useOpenExercise();
  const isFocused = useIsFocused();
  const currentIndex = useAppStore('exercises', (state) =>
    exercises.findIndex(({ name }) => name === state.currentExercise?.name),
  );
  const startsTopic = (exercise: Exercise, index: number): boolean =>
    exercise.topicName !== exercises[index - 1]?.topicName;
  return (
    <SelectableList
      data={exercises}
      keyExtractor={({ name }) => name}
      getItemType={(exercise, index) => (startsTopic(exercise, index) ? 'section' : 'row')}
      initialScrollIndex={
        currentIndex > CONTEXT_ROW_COUNT ? currentIndex - CONTEXT_ROW_COUNT : undefined
      }
      initialIndex={-1}
      areKeysEnabled={isFocused}
      onActivateItem={(exercise) => void openExercise(exercise)}
      renderItem={({ item, index }) =>
        startsTopic(item, index) ? (
          <Section title={findTopic(catalog, item)?.title ?? item.topicName}>
            <ExerciseRow exercise={item} />
          </Section>
        ) : (
          <ExerciseRow exercise={item} />
        )
      }
    />
  );
}
