import closeLine from '@iconify-icons/ri/close-line';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { type GestureResponderEvent, type LayoutChangeEvent, View } from 'react-native';

import { playHaptic } from '@/hooks/haptics';
import { useApp, useAppStore } from '@/hooks/useApp';
import type { Tab } from '@/lib/tabs/Tab';
import { selectTabFile } from '@/stores/openFiles/selectors';

import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface FileTabProps {
  tab: Tab;
  title: string;
  isActive: boolean;
  isPaneFocused: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  onLongPress: (event: GestureResponderEvent) => void;
}

export function FileTab({
  tab,
  title,
  isActive,
  isPaneFocused,
  onLayout,
  onLongPress,
}: FileTabProps): ReactNode {
  const { activateTab, closeTab } = useApp().stores.openFiles.getState();
  const isDirty = useAppStore('openFiles', (state) => selectTabFile(state, tab)?.isDirty);

  return (
    <View
      className={clsx('flex-row items-center border-r border-border', isActive && 'bg-background')}
      onLayout={onLayout}
    >
      <Pressable
        role="tab"
        aria-selected={isActive}
        className="h-11 max-w-56 min-w-11 justify-center pr-1 pl-3 active:opacity-60"
        onPress={() => {
          playHaptic('selection');
          activateTab(tab.id);
        }}
        onLongPress={onLongPress}
      >
        <Text
          variant="label"
          tone={isActive ? 'foreground' : 'mutedForeground'}
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {title}
        </Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label={`Close ${title}`}
        className="size-11 items-center justify-center active:bg-muted"
        onPress={() => void closeTab(tab.id)}
      >
        <Icon icon={closeLine} size={16} />
      </Pressable>
      {/* Positioned absolutely, so that the tabs do not shift when the user starts typing. */}
      {isDirty && (
        <View
          accessible
          role="img"
          aria-label={`Unsaved changes in ${title}`}
          className="pointer-events-none absolute right-9 size-2 rounded-full bg-accent"
        />
      )}
      {isActive && isPaneFocused && (
        <View className="absolute inset-x-0 bottom-0 h-0.5 bg-accent" />
      )}
    </View>
  );
}
