import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** `max-w-2xl`, as on Git and Settings, and a margin of 12 dp on each side. */
const MIN_CARD_WINDOW_WIDTH = 696;

/** Fills a narrow window, and is a centered card in a wider one. For a screen that is one list. */
export function CenteredColumn({ children }: { children: ReactNode }): ReactNode {
  const isCard = useWindowDimensions().width >= MIN_CARD_WINDOW_WIDTH;
  return (
    <View
      className={clsx(
        'w-full flex-1 self-center overflow-hidden',
        isCard && 'my-3 max-w-2xl rounded-xl border border-border',
      )}
    >
      {children}
    </View>
  );
}
