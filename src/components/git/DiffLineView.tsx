import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { useCellMetrics } from '@/hooks/useCellMetrics';
import { measureIndentation } from '@/lib/editor/layout/narrowIndentation';
import type { WrapOptions } from '@/lib/editor/layout/wrapLine';
import type { Language } from '@/lib/editor/syntax/Language';
import { type DiffLine, getDisplayText } from '@/lib/git/diffRows';
import { highlightDiffLine } from '@/lib/git/diffSpans';

import { HighlightedLine } from '../editor/HighlightedCode';
import { Text } from '../ui/Text';

const LINE_STYLES = {
  context: { sign: ' ', tone: 'mutedForeground', className: 'border-transparent' },
  added: { sign: '+', tone: 'success', className: 'border-success bg-success/10' },
  removed: { sign: '−', tone: 'error', className: 'border-error bg-error/10' },
} as const;

interface DiffLineViewProps {
  row: DiffLine;
  language: Language;
  fontSize: number;
  /** The length of the longest line number. */
  digitCount: number;
  wrapOptions: WrapOptions;
}

export const DiffLineView = memo(function DiffLineView({
  row,
  language,
  fontSize,
  digitCount,
  wrapOptions,
}: DiffLineViewProps): ReactNode {
  const { cellWidth, rowHeight } = useCellMetrics(fontSize);
  const { sign, tone, className } = LINE_STYLES[row.kind];
  const lineNumber = row.lineIndex + 1;
  const textStyle = { fontSize, lineHeight: rowHeight };
  const changeClassName = row.kind === 'added' ? 'bg-success/20' : 'bg-error/20';
  // Syntax colors would lose their contrast on the stronger tint.
  const wordClassName = clsx('text-foreground', changeClassName);
  const { indentation, isIndentationChanged, segments } = highlightDiffLine(row, language);
  return (
    <View
      accessible
      aria-label={`Line ${lineNumber}, ${row.kind}: ${getDisplayText(row.line)}`}
      className={clsx('flex-row border-l-2 px-2', className)}
    >
      <Text variant="mono" tone={tone} allowFontScaling={false} style={textStyle}>
        {`${String(lineNumber).padStart(digitCount)} ${sign}`}
      </Text>
      <View
        className={clsx('ml-2 max-w-[50%]', isIndentationChanged && changeClassName)}
        style={{ width: measureIndentation(indentation, wrapOptions) * cellWidth }}
      />
      <Text variant="mono" allowFontScaling={false} className="min-w-0 flex-1" style={textStyle}>
        {segments.map((segment, index) =>
          'changedText' in segment ? (
            <NativeText key={index} testID="changed-words" className={wordClassName}>
              {segment.changedText}
            </NativeText>
          ) : (
            <HighlightedLine key={index} spans={segment.spans} />
          ),
        )}
      </Text>
    </View>
  );
});
