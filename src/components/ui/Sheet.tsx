import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import closeLine from '@iconify-icons/ri/close-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackHandler } from '@/hooks/useBackHandler';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';

const SNAP_POINTS = ['50%', '90%'];
const TALL_SNAP_POINTS = ['90%'];
const CORNER_RADIUS = 24;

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

export function Sheet({
  isOpen,
  onClose,
  title,
  isTall,
  actions,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const isShortWindow = useIsShortWindow();
  useBackHandler(isOpen, onClose);

  if (!isOpen) return null;
  return (
    <Portal>
      <View style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          snapPoints={isTall || isKeyboardOpen || isShortWindow ? TALL_SNAP_POINTS : SNAP_POINTS}
          enableDynamicSizing={false}
          enablePanDownToClose
          // The portal's host ends above the keyboard, as in a window that resizes.
          android_keyboardInputMode="adjustResize"
          backdropComponent={Backdrop}
          backgroundStyle={{ backgroundColor: colors.surface, borderRadius: CORNER_RADIUS }}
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
          {children}
        </BottomSheet>
      </View>
    </Portal>
  );
}
