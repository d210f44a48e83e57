import checkboxBlankLine from '@iconify-icons/ri/checkbox-blank-line';
import checkboxLine from '@iconify-icons/ri/checkbox-line';
import { clsx } from 'clsx';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { unwrapHtmlBlock } from '@/lib/markdown/parseBlocks';
import type { BlockToken, ListToken, NoteToken } from '@/lib/markdown/tokens';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { CodeCard } from './CodeCard';
import { MarkdownContext } from './MarkdownContext';
import { MarkdownInline } from './MarkdownInline';
import { MarkdownParagraph } from './MarkdownParagraph';
import { MarkdownTable } from './MarkdownTable';

const HEADING_CLASSES_BY_DEPTH: Record<number, string> = {
  1: 'text-2xl',
  2: 'border-b border-border pb-2 text-xl',
  3: 'text-lg',
};

function NestedBlocks({ tokens }: { tokens: readonly BlockToken[] }): ReactNode {
  return tokens.map((token, index) => <MarkdownBlock key={index} token={token} />);
}

function TaskMarker({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View accessible role="img" aria-label={isChecked ? 'Done' : 'Not done'} className="pt-1">
      <Icon
        icon={isChecked ? checkboxLine : checkboxBlankLine}
        size={18}
        tone={isChecked ? 'success' : undefined}
      />
    </View>
  );
}

function MarkdownList({ list }: { list: ListToken }): ReactNode {
  return (
    <View className="gap-2">
      {list.items.map((item, index) => (
        <View key={index} className="flex-row gap-2">
          {item.task ? (
            <TaskMarker isChecked={item.checked === true} />
          ) : (
            <Text tone="mutedForeground" className="min-w-4.5 text-center leading-[26px]">
              {list.ordered ? `${Number(list.start) + index}.` : '•'}
            </Text>
          )}
          <View className="flex-1 gap-2">
            <NestedBlocks tokens={item.tokens} />
          </View>
        </View>
      ))}
    </View>
  );
}

function MarkdownNote({ note: { tone, title, tokens } }: { note: NoteToken }): ReactNode {
  return (
    <Card className="flex-row">
      <View className={clsx('w-1', tone === 'warning' ? 'bg-warning' : 'bg-info')} />
      <View className="flex-1 gap-3 p-3">
        {title !== undefined && (
          <Text variant="header" tone={tone}>
            {title}
          </Text>
        )}
        <NestedBlocks tokens={tokens} />
      </View>
    </Card>
  );
}

export function MarkdownBlock({ token }: { token: BlockToken }): ReactNode {
  const { renderCode } = use(MarkdownContext);
  switch (token.type) {
    case 'heading':
      return (
        <Text
          role="heading"
          variant="title"
          className={clsx('pt-2', HEADING_CLASSES_BY_DEPTH[token.depth] ?? 'text-base')}
        >
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return <MarkdownParagraph tokens={token.tokens} />;
    case 'caption':
      return (
        <Text variant="caption" tone="mutedForeground">
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'grammar':
      return (
        <View className="border-l-2 border-border pl-3">
          <Text variant="caption" className="leading-6">
            <MarkdownInline tokens={token.tokens} />
          </Text>
        </View>
      );
    case 'note':
      return <MarkdownNote note={token} />;
    case 'code':
      return renderCode?.(token) ?? <CodeCard token={token} />;
    case 'html':
      return <NestedBlocks tokens={unwrapHtmlBlock(token.raw)} />;
    case 'table':
      return <MarkdownTable table={token} />;
    case 'list':
      return <MarkdownList list={token} />;
    case 'blockquote':
      return (
        <View className="gap-2 border-l-2 border-accent pl-3">
          <NestedBlocks tokens={token.tokens} />
        </View>
      );
    case 'hr':
      return <View className="h-px bg-border" />;
    default:
      return null;
  }
}
