import deleteBinLine from '@iconify-icons/ri/delete-bin-line';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { StorageUsage } from '@/api/storage/storageUsage';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeError } from '@/lib/errors';
import { formatBytes } from '@/lib/formatBytes';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';
import { BuildToolsRow } from './BuildToolsRow';
import { CrateCacheLimitRow } from './CrateCacheLimitRow';

const CLEAR_CACHE_LABEL = 'Clear dependency cache';

function UsageRows({ usage, onChange }: { usage: StorageUsage; onChange: () => void }): ReactNode {
  const { feedback, storage } = useApp().stores;
  const {
    clearAnalysisCaches,
    clearCrateCache,
    clearDependencyCache,
    deleteBuildOutput,
    deleteRunLogs,
    removeBuildTools,
  } = storage.getState();
  const [busyLabel, setBusyLabel] = useState<string | null>(null);

  async function freeStorage(label: string, deleteFiles: () => Promise<void>): Promise<void> {
    setBusyLabel(label);
    try {
      await deleteFiles();
    } catch (error) {
      feedback.getState().reportError('Cannot free storage', error);
    }
    setBusyLabel(null);
    onChange();
  }

  function renderDeleteButton(label: string, deleteFiles: () => Promise<void>): ReactNode {
    if (busyLabel === label) return <Spinner label="Deleting" />;
    return (
      <IconButton
        icon={deleteBinLine}
        label={label}
        onPress={() => void freeStorage(label, deleteFiles)}
      />
    );
  }

  return (
    <>
      <Row title="Free space" subtitle={formatBytes(usage.freeBytes)} />
      {usage.toolchainBytes !== null && (
        <Row
          title="Rust toolchain"
          subtitle={`${formatBytes(usage.toolchainBytes)} · needed for every build`}
        />
      )}
      {usage.buildTools !== null && (
        <BuildToolsRow
          usage={usage.buildTools}
          removeButton={renderDeleteButton('Remove extra build tools', removeBuildTools)}
        />
      )}
      {usage.buildOutputs.map(({ project, sizeBytes }) => (
        <Row
          key={project.id}
          title={project.name}
          subtitle={`${formatBytes(sizeBytes)} of build output`}
          trailing={renderDeleteButton(`Delete build output of ${project.name}`, () =>
            deleteBuildOutput(project),
          )}
        />
      ))}
      {usage.crateCacheBytes > 0 && (
        <>
          <Row
            title="Compiled crates"
            subtitle={`${formatBytes(usage.crateCacheBytes)} shared by all projects`}
            trailing={renderDeleteButton('Clear compiled crates', clearCrateCache)}
          />
          <CrateCacheLimitRow />
        </>
      )}
      {usage.analysisCacheBytes > 0 && (
        <Row
          title="Code intelligence cache"
          subtitle={`${formatBytes(usage.analysisCacheBytes)} for closed projects`}
          trailing={renderDeleteButton('Clear code intelligence cache', clearAnalysisCaches)}
        />
      )}
      {usage.runLogBytes > 0 && (
        <Row
          title="Run logs"
          subtitle={`${formatBytes(usage.runLogBytes)} of output from earlier runs`}
          trailing={renderDeleteButton('Delete run logs', deleteRunLogs)}
        />
      )}
      <Row
        title={CLEAR_CACHE_LABEL}
        subtitle={`${formatBytes(usage.dependencyCacheBytes)} of downloaded crates`}
        tone="error"
        isDisabled={busyLabel === CLEAR_CACHE_LABEL}
        onPress={() => void freeStorage(CLEAR_CACHE_LABEL, clearDependencyCache)}
      />
    </>
  );
}

function StorageRows(): ReactNode {
  const usage = useAsyncValue(useApp().stores.storage.getState().measureUsage);
  if (usage.status === 'loading') return <Row title="Measuring…" trailing={<Spinner />} />;
  if (usage.status === 'loaded')
    return <UsageRows usage={usage.value} onChange={usage.reloadValue} />;
  return (
    <Row
      title="Cannot measure storage"
      subtitle={describeError(usage.error)}
      trailing={<Button label="Retry" variant="ghost" size="medium" onPress={usage.reloadValue} />}
    />
  );
}

/** Tabs stay mounted, so the rows are mounted on each visit and unpacking, to measure again. */
export function StorageSection(): ReactNode {
  const isFocused = useIsFocused();
  const unpackCount = useAppStore('buildTools', (state) => state.unpackCount);
  return (
    <Section title="Storage" footer="Your code is never deleted here. The next build takes longer.">
      {isFocused && <StorageRows key={unpackCount} />}
    </Section>
  );
}
