import type { Text as Document } from '@codemirror/state';
import { memoize } from 'es-toolkit';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useApp, useAppStore } from '@/hooks/useApp';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { decodeText } from '@/lib/documents/textFormat';
import { highlightExcerpt } from '@/lib/language/highlightExcerpt';
import type { FileLocation } from '@/lib/model/position';
import { selectFileByPath } from '@/stores/openFiles/selectors';

import { HighlightedLine } from '../editor/HighlightedCode';
import { Pressable } from '../ui/Pressable';
import { SheetList } from '../ui/SheetList';
import { Text } from '../ui/Text';
import { LocationLabel } from './LocationLabel';

/** The character width in dp of the `mono` text variant, at a font scale of 1. */
const CHARACTER_WIDTH = 8.4;
const ROW_PADDING = 16;

interface LocationRowProps {
  location: FileLocation;
  readContent: (path: string) => Promise<Document>;
}

function LocationRow({ location, readContent }: LocationRowProps): ReactNode {
  const { path, line, column } = location;
  const width = useContainerWidth();
  const { fontScale } = useWindowDimensions();
  const rowLength = Math.floor((width - 2 * ROW_PADDING) / (CHARACTER_WIDTH * fontScale));
  const jumpToLocation = useAppStore('languageTools', (state) => state.jumpToLocation);
  const preview = useAsyncValue(
    useCallback(async () => {
      const { text } = (await readContent(path)).line(line + 1);
      return highlightExcerpt(text, column, rowLength);
    }, [readContent, path, line, column, rowLength]),
  );
  return (
    <Pressable
      role="button"
      className="gap-1 border-b border-border px-4 py-3 active:bg-muted"
      onPress={() => void jumpToLocation(location)}
    >
      <Text variant="mono" numberOfLines={1} className="min-h-5">
        {preview.status === 'loaded' && <HighlightedLine spans={preview.value} />}
      </Text>
      <LocationLabel path={path} line={line} />
    </Pressable>
  );
}

/** Reads only the files of visible rows: a std trait has implementations in hundreds of files. */
export function LocationList({ locations }: { locations: readonly FileLocation[] }): ReactNode {
  const { system, stores } = useApp();
  const readContent = useMemo(
    () =>
      memoize(async (path: string) => {
        const openFile = selectFileByPath(stores.openFiles.getState(), path);
        return (openFile ?? decodeText(await system.fileSystem.readFile(path))).content;
      }),
    [system, stores],
  );
  return (
    <SheetList
      data={locations}
      onActivateItem={(location) => void stores.languageTools.getState().jumpToLocation(location)}
      renderItem={({ item }) => <LocationRow location={item} readContent={readContent} />}
    />
  );
}
