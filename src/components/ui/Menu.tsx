import { Portal } from '@gorhom/portal';
import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '@/hooks/haptics';
import { useBackHandler } from '@/hooks/useBackHandler';

import { Card } from './Card';
import { Icon, type IconData } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const FADE_DURATION_MS = 150;

/** A point in window coordinates. */
export interface MenuAnchor {
  x: number;
  y: number;
}

export interface MenuItem {
  label: string;
  icon?: IconData;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
}

interface MenuProps {
  /** Null while the menu is closed. */
  anchor: MenuAnchor | null;
  items: readonly MenuItem[];
  onClose: () => void;
  /** Shown above the items. */
  header?: ReactNode;
}

interface MenuState {
  anchor: MenuAnchor | null;
  openMenu: (event: GestureResponderEvent) => void;
  closeMenu: () => void;
}

/** The state of a menu that opens where a control was pressed. */
export function useMenu(): MenuState {
  const [anchor, setAnchor] = useState<MenuAnchor | null>(null);
  return {
    anchor,
    // A press by screen reader or keyboard has no coordinates.
    openMenu: ({ nativeEvent }) =>
      setAnchor({ x: nativeEvent.pageX || 0, y: nativeEvent.pageY || 0 }),
    closeMenu: () => setAnchor(null),
  };
}

function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }): ReactNode {
  const tone = item.isDestructive ? 'error' : undefined;
  return (
    <Pressable
      role="menuitem"
      disabled={item.isDisabled}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 px-4 py-2 active:bg-muted',
        item.isDestructive && 'border-t border-border',
        item.isDisabled && 'opacity-40',
      )}
      onPress={() => {
        playHaptic('light');
        onClose();
        item.onSelect();
      }}
    >
      <Text tone={tone} className="flex-1 text-[15px]">
        {item.label}
      </Text>
      {item.icon && <Icon icon={item.icon} size={18} tone={tone} />}
    </Pressable>
  );
}

export function Menu({ anchor, items, onClose, header }: MenuProps): ReactNode {
  const insets = useSafeAreaInsets();
  useBackHandler(anchor !== null, onClose);

  if (anchor === null) return null;
  // Two shrinkable spacers put the menu at the anchor, and give way where it would leave the screen.
  return (
    <Portal>
      {/* On Android, gestures pass through a view that has no background. */}
      <Pressable
        role="button"
        aria-label="Close menu"
        className="absolute inset-0 bg-black/5"
        onPress={onClose}
      />
      <View pointerEvents="box-none" className="absolute inset-2 flex-row">
        <View
          pointerEvents="none"
          className="shrink"
          style={{ width: Math.max(0, anchor.x - insets.left) }}
        />
        <View pointerEvents="box-none" className="w-55">
          <View
            pointerEvents="none"
            className="shrink"
            style={{ height: Math.max(0, anchor.y - insets.top) }}
          />
          <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={{ maxHeight: '100%' }}>
            <Card role="menu" className="shrink shadow-lg">
              {header}
              <ScrollView persistentScrollbar keyboardShouldPersistTaps="always">
                {items.map((item) => (
                  <MenuRow key={item.label} item={item} onClose={onClose} />
                ))}
              </ScrollView>
            </Card>
          </Animated.View>
        </View>
      </View>
    </Portal>
  );
}
