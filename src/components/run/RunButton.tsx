import boxLine from '@iconify-icons/ri/box-3-line';
import { type ReactNode, useEffect } from 'react';

import { useEditor } from '@/hooks/editor/useEditor';
import { useEditorCommands } from '@/hooks/editor/useEditorCommands';
import { useActiveProject } from '@/hooks/useActiveProject';
import { useAppStore } from '@/hooks/useApp';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useTestMarkers } from '@/hooks/useTestMarkers';

import { RunKey } from './RunKey';

/** The toolbar widths in dp that have room for the menu's button, and for a label beside the icon. */
const MIN_WIDTH_FOR_MENU_BUTTON = 404;
const MIN_WIDTH_FOR_WIDE_KEY = 470;

/** The Editor's Run button, with the menu commands and gutter buttons that also start cargo. */
export function RunButton(): ReactNode {
  const toolbarWidth = useContainerWidth();
  const project = useActiveProject();
  const editor = useEditor();
  const openSheet = useAppStore('dependencies', (state) => state.openSheet);
  const isSheetOpen = useAppStore('dependencies', (state) => state.sheetRequest !== null);

  useEffect(() => {
    if (isSheetOpen) editor.hideKeyboard();
  }, [editor, isSheetOpen]);
  useTestMarkers();
  useEditorCommands([
    {
      id: 'dependencies',
      label: 'Dependencies',
      icon: boxLine,
      placement: 'menu',
      order: 72,
      runCommand: () => openSheet(),
    },
  ]);

  if (!project) return null;
  return (
    <RunKey
      projectId={project.id}
      isStacked={toolbarWidth < MIN_WIDTH_FOR_WIDE_KEY}
      hasMenuButton={toolbarWidth >= MIN_WIDTH_FOR_MENU_BUTTON}
    />
  );
}
