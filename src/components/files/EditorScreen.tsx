import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useEditorBackHandler } from '@/hooks/files/useEditorBackHandler';
import { useProjectDirectory } from '@/hooks/files/useProjectDirectory';
import { useAppStore } from '@/hooks/useApp';

import { NoProjectState } from '../layout/NoProjectState';
import { ProjectNotices } from '../transfer/ProjectNotices';
import { Workbench } from '../workbench/Workbench';
import { ActiveFileEditor } from './ActiveFileEditor';
import { NoFileState } from './NoFileState';

export function EditorScreen(): ReactNode {
  const isFocused = useIsFocused();
  const projectDirectory = useProjectDirectory();
  const projectId = useAppStore('projects', (state) => state.activeProjectId);
  const fileId = useAppStore('openFiles', (state) => state.activeFileId);
  useEditorBackHandler(isFocused);

  if (projectId === null || projectDirectory === undefined) {
    return <NoProjectState message="Open a project to edit its files." />;
  }
  return (
    <Workbench projectDirectory={projectDirectory}>
      {fileId === null ? (
        <>
          <ProjectNotices />
          <NoFileState />
        </>
      ) : (
        <ActiveFileEditor projectId={projectId} fileId={fileId} />
      )}
    </Workbench>
  );
}
