import androidLine from '@iconify-icons/ri/android-line';
import boxLine from '@iconify-icons/ri/box-3-line';
import equalizerLine from '@iconify-icons/ri/equalizer-line';
import fileListLine from '@iconify-icons/ri/file-list-2-line';
import playFill from '@iconify-icons/ri/play-fill';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useCommands } from '@/hooks/editor/useCommands';
import { useEditor } from '@/hooks/editor/useEditor';
import { useActiveProject } from '@/hooks/useActiveProject';
import { useApp } from '@/hooks/useApp';
import { showRunOutput } from '@/hooks/useRuns';
import { useTestMarkers } from '@/hooks/useTestMarkers';
import type { EditorCommand } from '@/lib/editor/commands/EditorCommand';

import { DependenciesSheet } from '../dependencies/DependenciesSheet';
import { IconButton } from '../ui/IconButton';

const PACKAGE_COMMAND: EditorCommand = {
  id: 'package',
  label: 'Build & Package',
  icon: androidLine,
  placement: 'menu',
  order: 69,
  runCommand: () => router.navigate('/package'),
};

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
      <IconButton icon={playFill} label="Run" tone="accent" haptic="medium" onPress={startRun} />
      <DependenciesSheet
        project={project}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
