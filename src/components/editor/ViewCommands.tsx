import eyeLine from '@iconify-icons/ri/eye-line';
import eyeOffLine from '@iconify-icons/ri/eye-off-line';
import type { ReactNode } from 'react';

import { useEditorCommands } from '@/hooks/editor/useEditorCommands';
import { useSetting } from '@/hooks/useSetting';
import { FOLD_COMMANDS } from '@/lib/editor/folding/foldCommands';

/** Registers the commands that change how the focused code is shown. */
export function ViewCommands(): ReactNode {
  const hints = useSetting('inlayHints');
  useEditorCommands([
    ...FOLD_COMMANDS,
    {
      id: 'toggleInlayHints',
      label: hints.value ? 'Hide type hints' : 'Show type hints',
      icon: hints.value ? eyeOffLine : eyeLine,
      placement: 'menu',
      order: 64,
      runCommand: () => hints.onChange(!hints.value),
    },
  ]);
  return null;
}
