import androidLine from '@iconify-icons/ri/android-line';
import boxLine from '@iconify-icons/ri/box-3-line';
import brushLine from '@iconify-icons/ri/brush-2-line';
import equalizerLine from '@iconify-icons/ri/equalizer-line';
import fileCopyLine from '@iconify-icons/ri/file-copy-line';
import historyLine from '@iconify-icons/ri/history-line';
import moreLine from '@iconify-icons/ri/more-2-line';
import stackLine from '@iconify-icons/ri/stack-line';
import terminalLine from '@iconify-icons/ri/terminal-line';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { showTab } from '@/hooks/navigation';
import { useApp } from '@/hooks/useApp';
import { useIsWorkspace } from '@/hooks/useIsWorkspace';
import { useProjectRuns } from '@/hooks/useRuns';
import type { Project } from '@/lib/model/project';
import { getPlainText } from '@/lib/output/OutputBuffer';

import { IconButton } from '../ui/IconButton';
import { Menu, type MenuItem, useMenu } from '../ui/Menu';
import { RUN_COMMAND_ICONS } from './runCommandIcons';
import { RunHistorySheet } from './RunHistorySheet';

/** Android passes the clipboard through a buffer of 1 MB that the whole app shares. */
const MAX_COPIED_LENGTH = 200_000;

interface RunMenuProps {
  project: Project;
  /** The run on screen. */
  runId: string | undefined;
}

export function RunMenu({ project, runId }: RunMenuProps): ReactNode {
  const { builds, commands, dependencies, feedback, runPanel, runTargets } = useApp().stores;
  const { cleanProject, runInTerminal, runProject, runSubcommand, runTests, testOpenPackage } =
    runTargets.getState();
  const isWorkspace = useIsWorkspace(project);
  const { anchor, openMenu, closeMenu } = useMenu();
  const runs = useProjectRuns(project.id);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  async function copyOutput(): Promise<void> {
    if (runId === undefined) return;
    try {
      const text = getPlainText(await builds.getState().readOutput(runId));
      await setStringAsync(text.slice(-MAX_COPIED_LENGTH));
      const isComplete = text.length <= MAX_COPIED_LENGTH;
      feedback.getState().showToast(isComplete ? 'Output copied' : 'Copied the end of the output');
    } catch (error) {
      feedback.getState().reportError('Cannot copy the output', error);
    }
  }

  async function showRunInTerminal(): Promise<void> {
    if (await runInTerminal(project)) showTab('/terminal');
  }

  const workspaceTestItem: MenuItem = {
    label: 'Test all members',
    icon: stackLine,
    onSelect: () => void runTests(project, { kind: 'workspace' }),
  };
  const packageItem: MenuItem = {
    label: 'Build & Package',
    icon: androidLine,
    onSelect: () => router.navigate('/package'),
  };
  const terminalItem: MenuItem = {
    label: 'Run in terminal',
    icon: terminalLine,
    onSelect: () => void showRunInTerminal(),
  };
  const items: MenuItem[] = [
    { label: 'Run', icon: RUN_COMMAND_ICONS.run, onSelect: () => void runProject(project) },
    {
      label: 'Debug',
      icon: RUN_COMMAND_ICONS.debug,
      onSelect: () => commands.getState().runCommand('debug'),
    },
    {
      label: 'Trace',
      icon: RUN_COMMAND_ICONS.trace,
      onSelect: () => commands.getState().runCommand('trace'),
    },
    {
      label: 'Build',
      icon: RUN_COMMAND_ICONS.build,
      onSelect: () => void runSubcommand(project, 'build'),
    },
    { label: 'Test', icon: RUN_COMMAND_ICONS.test, onSelect: () => void testOpenPackage(project) },
    ...(isWorkspace ? [workspaceTestItem] : []),
    {
      label: 'Clippy',
      icon: RUN_COMMAND_ICONS.clippy,
      onSelect: () => void runSubcommand(project, 'clippy'),
    },
    project.kind === 'gui' ? packageItem : terminalItem,
    { label: 'Run target', icon: equalizerLine, onSelect: () => router.navigate('/run-target') },
    { label: 'Dependencies', icon: boxLine, onSelect: () => dependencies.getState().openSheet() },
    {
      label: 'Earlier runs',
      icon: historyLine,
      isDisabled: runId === undefined,
      onSelect: () => setIsHistoryOpen(true),
    },
    {
      label: 'Copy output',
      icon: fileCopyLine,
      isDisabled: runId === undefined,
      onSelect: () => void copyOutput(),
    },
    {
      label: 'Clean',
      icon: brushLine,
      isDestructive: true,
      onSelect: () => void cleanProject(project),
    },
  ];

  return (
    <>
      <IconButton icon={moreLine} label="Cargo commands" onPress={openMenu} />
      <Menu anchor={anchor} items={items} onClose={closeMenu} />
      <RunHistorySheet
        isOpen={isHistoryOpen}
        runs={runs}
        selectedRunId={runId}
        onSelect={runPanel.getState().showRun}
        onClose={() => setIsHistoryOpen(false)}
      />
    </>
  );
}
