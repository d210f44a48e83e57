import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** The height in dp of an `EmptyState` at a font scale of 1. */
const MESSAGE_HEIGHT = 256;

/** A half-open sheet is laid out at its full height, so a centered message would be off screen. */
export function SheetMessage({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="shrink" style={{ height: MESSAGE_HEIGHT * fontScale }}>
      {children}
    </View>
  );
}
