import downloadLine from '@iconify-icons/ri/download-2-line';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useApp } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import type { Project } from '@/lib/model/project';
import { OperationCancelledError } from '@/stores/cargo/dependenciesStore';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface DownloadResult {
  tone: 'success' | 'error';
  message: string;
}

/** Reports only what cargo has just confirmed, since a stored `depsFetched` can be stale. */
export function OfflineDownload({ project }: { project: Project }): ReactNode {
  const { downloadDependencies, stopOperations } = useApp().stores.dependencies.getState();
  const [isDownloading, setIsDownloading] = useState(false);
  const [result, setResult] = useState<DownloadResult>();

  async function startDownload(): Promise<void> {
    setIsDownloading(true);
    try {
      await downloadDependencies(project);
      setResult({ tone: 'success', message: 'All dependencies are on this phone.' });
    } catch (error) {
      const isCancelled = error instanceof OperationCancelledError;
      setResult(isCancelled ? undefined : { tone: 'error', message: describeError(error) });
    }
    setIsDownloading(false);
  }

  return (
    <View className="gap-3 p-4">
      <Button
        label="Download for offline use"
        icon={downloadLine}
        variant="outline"
        isBusy={isDownloading}
        onPress={() => void startDownload()}
      />
      {isDownloading && (
        <Button label="Cancel" variant="ghost" onPress={() => void stopOperations(project.id)} />
      )}
      {result && !isDownloading && <Notice {...result} />}
    </View>
  );
}
