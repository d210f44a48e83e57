import arrowGoBackLine from '@iconify-icons/ri/arrow-go-back-line';
import checkLine from '@iconify-icons/ri/check-line';
import fileLine from '@iconify-icons/ri/file-line';
import moreLine from '@iconify-icons/ri/more-2-line';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useCommands } from '@/hooks/commands/useCommands';
import { useApp, useAppStore } from '@/hooks/useApp';
import { getUserSide } from '@/lib/git/PendingOperation';
import { SIDES } from '@/lib/git/unmergedFiles';
import { getBaseName, getParentDirectory } from '@/lib/paths';
import type { ConflictSession } from '@/stores/git/conflictsStore';

import { StackScreen } from '../layout/StackScreen';
import { IconButton } from '../ui/IconButton';
import { Menu, useMenu } from '../ui/Menu';
import { ConflictList } from './ConflictList';
import { ResolvedState } from './ResolvedState';

function ConflictActions({ operation, view, previousViews }: ConflictSession): ReactNode {
  const { keepSide, markResolved, undoChoice } = useApp().stores.conflicts.getState();
  const { anchor, openMenu, closeMenu } = useMenu();
  const canUndo = previousViews.length > 0;
  const menuCommands = [
    ...SIDES.map((side) => ({
      id: `keepWholeFile.${side}`,
      label: side === getUserSide(operation) ? 'Keep my whole file' : 'Keep their whole file',
      icon: fileLine,
      runCommand: () => void keepSide(side),
    })),
    {
      id: 'markResolved',
      label: 'Mark as resolved',
      icon: checkLine,
      runCommand: () => void markResolved(),
    },
  ];
  useCommands([
    ...menuCommands.map((command) => ({ ...command, isEnabled: !view.isResolved })),
    {
      id: 'undoChoice',
      label: 'Undo choice',
      icon: arrowGoBackLine,
      isEnabled: canUndo,
      runCommand: undoChoice,
    },
  ]);

  return (
    <>
      <IconButton
        icon={arrowGoBackLine}
        label="Undo choice"
        isDisabled={!canUndo}
        onPress={() => void undoChoice()}
      />
      <IconButton
        icon={moreLine}
        label="More choices"
        isDisabled={view.isResolved}
        onPress={openMenu}
      />
      <Menu
        anchor={anchor}
        items={menuCommands.map(({ label, icon, runCommand }) => ({
          label,
          icon,
          onSelect: runCommand,
        }))}
        onClose={closeMenu}
      />
    </>
  );
}

export function ConflictScreen(): ReactNode {
  const session = useAppStore('conflicts', (state) => state.session);
  const projectId = useAppStore('projects', (state) => state.activeProjectId);
  if (session?.projectId !== projectId) return <Redirect href="/git" />;

  const { path } = session.view.file.ours;
  return (
    <StackScreen
      title={getBaseName(path)}
      subtitle={path.includes('/') ? getParentDirectory(path) : undefined}
      actions={<ConflictActions {...session} />}
    >
      {session.view.isResolved ? <ResolvedState path={path} /> : <ConflictList {...session} />}
    </StackScreen>
  );
}
