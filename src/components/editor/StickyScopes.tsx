import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useStickyRows } from '@/hooks/editor/useStickyRows';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';

import { Pressable } from '../ui/Pressable';
import { CodeRow } from './CodeRow';

/** Pins the first row of each block that has scrolled past the top. Tapping one jumps to it. */
export function StickyScopes(): ReactNode {
  const { editor, geometry } = useEditorContext();
  const { wrapOptions } = geometry;
  const scrollLeft = useEditorView(({ viewport }) => viewport.left);
  const rows = useStickyRows();
  if (rows.length === 0) return null;

  function jumpToRow(row: number): void {
    const { from } = getDisplayMap(editor.getState(), wrapOptions).getRow(row);
    editor.dispatchTransaction({
      selection: { anchor: from },
      scrollIntoView: true,
      userEvent: 'select.jump',
    });
  }

  return (
    <View
      role="group"
      aria-label="Enclosing scopes"
      className="absolute inset-x-0 top-0 border-b border-border bg-surface"
    >
      {rows.map((row, depth) => (
        <Pressable
          key={depth}
          role="button"
          className="active:bg-muted"
          style={{ marginLeft: -scrollLeft }}
          onPress={() => jumpToRow(row)}
        >
          <CodeRow rowIndex={row} isSticky />
        </Pressable>
      ))}
    </View>
  );
}
