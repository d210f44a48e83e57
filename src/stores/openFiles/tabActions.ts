import { createId } from '@/lib/createId';
import { getBaseName, normalizePath } from '@/lib/paths';
import type { Tab } from '@/lib/tabs/Tab';
import {
  activateTab,
  findPaneIndex,
  listTabs,
  moveTabToOtherPane,
  putTab,
  removeTabs,
  showTab,
  showTabInSplit,
  type TabLayout,
} from '@/lib/tabs/TabLayout';

import { loadFile, type OpenFilesContext } from './OpenFilesContext';
import type { OpenFilesActions } from './OpenFilesStore';
import { selectTabLayout } from './selectors';

type TabActions = Pick<
  OpenFilesActions,
  'openFile' | 'openPage' | 'setPageAddress' | 'activateTab' | 'splitTab' | 'moveTab' | 'closeTab'
>;

export function createTabActions(
  context: OpenFilesContext,
  closeFile: OpenFilesActions['closeFile'],
): TabActions {
  const { feedback, projects, table, enqueueDiskTask } = context;
  const listShownTabs = (): Tab[] => listTabs(selectTabLayout(table.getState()));

  /** Ignores a tab that has closed, or that belongs to another project. */
  function changeTab(tabId: string, getLayout: (layout: TabLayout, tab: Tab) => TabLayout): void {
    const { shownProjectId } = table.getState();
    const tab = listShownTabs().find(({ id }) => id === tabId);
    if (shownProjectId === null || tab === undefined) return;
    table.updateLayout(shownProjectId, (layout) => getLayout(layout, tab));
  }

  async function openDocument(
    path: string,
    getLayout: (layout: TabLayout, fileId: string) => TabLayout,
  ): Promise<string | null> {
    const { activeProjectId: projectId } = projects.getState();
    if (projectId === null) return null;
    try {
      return await enqueueDiskTask(async () => {
        const existingFile = table.listProjectFiles(projectId).find((file) => file.path === path);
        const file = existingFile ?? (await loadFile(context, projectId, path));
        const newFiles = existingFile === undefined ? [file] : [];
        table.updateLayout(projectId, (layout) => getLayout(layout, file.id), newFiles);
        return file.id;
      });
    } catch (error) {
      feedback.getState().reportError(`Cannot open ${getBaseName(path)}`, error);
      return null;
    }
  }

  return {
    openFile: (path) =>
      openDocument(normalizePath(path), (layout, fileId) =>
        showTab(layout, { id: createId(), kind: 'code', fileId }),
      ),
    async openPage({ kind, path, address = '', isSplit = false }) {
      function showPage(layout: TabLayout, fileId: string | null): TabLayout {
        const tab = { id: createId(), kind, fileId, address };
        if (!isSplit) return showTab(layout, tab);
        return { ...showTabInSplit(layout, tab), focusedPaneIndex: layout.focusedPaneIndex };
      }
      const { activeProjectId } = projects.getState();
      if (path !== undefined) {
        await openDocument(normalizePath(path), showPage);
      } else if (activeProjectId !== null) {
        // The stored tabs, which replace the layout, may still be in the queue.
        await enqueueDiskTask(() => Promise.resolve());
        table.updateLayout(activeProjectId, (layout) => showPage(layout, null));
      }
    },
    setPageAddress: (tabId, address) =>
      changeTab(tabId, (layout, tab) =>
        tab.kind === 'code'
          ? layout
          : putTab(layout, { ...tab, address }, findPaneIndex(layout, tabId)),
      ),
    activateTab: (tabId) => changeTab(tabId, (layout) => activateTab(layout, tabId)),
    splitTab: (tabId) =>
      changeTab(tabId, (layout, tab) =>
        showTabInSplit(activateTab(layout, tabId), { ...tab, id: createId() }),
      ),
    moveTab: (tabId) => changeTab(tabId, moveTabToOtherPane),
    async closeTab(tabId) {
      const tabs = listShownTabs();
      const fileId = tabs.find(({ id }) => id === tabId)?.fileId ?? null;
      const hasOtherTab = tabs.some((tab) => tab.id !== tabId && tab.fileId === fileId);
      if (fileId !== null && !hasOtherTab) return closeFile(fileId);
      changeTab(tabId, (layout) => removeTabs(layout, ({ id }) => id === tabId));
      return true;
    },
  };
}
