import { compact, uniq } from 'es-toolkit';

import type { OpenFile } from '@/lib/documents/OpenFile';
import type { Tab } from '@/lib/tabs/Tab';
import {
  EMPTY_TAB_LAYOUT,
  getActiveTab,
  getFocusedTab,
  type TabLayout,
} from '@/lib/tabs/TabLayout';

import type { OpenFilesData } from './OpenFilesStore';

export function selectTabLayout(state: OpenFilesData, projectId = state.shownProjectId): TabLayout {
  return (projectId === null ? undefined : state.layouts[projectId]) ?? EMPTY_TAB_LAYOUT;
}

export function selectFocusedTab(state: OpenFilesData): Tab | undefined {
  return getFocusedTab(selectTabLayout(state));
}

export function selectHasTwoPanes(state: OpenFilesData): boolean {
  return selectTabLayout(state).panes.length > 1;
}

export function selectTabFile({ files }: OpenFilesData, { fileId }: Tab): OpenFile | undefined {
  return fileId === null ? undefined : files[fileId];
}

/** Returns the path of the file that the focused tab shows, as code or as a page. */
export function selectFocusedPath(state: OpenFilesData): string | undefined {
  const tab = selectFocusedTab(state);
  return tab && selectTabFile(state, tab)?.path;
}

/** Returns the document and the view of the focused tab, or undefined unless that shows code. */
export function selectActiveFile({ files, activeFileId }: OpenFilesData): OpenFile | undefined {
  return activeFileId === null ? undefined : files[activeFileId];
}

/** Returns the file of each pane's active tab. */
export function selectPaneFiles(state: OpenFilesData): OpenFile[] {
  const layout = selectTabLayout(state);
  const fileIds = layout.panes.map((_pane, index) => getActiveTab(layout, index)?.fileId);
  return compact(uniq(compact(fileIds)).map((id) => state.files[id]));
}

export function selectFileByPath({ files }: OpenFilesData, path: string): OpenFile | undefined {
  return Object.values(files).find((file) => file.path === path);
}

/** Returns a new array, in the order of opening. */
export function selectProjectFiles({ files }: OpenFilesData, projectId: string): OpenFile[] {
  return Object.values(files).filter((file) => file.projectId === projectId);
}
