import type { MarkedToken, Token, Tokens } from 'marked';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { Text } from '../ui/Text';
import { MarkdownContext, type MarkdownOptions } from './MarkdownContext';
import { MarkdownImage } from './MarkdownImage';
import { MarkdownInline } from './MarkdownInline';

type Segment = Tokens.Image | Token[];

/** A `Text` cannot scale an image to the page, so each one ends a run of spans. */
function splitAtImages(tokens: readonly Token[], { canLoadImage }: MarkdownOptions): Segment[] {
  const segments: Segment[] = [];
  for (const token of tokens as MarkedToken[]) {
    const isWrapper = token.type === 'link' && token.tokens.length === 1;
    const content = (isWrapper ? token.tokens[0] : token) as MarkedToken;
    const lastSegment = segments.at(-1);
    if (content.type === 'image' && canLoadImage?.(content.href)) segments.push(content);
    else if (Array.isArray(lastSegment)) lastSegment.push(token);
    else if (token.raw.trim() !== '') segments.push([token]);
  }
  return segments;
}

export function MarkdownParagraph({ tokens = [] }: { tokens?: readonly Token[] }): ReactNode {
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
