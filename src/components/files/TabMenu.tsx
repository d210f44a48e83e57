import arrowLeftRightLine from '@iconify-icons/ri/arrow-left-right-line';
import closeCircleLine from '@iconify-icons/ri/close-circle-line';
import closeLine from '@iconify-icons/ri/close-line';
import type { ReactNode } from 'react';

import { useApp, useAppStore } from '@/hooks/useApp';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Tab } from '@/lib/tabs/Tab';
import { selectHasTwoPanes } from '@/stores/openFiles/selectors';

import { Menu, type MenuAnchor, type MenuItem } from '../ui/Menu';

interface TabMenuProps {
  anchor: MenuAnchor | null;
  /** All tabs of the tab bar that contains `tab`. */
  tabs: readonly Tab[];
  tabId: string;
  onClose: () => void;
}

export function TabMenu({ anchor, tabs, tabId, onClose }: TabMenuProps): ReactNode {
  const { closeTab, moveTab } = useApp().stores.openFiles.getState();
  const hasTwoPanes = useAppStore('openFiles', selectHasTwoPanes);
  const isNarrow = useWindowLayout() === 'narrow';
  const otherTabs = tabs.filter(({ id }) => id !== tabId);

  /** Stops at the first tab that the user keeps open. */
  async function closeTabs(closingTabs: readonly Tab[]): Promise<void> {
    for (const { id } of closingTabs) {
      if (!(await closeTab(id))) return;
    }
  }

  const moveItem: MenuItem = {
    label: 'Move to other side',
    icon: arrowLeftRightLine,
    isDisabled: !hasTwoPanes && otherTabs.length === 0,
    onSelect: () => moveTab(tabId),
  };
  const items: MenuItem[] = [
    ...(isNarrow ? [] : [moveItem]),
    {
      label: 'Close other tabs',
      icon: closeLine,
      isDisabled: otherTabs.length === 0,
      onSelect: () => void closeTabs(otherTabs),
    },
    { label: 'Close all tabs', icon: closeCircleLine, onSelect: () => void closeTabs(tabs) },
  ];
  return <Menu anchor={anchor} items={items} onClose={onClose} />;
}
