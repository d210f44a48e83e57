import { Portal } from '@gorhom/portal';
import { clsx } from 'clsx';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '@/hooks/haptics';
import { useKeyLayer } from '@/hooks/keyboard/useKeyLayer';
import { useListSelection } from '@/hooks/keyboard/useListSelection';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { Card } from './Card';
import { Icon, type IconData } from './Icon';
import { Pressable } from './Pressable';
import { SelectionBar } from './SelectableList';
import { Text } from './Text';

const FADE_DURATION_MS = 150;
/** At font scale 1. It grows with the font, but leaves room for a tap beside it. */
const MENU_WIDTH = 220;
const ROW_HEIGHT = 44;
const EDGE_MARGIN = 8;
/** With less room than this on either side of its anchor, a menu covers the anchor. */
const MIN_MENU_HEIGHT = 2.5 * ROW_HEIGHT + 2 * EDGE_MARGIN;

/** A point in window coordinates. */
export interface MenuAnchor {
  x: number;
  y: number;
  /** The menu leaves this much below `y` uncovered, and scrolls if it has to. */
  height?: number;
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

interface MenuRowProps {
  item: MenuItem;
  isSelected: boolean;
  onPress: () => void;
}

function MenuRow({ item, isSelected, onPress }: MenuRowProps): ReactNode {
  const tone = item.isDestructive ? 'error' : undefined;
  return (
    <Pressable
      role="menuitem"
      disabled={item.isDisabled}
      className={clsx(
        'min-h-11 flex-row items-center gap-3 px-4 py-2 active:bg-muted',
        item.isDestructive && 'border-t border-border',
        item.isDisabled && 'opacity-40',
        isSelected && 'bg-selection',
      )}
      onPress={() => {
        playHaptic('light');
        onPress();
      }}
    >
      <Text tone={tone} className="flex-1 text-[15px]">
        {item.label}
      </Text>
      {item.icon && <Icon icon={item.icon} size={18} tone={tone} />}
      {isSelected && <SelectionBar />}
    </Pressable>
  );
}

function MenuRows({ items, onClose }: Pick<MenuProps, 'items' | 'onClose'>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);

  function activateItem(item: MenuItem): void {
    onClose();
    item.onSelect();
  }

  const selectedIndex = useListSelection(items, {
    onActivateItem: activateItem,
    isItemSelectable: (item) => !item.isDisabled,
    initialIndex: -1,
  });
  useEffect(() => {
    const y = Math.max(0, selectedIndex - 1) * ROW_HEIGHT;
    if (selectedIndex !== -1) scrollViewRef.current?.scrollTo({ y, animated: false });
  }, [selectedIndex]);

  return (
    <ScrollView ref={scrollViewRef} persistentScrollbar keyboardShouldPersistTaps="always">
      {items.map((item, index) => (
        <MenuRow
          key={item.label}
          item={item}
          isSelected={index === selectedIndex}
          onPress={() => activateItem(item)}
        />
      ))}
    </ScrollView>
  );
}

/** Returns the insets that confine a menu of `rowCount` rows to one side of its anchor. */
function useMenuBounds(anchor: MenuAnchor, rowCount: number): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  const frameBottom = useWindowDimensions().height - Math.max(insets.bottom, useKeyboardHeight());
  const { y, height } = anchor;
  if (height === undefined) return { top: 0, bottom: 0 };

  const heightAbove = y - insets.top;
  const heightBelow = frameBottom - y - height;
  if (Math.max(heightAbove, heightBelow) < MIN_MENU_HEIGHT) return { top: 0, bottom: 0 };
  return heightBelow >= Math.min(heightAbove, rowCount * ROW_HEIGHT + 2 * EDGE_MARGIN)
    ? { top: heightAbove + height, bottom: 0 }
    : { top: 0, bottom: heightBelow + height };
}

function OpenMenu({
  anchor,
  items,
  onClose,
  header,
}: MenuProps & { anchor: MenuAnchor }): ReactNode {
  const insets = useSafeAreaInsets();
  const bounds = useMenuBounds(anchor, items.length + (header ? 1 : 0));
  const { fontScale } = useWindowDimensions();
  useBackHandler(true, onClose);
  useKeyLayer({ Escape: onClose });

  // Two shrinkable spacers put the menu at the anchor, and shrink where it would leave the screen.
  return (
    <Portal>
      {/* On Android, gestures pass through a view that has no background. */}
      <Pressable
        role="button"
        aria-label="Close menu"
        className="absolute inset-0 bg-black/5"
        onPress={onClose}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 flex-row"
        style={{ ...bounds, padding: EDGE_MARGIN }}
      >
        <View
          pointerEvents="none"
          className="shrink"
          style={{ width: Math.max(0, anchor.x - insets.left) }}
        />
        <View
          pointerEvents="box-none"
          className="max-w-7/8"
          style={{ width: MENU_WIDTH * Math.max(1, fontScale) }}
        >
          <View
            pointerEvents="none"
            className="shrink"
            style={{ height: Math.max(0, anchor.y - insets.top - bounds.top) }}
          />
          <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={{ maxHeight: '100%' }}>
            <Card role="menu" className="shrink shadow-lg">
              {header}
              <MenuRows items={items} onClose={onClose} />
            </Card>
          </Animated.View>
        </View>
      </View>
    </Portal>
  );
}

export function Menu({ anchor, ...props }: MenuProps): ReactNode {
  return anchor !== null && <OpenMenu anchor={anchor} {...props} />;
}
