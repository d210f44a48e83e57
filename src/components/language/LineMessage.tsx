import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';
import type { CardHeights } from '@/lib/editor/layout/cardLayout';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { MessageText } from './MessageText';
import { SeverityIcon } from './SeverityIcon';

const MAX_LINE_COUNT = 3;
const LINE_HEIGHT = 20;
const PADDING_AND_BORDER_HEIGHT = 14;
/** A touch target and the card's border. */
const MIN_HEIGHT = 46;

export function getLineMessageHeights(fontScale: number): CardHeights {
  const getHeight = (lineCount: number): number =>
    Math.max(MIN_HEIGHT, lineCount * LINE_HEIGHT * fontScale + PADDING_AND_BORDER_HEIGHT);
  return { minHeight: getHeight(1), preferredHeight: getHeight(MAX_LINE_COUNT) };
}

interface LineMessageProps {
  diagnostic: Diagnostic;
  isCompact: boolean;
  className: string;
}

/** The problem on the cursor's line. */
export function LineMessage({ diagnostic, isCompact, className }: LineMessageProps): ReactNode {
  const showPanel = useAppStore('languageTools', (state) => state.showPanel);
  return (
    <Card className={clsx('mx-2 shadow-lg', className)}>
      <Pressable
        role="button"
        accessibilityHint={`Shows the details of the ${diagnostic.severity}`}
        className="min-h-11 flex-row items-center gap-2 py-1.5 pr-2 pl-3 active:bg-muted"
        onPress={() => showPanel({ type: 'problems', expandedDiagnostic: diagnostic })}
      >
        <SeverityIcon severity={diagnostic.severity} />
        <MessageText
          message={diagnostic.message}
          variant="caption"
          numberOfLines={isCompact ? 1 : MAX_LINE_COUNT}
          className="flex-1"
        />
        <Icon icon={arrowRightSLine} size={18} />
      </Pressable>
    </Card>
  );
}
