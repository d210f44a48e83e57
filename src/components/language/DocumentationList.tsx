import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { parseRustdocMarkdown } from '@/lib/language/rustdocMarkdown';
import { getVisibleCode, parseListing } from '@/lib/learn/Listing';
import type { DocLink } from '@/stores/language/LanguageToolsState';

import { MarkdownBlock } from '../markdown/MarkdownBlock';
import { MarkdownContext, type MarkdownOptions } from '../markdown/MarkdownContext';
import { SheetList } from '../ui/SheetList';
import { CodeBlock, DeclarationBlock } from './CodeBlock';
import { DocLinkButton } from './DocLinkButton';

/** Links are plain text: most lead to pages that are not offline. */
const RUSTDOC_OPTIONS: MarkdownOptions = {
  renderCode(token) {
    const listing = parseListing(token);
    const code = listing === null ? token.text : getVisibleCode(listing);
    return <CodeBlock code={code} isRust={listing !== null} />;
  },
};

function RustdocBlock({ token }: ComponentProps<typeof MarkdownBlock>): ReactNode {
  return (
    <View className="px-4 pt-3">
      <MarkdownContext value={RUSTDOC_OPTIONS}>
        <MarkdownBlock token={token} />
      </MarkdownContext>
    </View>
  );
}

interface DocumentationListProps {
  declarations?: readonly string[];
  markdown: string;
  link?: DocLink;
}

/** The first paragraph comes before the declarations, which alone can fill a half-open sheet. */
export function DocumentationList({
  declarations = [],
  markdown,
  link,
}: DocumentationListProps): ReactNode {
  const blocks = useMemo(() => parseRustdocMarkdown(markdown), [markdown]);
  const summary = blocks[0]?.type === 'paragraph' ? blocks[0] : undefined;
  return (
    <SheetList
      data={summary ? blocks.slice(1) : blocks}
      getItemType={(block) => block.type}
      ListHeaderComponent={
        <>
          {summary && <RustdocBlock token={summary} />}
          <View className="px-4">
            {declarations.map((code) => (
              <DeclarationBlock key={code} code={code} />
            ))}
          </View>
          {link && <DocLinkButton link={link} />}
        </>
      }
      ListFooterComponent={<View className="h-4" />}
      renderItem={({ item }) => <RustdocBlock token={item} />}
    />
  );
}
