import eyeLine from '@iconify-icons/ri/eye-line';
import eyeOffLine from '@iconify-icons/ri/eye-off-line';
import type { ReactNode } from 'react';

import { useEditorCommands } from '@/hooks/editor/useEditorCommands';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { useAppStore } from '@/hooks/useApp';
import { useSetting } from '@/hooks/useSetting';
import { FOLD_COMMANDS } from '@/lib/editor/folding/foldCommands';
import { foldsField } from '@/lib/editor/folding/folds';
import { isRustFile } from '@/lib/language/sourceFile';
import { selectActiveFile } from '@/stores/openFiles/selectors';

/** Registers the commands that change how the focused code is shown. */
export function ViewCommands(): ReactNode {
  const hints = useSetting('inlayHints');
  const hasFolds = useEditorState((state) => state.field(foldsField).ranges.size > 0);
  const isRust = useAppStore('openFiles', (state) => isRustFile(selectActiveFile(state)));
  useEditorCommands([
    ...FOLD_COMMANDS.map((command) =>
      command.id === 'unfoldAll' && !hasFolds ? { ...command, placement: undefined } : command,
    ),
    {
      id: 'toggleInlayHints',
      label: hints.value ? 'Hide type hints' : 'Show type hints',
      icon: hints.value ? eyeOffLine : eyeLine,
      placement: isRust ? 'menu' : undefined,
      order: 64,
      runCommand: () => hints.onChange(!hints.value),
    },
  ]);
  return null;
}
