import alignLeft from '@iconify-icons/ri/align-left';
import undoLine from '@iconify-icons/ri/arrow-go-back-line';
import redoLine from '@iconify-icons/ri/arrow-go-forward-line';
import arrowLeftLine from '@iconify-icons/ri/arrow-left-line';
import saveLine from '@iconify-icons/ri/save-line';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useEditorCommands } from '@/hooks/editor/useEditorCommands';
import { useApp, useAppStore } from '@/hooks/useApp';
import { isFormattable } from '@/lib/documents/fileState';
import { TEXT_COMMANDS } from '@/lib/editor/commands/commandTable';

/** Registers the commands that every open file has. */
export function FileCommands({ fileId }: { fileId: string }): ReactNode {
  const actions = useApp().stores.openFiles.getState();
  const { canUndo, canRedo, canFormat } = useAppStore(
    'openFiles',
    useShallow(({ files }) => {
      const file = files[fileId];
      return {
        canUndo: file !== undefined && file.undoStack.length > 0,
        canRedo: file !== undefined && file.redoStack.length > 0,
        canFormat: file !== undefined && isFormattable(file),
      };
    }),
  );

  useEditorCommands([
    ...TEXT_COMMANDS,
    {
      id: 'undo',
      label: 'Undo',
      icon: undoLine,
      shortcuts: ['Ctrl+Z'],
      scope: 'code',
      placement: 'toolbar',
      order: 10,
      isEnabled: canUndo,
      isRepeatable: true,
      runCommand: () => actions.undoEdit(fileId),
    },
    {
      id: 'redo',
      label: 'Redo',
      icon: redoLine,
      shortcuts: ['Ctrl+Shift+Z', 'Ctrl+Y'],
      scope: 'code',
      placement: 'toolbar',
      order: 20,
      isEnabled: canRedo,
      isRepeatable: true,
      runCommand: () => actions.redoEdit(fileId),
    },
    {
      id: 'format',
      label: 'Format',
      icon: alignLeft,
      shortcuts: ['Alt+Shift+F'],
      placement: 'toolbar',
      order: 30,
      isEnabled: canFormat,
      runCommand: () => void actions.formatFile(fileId),
    },
    {
      id: 'save',
      label: 'Save',
      icon: saveLine,
      shortcuts: ['Ctrl+S'],
      placement: 'toolbar',
      order: 40,
      changesText: true,
      runCommand: () => void actions.saveFile(fileId),
    },
    {
      id: 'jumpBack',
      label: 'Go back',
      icon: arrowLeftLine,
      shortcuts: ['Alt+ArrowLeft'],
      runCommand: () => void actions.jumpBack(),
    },
  ]);

  return null;
}
