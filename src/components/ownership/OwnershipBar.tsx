import { isEqual } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEditorContext } from '@/hooks/editor/editorContext';
import { useEditorState } from '@/hooks/editor/useEditorState';
import { useOwnershipView } from '@/hooks/ownership/useOwnershipView';
import { isOffsetHidden } from '@/lib/editor/folding/folds';
import { getDisplayMap } from '@/lib/editor/layout/DisplayMap';
import { layOutBar } from '@/lib/ownership/layOutBar';
import type { OwnershipReport } from '@/lib/ownership/OwnershipReport';

import { Icon } from '../ui/Icon';
import { EVENT_STYLES } from './ownershipStyles';
import { StateLine } from './StateLine';

const ICON_SIZE = 14;
/** The line lies between the line numbers and the code. */
const LINE_COLUMN_WIDTH = 12;

function ReportBar({ report }: { report: OwnershipReport }): ReactNode {
  const { metrics, wrapOptions, gutterWidth } = useEditorContext().geometry;
  const { rowHeight } = metrics;
  const layout = useEditorState((state) => {
    // An edit reaches this component before the store has marked the report as outdated.
    if (!state.doc.eq(report.content)) return null;
    const displayMap = getDisplayMap(state, wrapOptions);
    return layOutBar(report, (offset) =>
      isOffsetHidden(state, offset) ? null : displayMap.getCursorPosition(offset).row,
    );
  }, isEqual);

  return (
    <View pointerEvents="none" className="absolute inset-y-0 left-0" style={{ width: gutterWidth }}>
      {layout?.segments.map(({ state, startRow, endRow }, index) => (
        <View
          key={index}
          testID={`ownership-${state}`}
          className="absolute right-0 items-center bg-background"
          style={{ top: (startRow + 0.5) * rowHeight, width: LINE_COLUMN_WIDTH }}
        >
          <StateLine state={state} length={(endRow - startRow) * rowHeight} />
        </View>
      ))}
      {layout?.markers.map(({ row, kind }) => (
        <View
          key={row}
          className="absolute left-0 justify-center bg-background pl-0.5"
          style={{ top: row * rowHeight, height: rowHeight }}
        >
          <Icon
            icon={EVENT_STYLES[kind].icon}
            tone={EVENT_STYLES[kind].tone}
            size={Math.min(ICON_SIZE, rowHeight)}
          />
        </View>
      ))}
    </View>
  );
}

/** The variable's state beside each line, and an icon for each event, over the gutter's own marks. */
export function OwnershipBar(): ReactNode {
  const result = useOwnershipView()?.result;
  return result?.status === 'ready' && <ReportBar report={result.report} />;
}
