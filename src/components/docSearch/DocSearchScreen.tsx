import searchLine from '@iconify-icons/ri/search-line';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useOpenDoc } from '@/hooks/learn/useOpenDoc';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { searchDocs } from '@/lib/docSearch/searchDocs';
import type { SearchEntry } from '@/lib/docSearch/SearchIndex';
import { describeError } from '@/lib/errors';
import { parseDocAddress } from '@/lib/learn/DocAddress';

import { StackScreen } from '../layout/StackScreen';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Input } from '../ui/Input';
import { LoadingState } from '../ui/LoadingState';
import { SelectableList } from '../ui/SelectableList';
import { Text } from '../ui/Text';
import { SearchEntryRow } from './SearchEntryRow';

function NoEntriesState({ hasQuery }: { hasQuery: boolean }): ReactNode {
  return hasQuery ? (
    <EmptyState
      icon={searchLine}
      title="Nothing found"
      message="Try fewer or shorter words. A crate is searched once you have opened its documentation."
    />
  ) : (
    <EmptyState
      icon={searchLine}
      title="Look anything up"
      message="Try “vec push”, “HashMap::entry”, “lifetime” or an error code."
    />
  );
}

/** Searches the items of std and of the project's crates, and the text of the books. */
export function DocSearchScreen(): ReactNode {
  const { loadMainIndex, loadCrateIndexes, addRecentEntry } = useApp().stores.docSearch.getState();
  const recentEntries = useAppStore('docSearch', (state) => state.recentEntries);
  const mainResult = useAsyncValue(loadMainIndex);
  const cratesResult = useAsyncValue(loadCrateIndexes);
  const openDoc = useOpenDoc();
  const isFocused = useIsFocused();
  const [query, setQuery] = useState('');

  const hasQuery = query.trim() !== '';
  const mainIndex = mainResult.status === 'loaded' ? mainResult.value : null;
  const crateIndexes = cratesResult.status === 'loaded' ? cratesResult.value : null;
  const results = useMemo(
    () => (mainIndex === null ? [] : searchDocs([mainIndex, ...(crateIndexes ?? [])], query)),
    [crateIndexes, mainIndex, query],
  );
  const entries = hasQuery ? results : recentEntries;

  function openEntry(entry: SearchEntry | undefined): void {
    const address = parseDocAddress(entry?.address ?? '');
    if (entry === undefined || address === null) return;
    Keyboard.dismiss();
    void addRecentEntry(entry);
    openDoc(address);
  }

  function renderContent(): ReactNode {
    if (mainResult.status === 'loading') return <LoadingState message="Reading the index…" />;
    if (mainResult.status === 'failed') {
      const message = describeError(mainResult.error);
      return (
        <ErrorState title="Cannot search" message={message} onRetry={mainResult.reloadValue} />
      );
    }
    if (entries.length === 0) return <NoEntriesState hasQuery={hasQuery} />;
    return (
      <SelectableList
        accessibilityLabel={hasQuery ? 'Results' : 'Recent pages'}
        data={entries}
        resetKey={query}
        areKeysEnabled={isFocused}
        ListHeaderComponent={
          hasQuery ? null : (
            <Text role="heading" variant="overline" tone="mutedForeground" className="px-4 py-1">
              Recent
            </Text>
          )
        }
        renderItem={({ item }) => (
          <SearchEntryRow entry={item} query={query} onPress={() => openEntry(item)} />
        )}
        onActivateItem={openEntry}
      />
    );
  }

  return (
    <StackScreen title="Search docs">
      <View className="w-full max-w-170 flex-1 self-center">
        <Input
          label="Search docs"
          placeholder="A name, a path or a subject"
          className="m-3"
          autoFocus
          enterKeyHint="go"
          submitBehavior="submit"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => openEntry(results[0])}
        />
        {renderContent()}
      </View>
    </StackScreen>
  );
}
