import { createContext, type ReactNode, useLayoutEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/files/useIsCompactLayout';
import { useApp, useAppStore } from '@/hooks/useApp';
import { ContainerWidthContext } from '@/hooks/useContainerWidth';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { selectIsSidebarVisible } from '@/stores/fileTree/fileTreeStore';
import { selectHasTwoPanes } from '@/stores/openFiles/selectors';

import { FileTree } from '../fileTree/FileTree';
import { SIDEBAR_WIDTH } from '../fileTree/FileTreeDrawer';
import { SplitView } from './SplitView';

/** The height that the panel has when it is maximized. */
export const MaxPanelHeightContext = createContext(0);

interface WorkbenchProps {
  projectDirectory: string;
  /** The panes. */
  children: ReactNode;
  /** While closed, it lies under the panes with the height of its content. */
  panel?: ReactNode;
  /** Expands the panel, under or beside the panes. */
  isPanelOpen?: boolean;
  /** Lets an open panel under the panes take the full height, which hides the panes. */
  isPanelMaximized?: boolean;
  /** Spans the panes and the panel, directly above the keyboard. */
  toolbar?: ReactNode;
}

/** Arranges the Editor's parts for the window's size. A change of size remounts none of them. */
export function Workbench({
  projectDirectory,
  children,
  panel,
  isPanelOpen = false,
  isPanelMaximized = false,
  toolbar,
}: WorkbenchProps): ReactNode {
  const { setDocked } = useApp().stores.fileTree.getState();
  const windowLayout = useWindowLayout();
  const windowWidth = useWindowDimensions().width;
  const isShortWindow = useIsShortWindow();
  const sidebarWidth = useAppStore('fileTree', selectIsSidebarVisible) ? SIDEBAR_WIDTH : 0;
  const hasTwoPanes = useAppStore('openFiles', selectHasTwoPanes);
  // A third column would be too narrow, unless there is no height for a second row.
  const isPanelAtSide = windowLayout !== 'narrow' && (!hasTwoPanes || isShortWindow);
  const arePanesHidden = isPanelOpen && isPanelMaximized && !isPanelAtSide;
  const maximizedPart = arePanesHidden ? 'second' : undefined;
  // Above a small phone's keyboard, an even split would leave the panel only two lines of output.
  const narrowFraction = useIsCompactLayout() ? 1 / 3 : 0.5;
  // On a phone in landscape, a narrower panel would wrap its bars and have no height left.
  const sideFraction = isShortWindow ? 0.53 : 0.58;
  const [splitHeight, setSplitHeight] = useState(0);

  useLayoutEffect(() => setDocked(windowLayout === 'wide'), [setDocked, windowLayout]);

  return (
    <View className="flex-1 bg-background">
      <FileTree projectDirectory={projectDirectory}>
        <ContainerWidthContext value={windowWidth - sidebarWidth}>
          <View
            className="flex-1"
            onLayout={({ nativeEvent }) => setSplitHeight(nativeEvent.layout.height)}
          >
            <SplitView
              dividerId="panel"
              direction={isPanelOpen && isPanelAtSide ? 'row' : 'column'}
              initialFraction={windowLayout === 'narrow' ? narrowFraction : sideFraction}
              dividerLabel="Resize panel"
              expandedPart={isPanelOpen ? maximizedPart : 'first'}
              first={
                <View
                  collapsable={false}
                  aria-hidden={arePanesHidden}
                  className={arePanesHidden ? 'h-0' : 'flex-1'}
                >
                  {children}
                </View>
              }
              second={<MaxPanelHeightContext value={splitHeight}>{panel}</MaxPanelHeightContext>}
            />
          </View>
          {toolbar}
        </ContainerWidthContext>
      </FileTree>
    </View>
  );
}
