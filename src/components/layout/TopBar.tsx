import sideBarLine from '@iconify-icons/ri/side-bar-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/files/useIsCompactLayout';
import { useActiveProject } from '@/hooks/useActiveProject';
import { useAppStore } from '@/hooks/useApp';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { selectHasChanges } from '@/stores/git/GitState';

import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { MAIN_TABS } from './mainTabTable';
import { TopBarTab } from './TopBarTab';

/** Beside five tabs on a small phone, a larger name would show only its first letters. */
const MAX_NAME_FONT_SCALE = 1.3;

/** Hidden while the keyboard is open in the Editor or Terminal, or leaves little height. */
export function TopBar({ activeRouteName }: { activeRouteName: string | undefined }): ReactNode {
  const project = useActiveProject();
  const toggleDrawer = useAppStore('fileTree', (state) => state.toggleDrawer);
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isCompact = useIsCompactLayout();
  const hasGitChanges = useAppStore('git', selectHasChanges);

  const hasTextGrid = activeRouteName === 'editor' || activeRouteName === 'terminal';
  if (isCompact || (isKeyboardOpen && hasTextGrid)) return null;
  return (
    <View className="h-13 flex-row items-center border-b border-border bg-background px-1">
      {project !== undefined && activeRouteName === 'editor' ? (
        <IconButton icon={sideBarLine} label="Files" tone="foreground" onPress={toggleDrawer} />
      ) : (
        <View className="w-11 items-center">
          <Logo size={28} />
        </View>
      )}
      <Text
        variant="header"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        className="flex-1"
      >
        {project?.name ?? 'Peacrab'}
      </Text>
      <View role="tablist" className="flex-row self-stretch">
        {MAIN_TABS.map(({ routeName, path, label, icon }) => (
          <TopBarTab
            key={routeName}
            path={path}
            label={label}
            icon={icon}
            isActive={routeName === activeRouteName}
            dotDescription={
              routeName === 'git' && hasGitChanges ? 'Uncommitted changes' : undefined
            }
          />
        ))}
      </View>
    </View>
  );
}
