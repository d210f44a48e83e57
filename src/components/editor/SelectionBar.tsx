import more2Line from '@iconify-icons/ri/more-2-line';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useEditorContext, useEditorView } from '@/hooks/editor/editorContext';
import { useCommandItems } from '@/hooks/editor/useCommands';
import { useSelectionPositions } from '@/hooks/editor/useSelectionPositions';
import { useBackHandler } from '@/hooks/useBackHandler';
import { isRowVisible } from '@/lib/editor/layout/editorGeometry';
import { getCellRectangle, type Rectangle } from '@/lib/grid/geometry';

import { ClipboardButtons } from './ClipboardButtons';

/** The bar with its margin. */
const BAR_HEIGHT = 58;
const HANDLE_HEIGHT = 44;

/** Prefers the space above the selection, then that below its handles. */
function getBarTop(selection: Rectangle, viewport: Rectangle): number {
  const top = selection.top - viewport.top;
  if (top >= BAR_HEIGHT) return top - BAR_HEIGHT;
  const belowTop = top + selection.height + HANDLE_HEIGHT;
  return belowTop + BAR_HEIGHT <= viewport.height ? belowTop : (viewport.height - BAR_HEIGHT) / 2;
}

/** Clipboard actions for a selection. Unlike the menu, it leaves the handles free to be dragged. */
export function SelectionBar(): ReactNode {
  const { geometry, viewStore } = useEditorContext();
  const items = useCommandItems('clipboard');
  const selection = useSelectionPositions();
  const top = useEditorView(({ areHandlesVisible, isDraggingHandle, menuAnchor, viewport }) => {
    if (selection === null || !areHandlesVisible || isDraggingHandle || menuAnchor !== null)
      return null;
    const rowCount = selection.end.row - selection.start.row + 1;
    const rectangle = getCellRectangle(selection.start, geometry.metrics, 1, rowCount);
    return isRowVisible(rectangle, viewport) ? getBarTop(rectangle, viewport) : null;
  });
  const hideBar = (): void => viewStore.setState({ areHandlesVisible: false });
  useBackHandler(useIsFocused() && top !== null, hideBar);
  if (top === null) return null;

  return (
    <Card
      role="menu"
      className="absolute w-68 flex-row items-center self-center shadow-lg"
      style={{ top }}
    >
      <ClipboardButtons items={items} onPress={hideBar} />
      <IconButton
        icon={more2Line}
        label="Selection actions"
        onPress={({ nativeEvent }) =>
          viewStore.setState({
            menuAnchor: { x: nativeEvent.pageX || 0, y: nativeEvent.pageY || 0 },
          })
        }
      />
    </Card>
  );
}
