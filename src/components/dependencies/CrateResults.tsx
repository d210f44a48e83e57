import globalLine from '@iconify-icons/ri/global-line';
import { partition } from 'es-toolkit';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { listDownloadedCrates } from '@/api/crates/listDownloadedCrates';
import { searchRegistry } from '@/api/crates/registry';
import { useApp } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { COMMON_CRATES } from '@/lib/crates/commonCrates';
import { CRATE_NAME_PATTERN } from '@/lib/crates/DependencyRequest';
import type { CrateSummary } from '@/lib/crates/registryOutput';
import { normalizeCrateName, searchCrates } from '@/lib/crates/searchCrates';
import { describeError } from '@/lib/errors';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { CrateRow } from './CrateRow';

/** The rows are not virtualized, and a longer query finds the rest. */
const MAX_LOCAL_RESULT_COUNT = 12;

interface ResultProps {
  query: string;
  onSelect: (name: string) => void;
}

interface ResultGroupProps extends ResultProps {
  title: string;
  crates: readonly CrateSummary[];
}

export function ResultGroup({ title, crates, query, onSelect }: ResultGroupProps): ReactNode {
  if (crates.length === 0) return null;
  return (
    <Section title={title}>
      {crates.map((crate) => (
        <CrateRow key={crate.name} {...crate} query={query} onPress={() => onSelect(crate.name)} />
      ))}
    </Section>
  );
}

function OnlineResults({ query, onSelect }: ResultProps): ReactNode {
  const { system } = useApp();
  const result = useAsyncValue(useCallback(() => searchRegistry(system, query), [system, query]));
  if (result.status === 'loaded' && result.value.length > 0) {
    return (
      <ResultGroup title="crates.io" crates={result.value} query={query} onSelect={onSelect} />
    );
  }
  return (
    <View className="px-4 pt-4">
      {result.status === 'loading' && <Spinner />}
      {result.status === 'loaded' && (
        <Notice tone="info" message="Nothing on crates.io matches. Try other words." />
      )}
      {result.status === 'failed' && (
        <Notice tone="error" message={describeError(result.error)}>
          <Button label="Retry" variant="ghost" size="medium" onPress={result.reloadValue} />
        </Notice>
      )}
    </View>
  );
}

interface CrateResultsProps extends ResultProps {
  /** True once the user has requested a registry search. No query is sent before that. */
  isSearchingOnline: boolean;
  onSearchOnline: () => void;
}

export function CrateResults({
  isSearchingOnline,
  onSearchOnline,
  ...props
}: CrateResultsProps): ReactNode {
  const { query } = props;
  const { system } = useApp();
  const downloads = useAsyncValue(useCallback(() => listDownloadedCrates(system), [system]));
  const downloadedCrates = downloads.status === 'loaded' ? downloads.value : [];
  const matches = searchCrates([...COMMON_CRATES, ...downloadedCrates], query);
  const [downloadedMatches, commonMatches] = partition(
    matches.slice(0, MAX_LOCAL_RESULT_COUNT),
    (match) => downloadedCrates.some(({ name }) => name === match.name),
  );
  const isUnlistedName =
    CRATE_NAME_PATTERN.test(query) &&
    normalizeCrateName(matches[0]?.name ?? '') !== normalizeCrateName(query);
  const hasNoResults = matches.length === 0 && !isUnlistedName && !isSearchingOnline;

  return (
    <>
      <ResultGroup {...props} title="On this phone" crates={downloadedMatches} />
      <ResultGroup {...props} title="Common crates" crates={commonMatches} />
      {isUnlistedName && (
        <ResultGroup
          {...props}
          title="By name"
          crates={[{ name: query, description: 'Look up this exact name' }]}
        />
      )}
      {hasNoResults && (
        <Text variant="caption" tone="mutedForeground" className="px-4 pt-3">
          No downloaded or common crate matches.
        </Text>
      )}
      {isSearchingOnline ? (
        <OnlineResults {...props} />
      ) : (
        <Button
          label="Search crates.io"
          icon={globalLine}
          variant="outline"
          className="mx-4 mt-4"
          onPress={onSearchOnline}
        />
      )}
    </>
  );
}
