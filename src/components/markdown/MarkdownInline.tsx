import { type ReactNode, use, useId } from 'react';
import { Text } from 'react-native';

import { acceptPress } from '@/hooks/tapGuard';
import { decodeEntities } from '@/lib/language/rustdocMarkdown';
import type { InlineToken, LinkToken } from '@/lib/markdown/tokens';

import { MarkdownContext } from './MarkdownContext';

const CLASSES_BY_SPAN_TYPE = {
  strong: 'font-sans-semibold',
  em: 'font-sans-italic',
  del: 'line-through',
};

/** Other tags are dropped. Without these, `2<sup>32</sup>` would read as 232. */
const TEXT_BY_HTML_TAG: Record<string, string> = { '<sup>': '^(', '</sup>': ')', '<br>': '\n' };

function Link({ token }: { token: LinkToken }): ReactNode {
  const controlId = useId();
  const followLink = use(MarkdownContext).getLinkHandler?.(token.href);
  const spans = <MarkdownInline tokens={token.tokens} />;
  if (followLink === undefined) return spans;
  return (
    <Text
      role="link"
      className="text-accent underline"
      onPress={(event) => {
        if (acceptPress(event, controlId)) followLink();
      }}
    >
      {spans}
    </Text>
  );
}

function Span({ token }: { token: InlineToken }): ReactNode {
  switch (token.type) {
    case 'codespan':
      return <Text className="bg-muted/50 font-mono">{token.text}</Text>;
    case 'strong':
    case 'em':
    case 'del':
      return (
        <Text className={CLASSES_BY_SPAN_TYPE[token.type]}>
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'link':
      return <Link token={token} />;
    case 'image':
    case 'text':
    case 'escape':
      return decodeEntities(token.text).replace(/\s*\n\s*/g, ' ');
    case 'literal':
      return token.text;
    case 'br':
      return '\n';
    case 'html':
      return TEXT_BY_HTML_TAG[token.text];
    default:
      return null;
  }
}

/** Spans for use inside a `Text`. */
export function MarkdownInline({ tokens = [] }: { tokens?: readonly InlineToken[] }): ReactNode {
  return tokens.map((token, index) => <Span key={index} token={token} />);
}
