import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { decodeEntities } from '@/lib/language/rustdocMarkdown';

/** Other tags are dropped. Without these, `2<sup>32</sup>` would read as 232. */
const TEXT_BY_HTML_TAG: Record<string, string> = { '<sup>': '^(', '</sup>': ')', '<br>': '\n' };

function InlineToken({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'codespan':
      return <Text className="font-mono-semibold">{token.text}</Text>;
    case 'strong':
    case 'em':
      return (
        <Text className="font-sans-semibold">
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'link':
    case 'del':
      return <MarkdownInline tokens={token.tokens} />;
    case 'text':
    case 'escape':
      return decodeEntities(token.text).replace(/\s*\n\s*/g, ' ');
    case 'br':
      return '\n';
    case 'html':
      return TEXT_BY_HTML_TAG[token.text];
    default:
      return null;
  }
}

/** Spans for use inside a `Text`. Links are plain text: most lead to pages that are not offline. */
export function MarkdownInline({ tokens = [] }: { tokens?: readonly Token[] }): ReactNode {
  return tokens.map((token, index) => <InlineToken key={index} token={token as MarkedToken} />);
}
