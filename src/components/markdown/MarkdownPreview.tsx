import markdownLine from '@iconify-icons/ri/markdown-line';
import { type ReactNode, useCallback, useMemo } from 'react';

import { readImage } from '@/api/files/readImage';
import { useFollowLink } from '@/hooks/files/useFollowLink';
import { useProjectDirectory } from '@/hooks/files/useProjectDirectory';
import { useSettledContent } from '@/hooks/files/useSettledContent';
import { useApp, useAppStore } from '@/hooks/useApp';
import { parseMarkdownPage } from '@/lib/markdown/markdownPage';
import { resolveLink } from '@/lib/markdown/resolveLink';
import type { PageTab } from '@/lib/tabs/Tab';

import { EmptyState } from '../ui/EmptyState';
import { MarkdownContext, type MarkdownOptions } from './MarkdownContext';
import { MarkdownReader } from './MarkdownReader';

/** In UTF-16 code units. The whole text is parsed on the JavaScript thread after each edit. */
const MAX_PREVIEW_LENGTH = 300_000;

function useFileOptions(tabId: string, fileId: string): MarkdownOptions {
  const { fileSystem } = useApp().system;
  const path = useAppStore('openFiles', (state) => state.files[fileId]?.path ?? '');
  const rootDirectory = useProjectDirectory() ?? path;
  const followLink = useFollowLink(tabId);
  return useMemo(
    () => ({
      getLinkHandler(href) {
        const link = resolveLink(href, path, rootDirectory);
        return link === null ? undefined : () => followLink(link);
      },
      // Fetching a remote image would tell its host that the user has opened the file.
      canLoadImage: (href) => resolveLink(href, path, rootDirectory)?.type === 'file',
      async loadImage(href) {
        const link = resolveLink(href, path, rootDirectory);
        return link?.type === 'file' ? readImage(fileSystem, link.path) : null;
      },
    }),
    [fileSystem, followLink, path, rootDirectory],
  );
}

/** The rendered text of an open Markdown file, unsaved edits included. */
export function MarkdownPreview({ tab }: { tab: PageTab }): ReactNode {
  const { setPageAddress } = useApp().stores.openFiles.getState();
  const options = useFileOptions(tab.id, tab.fileId ?? '');
  const content = useSettledContent(tab.fileId ?? '');
  const page = useMemo(
    () => (content.length > MAX_PREVIEW_LENGTH ? null : parseMarkdownPage(content.toString())),
    [content],
  );
  const handleAddressChange = useCallback(
    (address: string) => setPageAddress(tab.id, address),
    [setPageAddress, tab.id],
  );

  if (page === null) {
    const message = `A preview shows up to ${MAX_PREVIEW_LENGTH.toLocaleString('en-US')} characters. Tap Edit source to read this file.`;
    return <EmptyState icon={markdownLine} title="Too long to preview" message={message} />;
  }
  if (page.blockTypes.length === 0) {
    const message = 'What you write in the file appears here.';
    return <EmptyState icon={markdownLine} title="Nothing to preview" message={message} />;
  }
  return (
    <MarkdownContext value={options}>
      <MarkdownReader
        page={page}
        label="Markdown preview"
        address={tab.address}
        onAddressChange={handleAddressChange}
      />
    </MarkdownContext>
  );
}
