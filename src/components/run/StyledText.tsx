import type { ReactNode } from 'react';
import { Text, type TextStyle as NativeTextStyle } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { useOpenLocation } from '@/hooks/useOpenLocation';
import { useTheme } from '@/hooks/useTheme';
import { getPaletteColor } from '@/lib/output/ansiPalette';
import type { LinkedSpan } from '@/lib/output/linkSpans';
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

/** One line of output, at the code's font size. */
export function StyledText({ spans }: { spans: readonly LinkedSpan[] }): ReactNode {
  const theme = useTheme();
  const fontSize = useAppStore('settings', (settings) => settings.fontSize);
  const openLocation = useOpenLocation();
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);

  return (
    <Text
      allowFontScaling={false}
      className="font-mono"
      style={{ fontSize, lineHeight, minHeight: lineHeight }}
    >
      {spans.map((span, index) => {
        const { link } = span;
        return (
          <Text
            key={index}
            role={link && 'link'}
            style={getSpanStyle(span, theme)}
            onPress={link && (() => void openLocation(link))}
          >
            {span.text}
          </Text>
        );
      })}
    </Text>
  );
}
