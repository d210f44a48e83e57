import type { OpenFile } from '@/lib/documents/OpenFile';
import type { Tab } from '@/lib/tabs/Tab';
import { EMPTY_TAB_LAYOUT, getFocusedTab, type TabLayout } from '@/lib/tabs/TabLayout';

import type { OpenFilesData } from './OpenFilesStore';

export function selectTabLayout(state: OpenFilesData, projectId = state.shownProjectId): TabLayout {
  return (projectId === null ? undefined : state.layouts[projectId]) ?? EMPTY_TAB_LAYOUT;
}

export function selectFocusedTab(state: OpenFilesData): Tab | undefined {
  return getFocusedTab(selectTabLayout(state));
}

/** Returns the document and the view of the focused tab, or undefined unless that shows code. */
export function selectActiveFile({ files, activeFileId }: OpenFilesData): OpenFile | undefined {
  return activeFileId === null ? undefined : files[activeFileId];
}

export function selectFileByPath({ files }: OpenFilesData, path: string): OpenFile | undefined {
  return Object.values(files).find((file) => file.path === path);
}

/** Returns a new array, in the order of opening. */
export function selectProjectFiles({ files }: OpenFilesData, projectId: string): OpenFile[] {
  return Object.values(files).filter((file) => file.projectId === projectId);
}
