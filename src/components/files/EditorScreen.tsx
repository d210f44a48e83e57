import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsEditorCompact } from '@/hooks/editor/useIsEditorCompact';
import { useEditorBackHandler } from '@/hooks/files/useEditorBackHandler';
import { useProjectDirectory } from '@/hooks/files/useProjectDirectory';

import { EditorProvider } from '../editor/EditorProvider';
import { NoProjectState } from '../layout/NoProjectState';
import { RunStatusRows } from '../run/RunStatusRows';
import { EditorPanes } from '../workbench/EditorPanes';
import { FileTools } from '../workbench/FileTools';
import { Workbench } from '../workbench/Workbench';

export function EditorScreen(): ReactNode {
  const isFocused = useIsFocused();
  const projectDirectory = useProjectDirectory();
  const isCompact = useIsEditorCompact();
  useEditorBackHandler(isFocused);

  if (projectDirectory === undefined) {
    return <NoProjectState message="Open a project to edit its files." />;
  }
  return (
    <EditorProvider>
      <Workbench
        projectDirectory={projectDirectory}
        panel={!isCompact && <RunStatusRows />}
        toolbar={<FileTools />}
      >
        <EditorPanes />
      </Workbench>
    </EditorProvider>
  );
}
