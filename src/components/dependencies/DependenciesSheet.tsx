import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import type { Project } from '@/lib/model/project';

import { WorkspaceLoader } from '../run/WorkspaceLoader';
import { Sheet } from '../ui/Sheet';
import { DependencyEditor } from './DependencyEditor';

export function DependenciesSheet({ project }: { project: Project }): ReactNode {
  const request = useAppStore('dependencies', (state) => state.sheetRequest);
  const closeSheet = useAppStore('dependencies', (state) => state.closeSheet);
  useEffect(() => closeSheet, [closeSheet, project.id]);

  return (
    <Sheet isOpen={request !== null} isTall title="Dependencies" onClose={closeSheet}>
      <WorkspaceLoader projectId={project.id}>
        {(workspace, reloadWorkspace) => (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="pb-4">
              <DependencyEditor
                {...request}
                project={project}
                workspace={workspace}
                onChange={reloadWorkspace}
              />
            </View>
          </BottomSheetScrollView>
        )}
      </WorkspaceLoader>
    </Sheet>
  );
}
