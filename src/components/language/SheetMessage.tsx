import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A half-open sheet is laid out at its full height, so a centered message would be off screen. */
export function SheetMessage({ children }: { children: ReactNode }): ReactNode {
  return <View className="h-64">{children}</View>;
}
