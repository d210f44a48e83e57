import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/files/useIsCompactLayout';
import type { PaletteActions } from '@/hooks/palette/usePaletteActions';
import { NO_PATHS, useProjectPaths } from '@/hooks/palette/useProjectPaths';
import { useProjectSymbols } from '@/hooks/palette/useProjectSymbols';
import { useAppStore } from '@/hooks/useApp';
import type { Command } from '@/lib/commands/Command';
import { describeError } from '@/lib/errors';
import { parsePaletteQuery } from '@/lib/palette/paletteQuery';
import { listPaletteRows, type PaletteRow } from '@/lib/palette/paletteRows';
import { selectActiveFile } from '@/stores/openFiles/selectors';

import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { SelectableList } from '../ui/SelectableList';
import { Text } from '../ui/Text';
import { PaletteField } from './PaletteField';
import { PaletteRowView } from './PaletteRowView';

interface PaletteContentProps extends PaletteActions {
  commands: readonly Command[];
}

/** It has no icon, so that it fits above the keyboard in landscape. */
function PaletteMessage({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View className="items-center gap-1 p-5">
      <Text role="heading" variant="header" className="text-center">
        {title}
      </Text>
      <Text variant="caption" tone="mutedForeground" className="text-center">
        {message}
      </Text>
    </View>
  );
}

function LineHint(): ReactNode {
  const file = useAppStore('openFiles', selectActiveFile);
  if (file === undefined) {
    return <PaletteMessage title="No file open" message="Open a file to go to one of its lines." />;
  }
  return (
    <PaletteMessage
      title={`Enter a line number from 1 to ${file.content.lines}`}
      message={`The cursor is on line ${file.cursorLine + 1}.`}
    />
  );
}

export function PaletteContent({
  commands,
  activateItem,
  dismissPalette,
}: PaletteContentProps): ReactNode {
  const text = useAppStore('palette', (state) => state.text ?? '');
  const recentCommandIds = useAppStore('palette', (state) => state.recentCommandIds);
  const lineCount = useAppStore(
    'openFiles',
    (state) => selectActiveFile(state)?.content.lines ?? 0,
  );
  const hasHeadings = !useIsCompactLayout();
  const query = parsePaletteQuery(text);
  const { mode, term } = query;
  const paths = useProjectPaths();
  const needsSymbols = mode === 'symbols' || (mode === 'all' && term !== '');
  const { symbols, isSearching, errorMessage } = useProjectSymbols(needsSymbols ? term : null);
  const sources = {
    ...(paths.status === 'loaded' ? paths.value : NO_PATHS),
    commands,
    recentCommandIds,
    symbols,
    lineCount,
  };
  // Until the files are listed, Enter would run a command in place of opening the best file.
  const allRows =
    mode === 'all' && paths.status !== 'loaded' ? [] : listPaletteRows(sources, query);
  const rows = allRows.filter(({ type }) => hasHeadings || type !== 'heading');

  function activateRow(row: PaletteRow | undefined): void {
    if (row !== undefined && row.type !== 'heading') activateItem(row);
  }

  function renderEmptyState(): ReactNode {
    if (mode === 'line') return <LineHint />;
    if (mode === 'all' && paths.status === 'loading')
      return <LoadingState message="Listing files…" />;
    if (mode === 'all' && paths.status === 'failed') {
      const message = describeError(paths.error);
      return <ErrorState title="Cannot list files" message={message} onRetry={paths.reloadValue} />;
    }
    if (mode === 'symbols' && isSearching) return <LoadingState message="Finding symbols…" />;
    if (mode === 'symbols' && errorMessage !== undefined) {
      return <PaletteMessage title="Cannot find symbols" message={errorMessage} />;
    }
    return <PaletteMessage title="No match" message="Try fewer letters of its name." />;
  }

  return (
    <>
      <PaletteField
        text={text}
        onSubmit={() => activateRow(rows.find(({ type }) => type !== 'heading'))}
        onClose={dismissPalette}
      />
      {rows.length === 0 ? (
        renderEmptyState()
      ) : (
        <SelectableList
          data={rows}
          getItemType={({ type }) => type}
          resetKey={text}
          isItemSelectable={({ type }) => type !== 'heading'}
          onActivateItem={activateRow}
          renderItem={({ item }) => <PaletteRowView row={item} onPress={() => activateRow(item)} />}
        />
      )}
    </>
  );
}
