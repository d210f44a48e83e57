import skipDownLine from '@iconify-icons/ri/skip-down-line';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';

import { IconButton } from '../ui/IconButton';

export function NextProblemButton({ severity }: { severity: 'error' | 'warning' }): ReactNode {
  const { runCommand } = useApp().stores.commands.getState();
  return (
    <IconButton
      icon={skipDownLine}
      label={`Next ${severity}`}
      caption="Next"
      tone={severity}
      isRepeatable
      onPress={() => runCommand('nextProblem')}
    />
  );
}
