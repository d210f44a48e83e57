import arrowDownLine from '@iconify-icons/ri/arrow-down-line';
import arrowUpLine from '@iconify-icons/ri/arrow-up-line';
import closeLine from '@iconify-icons/ri/close-line';
import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useProblems } from '@/hooks/language/useProblems';
import { useAppStore } from '@/hooks/useApp';
import { findAdjacentProblem, getProblemLocation } from '@/lib/language/findAdjacentProblem';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { IconButton } from '../ui/IconButton';

const STEP_BUTTONS = [
  { step: -1, label: 'Previous message', icon: arrowUpLine },
  { step: 1, label: 'Next message', icon: arrowDownLine },
] as const;

export function LineMessageButtons({ diagnostic }: { diagnostic: Diagnostic }): ReactNode {
  const problems = useProblems();
  const openLocation = useAppStore('openFiles', (state) => state.openLocation);
  const dismissMessage = useAppStore('problems', (state) => state.dismissMessage);
  const currentLocation = getProblemLocation(diagnostic);
  return (
    <>
      {STEP_BUTTONS.map(({ step, label, icon }) => {
        const location = findAdjacentProblem(problems, currentLocation, step);
        if (location === undefined || isEqual(location, currentLocation)) return null;
        return (
          <IconButton
            key={step}
            icon={icon}
            label={label}
            isRepeatable
            onPress={() => void openLocation(location)}
          />
        );
      })}
      <IconButton icon={closeLine} label="Dismiss message" onPress={dismissMessage} />
    </>
  );
}
