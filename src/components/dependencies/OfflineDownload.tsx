import downloadLine from '@iconify-icons/ri/download-2-line';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { useCargoOperation } from '@/hooks/useCargoOperation';
import type { Project } from '@/lib/model/project';

import { Notice } from '../ui/Notice';
import { OperationButton } from './OperationButton';

/** Reports only what cargo has just confirmed, since a stored `depsFetched` can be stale. */
export function OfflineDownload({ project }: { project: Project }): ReactNode {
  const { downloadDependencies } = useApp().stores.dependencies.getState();
  const operation = useCargoOperation(project.id);
  const [isComplete, setIsComplete] = useState(false);

  async function downloadCrates(): Promise<void> {
    setIsComplete(false);
    await downloadDependencies(project);
    setIsComplete(true);
  }

  return (
    <>
      <OperationButton
        operation={operation}
        label="Download for offline use"
        icon={downloadLine}
        variant="outline"
        onPress={() => operation.runOperation('Cannot download the dependencies', downloadCrates)}
      />
      {isComplete && (
        <View className="px-4 pt-3">
          <Notice tone="success" message="All dependencies are on this phone." />
        </View>
      )}
    </>
  );
}
