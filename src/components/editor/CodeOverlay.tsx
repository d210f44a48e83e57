import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEditorContext } from '@/hooks/editor/editorContext';

import { OwnershipBar } from '../ownership/OwnershipBar';
import { LabelMarkers } from '../report/LabelMarkers';
import { Cursor } from './Cursor';
import { GutterButtons } from './GutterButtons';
import { SelectionHandles } from './SelectionHandles';

/** The layer that is drawn over the code and scrolls with it. */
export function CodeOverlay(): ReactNode {
  const { gutterWidth } = useEditorContext().geometry;
  return (
    <>
      <GutterButtons />
      <OwnershipBar />
      <View
        pointerEvents="box-none"
        className="absolute inset-y-0 right-0"
        style={{ left: gutterWidth }}
      >
        <LabelMarkers />
        <Cursor />
        <SelectionHandles />
      </View>
    </>
  );
}
