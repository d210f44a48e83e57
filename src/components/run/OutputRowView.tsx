import { memo, type ReactNode } from 'react';

import { joinSpans, parseAnsiLines } from '@/lib/output/ansiLines';
import { formatLocation } from '@/lib/output/fileLinks';
import { linkSpans } from '@/lib/output/linkSpans';
import { OMISSION_TEXT, type OutputRow } from '@/lib/output/OutputBuffer';
import type { CompilerMessage } from '@/lib/output/outputEvent';

import { Text } from '../ui/Text';
import { LinkCard } from './LinkCard';
import { StyledText } from './StyledText';

function CompilerMessageCard({ message }: { message: CompilerMessage }): ReactNode {
  const [titleSpans = [], ...lines] = parseAnsiLines(message.rendered);
  const linkLabel = formatLocation(message.location);
  return (
    <LinkCard
      title={
        <>
          <StyledText spans={titleSpans} />
          {message.label !== null && <Text variant="caption">{message.label}</Text>}
        </>
      }
      location={message.location}
      lines={lines.filter((spans) => joinSpans(spans).trim() !== `--> ${linkLabel}`)}
    />
  );
}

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
