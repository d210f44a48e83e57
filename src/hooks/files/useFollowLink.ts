import { openURL } from 'expo-linking';
import { useCallback } from 'react';

import { isMarkdownPath } from '@/lib/markdown/markdownPage';
import type { FileLink, MarkdownLink } from '@/lib/markdown/resolveLink';

import { useApp } from '../useApp';

/** Returns a function that follows a link of the page in `tabId`, and reports its own failure. */
export function useFollowLink(tabId: string): (link: MarkdownLink) => void {
  const { stores, system } = useApp();
  return useCallback(
    (link) => {
      async function openPath({ path, fragment }: FileLink): Promise<void> {
        const { activateTab, openFile, openLocation, openPage } = stores.openFiles.getState();
        const lineNumber = /^#L(\d+)/.exec(fragment)?.[1];
        if ((await system.fileSystem.getFileInfo(path))?.kind === 'directory') {
          const { openDrawer, refreshTree } = stores.fileTree.getState();
          openDrawer();
          await refreshTree(path);
        } else if (lineNumber !== undefined) {
          await openLocation({ path, line: Number(lineNumber) - 1, column: 0 });
        } else if (isMarkdownPath(path)) {
          activateTab(tabId);
          await openPage({ kind: 'markdown', path, address: fragment });
        } else {
          await openFile(path);
        }
      }

      const opening = link.type === 'external' ? openURL(link.url) : openPath(link);
      opening.catch((error: unknown) =>
        stores.feedback.getState().reportError('Cannot open the link', error),
      );
    },
    [stores, system, tabId],
  );
}
