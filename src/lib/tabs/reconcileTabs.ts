import { groupBy, sortBy } from 'es-toolkit';

import { setViewIds } from '@/lib/documents/fileViews';
import type { OpenFile } from '@/lib/documents/OpenFile';

import type { Tab } from './Tab';
import { getFocusedTab, listTabs, putTab, removeTabs, type TabLayout } from './TabLayout';

/** All open files of one project, and their tabs. */
export interface TabSession {
  files: readonly OpenFile[];
  layout: TabLayout;
}

/** The current view comes first: the focused one, or else the one that was current before. */
function listViewIds(file: OpenFile, tabs: readonly Tab[], focusedTabId?: string): string[] {
  if (tabs.length < 2) return tabs.map(({ id }) => id);
  const criteria = [({ id }: Tab) => id !== focusedTabId, ({ id }: Tab) => id !== file.viewId];
  return sortBy(tabs, criteria).map(({ id }) => id);
}

/** Afterwards each file has a tab, each tab's file is open, and each code tab has one view. */
export function reconcileTabs({ files, layout: oldLayout }: TabSession): TabSession {
  const fileIds = new Set(files.map(({ id }) => id));
  let layout = removeTabs(oldLayout, ({ fileId }) => fileId !== null && !fileIds.has(fileId));
  const shownFileIds = new Set(listTabs(layout).map(({ fileId }) => fileId));
  for (const { id, viewId } of files.filter((file) => !shownFileIds.has(file.id))) {
    layout = putTab(layout, { id: viewId, kind: 'code', fileId: id }, layout.focusedPaneIndex);
  }
  const focusedTabId = getFocusedTab(layout)?.id;
  const codeTabs = listTabs(layout).filter((tab) => tab.kind === 'code');
  const tabsByFileId = groupBy(codeTabs, ({ fileId }) => fileId);
  return {
    files: files.map((file) =>
      setViewIds(file, listViewIds(file, tabsByFileId[file.id] ?? [], focusedTabId)),
    ),
    layout,
  };
}
