import type { ReactNode } from 'react';

import { shortenForeignPath } from '@/lib/language/formatShortLocation';

import { Text } from '../ui/Text';

export function PathHeading({ path }: { path: string }): ReactNode {
  return (
    <Text variant="mono" tone="mutedForeground" className="px-2 pt-2 text-xs">
      {shortenForeignPath(path)}
    </Text>
  );
}
