import arrowDownSLine from '@iconify-icons/ri/arrow-down-s-line';
import arrowUpSLine from '@iconify-icons/ri/arrow-up-s-line';
import { clsx } from 'clsx';
import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useCommands } from '@/hooks/commands/useCommands';
import { useEventMarks } from '@/hooks/ownership/useEventMarks';
import { useApp } from '@/hooks/useApp';
import { useContainerWidth } from '@/hooks/useContainerWidth';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { OwnershipEvent, OwnershipReport } from '@/lib/ownership/OwnershipReport';

import { MessageText } from '../language/MessageText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CloseOwnershipButton } from './CloseOwnershipButton';
import { EVENT_STYLES, STATE_STYLES } from './ownershipStyles';
import { StateLine } from './StateLine';

const LEGEND_SAMPLE_LENGTH = 22;
/** From this width in dp, a short window has the buttons beside the sentence. */
const MIN_SINGLE_ROW_WIDTH = 640;
const NO_BREAK_SPACE = '\u00a0';

const STEP_COMMANDS = [
  {
    id: 'previousOwnershipStep',
    label: 'Previous ownership step',
    icon: arrowUpSLine,
    shortcuts: ['Shift+F7'],
    indexDelta: -1,
  },
  {
    id: 'nextOwnershipStep',
    label: 'Next ownership step',
    icon: arrowDownSLine,
    shortcuts: ['F7'],
    indexDelta: 1,
  },
];

interface StepProps {
  report: OwnershipReport;
  eventIndex: number;
}

function Legend({ report }: { report: OwnershipReport }): ReactNode {
  const states = [...report.statesByLineNumber.values()];
  if (report.events.some(({ isOverlap }) => isOverlap)) states.push('conflict');
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {uniq(states).map((state) => (
        <View key={state} className="flex-row items-center gap-1.5">
          <StateLine state={state} length={LEGEND_SAMPLE_LENGTH} isHorizontal />
          <Text tone="mutedForeground" className="text-xs">
            {state === 'live' && report.isReference ? 'Usable' : STATE_STYLES[state].label}
          </Text>
        </View>
      ))}
    </View>
  );
}

function EventSentence({ event }: { event: OwnershipEvent }): ReactNode {
  useEventMarks(event);
  const message = event.sentence.replace(/(?<=line) (?=\d)/g, NO_BREAK_SPACE);
  return <MessageText message={message} variant="caption" aria-live="polite" />;
}

function StepButtons({ report, eventIndex }: StepProps): ReactNode {
  const { selectEvent } = useApp().stores.ownership.getState();
  const commands = STEP_COMMANDS.map(({ indexDelta, ...command }) => ({
    ...command,
    scope: 'editor' as const,
    isEnabled: report.events[eventIndex + indexDelta] !== undefined,
    runCommand: () => selectEvent(eventIndex + indexDelta),
  }));
  useCommands(commands);
  return commands.map(({ id, label, icon, isEnabled, runCommand }) => (
    <IconButton
      key={id}
      icon={icon}
      label={label}
      isDisabled={!isEnabled}
      isRepeatable
      onPress={runCommand}
    />
  ));
}

/** One event at a time. The buttons are at the bottom, so that the sentence never moves them. */
export function OwnershipSteps({ report, eventIndex }: StepProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const isSingleRow = useContainerWidth() >= MIN_SINGLE_ROW_WIDTH && isShortWindow;
  const event = report.events[eventIndex];
  if (event === undefined) return null;
  const { label, icon, tone } = EVENT_STYLES[event.kind];
  const lineNumber = report.content.lineAt(event.range.from).number;
  return (
    <View className={clsx('shrink', isSingleRow && 'flex-row')}>
      <ScrollView persistentScrollbar keyboardShouldPersistTaps="always">
        <View className="gap-2 px-3 py-2.5">
          <EventSentence event={event} />
          <Legend report={report} />
        </View>
      </ScrollView>
      <View
        className={clsx(
          'flex-row items-center border-border pl-3',
          isSingleRow ? 'w-2/5 self-end' : 'border-t',
        )}
      >
        <Icon icon={icon} tone={tone} />
        <View className="flex-1 px-2 py-1">
          <Text variant="label" tone={tone}>
            {label}
          </Text>
          <Text tone="mutedForeground" className="text-xs">
            {`Line ${lineNumber} · Step ${eventIndex + 1} of ${report.events.length}`}
          </Text>
        </View>
        <StepButtons report={report} eventIndex={eventIndex} />
        <CloseOwnershipButton />
      </View>
    </View>
  );
}
