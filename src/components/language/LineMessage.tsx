import { clsx } from 'clsx';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { findMissingCrate } from '@/lib/crates/findMissingCrate';
import type { CardHeights } from '@/lib/editor/layout/cardLayout';
import type { Diagnostic } from '@/lib/model/diagnostic';
import { getHeadline, listLabels, type ReportLabel } from '@/lib/report/reportLabels';

import { AddCrateButton } from '../dependencies/AddCrateButton';
import { MarkLabel } from '../report/MarkLabel';
import { getMarkTone } from '../report/markTone';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { LineMessageButtons } from './LineMessageButtons';
import { MessageText } from './MessageText';
import { SeverityIcon } from './SeverityIcon';

/** Covers the common borrow errors. Details shows any further labels. */
const MAX_LABEL_COUNT = 4;
const MAX_LINE_COUNT = 3;
const COMPACT_LINE_COUNT = 2;
/** A line holds at least this many characters at a width of 360 dp and the default font size. */
const MIN_LINE_LENGTH = 32;

const LINE_HEIGHT = 20;
const ROW_GAP = 4;
const TOP_PADDING = 8;
/** The height in dp of a touch target plus the card's border. */
const BUTTON_ROW_HEIGHT = 46;

function listShownLabels({ report }: Diagnostic): ReportLabel[] {
  return listLabels(report?.excerpts).slice(0, MAX_LABEL_COUNT);
}

/** The card's position is computed before layout, so each text gets a fixed line count. */
function getLineLimit(text: string, fontScale: number): number {
  const getLineCount = (line: string): number =>
    Math.ceil((line.length * fontScale) / MIN_LINE_LENGTH);
  return Math.min(MAX_LINE_COUNT, sumBy(text.split('\n'), getLineCount));
}

export function getLineMessageHeights(diagnostic: Diagnostic, fontScale: number): CardHeights {
  const lineHeight = LINE_HEIGHT * fontScale;
  const texts = [getHeadline(diagnostic), ...listShownLabels(diagnostic).map(({ text }) => text)];
  const textHeight = sumBy(texts, (text) => getLineLimit(text, fontScale) * lineHeight + ROW_GAP);
  return {
    minHeight: Math.max(BUTTON_ROW_HEIGHT, COMPACT_LINE_COUNT * lineHeight + ROW_GAP),
    preferredHeight: Math.max(BUTTON_ROW_HEIGHT, TOP_PADDING + textHeight) + BUTTON_ROW_HEIGHT,
  };
}

interface LineMessageProps {
  diagnostic: Diagnostic;
  isCompact: boolean;
  className: string;
}

/** The problem on the cursor's line. Its buttons are in the same corner in both layouts. */
export function LineMessage({ diagnostic, isCompact, className }: LineMessageProps): ReactNode {
  const { severity, message } = diagnostic;
  const { fontScale } = useWindowDimensions();
  const showPanel = useAppStore('languageTools', (state) => state.showPanel);
  const showDetails = (): void => showPanel({ type: 'problems', expandedDiagnostic: diagnostic });
  const detailsButtonProps = {
    role: 'button',
    accessibilityHint: `Shows the details of the ${severity}`,
    onPress: showDetails,
  } as const;

  if (isCompact) {
    return (
      <Card className={clsx('mx-2 flex-row items-center shadow-lg', className)}>
        <Pressable
          {...detailsButtonProps}
          className="min-h-11 flex-1 flex-row items-center gap-2 pl-3 active:bg-muted"
        >
          <SeverityIcon severity={severity} />
          <MessageText
            message={message}
            variant="caption"
            numberOfLines={COMPACT_LINE_COUNT}
            className="min-w-0 flex-1"
          />
        </Pressable>
        <LineMessageButtons diagnostic={diagnostic} />
      </Card>
    );
  }

  const headline = getHeadline(diagnostic);
  return (
    <Card className={clsx('mx-2 shadow-lg', className)}>
      <Pressable
        {...detailsButtonProps}
        className="min-h-11 justify-center gap-1 px-3 pt-2 active:bg-muted"
      >
        <View className="flex-row gap-2">
          <SeverityIcon severity={severity} />
          <MessageText
            message={headline}
            variant="label"
            numberOfLines={getLineLimit(headline, fontScale)}
            className="min-w-0 flex-1"
          />
        </View>
        {listShownLabels(diagnostic).map((label) => (
          <MarkLabel
            key={label.number}
            {...label}
            tone={getMarkTone(label, severity)}
            numberOfLines={getLineLimit(label.text, fontScale)}
          />
        ))}
      </Pressable>
      <View className="flex-row">
        <View className="mr-auto shrink">
          {findMissingCrate(diagnostic) === undefined ? (
            <Button label="Details" variant="ghost" size="medium" onPress={showDetails} />
          ) : (
            <AddCrateButton diagnostic={diagnostic} variant="ghost" />
          )}
        </View>
        <LineMessageButtons diagnostic={diagnostic} />
      </View>
    </Card>
  );
}
