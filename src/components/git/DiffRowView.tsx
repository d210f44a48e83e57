import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCellMetrics } from '@/hooks/useCellMetrics';
import type { Language } from '@/lib/editor/syntax/Language';
import type { DiffRow } from '@/lib/git/diffRows';

import { HighlightedCode } from '../editor/HighlightedCode';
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
  return (
    <View
      accessible
      aria-label={`Line ${row.lineNumber}, ${row.kind}: ${row.text}`}
      className={clsx('flex-row border-l-2 px-2', className)}
    >
      <Text
        variant="mono"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: rowHeight }}
      >
        {`${String(row.lineNumber).padStart(digitCount)} ${sign}`}
      </Text>
      <View className="flex-1 pl-2">
        <HighlightedCode code={row.text} language={language} fontSize={fontSize} />
      </View>
    </View>
  );
}
