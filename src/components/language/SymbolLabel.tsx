import box3Line from '@iconify-icons/ri/box-3-line';
import bracesLine from '@iconify-icons/ri/braces-line';
import codeLine from '@iconify-icons/ri/code-line';
import hashtag from '@iconify-icons/ri/hashtag';
import key2Line from '@iconify-icons/ri/key-2-line';
import listUnordered from '@iconify-icons/ri/list-unordered';
import parenthesesLine from '@iconify-icons/ri/parentheses-line';
import plugLine from '@iconify-icons/ri/plug-line';
import priceTag3Line from '@iconify-icons/ri/price-tag-3-line';
import stackLine from '@iconify-icons/ri/stack-line';
import text from '@iconify-icons/ri/text';
import type { ReactNode } from 'react';

import { useTheme } from '@/hooks/useTheme';
import type { SymbolKind } from '@/lib/language/symbolKind';
import type { SyntaxColors } from '@/theme/Theme';

import { Icon, type IconData } from '../ui/Icon';
import { Text } from '../ui/Text';

const APPEARANCES: Record<SymbolKind, { icon: IconData; colorName: keyof SyntaxColors }> = {
  function: { icon: parenthesesLine, colorName: 'function' },
  type: { icon: box3Line, colorName: 'type' },
  trait: { icon: plugLine, colorName: 'type' },
  variant: { icon: listUnordered, colorName: 'constant' },
  field: { icon: priceTag3Line, colorName: 'property' },
  variable: { icon: text, colorName: 'plain' },
  constant: { icon: hashtag, colorName: 'constant' },
  module: { icon: bracesLine, colorName: 'plain' },
  implementation: { icon: stackLine, colorName: 'keyword' },
  keyword: { icon: key2Line, colorName: 'keyword' },
  snippet: { icon: codeLine, colorName: 'comment' },
};

export function SymbolIcon({ kind }: { kind: SymbolKind }): ReactNode {
  const { syntax } = useTheme();
  const { icon, colorName } = APPEARANCES[kind];
  return <Icon icon={icon} size={18} color={syntax[colorName]} />;
}

interface SymbolLabelProps {
  kind: SymbolKind;
  name: string;
  detail: string | undefined;
}

/** The children of a flex row. The detail gets the width that the name leaves. */
export function SymbolLabel({ kind, name, detail }: SymbolLabelProps): ReactNode {
  return (
    <>
      <SymbolIcon kind={kind} />
      <Text variant="mono" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Text
        variant="mono"
        tone="mutedForeground"
        numberOfLines={1}
        className="flex-1 text-right text-xs"
      >
        {detail}
      </Text>
    </>
  );
}
