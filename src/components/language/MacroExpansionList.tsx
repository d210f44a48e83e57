import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { highlightCode, type HighlightedSpan } from '@/lib/editor/syntax/highlightCode';
import { rustLanguage } from '@/lib/editor/syntax/rust';

import { HighlightedLine } from '../editor/HighlightedCode';
import { SheetList } from '../ui/SheetList';
import { Text } from '../ui/Text';

/** The margin in dp per indentation space: half a character, so that deeply nested code fits. */
const SPACE_WIDTH = 4;
const MAX_INDENT_WIDTH = 160;

/** Indentation becomes a margin, so that a line that wraps stays inside its block. */
function createRows(code: string): { spans: HighlightedSpan[]; indentWidth: number }[] {
  const lines = code.split('\n');
  const spansByLine = highlightCode(code.replace(/^ +/gm, ''), rustLanguage);
  return lines.map((line, index) => ({
    spans: spansByLine[index] ?? [],
    indentWidth: Math.min(line.search(/[^ ]|$/) * SPACE_WIDTH, MAX_INDENT_WIDTH),
  }));
}

/** One row a line, since a derive can expand to thousands. */
export function MacroExpansionList({ code }: { code: string }): ReactNode {
  const rows = useMemo(() => createRows(code), [code]);
  return (
    <SheetList
      data={rows}
      ListHeaderComponent={<View className="h-3" />}
      ListFooterComponent={<View className="h-4" />}
      renderItem={({ item }) => (
        <Text
          selectable
          variant="mono"
          className="min-h-5 px-4 text-[13px] leading-5"
          style={{ marginLeft: item.indentWidth }}
        >
          <HighlightedLine spans={item.spans} />
        </Text>
      )}
    />
  );
}
