import { Fragment, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { type LineChange, UNSUPPORTED_PATTERN_MESSAGE } from '@/lib/search/lineReplacer';
import { type LineResult, MAX_PREVIEW_PART_LENGTH } from '@/lib/search/ripgrepOutput';

import { Text } from '../ui/Text';

const MAX_LINE_COUNT = 3;

/** More changes than the preview can show. A generated file can have thousands in one line. */
const MAX_CHANGE_COUNT = 40;

interface ReplacementPreviewProps {
  lineResult: LineResult;
  changes: readonly LineChange[] | null;
}

/** A line with each match struck through, and its replacement after it. */
export function ReplacementPreview({ lineResult, changes }: ReplacementPreviewProps): ReactNode {
  const sliceLine = (from: number, to = Infinity): string =>
    lineResult.text.slice(from, Math.min(to, from + MAX_PREVIEW_PART_LENGTH));

  if (changes === null) {
    return (
      <Text variant="caption" tone="error" className="flex-1 py-1">
        {UNSUPPORTED_PATTERN_MESSAGE}
      </Text>
    );
  }
  return (
    <Text variant="mono" numberOfLines={MAX_LINE_COUNT} className="flex-1 py-1">
      {lineResult.preview.before}
      {changes.slice(0, MAX_CHANGE_COUNT).map(({ from, to, insert }, index) => (
        <Fragment key={from}>
          <NativeText className="text-error line-through">{sliceLine(from, to)}</NativeText>
          <NativeText className="font-mono-semibold text-success">{insert}</NativeText>
          {sliceLine(to, changes[index + 1]?.from)}
        </Fragment>
      ))}
    </Text>
  );
}
