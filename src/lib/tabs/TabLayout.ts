import { hasSameSource, type Tab } from './Tab';

export interface Pane {
  /** Never empty, and no two have the same source. */
  tabs: readonly Tab[];
  activeTabId: string;
}

/** The tabs of one project. It does not depend on the window, which may show one pane only. */
export interface TabLayout {
  /** At most two, from left to right. */
  panes: readonly Pane[];
  /** 0 when there is no pane. */
  focusedPaneIndex: number;
}

export const EMPTY_TAB_LAYOUT: TabLayout = { panes: [], focusedPaneIndex: 0 };

export function listTabs({ panes }: TabLayout): Tab[] {
  return panes.flatMap((pane) => pane.tabs);
}

export function getActiveTab({ panes }: TabLayout, paneIndex: number): Tab | undefined {
  const pane = panes[paneIndex];
  return pane?.tabs.find((tab) => tab.id === pane.activeTabId);
}

export function getFocusedTab(layout: TabLayout): Tab | undefined {
  return getActiveTab(layout, layout.focusedPaneIndex);
}

export function findPaneIndex({ panes }: TabLayout, tabId: string): number {
  return panes.findIndex((pane) => pane.tabs.some((tab) => tab.id === tabId));
}

export function activateTab(layout: TabLayout, tabId: string): TabLayout {
  const focusedPaneIndex = findPaneIndex(layout, tabId);
  if (focusedPaneIndex === -1 || getFocusedTab(layout)?.id === tabId) return layout;
  const panes = layout.panes.map((pane, index) =>
    index === focusedPaneIndex ? { ...pane, activeTabId: tabId } : pane,
  );
  return { panes, focusedPaneIndex };
}

/** Adds `tab` in the background, or replaces the tab that has its id. */
export function putTab(layout: TabLayout, tab: Tab, paneIndex: number): TabLayout {
  const panes = [...layout.panes];
  const pane = panes[paneIndex];
  if (pane === undefined) {
    panes.push({ tabs: [tab], activeTabId: tab.id });
  } else if (pane.tabs.some(({ id }) => id === tab.id)) {
    panes[paneIndex] = { ...pane, tabs: pane.tabs.map((old) => (old.id === tab.id ? tab : old)) };
  } else {
    panes[paneIndex] = { ...pane, tabs: [...pane.tabs, tab] };
  }
  return { ...layout, panes };
}

/**
 * When the active tab is removed, the next tab becomes active, or else the previous. An empty pane
 * closes.
 */
export function removeTabs(layout: TabLayout, isRemoved: (tab: Tab) => boolean): TabLayout {
  if (!listTabs(layout).some(isRemoved)) return layout;
  const panes = layout.panes.flatMap((pane) => {
    const tabs = pane.tabs.filter((tab) => !isRemoved(tab));
    const activeIndex = pane.tabs.findIndex((tab) => tab.id === pane.activeTabId);
    const activeTab = pane.tabs.slice(activeIndex).find((tab) => !isRemoved(tab)) ?? tabs.at(-1);
    return activeTab === undefined ? [] : [{ tabs, activeTabId: activeTab.id }];
  });
  return { panes, focusedPaneIndex: panes.length < 2 ? 0 : layout.focusedPaneIndex };
}

/** A tab of the pane that has the same source keeps its id, and takes the address of `tab`. */
function showTabInPane(layout: TabLayout, tab: Tab, paneIndex: number): TabLayout {
  const { id } = layout.panes[paneIndex]?.tabs.find((old) => hasSameSource(old, tab)) ?? tab;
  return activateTab(putTab(layout, { ...tab, id }, paneIndex), id);
}

/** Shows `tab` in the focused pane, unless only the other pane has its source open. */
export function showTab(layout: TabLayout, tab: Tab): TabLayout {
  const { panes, focusedPaneIndex } = layout;
  const paneIndex = [focusedPaneIndex, 1 - focusedPaneIndex].find((index) =>
    panes[index]?.tabs.some((old) => hasSameSource(old, tab)),
  );
  return showTabInPane(layout, tab, paneIndex ?? focusedPaneIndex);
}

/** Shows `tab` in the pane that does not have the focus, which opens if there is none. */
export function showTabInSplit(layout: TabLayout, tab: Tab): TabLayout {
  return showTabInPane(layout, tab, 1 - layout.focusedPaneIndex);
}

export function moveTabToOtherPane(layout: TabLayout, tab: Tab): TabLayout {
  const remainingLayout = removeTabs(activateTab(layout, tab.id), ({ id }) => id === tab.id);
  const hasPaneClosed = remainingLayout.panes.length < layout.panes.length;
  return hasPaneClosed ? showTab(remainingLayout, tab) : showTabInSplit(remainingLayout, tab);
}
