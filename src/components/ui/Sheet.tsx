import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import closeLine from '@iconify-icons/ri/close-line';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/files/useIsCompactLayout';
import { useKeyLayer } from '@/hooks/keyboard/useKeyLayer';
import { useApp } from '@/hooks/useApp';
import { useBackHandler } from '@/hooks/useBackHandler';
import { ContainerWidthContext } from '@/hooks/useContainerWidth';
import { useIsLargeFont } from '@/hooks/useIsLargeFont';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { usePopoverBounds } from '@/hooks/usePopoverBounds';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';

const SNAP_POINTS = ['50%', '90%'];
const TALL_SNAP_POINTS = ['90%'];
/** The library does not move a sheet to offset 0 without an animation. */
const FULL_SNAP_POINTS = ['99%'];
const CORNER_RADIUS = 24;

/** Material Design's limit for a bottom sheet. */
const MAX_SHEET_WIDTH = 640;
const POPOVER_SIZE = { width: 460, height: 420 };
const TALL_POPOVER_SIZE = { width: 460, height: 620 };

const styles = StyleSheet.create({
  hiddenHandle: { height: 1, padding: 0, opacity: 0 },
});

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Opens at 90% of the screen instead of 50%. */
  isTall?: boolean;
  /** Icon buttons beside the title. */
  actions?: ReactNode;
  /** Scrolls in a `SheetList` or a `BottomSheetScrollView`. */
  children: ReactNode;
}

/** The library's own tap gesture would close a sheet that a double tap has just opened. */
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const sheet = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      pressBehavior="none"
    >
      <Pressable
        role="button"
        aria-label="Close sheet"
        className="flex-1"
        onPress={() => sheet.close()}
      />
    </BottomSheetBackdrop>
  );
}

/** Omits the half-open position where it would show fewer than three rows. */
function useSnapPoints(isTall = false): string[] {
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isShortWindow = useIsShortWindow();
  const isLargeFont = useIsLargeFont();
  // A half-open sheet does not scroll, so the arrow keys could not reach its other rows.
  const hasHardwareKeyboard = useApp().hardwareKeyboard.isConnected();
  return isTall || hasHardwareKeyboard || isKeyboardOpen || isShortWindow || isLargeFont
    ? TALL_SNAP_POINTS
    : SNAP_POINTS;
}

/**
 * A popover is the same `BottomSheet` in a smaller frame, so that the content keeps its state when
 * the window changes between the two.
 */
function OpenSheet({ onClose, title, isTall, actions, children }: SheetProps): ReactNode {
  const { colors } = useTheme();
  const isPopover = useWindowLayout() === 'wide';
  // Above a phone's keyboard, the margin and the handle would take the height of a row.
  const isFullHeight = useIsCompactLayout() || isPopover;
  const snapPoints = useSnapPoints(isTall);
  const popoverBounds = usePopoverBounds(isTall ? TALL_POPOVER_SIZE : POPOVER_SIZE);
  const windowWidth = useWindowDimensions().width;
  const width = isPopover ? popoverBounds.width : Math.min(windowWidth, MAX_SHEET_WIDTH);
  useBackHandler(true, onClose);
  useKeyLayer({ Escape: onClose }, { isModal: true });

  return (
    <Portal>
      {isPopover && (
        <Pressable
          role="button"
          aria-label="Close sheet"
          className="absolute inset-0 bg-black/10"
          onPress={onClose}
        />
      )}
      <View
        collapsable={false}
        className={clsx(
          'absolute overflow-hidden',
          isPopover ? 'rounded-xl border border-border bg-surface shadow-lg' : 'inset-0',
        )}
        style={isPopover && popoverBounds}
      >
        <BottomSheet
          accessible={false}
          snapPoints={isFullHeight ? FULL_SNAP_POINTS : snapPoints}
          animateOnMount={!isPopover}
          enableDynamicSizing={false}
          enableOverDrag={!isPopover}
          enablePanDownToClose={!isPopover}
          // The portal's host ends above the keyboard, as in a window that resizes.
          android_keyboardInputMode="adjustResize"
          backdropComponent={isPopover ? undefined : Backdrop}
          containerStyle={{ marginHorizontal: isPopover ? 0 : (windowWidth - width) / 2 }}
          backgroundStyle={{ backgroundColor: colors.surface, borderRadius: CORNER_RADIUS }}
          handleStyle={isFullHeight && styles.hiddenHandle}
          handleIndicatorStyle={{ backgroundColor: colors.border, width: 48, height: 5 }}
          onClose={onClose}
        >
          <View className="flex-row items-center border-b border-border pr-1 pl-4">
            <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
              {title}
            </Text>
            {actions}
            <IconButton icon={closeLine} label="Close" onPress={onClose} />
          </View>
          <ContainerWidthContext value={width}>{children}</ContainerWidthContext>
        </BottomSheet>
      </View>
    </Portal>
  );
}

/** A bottom sheet, or in a wide window a popover at the control that opened it. */
export function Sheet(props: SheetProps): ReactNode {
  return props.isOpen && <OpenSheet {...props} />;
}
