import androidLine from '@iconify-icons/ri/android-line';
import equalizerLine from '@iconify-icons/ri/equalizer-line';
import fileListLine from '@iconify-icons/ri/file-list-2-line';
import playFill from '@iconify-icons/ri/play-fill';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { useApp } from '@/hooks/useApp';
import { showRunOutput } from '@/hooks/useRuns';
import type { Command } from '@/lib/commands/Command';
import type { Project } from '@/lib/model/project';

const PACKAGE_COMMAND: Command = {
  id: 'package',
  label: 'Build & Package',
  icon: androidLine,
  placement: 'menu',
  order: 69,
  runCommand: () => router.navigate('/package'),
};

/** Registers the commands that start cargo, which need a project but no open file. */
export function RunCommands({ project }: { project: Project }): ReactNode {
  const { runProject } = useApp().stores.runTargets.getState();
  useCommands([
    {
      id: 'run',
      label: 'Run',
      icon: playFill,
      shortcuts: ['Ctrl+R'],
      runCommand: () => runProject(project).then(showRunOutput),
    },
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
    ...(project.kind === 'gui' ? [PACKAGE_COMMAND] : []),
  ]);
  return null;
}
