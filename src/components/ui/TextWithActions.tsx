import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** In dp at font scale 1: the width of a long word. */
const MIN_TEXT_WIDTH = 96;

interface TextWithActionsProps {
  actions: ReactNode;
  /** Styles the text's container. */
  className?: string;
  children: ReactNode;
}

/** Text with buttons at its end, which move below it where they would leave it too narrow. */
export function TextWithActions({ actions, className, children }: TextWithActionsProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
      {/* Without `shrink`: Yoga ignores the basis of a sole child that both grows and shrinks. */}
      <View className={clsx('grow', className)} style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}>
        {children}
      </View>
      {actions}
    </View>
  );
}
