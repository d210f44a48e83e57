import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/useApp';
import { formatShortLocation } from '@/lib/language/formatShortLocation';

import { PathCaption } from '../ui/PathCaption';

export function LocationLabel({ path, line }: { path: string; line: number }): ReactNode {
  const projectDirectory = useAppStore(
    'languageServer',
    (state) => state.project?.projectDirectory,
  );
  return <PathCaption>{formatShortLocation(path, line, projectDirectory ?? '/')}</PathCaption>;
}
