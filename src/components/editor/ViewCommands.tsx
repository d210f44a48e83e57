import type { ReactNode } from 'react';

import { useEditorCommands } from '@/hooks/editor/useEditorCommands';
import { FOLD_COMMANDS } from '@/lib/editor/folding/foldCommands';

/** Registers the commands that change how the focused code is shown. */
export function ViewCommands(): ReactNode {
  useEditorCommands(FOLD_COMMANDS);
  return null;
}
