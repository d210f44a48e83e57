import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCellMetrics } from '@/hooks/useCellMetrics';
import { splitSpans } from '@/lib/editor/syntax/highlightCode';
import type { Language } from '@/lib/editor/syntax/Language';
import { tokenizeLine } from '@/lib/editor/syntax/tokenizeLine';
import type { DiffRow } from '@/lib/git/diffRows';

import { HighlightedLine } from '../editor/HighlightedCode';
import { Text } from '../ui/Text';

const LINE_STYLES = {
  context: { sign: ' ', tone: 'mutedForeground', className: 'border-transparent' },
  added: { sign: '+', tone: 'success', className: 'border-success bg-success/10' },
  removed: { sign: '−', tone: 'error', className: 'border-error bg-error/10' },
} as const;

interface DiffRowViewProps {
  row: DiffRow;
  language: Language;
  fontSize: number;
  /** The length of the longest line number. */
  digitCount: number;
}

export function DiffRowView({ row, language, fontSize, digitCount }: DiffRowViewProps): ReactNode {
  const { rowHeight } = useCellMetrics(fontSize);
  if (row.kind === 'note') {
    return (
      <Text variant="caption" tone="mutedForeground" className="bg-surface px-3 py-2">
        {row.text}
      </Text>
    );
  }

  const { sign, tone, className } = LINE_STYLES[row.kind];
  const spans = splitSpans(row.text, tokenizeLine(row.text, language, row.startState));
  const textStyle = { fontSize, lineHeight: rowHeight };
  return (
    <View
      accessible
      aria-label={`Line ${row.lineNumber}, ${row.kind}: ${row.text}`}
      className={clsx('flex-row border-l-2 px-2', className)}
    >
      <Text variant="mono" tone={tone} allowFontScaling={false} style={textStyle}>
        {`${String(row.lineNumber).padStart(digitCount)} ${sign}`}
      </Text>
      <Text variant="mono" allowFontScaling={false} className="flex-1 pl-2" style={textStyle}>
        <HighlightedLine spans={spans} />
      </Text>
    </View>
  );
}
