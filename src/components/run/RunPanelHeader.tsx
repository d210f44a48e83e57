import arrowDownSLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowUpSLine from '@iconify-icons/ri/arrow-up-s-line';
import fullscreenLine from '@iconify-icons/ri/fullscreen-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useApp } from '@/hooks/useApp';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { type BuildRun, isRunActive } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { RerunButton } from './RerunButton';
import { RunMenu } from './RunMenu';
import { BuildProgressBar, RunState } from './RunSummary';
import { StopButton } from './StopButton';

/** In a narrower panel, the buttons leave room for the state only. */
const MIN_WIDTH_FOR_COMMAND = 300;

interface RunPanelHeaderProps {
  project: Project;
  run: BuildRun | undefined;
  isOpen: boolean;
}

/** The status row, which is the only part of a closed panel. A tap toggles the panel. */
export function RunPanelHeader({ project, run, isOpen }: RunPanelHeaderProps): ReactNode {
  const { setOpen } = useApp().stores.runPanel.getState();
  const hasCommand = useContainerWidth() >= MIN_WIDTH_FOR_COMMAND;
  return (
    <View className="bg-surface">
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={isOpen ? 'Hide output panel' : 'Show output panel'}
          aria-valuetext={run && `${run.command}, ${run.state}`}
          className="min-h-11 flex-1 flex-row items-center gap-1 pl-1 active:bg-muted"
          onPress={() => {
            playHaptic('light');
            setOpen(!isOpen);
          }}
        >
          <Icon icon={isOpen ? arrowDownSLine : arrowUpSLine} />
          {run ? <RunState run={run} /> : <Text variant="label">Run Output</Text>}
          {hasCommand && (
            <Text variant="mono" tone="mutedForeground" numberOfLines={1} className="ml-1 flex-1">
              {run?.command}
            </Text>
          )}
        </Pressable>
        {run && isRunActive(run) && <StopButton key={run.id} runId={run.id} variant="icon" />}
        {run && !isRunActive(run) && <RerunButton project={project} runId={run.id} />}
        {isOpen && (
          <>
            <IconButton
              icon={fullscreenLine}
              label="Expand output"
              onPress={() => router.navigate('/run')}
            />
            <RunMenu project={project} runId={run?.id} />
          </>
        )}
      </View>
      {run && <BuildProgressBar runId={run.id} className="absolute inset-x-0 bottom-0" />}
    </View>
  );
}
