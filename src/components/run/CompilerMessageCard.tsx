import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenLocation } from '@/hooks/useOpenLocation';
import { joinSpans, parseAnsiLines, stripAnsi } from '@/lib/output/ansiLines';
import { formatLocation } from '@/lib/output/fileLinks';
import type { CompilerMessage } from '@/lib/output/outputEvent';

import { MessageText } from '../language/MessageText';
import { SeverityIcon } from '../language/SeverityIcon';
import { ReportView } from '../report/ReportView';
import { Text } from '../ui/Text';
import { LinkCard, LinkCardLines } from './LinkCard';
import { StyledText } from './StyledText';

/** Its groups are the error code and the message, which ends at the line with the location. */
const HEADLINE_PATTERN = /^\w+(?:\[(\w+)\])?: (.*?)(?:\n *--> |$)/s;

/** For a message without a report: one from an older log, or one that is too large. */
function RenderedMessageCard({ message }: { message: CompilerMessage }): ReactNode {
  const [titleSpans = [], ...lines] = parseAnsiLines(message.rendered);
  const locationLine = `--> ${formatLocation(message.location)}`;
  return (
    <LinkCard
      title={
        <>
          <StyledText spans={titleSpans} />
          {message.label !== null && <Text variant="caption">{message.label}</Text>}
        </>
      }
      location={message.location}
    >
      <LinkCardLines lines={lines.filter((spans) => joinSpans(spans).trim() !== locationLine)} />
    </LinkCard>
  );
}

export function CompilerMessageCard({ message }: { message: CompilerMessage }): ReactNode {
  const openLocation = useOpenLocation();
  const { isError, rendered, location, report } = message;
  if (report === undefined) return <RenderedMessageCard message={message} />;

  const severity = isError ? 'error' : 'warning';
  const [, code = '', headline = ''] = HEADLINE_PATTERN.exec(stripAnsi(rendered)) ?? [];
  return (
    <LinkCard
      title={
        <View className="gap-1 pb-1">
          <View className="flex-row items-center gap-1.5">
            <SeverityIcon severity={severity} />
            <Text variant="overline" tone={severity}>{`${severity} ${code}`}</Text>
          </View>
          <MessageText message={headline} variant="label" />
        </View>
      }
      location={location}
    >
      <View className="px-3 pb-3">
        <ReportView
          report={report}
          level={severity}
          onOpenLocation={(excerptLocation) => void openLocation(excerptLocation)}
        />
      </View>
    </LinkCard>
  );
}
