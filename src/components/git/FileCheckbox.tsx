import checkboxBlankLine from '@iconify-icons/ri/checkbox-blank-line';
import checkboxFill from '@iconify-icons/ri/checkbox-fill';
import type { ReactNode } from 'react';

import { playHaptic } from '@/hooks/haptics';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';

interface FileCheckboxProps {
  path: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function FileCheckbox({ path, isChecked, onToggle }: FileCheckboxProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-label={`Include ${path}`}
      aria-checked={isChecked}
      className="min-h-11 w-11 items-center justify-center active:bg-muted"
      onPress={() => {
        playHaptic('selection');
        onToggle();
      }}
    >
      <Icon
        icon={isChecked ? checkboxFill : checkboxBlankLine}
        size={24}
        tone={isChecked ? 'accent' : 'mutedForeground'}
      />
    </Pressable>
  );
}
