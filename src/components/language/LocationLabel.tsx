import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';
import { formatShortLocation } from '@/lib/language/formatShortLocation';

import { Text } from '../ui/Text';

export function LocationLabel({ path, line }: { path: string; line: number }): ReactNode {
  const projectDirectory = useAppStore(
    'languageServer',
    (state) => state.project?.projectDirectory,
  );
  return (
    <Text
      variant="mono"
      tone="mutedForeground"
      numberOfLines={1}
      ellipsizeMode="head"
      className="text-xs"
    >
      {formatShortLocation(path, line, projectDirectory ?? '/')}
    </Text>
  );
}
