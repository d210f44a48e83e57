import { sumBy } from 'es-toolkit';
import { type ReactNode, useCallback } from 'react';

import { useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeError } from '@/lib/errors';
import { formatBytes } from '@/lib/formatBytes';
import { formatCount } from '@/lib/formatCount';
import type { Project } from '@/lib/model/project';

import { Field } from '../ui/Field';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

export function AssetsField({ project }: { project: Project }): ReactNode {
  const readAssets = useAppStore('packaging', (state) => state.readAssets);
  const summary = useAsyncValue(
    useCallback(async () => {
      const { directory, assets } = await readAssets(project);
      if (assets.length === 0) return `None. Files in “${directory}” go into the app.`;
      const size = formatBytes(sumBy(assets, (asset) => asset.sizeBytes));
      return `${formatCount(assets.length, 'file')} from “${directory}”, ${size}.`;
    }, [readAssets, project]),
  );
  return (
    <Field
      label="Assets"
      error={summary.status === 'failed' ? describeError(summary.error) : undefined}
    >
      {summary.status === 'loading' && <Spinner />}
      {summary.status === 'loaded' && <Text tone="mutedForeground">{summary.value}</Text>}
    </Field>
  );
}
