import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { Card } from './Card';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onCancel: () => void;
  onShow?: () => void;
  children: ReactNode;
}

/** A modal card, shown while it is mounted. Back cancels it; a tap outside does not. */
export function Dialog({ title, onCancel, onShow, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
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
        <Card className="my-2 w-full max-w-96 shrink rounded-2xl">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-5">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
        </Card>
      </View>
    </Modal>
  );
}
