import checkboxBlankLine from '@iconify-icons/ri/checkbox-blank-line';
import checkboxFill from '@iconify-icons/ri/checkbox-fill';
import checkboxIndeterminateFill from '@iconify-icons/ri/checkbox-indeterminate-fill';
import type { ReactNode } from 'react';

import { playHaptic } from '@/hooks/haptics';

import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface CheckboxProps {
  label: string;
  value: boolean | 'mixed';
  onToggle: () => void;
}

export function Checkbox({ label, value, onToggle }: CheckboxProps): ReactNode {
  const filledIcon = value === 'mixed' ? checkboxIndeterminateFill : checkboxFill;
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      className="min-h-11 w-11 items-center justify-center active:bg-muted"
      onPress={() => {
        playHaptic('selection');
        onToggle();
      }}
    >
      <Icon
        icon={value === false ? checkboxBlankLine : filledIcon}
        size={24}
        tone={value === false ? 'mutedForeground' : 'accent'}
      />
    </Pressable>
  );
}
