import arrowRightSLine from '@iconify-icons/ri/arrow-right-s-line';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useCursorAnchor } from '@/hooks/editor/useCursorAnchor';
import { useAppStore } from '@/hooks/useApp';
import type { Diagnostic } from '@/lib/model/diagnostic';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { MessageText } from './MessageText';
import { SeverityIcon } from './SeverityIcon';

/** With less room beside the cursor's row, the card shows one line instead of three. */
const FULL_CARD_HEIGHT = 88;

/** The problem on the cursor's line, at whichever edge of the code view is clear of the cursor. */
export function LineMessage({ diagnostic }: { diagnostic: Diagnostic }): ReactNode {
  const showPanel = useAppStore('languageTools', (state) => state.showPanel);
  const cursor = useCursorAnchor();
  const fullHeight = FULL_CARD_HEIGHT * useWindowDimensions().fontScale;
  if (cursor === null) return null;

  const heightBelow = cursor.viewportHeight - cursor.bottom;
  const isBelow = heightBelow >= Math.min(cursor.top, fullHeight);
  const lineCount = Math.max(cursor.top, heightBelow) >= fullHeight ? 3 : 1;
  return (
    <Card className={clsx('absolute inset-x-2 shadow-lg', isBelow ? 'bottom-2' : 'top-2')}>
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
          numberOfLines={lineCount}
          className="flex-1"
        />
        <Icon icon={arrowRightSLine} size={18} />
      </Pressable>
    </Card>
  );
}
