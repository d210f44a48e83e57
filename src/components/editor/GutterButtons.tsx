import playFill from '@iconify-icons/ri/play-fill';
import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { playHaptic } from '@/hooks/haptics';
import { findGutterMarkers } from '@/lib/editor/decorations';
import { isOffsetHidden } from '@/lib/editor/folding/folds';
import { FOLD_ARROW_GUTTER_WIDTH } from '@/lib/editor/folding/foldTargets';
import { type DisplayRow, getDisplayMap } from '@/lib/editor/layout/DisplayMap';

import { LineNumberTarget } from './LineNumberTarget';

const BUTTON_HEIGHT = 44;

/** The buttons are higher than a row, so they are drawn over the rows instead of inside one. */
function RunButtons(): ReactNode {
  const { metrics, wrapOptions } = useEditorContext().geometry;
  const pageHeight = useEditorView(({ viewport }) => Math.max(viewport.height, BUTTON_HEIGHT));
  const pageIndex = useEditorView(({ viewport }) => Math.floor(viewport.top / pageHeight));
  const buttons = useEditorState((state) => {
    const displayMap = getDisplayMap(state, wrapOptions);
    const getPageRow = (index: number): DisplayRow =>
      displayMap.getRow(Math.floor((index * pageHeight) / metrics.rowHeight));
    const nearbyRange = { from: getPageRow(pageIndex - 1).from, to: getPageRow(pageIndex + 2).to };
    return findGutterMarkers(state, nearbyRange)
      .filter(({ kind, offset }) => kind === 'run' && !isOffsetHidden(state, offset))
      .map(({ offset, label, onPress, onLongPress }) => ({
        row: displayMap.getCursorPosition(state.doc.lineAt(offset).from).row,
        label,
        onPress,
        onLongPress,
      }));
  }, isEqual);

  return buttons.map(({ row, label, onPress, onLongPress }, index) => (
    <Pressable
      key={index}
      role="button"
      aria-label={label}
      className="absolute inset-x-0 h-11 justify-center rounded-lg active:bg-muted/50"
      style={{ top: (row + 0.5) * metrics.rowHeight - BUTTON_HEIGHT / 2 }}
      onPress={() => {
        playHaptic('medium');
        onPress?.();
      }}
      onLongPress={() => {
        playHaptic('medium');
        onLongPress?.();
      }}
    >
      <Icon icon={playFill} size={16} tone="success" />
    </Pressable>
  ));
}

/** The touch targets of the gutter. */
export function GutterButtons(): ReactNode {
  const { geometry } = useEditorContext();
  return (
    <View className="absolute inset-y-0 left-0" style={{ width: geometry.gutterWidth }}>
      <LineNumberTarget />
      <RunButtons />
      {/* Keeps a tap on a fold arrow, which the tap gesture handles, from the views under it. */}
      <View
        collapsable={false}
        className="absolute inset-y-0 right-0"
        style={{ width: FOLD_ARROW_GUTTER_WIDTH }}
      />
    </View>
  );
}
