import boxLine from '@iconify-icons/ri/box-3-line';
import playFill from '@iconify-icons/ri/play-fill';
import restartLine from '@iconify-icons/ri/restart-line';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useEditor } from '@/hooks/editor/useEditor';
import { useEditorCommands } from '@/hooks/editor/useEditorCommands';
import { playHaptic } from '@/hooks/haptics';
import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp } from '@/hooks/useApp';
import { useIsRestart } from '@/hooks/useRuns';
import { useTestMarkers } from '@/hooks/useTestMarkers';

import { DependenciesSheet } from '../dependencies/DependenciesSheet';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

/** Below this window width in dp, the toolbar has room for the icon only. */
const MIN_WIDTHS_BY_LABEL = { Run: 400, Restart: 430 };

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
  const { runCommand } = useApp().stores.commands.getState();
  const project = useActiveProject();
  const editor = useEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startRun(): void {
    editor.hideKeyboard();
    runCommand('run');
  }

  function showDependencies(): void {
    editor.hideKeyboard();
    setIsSheetOpen(true);
  }

  useTestMarkers();
  useEditorCommands([
    {
      id: 'dependencies',
      label: 'Dependencies',
      icon: boxLine,
      placement: 'menu',
      order: 72,
      runCommand: showDependencies,
    },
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
