import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { highlightCode } from '@/lib/editor/syntax/highlightCode';
import { rustLanguage } from '@/lib/editor/syntax/rust';

import { HighlightedLine } from '../editor/HighlightedCode';
import { SheetList } from '../ui/SheetList';
import { Text } from '../ui/Text';

/** One row a line, since a derive can expand to thousands. */
export function MacroExpansionList({ code }: { code: string }): ReactNode {
  const lines = useMemo(() => highlightCode(code, rustLanguage), [code]);
  return (
    <SheetList
      data={lines}
      ListHeaderComponent={<View className="h-3" />}
      ListFooterComponent={<View className="h-4" />}
      renderItem={({ item }) => (
        <Text selectable variant="mono" className="min-h-5 px-4 text-xs leading-5">
          <HighlightedLine spans={item} />
        </Text>
      )}
    />
  );
}
