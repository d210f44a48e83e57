import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GutterMarker } from '@/lib/editor/decorations';

const FILL_CLASSES: Partial<Record<GutterMarker['kind'], string>> = {
  myConflictSide: 'absolute inset-0 bg-success/10',
  theirConflictSide: 'absolute inset-0 bg-info/10',
};

export function isConflictMarker({ kind }: GutterMarker): boolean {
  return kind in FILL_CLASSES;
}

/** The tint of a row in one side of a merge conflict. */
export function ConflictFill({ marker }: { marker: GutterMarker }): ReactNode {
  return <View aria-label={marker.label} className={FILL_CLASSES[marker.kind]} />;
}
