import equalizerLine from '@iconify-icons/ri/equalizer-line';
import playLine from '@iconify-icons/ri/play-line';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { RUN_COMMAND_VERBS, type RunCommand } from '@/lib/cargo/RunCommand';
import type { TargetChoice } from '@/lib/cargo/targetChoices';

import { Menu, type MenuAnchor, type MenuItem } from '../ui/Menu';
import { RUN_COMMAND_ICONS } from './runCommandIcons';

/** Run target lists the rest, with a filter. */
const MAX_TARGET_COUNT = 8;

interface RunChoiceMenuProps {
  projectId: string;
  anchor: MenuAnchor;
  targets: readonly TargetChoice[];
  onClose: () => void;
}

export function RunChoiceMenu({ projectId, targets, ...menuProps }: RunChoiceMenuProps): ReactNode {
  const { commands, runTargets } = useApp().stores;
  const { runCommand } = commands.getState();

  function createCommandItem(kind: RunCommand['kind'], commandId: string): MenuItem {
    const onSelect = (): void => runCommand(commandId);
    return { label: RUN_COMMAND_VERBS[kind], icon: RUN_COMMAND_ICONS[kind], onSelect };
  }

  function createTargetItem({ label, packageName, target }: TargetChoice): MenuItem {
    function runTarget(): void {
      void runTargets.getState().updateConfiguration(projectId, { packageName, target });
      runCommand('runProgram');
    }
    return { label: `Run ${label}`, icon: playLine, onSelect: runTarget };
  }

  const items = [
    createCommandItem('run', 'runProgram'),
    createCommandItem('debug', 'debug'),
    createCommandItem('trace', 'trace'),
    { ...createCommandItem('trace', 'traceFunction'), label: 'Trace this function' },
    createCommandItem('test', 'test'),
    createCommandItem('clippy', 'clippy'),
    ...targets.slice(0, MAX_TARGET_COUNT).map(createTargetItem),
    { label: 'Run target', icon: equalizerLine, onSelect: () => runCommand('runTarget') },
  ];
  return <Menu items={items} {...menuProps} />;
}
