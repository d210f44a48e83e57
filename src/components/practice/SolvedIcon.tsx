import checkboxBlankCircleLine from '@iconify-icons/ri/checkbox-blank-circle-line';
import checkboxCircleFill from '@iconify-icons/ri/checkbox-circle-fill';
import type { ReactNode } from 'react';

import { Icon } from '../ui/Icon';

export function SolvedIcon({ isSolved }: { isSolved: boolean }): ReactNode {
  return isSolved ? (
    <Icon icon={checkboxCircleFill} tone="success" />
  ) : (
    <Icon icon={checkboxBlankCircleLine} />
  );
}
