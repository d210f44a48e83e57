import closeLine from '@iconify-icons/ri/close-line';
import contractLine from '@iconify-icons/ri/contract-up-down-line';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useEditorContext } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { useKeyInterceptor } from '@/hooks/editor/useKeyInterceptor';
import { useAppStore } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { MarkedChange } from '@/lib/editor/decorations';
import { toggleFold } from '@/lib/editor/folding/foldCommands';
import type { CardHeights } from '@/lib/editor/layout/cardLayout';
import { getLanguageByPath } from '@/lib/editor/syntax/languages';
import { formatCount } from '@/lib/formatCount';
import { getDisplayText } from '@/lib/git/diffRows';
import { NO_TOUCH_CONTROLS } from '@/stores/editor/editorViewStore';

import { HighlightedCode } from '../editor/HighlightedCode';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** The height in dp of the button row, its divider and the card's border. */
const FRAME_HEIGHT = 47;
const CODE_PADDING = 4;
const PREFERRED_LINE_COUNT = 8;

/** The limit of the card's single text view. The diff screen has no limit. */
const MAX_LINE_COUNT = 200;

export function getOldTextHeights({ oldLines }: MarkedChange, rowHeight: number): CardHeights {
  if (oldLines.length === 0) return { minHeight: FRAME_HEIGHT, preferredHeight: FRAME_HEIGHT };
  const emptyHeight = FRAME_HEIGHT + 2 * CODE_PADDING;
  return {
    minHeight: emptyHeight + rowHeight,
    preferredHeight: emptyHeight + clamp(oldLines.length, PREFERRED_LINE_COUNT) * rowHeight,
  };
}

interface OldTextCardProps {
  change: MarkedChange;
  height: number;
}

/** Shows the HEAD version of the changed lines at the cursor. */
export function OldTextCard({ change, height }: OldTextCardProps): ReactNode {
  const { oldLines, content, revertEdit } = change;
  const { editor, geometry, viewStore } = useEditorContext();
  const path = useAppStore('openFiles', ({ files }) => files[editor.fileId]?.path ?? '');
  const state = useEditorState((editorState) => editorState);
  // The tap that opened this card may have been meant for the line's fold arrow.
  const foldSpec = toggleFold(state, state.doc.lineAt(state.selection.main.head));
  const closeCard = (): void => viewStore.setState(NO_TOUCH_CONTROLS);

  useBackHandler(true, closeCard);
  useKeyInterceptor((shortcut) => {
    if (shortcut === 'Escape') closeCard();
    return shortcut === 'Escape';
  });

  return (
    <Card testID="old-text" className="mx-2 shadow-lg" style={{ height }}>
      <View className="flex-row items-center pl-3">
        <Text variant="label" tone="mutedForeground" numberOfLines={1} className="flex-1">
          {oldLines.length === 0 ? 'Not in the last commit' : 'In the last commit'}
        </Text>
        {foldSpec !== null && (
          <IconButton
            icon={contractLine}
            label="Fold"
            onPress={() => {
              editor.dispatchTransaction(foldSpec);
              closeCard();
            }}
          />
        )}
        <Button
          label="Revert"
          variant="ghost"
          size="medium"
          isDisabled={!state.doc.eq(content)}
          onPress={() => editor.dispatchTransaction({ changes: revertEdit, userEvent: 'revert' })}
        />
        <IconButton icon={closeLine} label="Close old text" onPress={closeCard} />
      </View>
      {oldLines.length > 0 && (
        <ScrollView
          persistentScrollbar
          keyboardShouldPersistTaps="always"
          className="border-t border-border bg-error/10"
        >
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="always"
            contentContainerClassName="px-3 py-1"
          >
            <HighlightedCode
              code={oldLines.slice(0, MAX_LINE_COUNT).map(getDisplayText).join('\n')}
              language={getLanguageByPath(path)}
              fontSize={geometry.metrics.fontSize}
            />
          </ScrollView>
          {oldLines.length > MAX_LINE_COUNT && (
            <Text variant="caption" className="px-3 pb-2">
              {`The Git tab shows ${formatCount(oldLines.length - MAX_LINE_COUNT, 'more line')}.`}
            </Text>
          )}
        </ScrollView>
      )}
    </Card>
  );
}
