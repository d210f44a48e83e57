import type { ReactNode } from 'react';

import { Text } from './Text';

/** A path on one line. A long one is truncated at its start, since its end identifies it. */
export function PathCaption({ children }: { children: string }): ReactNode {
  return (
    <Text
      variant="mono"
      tone="mutedForeground"
      numberOfLines={1}
      ellipsizeMode="head"
      className="text-xs"
    >
      {children}
    </Text>
  );
}
