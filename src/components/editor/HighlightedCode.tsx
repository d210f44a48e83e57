import { Fragment, type ReactNode, useMemo } from 'react';
import { Text } from 'react-native';

import { useCellMetrics } from '@/hooks/useCellMetrics';
import { useTheme } from '@/hooks/useTheme';
import { highlightCode, type HighlightedSpan } from '@/lib/editor/syntax/highlightCode';
import type { Language } from '@/lib/editor/syntax/Language';
import { rustLanguage } from '@/lib/editor/syntax/rust';
import { DEFAULT_SETTINGS } from '@/lib/model/settings';

import { getTokenColor } from './tokenColor';

interface HighlightedCodeProps {
  code: string;
  language?: Language;
  fontSize?: number;
}

/** Colored spans for use inside a `Text`, from which they inherit the font. */
export function HighlightedLine({ spans }: { spans: readonly HighlightedSpan[] }): ReactNode {
  const { syntax } = useTheme();
  return spans.map(({ text, kind }, index) => (
    <Text key={index} style={{ color: getTokenColor(kind, syntax) }}>
      {text}
    </Text>
  ));
}

/** A short, read-only piece of code. */
export function HighlightedCode({
  code,
  language = rustLanguage,
  fontSize = DEFAULT_SETTINGS.fontSize,
}: HighlightedCodeProps): ReactNode {
  const { rowHeight } = useCellMetrics(fontSize);
  const lines = useMemo(() => highlightCode(code, language), [code, language]);
  return (
    <Text
      allowFontScaling={false}
      className="font-mono text-foreground"
      style={{ fontSize, lineHeight: rowHeight }}
    >
      {lines.map((spans, index) => (
        <Fragment key={index}>
          {index > 0 && '\n'}
          <HighlightedLine spans={spans} />
        </Fragment>
      ))}
    </Text>
  );
}
