import { type ReactNode, useMemo } from 'react';

import type { DocNavigation } from '@/hooks/learn/useDocNavigation';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { type DocAddress, parseDocAddress } from '@/lib/learn/DocAddress';
import { parseListing } from '@/lib/learn/Listing';

import { MarkdownContext, type MarkdownOptions } from '../markdown/MarkdownContext';
import { ListingCard } from './ListingCard';

interface DocContentProps extends Pick<DocAddress, 'source' | 'path'> {
  navigation: DocNavigation;
  children: ReactNode;
}

/**
 * Gives the `MarkdownBlock`s of a book or API page their links and listings. An `href` is a
 * formatted doc address or a web address.
 */
export function DocContent({ source, path, navigation, children }: DocContentProps): ReactNode {
  const openUrl = useOpenUrl();
  const options = useMemo<MarkdownOptions>(
    () => ({
      renderCode(token) {
        const listing = parseListing(token);
        return (
          listing && (
            <ListingCard
              token={token}
              listing={listing}
              page={{ source, path }}
              getPosition={navigation.getPosition}
            />
          )
        );
      },
      getLinkHandler(href) {
        if (/^https?:\/\//.test(href)) return () => openUrl(href);
        const address = parseDocAddress(href);
        return address === null ? undefined : () => navigation.openAddress(address);
      },
    }),
    [navigation, openUrl, path, source],
  );
  return <MarkdownContext value={options}>{children}</MarkdownContext>;
}
