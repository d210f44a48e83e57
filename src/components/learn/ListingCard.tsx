import eyeLine from '@iconify-icons/ri/eye-line';
import { type ReactNode, useMemo, useState } from 'react';

import type { DocAddress } from '@/lib/learn/DocAddress';
import { getFullCode, getVisibleCode, type Listing } from '@/lib/learn/Listing';
import type { CodeToken } from '@/lib/markdown/tokens';
import { createExample } from '@/lib/practice/Example';

import { CodeCard } from '../markdown/CodeCard';
import { ExampleRunner } from '../practice/ExampleRunner';
import { IconButton } from '../ui/IconButton';

interface ListingCardProps {
  token: CodeToken;
  listing: Listing;
  page: Pick<DocAddress, 'source' | 'path'>;
  getPosition: () => string;
}

/** A Rust listing of a book or API page. It is unmounted when it scrolls out of view. */
export function ListingCard({ token, listing, page, getPosition }: ListingCardProps): ReactNode {
  const [areHiddenLinesShown, setAreHiddenLinesShown] = useState(false);
  const example = useMemo(() => createExample(listing, page.source), [listing, page.source]);
  const text = areHiddenLinesShown ? getFullCode(listing) : getVisibleCode(listing);
  return (
    <CodeCard
      token={{ ...token, text, lang: 'rust' }}
      actions={
        listing.lines.some(({ isHidden }) => isHidden) && (
          <IconButton
            icon={eyeLine}
            label="Show hidden lines"
            isSelected={areHiddenLinesShown}
            onPress={() => setAreHiddenLinesShown(!areHiddenLinesShown)}
          />
        )
      }
    >
      {example && (
        <ExampleRunner example={example} getPage={() => ({ ...page, position: getPosition() })} />
      )}
    </CodeCard>
  );
}
