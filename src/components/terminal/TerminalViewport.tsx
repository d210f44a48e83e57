import arrowDownLine from '@iconify-icons/ri/arrow-down-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TerminalController } from '@/hooks/terminal/useTerminalController';
import { TERMINAL_MARGINS, useTerminalResize } from '@/hooks/terminal/useTerminalResize';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { GridPosition } from '@/lib/grid/geometry';
import type { FileLink } from '@/lib/output/fileLinks';
import { findLinkAt } from '@/lib/terminal/bufferText';
import type { PtySize } from '@/services/ProcessService';

import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { TerminalOutput } from './TerminalOutput';

interface TerminalViewportProps {
  terminal: TerminalController;
  onResize: (size: PtySize) => void;
  onOpenFile: (link: FileLink, row: number) => void;
  /** Called for a tap that is neither a mouse click for the program nor on a link. */
  onFocusRequest: () => void;
}

/** Fits the terminal to the space that it is given, and decides what a tap does. */
export function TerminalViewport({
  terminal,
  onResize,
  onOpenFile,
  onFocusRequest,
}: TerminalViewportProps): ReactNode {
  const { pty, metrics, scroll, selection } = terminal;
  const handleLayout = useTerminalResize(metrics, onResize);
  const openUrl = useOpenUrl();

  function handleTap(position: GridPosition): void {
    if (selection.range !== null) {
      selection.clearSelection();
      return;
    }
    if (pty.sendMouseAction('click', position)) return;
    const link = findLinkAt(pty.emulator.getBuffer(), position);
    if (link === undefined) onFocusRequest();
    else if ('url' in link) openUrl(link.url);
    else onOpenFile(link, position.row);
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <View className="flex-1" style={TERMINAL_MARGINS}>
        <TerminalOutput terminal={terminal} onTap={handleTap} />
      </View>
      {!scroll.isFollowingOutput && (
        <Card className="absolute right-3 bottom-3">
          <IconButton icon={arrowDownLine} label="Scroll to end" onPress={scroll.followOutput} />
        </Card>
      )}
    </View>
  );
}
