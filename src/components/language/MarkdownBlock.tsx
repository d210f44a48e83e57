import type { MarkedToken, Token, Tokens } from 'marked';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isRustCodeBlock, removeHiddenLines } from '@/lib/language/rustdocMarkdown';

import { Text } from '../ui/Text';
import { CodeBlock } from './CodeBlock';
import { MarkdownInline } from './MarkdownInline';
import { MarkdownTable } from './MarkdownTable';

function NestedBlocks({ tokens }: { tokens: readonly Token[] }): ReactNode {
  return tokens.map((token, index) => <MarkdownBlock key={index} token={token as MarkedToken} />);
}

function MarkdownList({ list }: { list: Tokens.List }): ReactNode {
  return (
    <View className="gap-1">
      {list.items.map((item, index) => (
        <View key={index} className="flex-row gap-2">
          <Text tone="mutedForeground">
            {list.ordered ? `${Number(list.start) + index}.` : '•'}
          </Text>
          <View className="flex-1 gap-2">
            <NestedBlocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

export function MarkdownBlock({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'heading':
      return (
        <Text role="heading" variant="title" className="pt-2">
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text>
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'code': {
      const isRust = isRustCodeBlock(token.lang);
      return (
        <CodeBlock code={isRust ? removeHiddenLines(token.text) : token.text} isRust={isRust} />
      );
    }
    case 'table':
      return <MarkdownTable table={token} />;
    case 'list':
      return <MarkdownList list={token} />;
    case 'blockquote':
      return (
        <View className="gap-2 border-l-2 border-border pl-3">
          <NestedBlocks tokens={token.tokens} />
        </View>
      );
    case 'hr':
      return <View className="h-px bg-border" />;
    default:
      return null;
  }
}
