import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { parseRustdocMarkdown } from '@/lib/language/rustdocMarkdown';

import { SheetList } from '../ui/SheetList';
import { MarkdownBlock } from './MarkdownBlock';

export function DocumentationList({ markdown }: { markdown: string }): ReactNode {
  const blocks = useMemo(() => parseRustdocMarkdown(markdown), [markdown]);
  return (
    <SheetList
      data={blocks}
      getItemType={(block) => block.type}
      ListFooterComponent={<View className="h-4" />}
      renderItem={({ item }) => (
        <View className="px-4 pt-3">
          <MarkdownBlock token={item} />
        </View>
      )}
    />
  );
}
