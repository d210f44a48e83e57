import checkLine from '@iconify-icons/ri/check-line';
import deleteBinLine from '@iconify-icons/ri/delete-bin-line';
import gitBranchLine from '@iconify-icons/ri/git-branch-line';
import gitMergeLine from '@iconify-icons/ri/git-merge-line';
import moreLine from '@iconify-icons/ri/more-2-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Branch, getRefLabel } from '@/api/git/branches';
import { useApp } from '@/hooks/useApp';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Menu, type MenuItem, useMenu } from '../ui/Menu';
import { Row } from '../ui/Row';

interface BranchRowProps {
  branch: Branch;
  currentName: string | null;
  onSelect: () => void;
  /** Called before an action of the row's menu. */
  onClose: () => void;
}

export function BranchRow({ branch, currentName, onSelect, onClose }: BranchRowProps): ReactNode {
  const { branches, merges } = useApp().stores;
  const { anchor, openMenu, closeMenu } = useMenu();
  const isCurrent = branch.name === currentName;
  const menuItems = branch.refs.map((ref): MenuItem => ({
    label: `Merge ${getRefLabel(ref)} into ${currentName ?? 'your branch'}`,
    icon: gitMergeLine,
    onSelect() {
      onClose();
      void merges.getState().mergeRef(ref);
    },
  }));
  if (!branch.isRemote) {
    menuItems.push({
      label: 'Delete branch',
      icon: deleteBinLine,
      isDestructive: true,
      onSelect() {
        onClose();
        void branches.getState().deleteBranch(branch.name);
      },
    });
  }

  return (
    <View className="flex-row">
      <View className="flex-1">
        <Row
          role="radio"
          aria-label={branch.name}
          aria-checked={isCurrent}
          icon={gitBranchLine}
          title={branch.name}
          subtitle={branch.isRemote ? 'From origin' : undefined}
          trailing={isCurrent && <Icon icon={checkLine} tone="accent" />}
          onPress={onSelect}
        />
      </View>
      {!isCurrent && (
        <View className="justify-center border-b border-border pr-1">
          <IconButton icon={moreLine} label={`Actions for ${branch.name}`} onPress={openMenu} />
        </View>
      )}
      <Menu anchor={anchor} items={menuItems} onClose={closeMenu} />
    </View>
  );
}
