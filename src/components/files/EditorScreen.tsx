import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEditorBackHandler } from '@/hooks/files/useEditorBackHandler';
import { useProjectDirectory } from '@/hooks/files/useProjectDirectory';
import { useAppStore } from '@/hooks/useApp';

import { FileTreeDrawer } from '../fileTree/FileTreeDrawer';
import { NoProjectState } from '../layout/NoProjectState';
import { ProjectNotices } from '../transfer/ProjectNotices';
import { ActiveFileEditor } from './ActiveFileEditor';
import { NoFileState } from './NoFileState';

export function EditorScreen(): ReactNode {
  const isFocused = useIsFocused();
  const projectDirectory = useProjectDirectory();
  const projectId = useAppStore('projects', (state) => state.activeProjectId);
  const fileId = useAppStore('openFiles', (state) => state.activeFileId);
  const isDrawerOpen = useAppStore('fileTree', (state) => state.isDrawerOpen);
  useEditorBackHandler(isFocused);

  if (projectId === null || projectDirectory === undefined) {
    return <NoProjectState message="Open a project to edit its files." />;
  }
  return (
    <View className="flex-1 bg-background">
      {/* Never flattened: Android would otherwise re-parent the code view when the drawer opens. */}
      <View collapsable={false} aria-hidden={isDrawerOpen} className="flex-1">
        {fileId === null ? (
          <>
            <ProjectNotices />
            <NoFileState />
          </>
        ) : (
          <ActiveFileEditor projectId={projectId} fileId={fileId} />
        )}
      </View>
      <FileTreeDrawer projectDirectory={projectDirectory} />
    </View>
  );
}
