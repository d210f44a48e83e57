import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useEditorBackHandler } from '@/hooks/files/useEditorBackHandler';
import { useProjectDirectory } from '@/hooks/files/useProjectDirectory';
import { useAppStore } from '@/hooks/useApp';
import { useIsPanelMaximized } from '@/hooks/useRunPanel';

import { EditorProvider } from '../editor/EditorProvider';
import { NoProjectState } from '../layout/NoProjectState';
import { RunPanel } from '../run/RunPanel';
import { EditorPanes } from '../workbench/EditorPanes';
import { FileTools } from '../workbench/FileTools';
import { Workbench } from '../workbench/Workbench';

export function EditorScreen(): ReactNode {
  const isFocused = useIsFocused();
  const projectDirectory = useProjectDirectory();
  const isPanelOpen = useAppStore('runPanel', (state) => state.isOpen);
  const isPanelMaximized = useIsPanelMaximized();
  useEditorBackHandler(isFocused);

  if (projectDirectory === undefined) {
    return <NoProjectState message="Open a project to edit its files." />;
  }
  return (
    <EditorProvider>
      <Workbench
        projectDirectory={projectDirectory}
        panel={<RunPanel />}
        isPanelOpen={isPanelOpen}
        isPanelMaximized={isPanelMaximized}
        toolbar={<FileTools />}
      >
        <EditorPanes />
      </Workbench>
    </EditorProvider>
  );
}
