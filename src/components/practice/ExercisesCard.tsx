import listCheck from '@iconify-icons/ri/list-check-2';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSolvedCount } from '@/hooks/practice/useExercises';
import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';

import { LearnCard } from '../learn/LearnCard';

/** An error in loading the exercises is shown only after the card is opened. */
export function ExercisesCard(): ReactNode {
  const catalog = useAsyncValue(useApp().stores.exercises.getState().loadExercises);
  const doneCount = useSolvedCount();
  return (
    <LearnCard
      icon={listCheck}
      title="Exercises"
      description="Rustlings: small programs to fix"
      progress={
        catalog.status === 'loaded'
          ? { doneCount, totalCount: catalog.value.exercises.length }
          : undefined
      }
      onPress={() => router.navigate('/exercises')}
    />
  );
}
