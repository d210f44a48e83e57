import { memo, type ReactNode } from 'react';

import { linkSpans } from '@/lib/output/linkSpans';
import { OMISSION_TEXT, type OutputRow } from '@/lib/output/OutputBuffer';

import { Text } from '../ui/Text';
import { CompilerMessageCard } from './CompilerMessageCard';
import { StyledText } from './StyledText';

function OmissionNote(): ReactNode {
  return (
    <Text variant="caption" tone="mutedForeground" className="py-3 text-center">
      {OMISSION_TEXT}
    </Text>
  );
}

export const OutputRowView = memo(function OutputRowView({ row }: { row: OutputRow }): ReactNode {
  if (row.kind === 'message') return <CompilerMessageCard message={row.message} />;
  if (row.kind === 'omission') return <OmissionNote />;
  return <StyledText spans={linkSpans(row.spans)} />;
});
