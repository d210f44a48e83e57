import type { ReactNode } from 'react';

import { Menu } from '@/components/ui/Menu';
import { useCommandItems } from '@/hooks/commands/useCommands';
import { useEditorContext } from '@/hooks/editor/editorContext';
import { useSelectionAnchor } from '@/hooks/editor/useSelectionAnchor';
import type { Point } from '@/lib/grid/geometry';

import { ClipboardButtons } from './ClipboardButtons';

/**
 * The long-press menu: clipboard actions above the actions for the selected symbol. `origin` is the
 * top left corner of the code view in window coordinates.
 */
export function CodeMenu({ origin }: { origin: Point }): ReactNode {
  const { viewStore } = useEditorContext();
  const { left, top, bottom } = useSelectionAnchor();
  const clipboardItems = useCommandItems('clipboard');
  const items = useCommandItems('symbol');
  return (
    <Menu
      anchor={{ x: origin.x + left, y: origin.y + top, height: bottom - top }}
      items={items}
      onClose={() => viewStore.setState({ touchControls: 'handles' })}
      header={<ClipboardButtons items={clipboardItems} hasRule={items.length > 0} />}
    />
  );
}
