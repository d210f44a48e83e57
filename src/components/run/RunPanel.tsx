import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { type ReactNode, use, useState } from 'react';
import { View } from 'react-native';

import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp, useAppStore } from '@/hooks/useApp';
import { ContainerWidthContext } from '@/hooks/useContainerWidth';
import { useIsKeyboardOpen } from '@/hooks/useIsKeyboardOpen';
import { useFocusReturn, useShownRun } from '@/hooks/useRunPanel';
import type { Size } from '@/lib/layout/windowLayout';
import { type BuildRun, isRunActive } from '@/lib/model/buildRun';

import { Text } from '../ui/Text';
import { MaxPanelHeightContext } from '../workbench/Workbench';
import { RunContent } from './RunContent';
import { RunPanelHeader } from './RunPanelHeader';
import { RunStatusRows } from './RunStatusRows';

/** The status row of an ended run is hidden during typing and after a relaunch. */
function useHasStatusRow(run: BuildRun | undefined): boolean {
  const { findJob } = useApp().stores.builds.getState();
  const isKeyboardOpen = useIsKeyboardOpen();
  if (run === undefined) return false;
  return isRunActive(run) || (!isKeyboardOpen && findJob(run.id) !== undefined);
}

/** Run Output under or beside the code. It takes the keyboard only for a program that reads keys. */
export function RunPanel(): ReactNode {
  const project = useActiveProject();
  const run = useShownRun();
  const isOpen = useAppStore('runPanel', (state) => state.isOpen);
  const hasProgram = useAppStore(
    'builds',
    (state) => run !== undefined && run.id in state.programs,
  );
  const hasHeader = useHasStatusRow(run) || isOpen;
  const isFocused = useIsFocused();
  const maxHeight = use(MaxPanelHeightContext);
  const [size, setSize] = useState<Size>();
  useFocusReturn(isFocused && isOpen && hasProgram);

  // Behind another screen, drawing the output would only slow that screen.
  if (project === undefined || !isFocused) return null;
  return (
    <View
      className={clsx(isOpen && 'flex-1')}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <ContainerWidthContext value={size?.width ?? null}>
        {hasHeader && (
          <View className={clsx('border-border', isOpen ? 'border-b' : 'border-t')}>
            <RunPanelHeader project={project} run={run} isOpen={isOpen} />
          </View>
        )}
        {isOpen && run && (
          <RunContent runId={run.id} extraHeight={size && maxHeight - size.height} />
        )}
      </ContainerWidthContext>
      {isOpen && !run && (
        <Text variant="caption" tone="mutedForeground" className="flex-1 p-3">
          Tap Run to build {project.name} and see its output here.
        </Text>
      )}
      <RunStatusRows shownRunId={run?.id} />
    </View>
  );
}
