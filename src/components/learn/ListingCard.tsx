import eyeLine from '@iconify-icons/ri/eye-line';
import { type ReactNode, useState } from 'react';

import type { DocAddress } from '@/lib/learn/DocAddress';
import { getFullCode, getVisibleCode, type Listing } from '@/lib/learn/Listing';
import type { CodeToken } from '@/lib/markdown/tokens';

import { CodeCard } from '../markdown/CodeCard';
import { IconButton } from '../ui/IconButton';

interface ListingCardProps {
  token: CodeToken;
  listing: Listing;
  page: Pick<DocAddress, 'source' | 'path'>;
}

/** A Rust listing of a book or API page. It is unmounted when it scrolls out of view. */
export function ListingCard({ token, listing }: ListingCardProps): ReactNode {
  const [areHiddenLinesShown, setAreHiddenLinesShown] = useState(false);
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
    />
  );
}
