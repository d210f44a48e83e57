import moreLine from '@iconify-icons/ri/more-2-line';
import type { ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import type { Command } from '@/lib/commands/Command';

import { IconButton } from '../ui/IconButton';
import { Menu, type MenuItem, useMenu } from '../ui/Menu';

interface CommandMenuButtonProps {
  label: string;
  /** The caller registers them. */
  commands: readonly Command[];
  destructiveCommand: Command;
}

export function CommandMenuButton({
  label,
  commands,
  destructiveCommand,
}: CommandMenuButtonProps): ReactNode {
  const { runCommand } = useApp().stores.commands.getState();
  const { anchor, openMenu, closeMenu } = useMenu();
  const items = [...commands, destructiveCommand].map((command): MenuItem => ({
    label: command.label,
    icon: command.icon,
    isDisabled: command.isEnabled === false,
    isDestructive: command === destructiveCommand,
    onSelect: () => runCommand(command.id),
  }));
  return (
    <>
      <IconButton icon={moreLine} label={label} onPress={openMenu} />
      <Menu anchor={anchor} items={items} onClose={closeMenu} />
    </>
  );
}
