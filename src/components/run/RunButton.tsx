import androidLine from '@iconify-icons/ri/android-line';
import boxLine from '@iconify-icons/ri/box-3-line';
import equalizerLine from '@iconify-icons/ri/equalizer-line';
import fileListLine from '@iconify-icons/ri/file-list-2-line';
import playFill from '@iconify-icons/ri/play-fill';
import restartLine from '@iconify-icons/ri/restart-line';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useCommands } from '@/hooks/editor/useCommands';
import { useEditor } from '@/hooks/editor/useEditor';
import { playHaptic } from '@/hooks/haptics';
import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp } from '@/hooks/useApp';
import { showRunOutput, useIsRestart } from '@/hooks/useRuns';
import { useTestMarkers } from '@/hooks/useTestMarkers';
import type { EditorCommand } from '@/lib/editor/commands/EditorCommand';

import { DependenciesSheet } from '../dependencies/DependenciesSheet';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** Below this window width in dp, the toolbar has room for the icon only. */
const MIN_WIDTHS_BY_LABEL = { Run: 400, Restart: 430 };

const PACKAGE_COMMAND: EditorCommand = {
  id: 'package',
  label: 'Build & Package',
  icon: androidLine,
  placement: 'menu',
  order: 69,
  runCommand: () => router.navigate('/package'),
};

/** As high as the symbol row's keys, inside a 44 dp touch target. */
function RunKey({ projectId, onPress }: { projectId: string; onPress: () => void }): ReactNode {
  const isRestart = useIsRestart(projectId);
  const label = isRestart ? 'Restart' : 'Run';
  const hasLabel = useWindowDimensions().width >= MIN_WIDTHS_BY_LABEL[label];
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="p-1 active:opacity-80"
      onPress={() => {
        playHaptic('medium');
        onPress();
      }}
    >
      <View className="h-9 flex-row items-center rounded-lg bg-accent px-2">
        <Icon icon={isRestart ? restartLine : playFill} tone="accentForeground" />
        {hasLabel && (
          <Text
            variant="label"
            tone="accentForeground"
            maxFontSizeMultiplier={1.2}
            className="px-1"
          >
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** The Editor's Run button, with the menu commands and gutter buttons that also start cargo. */
export function RunButton(): ReactNode {
  const { runProject } = useApp().stores.runTargets.getState();
  const project = useActiveProject();
  const editor = useEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startRun(): void {
    editor.hideKeyboard();
    if (project) void runProject(project).then(showRunOutput);
  }

  function showDependencies(): void {
    editor.hideKeyboard();
    setIsSheetOpen(true);
  }

  useTestMarkers();
  useCommands([
    { id: 'run', label: 'Run', icon: playFill, shortcuts: ['Ctrl+R'], runCommand: startRun },
    {
      id: 'runOutput',
      label: 'Run Output',
      icon: fileListLine,
      placement: 'menu',
      order: 70,
      runCommand: () => router.navigate('/run'),
    },
    {
      id: 'runTarget',
      label: 'Run target',
      icon: equalizerLine,
      placement: 'menu',
      order: 71,
      runCommand: () => router.navigate('/run-target'),
    },
    {
      id: 'dependencies',
      label: 'Dependencies',
      icon: boxLine,
      placement: 'menu',
      order: 72,
      runCommand: showDependencies,
    },
    ...(project?.kind === 'gui' ? [PACKAGE_COMMAND] : []),
  ]);

  if (!project) return null;
  return (
    <>
      <RunKey projectId={project.id} onPress={startRun} />
      <DependenciesSheet
        project={project}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
