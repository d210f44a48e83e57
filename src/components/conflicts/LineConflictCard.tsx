import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';
import { useOpenLocation } from '@/hooks/useOpenLocation';
import { getLanguageByPath } from '@/lib/editor/syntax/languages';
import type { Conflict } from '@/lib/git/conflictMarkers';
import { dedentSides } from '@/lib/git/dedentSides';
import type { PendingOperation } from '@/lib/git/PendingOperation';

import { HighlightedCode } from '../editor/HighlightedCode';
import { Text } from '../ui/Text';
import { ConflictCard } from './ConflictCard';

/** A side is one text view, and can be as long as the file. */
const MAX_SHOWN_LENGTH = 4_000;

function SideLines({ path, lines }: { path: string; lines: string }): ReactNode {
  const fontSize = useAppStore('settings', (state) => state.fontSize);
  const code = lines.slice(0, MAX_SHOWN_LENGTH).replaceAll('\r\n', '\n').replace(/\n$/, '');
  const isTruncated = lines.length > MAX_SHOWN_LENGTH;
  return (
    <>
      {lines !== '' && (
        <HighlightedCode code={code} language={getLanguageByPath(path)} fontSize={fontSize} />
      )}
      {(lines === '' || isTruncated) && (
        <Text variant="caption" tone="mutedForeground">
          {isTruncated ? 'Tap Edit to see the rest.' : 'No lines'}
        </Text>
      )}
    </>
  );
}

interface LineConflictCardProps {
  title: string;
  operation: PendingOperation;
  path: string;
  text: string;
  conflict: Conflict;
}

export function LineConflictCard({
  title,
  operation,
  path,
  text,
  conflict,
}: LineConflictCardProps): ReactNode {
  const keepLines = useAppStore('conflicts', (state) => state.keepLines);
  const openLocation = useOpenLocation();
  const { sides, firstLineIndex, lastLineIndex } = conflict;
  const location = `Lines ${firstLineIndex + 1} to ${lastLineIndex + 1}`;
  return (
    <ConflictCard
      title={title}
      subtitle={
        sides
          ? location
          : `${location} hold text that looks like a conflict marker, so edit them by hand.`
      }
      operation={operation}
      renderSide={
        sides
          ? (side) => <SideLines path={path} lines={dedentSides(text, sides)[side]} />
          : undefined
      }
      onKeepSide={(side) => void keepLines(conflict, side)}
      thirdChoice={{ label: 'Keep both', onPress: () => void keepLines(conflict, 'both') }}
      onEdit={() => void openLocation({ path, line: firstLineIndex, column: 0 })}
    />
  );
}
