import { useEffect, useRef, useState } from 'react';

import type { Emulator } from '@/lib/terminal/Emulator';

interface ScrollableList {
  scrollTo: (y: number) => void;
  getScrollOffset: () => number;
}

export interface TerminalScroll {
  attachList: (list: ScrollableList | null) => void;
  getScrollOffset: () => number;
  isFollowingOutput: boolean;
  followOutput: () => void;
  revealRow: (row: number) => void;
  handleScroll: (y: number) => void;
}

/** Follows new output until the user scrolls up, and then keeps the same text on screen. */
export function useTerminalScroll(emulator: Emulator, rowHeight: number): TerminalScroll {
  const [list, attachList] = useState<ScrollableList | null>(null);
  const [isFollowingOutput, setIsFollowingOutput] = useState(true);
  const lastOffsetRef = useRef(0);

  useEffect(() => {
    if (list === null) return undefined;
    let previousFrame = emulator.getFrame();
    if (isFollowingOutput) list.scrollTo(previousFrame.scrollbackRowCount * rowHeight);
    return emulator.subscribe(() => {
      const frame = emulator.getFrame();
      const trimmedHeight = (frame.trimmedRowCount - previousFrame.trimmedRowCount) * rowHeight;
      if (isFollowingOutput && frame.scrollbackRowCount !== previousFrame.scrollbackRowCount) {
        list.scrollTo(frame.scrollbackRowCount * rowHeight);
      } else if (!isFollowingOutput && trimmedHeight !== 0) {
        list.scrollTo(Math.max(0, list.getScrollOffset() - trimmedHeight));
      }
      previousFrame = frame;
    });
  }, [emulator, list, rowHeight, isFollowingOutput]);

  return {
    attachList,
    getScrollOffset: () => list?.getScrollOffset() ?? 0,
    isFollowingOutput,
    followOutput: () => setIsFollowingOutput(true),
    revealRow(row) {
      if (list === null) return;
      const { rowCount, scrollbackRowCount } = emulator.getFrame();
      const topRow = Math.round(list.getScrollOffset() / rowHeight);
      const bottomRow = topRow + rowCount - scrollbackRowCount - 1;
      if (row < topRow) list.scrollTo(Math.max(0, topRow - 1) * rowHeight);
      if (row > bottomRow) list.scrollTo(Math.min(scrollbackRowCount, topRow + 1) * rowHeight);
    },
    handleScroll(y) {
      const isAtEnd = Math.round(y / rowHeight) >= emulator.getFrame().scrollbackRowCount;
      // New output only scrolls down, so a decreasing offset means that the user scrolled.
      if (isAtEnd || y < lastOffsetRef.current) setIsFollowingOutput(isAtEnd);
      lastOffsetRef.current = y;
    },
  };
}
