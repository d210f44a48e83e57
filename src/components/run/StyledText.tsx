import type { ReactNode } from 'react';
import { Text, type TextStyle as NativeTextStyle } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { useOpenLocation } from '@/hooks/useOpenLocation';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useTheme } from '@/hooks/useTheme';
import { getPaletteColor } from '@/lib/output/ansiPalette';
import type { LinkedSpan } from '@/lib/output/linkSpans';
import type { OutputLink } from '@/lib/output/outputLinks';
import type { AnsiColor } from '@/lib/output/textStyle';
import { FONT_FAMILIES } from '@/theme/fonts';
import type { Theme } from '@/theme/Theme';

const LINE_HEIGHT_RATIO = 1.5;

function getSpanStyle({ style, link }: LinkedSpan, { colors, terminal }: Theme): NativeTextStyle {
  const resolveColor = (color: AnsiColor | undefined): string | undefined =>
    typeof color === 'number' ? getPaletteColor(color, terminal) : color;
  const defaultColor = style.isDim ? colors.mutedForeground : colors.foreground;
  return {
    color: link ? colors.accent : (resolveColor(style.foreground) ?? defaultColor),
    backgroundColor: resolveColor(style.background),
    fontFamily: style.isBold ? FONT_FAMILIES.monoSemibold : FONT_FAMILIES.mono,
    textDecorationLine: link || style.isUnderlined ? 'underline' : 'none',
  };
}

/** The parts of one line, inside an `OutputText`. */
export function Spans({ spans }: { spans: readonly LinkedSpan[] }): ReactNode {
  const theme = useTheme();
  const openLocation = useOpenLocation();
  const openUrl = useOpenUrl();

  function openLink(link: OutputLink): void {
    if ('url' in link) openUrl(link.url);
    else void openLocation(link);
  }

  return spans.map((span, index) => {
    const { link } = span;
    return (
      <Text
        key={index}
        role={link && 'link'}
        style={getSpanStyle(span, theme)}
        onPress={link && (() => openLink(link))}
      >
        {span.text}
      </Text>
    );
  });
}

interface OutputTextProps {
  /** Keeps the height of blank lines at the end. */
  lineCount: number;
  children: ReactNode;
}

/** Selectable text at the code's font size. */
export function OutputText({ lineCount, children }: OutputTextProps): ReactNode {
  const { colors } = useTheme();
  const fontSize = useAppStore('settings', (settings) => settings.fontSize);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  return (
    <Text
      selectable
      selectionColor={colors.selection}
      allowFontScaling={false}
      className="font-mono"
      style={{ fontSize, lineHeight, minHeight: lineCount * lineHeight }}
    >
      {children}
    </Text>
  );
}

/** One line of output. */
export function StyledText({ spans }: { spans: readonly LinkedSpan[] }): ReactNode {
  return (
    <OutputText lineCount={1}>
      <Spans spans={spans} />
    </OutputText>
  );
}
