import { clsx } from 'clsx';
import { identity } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEditorContext } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { useFloatingCards } from '@/hooks/editor/useFloatingCards';
import { useAppStore } from '@/hooks/useApp';
import { isOffsetHidden } from '@/lib/editor/folding/folds';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import { getCellRectangle, type Rectangle } from '@/lib/grid/geometry';
import type { CompilerReport } from '@/lib/model/compilerReport';
import { locateLabels } from '@/lib/report/locateLabels';

import { Text } from '../ui/Text';
import { getMarkTone, MARK_CLASSES, type MarkTone } from './markTone';

/** `BADGE_SCALE` is a fraction of the row height. The others are fractions of the badge size. */
const BADGE_SCALE = 0.64;
const FONT_SCALE = 0.75;
const LEFT_OVERHANG = 0.7;
const TOP_OVERHANG = 0.45;

interface LabelMarkerProps {
  number: number;
  tone: MarkTone;
  rectangle: Rectangle;
}

function LabelMarker({ number, tone, rectangle }: LabelMarkerProps): ReactNode {
  const { fill, outline } = MARK_CLASSES[tone];
  const size = Math.round(BADGE_SCALE * rectangle.height);
  const left = rectangle.left - LEFT_OVERHANG * size;
  const top = Math.max(0, rectangle.top - TOP_OVERHANG * size);
  return (
    <>
      <View
        pointerEvents="none"
        className={clsx('absolute rounded-sm border', outline)}
        style={rectangle}
      />
      <View
        testID="label-marker"
        pointerEvents="none"
        className={clsx('absolute items-center rounded-full', fill)}
        style={{ left, top, minWidth: size }}
      >
        <Text
          variant="header"
          allowFontScaling={false}
          className="text-background"
          style={{ fontSize: FONT_SCALE * size, lineHeight: size }}
        >
          {number}
        </Text>
      </View>
    </>
  );
}

function ReportMarkers({ report, level }: { report: CompilerReport; level: string }): ReactNode {
  const { editor, geometry } = useEditorContext();
  const editorState = useEditorState(identity);
  const path = useAppStore('openFiles', (state) => state.files[editor.fileId]?.path);
  const project = useAppStore('languageServer', (state) => state.project);
  if (path === undefined || project === null) return null;

  const displayMap = getDisplayMap(editorState, geometry.wrapOptions);
  return locateLabels(report, project.projectDirectory, { path, content: editorState.doc })
    .filter(({ from }) => !isOffsetHidden(editorState, from))
    .map((label) => {
      const { start, end } = displayMap.getRangePositions(label);
      const endColumn = end.row > start.row ? geometry.wrapOptions.columnCount : end.column;
      return (
        <LabelMarker
          key={label.number}
          number={label.number}
          tone={getMarkTone(label, level)}
          rectangle={getCellRectangle(
            start,
            geometry.metrics,
            Math.max(1, endColumn - start.column),
          )}
        />
      );
    });
}

/**
 * The numbers of the shown problem's labels, on their code. They lie over the text, because an inlay
 * would move the line between the two taps that select a word.
 */
export function LabelMarkers(): ReactNode {
  const diagnostic = useFloatingCards().find((card) => card.type === 'problem')?.diagnostic;
  if (diagnostic?.report === undefined) return null;
  return <ReportMarkers report={diagnostic.report} level={diagnostic.severity} />;
}
