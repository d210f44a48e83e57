import type { ReactNode } from 'react';

import type { CodeTab, PageKind, PageTab, Tab } from '@/lib/tabs/Tab';

import { DocTabActions, DocTabContent, getDocTabTitle } from '../learn/DocTab';
import { MarkdownPreview } from '../markdown/MarkdownPreview';
import { PreviewButton, SourceButton } from '../markdown/PreviewButtons';
import { CodeTabContent } from './CodeTabContent';

interface TabKind<KindTab extends Tab> {
  /** `fileTitle` is the shortest unique name of the tab's file, and empty if it has none. */
  getTitle: (fileTitle: string, tab: KindTab) => string;
  renderContent: (tab: KindTab) => ReactNode;
  /** Buttons at the end of the tab row. A code tab has them only with the focus. */
  renderActions?: (tab: KindTab) => ReactNode;
}

const TAB_KINDS: { code: TabKind<CodeTab> } & Record<PageKind, TabKind<PageTab>> = {
  code: {
    getTitle: (fileTitle) => fileTitle,
    // It has no key: one code view serves all code tabs of its pane, through `EditorContext`.
    renderContent: () => <CodeTabContent />,
    renderActions: (tab) => <PreviewButton tab={tab} />,
  },
  markdown: {
    getTitle: (fileTitle) => `Preview ${fileTitle}`,
    renderContent: (tab) => <MarkdownPreview key={tab.id} tab={tab} />,
    renderActions: (tab) => <SourceButton tab={tab} />,
  },
  docs: {
    getTitle: (_fileTitle, tab) => getDocTabTitle(tab),
    renderContent: (tab) => <DocTabContent key={tab.id} tab={tab} />,
    renderActions: (tab) => <DocTabActions tab={tab} />,
  },
};

/** Pass the result's functions no other tab than `tab`. */
export function getTabKind(tab: Tab): TabKind<Tab> {
  return TAB_KINDS[tab.kind] as TabKind<Tab>;
}
