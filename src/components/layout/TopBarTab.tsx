import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { showTab, type TabPath } from '@/hooks/navigation';

import { Icon, type IconData } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { useTooltip } from '../ui/Tooltip';

interface TopBarTabProps {
  label: string;
  icon: IconData;
  path: TabPath;
  isActive: boolean;
  /** Shows a dot, and tells screen readers what it means. */
  dotDescription?: string;
}

export function TopBarTab({
  label,
  icon,
  path,
  isActive,
  dotDescription,
}: TopBarTabProps): ReactNode {
  const { tooltip, pressHandlers } = useTooltip(label);
  return (
    <Pressable
      {...pressHandlers}
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      accessibilityHint={dotDescription}
      className="w-11 items-center justify-center active:bg-muted"
      onPress={() => {
        playHaptic('selection');
        showTab(path);
      }}
    >
      <Icon icon={icon} tone={isActive ? 'accent' : 'mutedForeground'} />
      {isActive && <View className="absolute inset-x-2.5 bottom-0 h-0.5 rounded-full bg-accent" />}
      {dotDescription !== undefined && (
        <View className="absolute top-3 right-2 size-2 rounded-full bg-accent" />
      )}
      {tooltip}
    </Pressable>
  );
}
