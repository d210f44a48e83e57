import androidLine from '@iconify-icons/ri/android-line';
import equalizerLine from '@iconify-icons/ri/equalizer-line';
import fileListLine from '@iconify-icons/ri/file-list-2-line';
import layoutBottomLine from '@iconify-icons/ri/layout-bottom-line';
import restartLine from '@iconify-icons/ri/restart-line';
import stopLine from '@iconify-icons/ri/stop-line';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { useScreenScope } from '@/hooks/commands/useScreenScope';
import { showTab } from '@/hooks/navigation';
import { useApp, useAppStore } from '@/hooks/useApp';
import { useRevealOutput, useShownRun } from '@/hooks/useRunPanel';
import { useRunEndHaptic } from '@/hooks/useRuns';
import { describeRunCommand, RUN_COMMAND_VERBS } from '@/lib/cargo/RunCommand';
import type { Command } from '@/lib/commands/Command';
import { isRunActive } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';
import { selectLastCommand } from '@/stores/cargo/runTargetsStore';

import { RUN_COMMAND_ICONS } from './runCommandIcons';

const PACKAGE_COMMAND: Command = {
  id: 'package',
  label: 'Build & Package',
  icon: androidLine,
  placement: 'menu',
  order: 69,
  runCommand: () => router.navigate('/package'),
};

const SCREEN_COMMANDS: Command[] = [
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
];

function useStartCommands(project: Project): Command[] {
  const { stores } = useApp();
  const runTargets = stores.runTargets.getState();
  const lastCommand = useAppStore('runTargets', (state) => selectLastCommand(state, project.id));
  const revealOutput = useRevealOutput();

  function createCommand(
    kind: keyof typeof RUN_COMMAND_VERBS,
    startRun: () => Promise<string | null>,
  ): Command {
    return {
      id: kind,
      label: RUN_COMMAND_VERBS[kind],
      icon: RUN_COMMAND_ICONS[kind],
      async runCommand() {
        stores.completion.getState().closeCompletions();
        stores.signatureHelp.getState().closeSignature();
        if ((await startRun()) !== null) revealOutput();
      },
    };
  }

  return [
    { ...createCommand('run', () => runTargets.runProject(project)), id: 'runProgram' },
    {
      ...createCommand('test', () => runTargets.testOpenPackage(project)),
      placement: 'menu',
      order: 1,
    },
    {
      ...createCommand('clippy', () => runTargets.runSubcommand(project, 'clippy')),
      placement: 'menu',
      order: 2,
    },
    {
      ...createCommand('build', () => runTargets.runSubcommand(project, 'build')),
      shortcuts: ['Ctrl+Shift+B'],
    },
    {
      ...createCommand(lastCommand.kind, () => runTargets.startCommand(project, lastCommand)),
      id: 'run',
      label: `Repeat: ${describeRunCommand(lastCommand)}`,
      shortcuts: ['Ctrl+R', 'Ctrl+F5'],
    },
  ];
}

function usePanelCommands(project: Project): Command[] {
  const { builds, runPanel, runTargets } = useApp().stores;
  const isOpen = useAppStore('runPanel', (state) => state.isOpen);
  const isVisible = useScreenScope() === 'editor' && isOpen;
  const run = useShownRun();
  return [
    {
      id: 'togglePanel',
      label: isVisible ? 'Hide output panel' : 'Show output panel',
      icon: layoutBottomLine,
      shortcuts: ['Ctrl+J', 'Ctrl+Shift+U'],
      runCommand() {
        runPanel.getState().setOpen(!isVisible);
        showTab('/editor');
      },
    },
    {
      id: 'stopRun',
      label: 'Stop',
      icon: stopLine,
      shortcuts: ['Shift+F5'],
      isEnabled: run !== undefined && isRunActive(run),
      runCommand: () => run && builds.getState().stopRun(run.id),
    },
    {
      id: 'rerunFailed',
      label: 'Rerun failed',
      icon: restartLine,
      isEnabled: run?.state === 'failed' && run.command.startsWith('cargo test'),
      runCommand: () => run && runTargets.getState().rerunFailedTests(project, run),
    },
  ];
}

/** Registers the commands that start cargo, which need a project but no open file. */
export function RunCommands({ project }: { project: Project }): ReactNode {
  useRunEndHaptic();
  useCommands([
    ...useStartCommands(project),
    ...usePanelCommands(project),
    ...SCREEN_COMMANDS,
    ...(project.kind === 'gui' ? [PACKAGE_COMMAND] : []),
  ]);
  return null;
}
