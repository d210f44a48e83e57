import fileSearchLine from '@iconify-icons/ri/file-search-line';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { usePathRanker } from '@/hooks/files/usePathRanker';
import { useProjectDirectory } from '@/hooks/files/useProjectDirectory';
import { showTab } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import { describeError } from '@/lib/errors';
import type { PathRanker } from '@/lib/search/pathRanker';

import { NoProjectState } from '../layout/NoProjectState';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { RankedPathRow } from './RankedPathRow';
import { SearchBar } from './SearchBar';

interface RankedPathListProps {
  rankPaths: PathRanker;
  query: string;
  onSelect: (path: string) => void;
}

function RankedPathList({ rankPaths, query, onSelect }: RankedPathListProps): ReactNode {
  const deferredQuery = useDeferredValue(query);
  const rankedPaths = useMemo(() => rankPaths(deferredQuery), [rankPaths, deferredQuery]);

  if (rankedPaths.length === 0) {
    return (
      <EmptyState
        icon={fileSearchLine}
        title="No matching file"
        message="Try fewer letters of its name."
      />
    );
  }
  return (
    <FlashList
      data={rankedPaths}
      keyExtractor={({ path }) => path}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <RankedPathRow rankedPath={item} onPress={() => onSelect(item.path)} />
      )}
    />
  );
}

function FilePicker({ projectDirectory }: { projectDirectory: string }): ReactNode {
  const { fileTree, openFiles } = useApp().stores;
  const ranker = usePathRanker(projectDirectory);
  const [query, setQuery] = useState('');

  async function openPath(path: string): Promise<void> {
    if ((await openFiles.getState().openFile(`${projectDirectory}/${path}`)) === null) return;
    fileTree.getState().closeDrawer();
    showTab('/editor');
  }

  function openBestMatch(): void {
    const bestMatch = ranker.status === 'loaded' ? ranker.value(query)[0] : undefined;
    if (bestMatch !== undefined) void openPath(bestMatch.path);
  }

  return (
    <View className="flex-1 bg-background">
      <SearchBar
        label="File name"
        placeholder="Go to file"
        autoFocus
        value={query}
        enterKeyHint="go"
        onChangeText={setQuery}
        onSubmitEditing={openBestMatch}
      />
      {ranker.status === 'loading' && <LoadingState message="Listing files…" />}
      {ranker.status === 'failed' && (
        <ErrorState
          title="Cannot list files"
          message={describeError(ranker.error)}
          onRetry={ranker.reloadValue}
        />
      )}
      {ranker.status === 'loaded' && (
        <RankedPathList
          rankPaths={ranker.value}
          query={query}
          onSelect={(path) => void openPath(path)}
        />
      )}
    </View>
  );
}

export function GoToFileScreen(): ReactNode {
  const projectDirectory = useProjectDirectory();
  if (projectDirectory === undefined) {
    return <NoProjectState message="Open a project to choose one of its files." />;
  }
  return <FilePicker projectDirectory={projectDirectory} />;
}
