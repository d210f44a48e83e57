import eyeLine from '@iconify-icons/ri/eye-line';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { DocAddress } from '@/lib/learn/DocAddress';
import { getFullCode, getVisibleCode, type Listing } from '@/lib/learn/Listing';
import type { CodeToken } from '@/lib/markdown/tokens';
import { createExample, getExpectedResult } from '@/lib/practice/Example';

import { CodeCard } from '../markdown/CodeCard';
import { ExampleRunner } from '../practice/ExampleRunner';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

interface ListingCardProps {
  token: CodeToken;
  listing: Listing;
  page: Pick<DocAddress, 'source' | 'path'>;
  getPosition: () => string;
}

function describeIntendedFailure(listing: Listing): string | null {
  const expectedResult = getExpectedResult(listing);
  if (expectedResult === 'compileError') return 'This example is meant not to compile.';
  if (expectedResult === 'failure') return 'This example is meant to fail when it runs.';
  return listing.markers.includes('not_desired_behavior')
    ? 'This example has a deliberate mistake.'
    : null;
}

/** A Rust listing of a book or API page. It is unmounted when it scrolls out of view. */
export function ListingCard({ token, listing, page, getPosition }: ListingCardProps): ReactNode {
  const [areHiddenLinesShown, setAreHiddenLinesShown] = useState(false);
  const example = useMemo(() => createExample(listing, page.source), [listing, page.source]);
  const warning = describeIntendedFailure(listing);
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
      {warning !== null && (
        <View className="-mb-px border-t border-border">
          <Notice tone="warning" variant="banner" message={warning} />
        </View>
      )}
      {example && (
        <ExampleRunner example={example} getPage={() => ({ ...page, position: getPosition() })} />
      )}
    </CodeCard>
  );
}
