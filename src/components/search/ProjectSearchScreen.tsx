import findReplaceLine from '@iconify-icons/ri/find-replace-line';
import searchLine from '@iconify-icons/ri/search-line';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useProjectDirectory } from '@/hooks/files/useProjectDirectory';
import { showTab } from '@/hooks/navigation';
import { useApp, useAppStore } from '@/hooks/useApp';
import type { LineResult } from '@/lib/search/ripgrepOutput';
import { INVALID_REGEX_MESSAGE } from '@/lib/search/SearchQuery';

import { NoProjectState } from '../layout/NoProjectState';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { IconButton } from '../ui/IconButton';
import { ProjectReplaceRow } from './ProjectReplaceRow';
import { SearchBar } from './SearchBar';
import { SearchOptions } from './SearchOptions';
import { SearchResultList } from './SearchResultList';

function SearchOutcome({ projectDirectory }: { projectDirectory: string }): ReactNode {
  const { fileTree, openFiles, projectSearch } = useApp().stores;
  const result = useAppStore('projectSearch', (state) => state.result);
  const errorMessage = useAppStore('projectSearch', (state) => state.errorMessage);

  async function openResult(path: string, { line, column, length }: LineResult): Promise<void> {
    const location = { path: `${projectDirectory}/${path}`, line, column };
    if ((await openFiles.getState().openLocation(location, length)) === null) return;
    fileTree.getState().closeDrawer();
    showTab('/editor');
  }

  if (errorMessage === INVALID_REGEX_MESSAGE) {
    return (
      <EmptyState icon={searchLine} title={errorMessage} message="Correct it, or turn Regex off." />
    );
  }
  if (errorMessage !== null) {
    const { refreshResult } = projectSearch.getState();
    return <ErrorState title="Cannot search" message={errorMessage} onRetry={refreshResult} />;
  }
  if (result === null) {
    return (
      <EmptyState
        icon={searchLine}
        title="Search every file"
        message="Unsaved changes are included. Build output and ignored files are not."
      />
    );
  }
  if (result.resultCount === 0 && !result.isTruncated) {
    return (
      <EmptyState
        icon={searchLine}
        title="No results"
        message="Try other text, or turn an option off."
      />
    );
  }
  return (
    <SearchResultList
      result={result}
      onSelect={(path, lineResult) => void openResult(path, lineResult)}
    />
  );
}

export function ProjectSearchScreen(): ReactNode {
  const { stores, hardwareKeyboard } = useApp();
  const { refreshResult, updateQuery, setReplaceVisibility } = stores.projectSearch.getState();
  const projectDirectory = useProjectDirectory();
  const query = useAppStore('projectSearch', (state) => state.query);
  const isSearching = useAppStore('projectSearch', (state) => state.isSearching);
  const isReplaceVisible = useAppStore('projectSearch', (state) => state.isReplaceVisible);
  const isFocused = useIsFocused();

  // The query is kept between visits, and the files can have changed since the last one.
  useEffect(refreshResult, [refreshResult]);

  if (projectDirectory === undefined) {
    return <NoProjectState message="Open a project to search its files." />;
  }
  return (
    <View className="flex-1 bg-background">
      <SearchBar
        label="Search text"
        placeholder="Search project"
        autoFocus={query.text === '' || hardwareKeyboard.isConnected()}
        selectTextOnFocus
        value={query.text}
        enterKeyHint="search"
        onChangeText={(text) => updateQuery({ text })}
        onSubmitEditing={refreshResult}
        isSearching={isSearching}
        action={
          <IconButton
            icon={findReplaceLine}
            label="Replace in project"
            caption="Replace"
            isSelected={isReplaceVisible}
            onPress={() => setReplaceVisibility(!isReplaceVisible)}
          />
        }
        options={<SearchOptions query={query} onChange={updateQuery} />}
      />
      {isReplaceVisible && <ProjectReplaceRow hasKeys={isFocused} />}
      <SearchOutcome projectDirectory={projectDirectory} />
    </View>
  );
}
