import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactLayout } from '@/hooks/files/useIsCompactLayout';
import { useKeyLayer } from '@/hooks/keyboard/useKeyLayer';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { Card } from './Card';
import { FormScrollView } from './FormScrollView';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  isWide?: boolean;
  onCancel: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** A modal card, shown while it is mounted. Back cancels it; a tap outside does not. */
export function Dialog({ title, isWide, onCancel, onShow, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const isCompact = useIsCompactLayout();
  // A dialog is a window of its own, in which Android handles the arrows, Tab, Enter and Esc.
  useKeyLayer({}, { isModal: true });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
      onShow={onShow}
    >
      <View
        className="flex-1 items-center justify-center bg-black/40 px-6"
        style={{ paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, keyboardHeight) }}
      >
        <Card className={clsx('my-2 w-full shrink rounded-2xl', isWide ? 'max-w-2xl' : 'max-w-96')}>
          <FormScrollView className={isCompact ? 'gap-2 px-5 py-3' : 'gap-4 p-5'}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </FormScrollView>
        </Card>
      </View>
    </Modal>
  );
}
