import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { getInlineText, type ImageToken, type InlineToken } from '@/lib/markdown/tokens';

import { Text } from '../ui/Text';
import { MarkdownContext, type MarkdownOptions } from './MarkdownContext';
import { MarkdownImage } from './MarkdownImage';
import { MarkdownInline } from './MarkdownInline';

type Segment = ImageToken | InlineToken[];

function isBlank(token: InlineToken): boolean {
  return token.type !== 'image' && token.type !== 'link' && getInlineText([token]).trim() === '';
}

/** A `Text` cannot scale an image to the page, so each one ends a run of spans. */
function splitAtImages(
  tokens: readonly InlineToken[],
  { canLoadImage }: MarkdownOptions,
): Segment[] {
  const segments: Segment[] = [];
  for (const token of tokens) {
    const isWrapper = token.type === 'link' && token.tokens.length === 1;
    const content = isWrapper ? token.tokens[0] : token;
    const lastSegment = segments.at(-1);
    if (content?.type === 'image' && canLoadImage?.(content.href)) segments.push(content);
    else if (Array.isArray(lastSegment)) lastSegment.push(token);
    else if (!isBlank(token)) segments.push([token]);
  }
  return segments;
}

export function MarkdownParagraph({ tokens = [] }: { tokens?: readonly InlineToken[] }): ReactNode {
  const segments = splitAtImages(tokens, use(MarkdownContext));
  return (
    <View className="gap-2">
      {segments.map((segment, index) =>
        Array.isArray(segment) ? (
          <Text key={index} className="leading-[26px]">
            <MarkdownInline tokens={segment} />
          </Text>
        ) : (
          <MarkdownImage key={index} token={segment} />
        ),
      )}
    </View>
  );
}
