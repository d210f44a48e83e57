import { memo, type ReactNode } from 'react';

import { useIsEditorCompact } from '@/hooks/editor/useIsEditorCompact';
import { useAppStore } from '@/hooks/useApp';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getActiveTab, listTabs } from '@/lib/tabs/TabLayout';
import { selectTabLayout } from '@/stores/openFiles/selectors';

import { PaneEditorProvider } from '../editor/EditorProvider';
import { FileTabs } from '../files/FileTabs';
import { NoFileState } from '../files/NoFileState';
import { LanguageBanner } from '../language/LanguageBanner';
import { PracticeBar } from '../practice/PracticeBar';
import { ProjectNotices } from '../transfer/ProjectNotices';
import { PaneCommands } from './PaneCommands';
import { SplitView } from './SplitView';
import { getTabKind } from './tabKinds';

/** One or two panes. A narrow window shows the focused one alone, under the tabs of both. */
export const EditorPanes = memo(function EditorPanes(): ReactNode {
  const layout = useAppStore('openFiles', selectTabLayout);
  const isCompact = useIsEditorCompact();
  const isNarrow = useWindowLayout() === 'narrow';
  const isSplit = !isNarrow && layout.panes.length > 1;
  const focusedPart = layout.focusedPaneIndex === 0 ? 'first' : 'second';

  function renderPane(paneIndex: number): ReactNode {
    const pane = layout.panes[paneIndex];
    const activeTab = getActiveTab(layout, paneIndex);
    const isFocused = paneIndex === layout.focusedPaneIndex;
    if (pane === undefined || activeTab === undefined || !(isSplit || isFocused)) return null;
    const hasNotices = !isCompact && (!isSplit || paneIndex === 0);
    const followsCodePane = isSplit && paneIndex === 1 && getActiveTab(layout, 0)?.kind === 'code';
    return (
      <PaneEditorProvider paneIndex={paneIndex}>
        {!isCompact && (
          <FileTabs
            tabs={isSplit ? pane.tabs : listTabs(layout)}
            activeTab={activeTab}
            isFocused={isFocused}
          />
        )}
        {activeTab.kind === 'code' && !followsCodePane && <PracticeBar />}
        {hasNotices && <ProjectNotices />}
        {hasNotices && activeTab.kind === 'code' && <LanguageBanner />}
        {getTabKind(activeTab).renderContent(activeTab)}
      </PaneEditorProvider>
    );
  }

  if (layout.panes.length === 0) {
    return (
      <>
        <ProjectNotices />
        <NoFileState />
      </>
    );
  }
  return (
    <>
      <SplitView
        dividerId="panes"
        direction="row"
        initialFraction={0.5}
        dividerLabel="Resize panes"
        expandedPart={isSplit ? undefined : focusedPart}
        first={renderPane(0)}
        second={renderPane(1)}
      />
      {!isNarrow && <PaneCommands layout={layout} />}
    </>
  );
});
