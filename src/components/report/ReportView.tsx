import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CompilerReport, ReportNote } from '@/lib/model/compilerReport';
import type { SourceLocation } from '@/lib/output/outputEvent';

import { MessageText } from '../language/MessageText';
import { Text } from '../ui/Text';
import { ExcerptList } from './ExcerptList';
import { SuggestionDiff } from './SuggestionDiff';

/** As many as rustc prints. A name such as `Error` has dozens of possible imports. */
const MAX_SUGGESTION_COUNT = 4;

interface ReportViewProps {
  report: CompilerReport;
  /** `error` or `warning`. */
  level: string;
  onOpenLocation: (location: SourceLocation) => void;
  renderSuggestionAction?: (suggestionIndex: number) => ReactNode;
}

function NoteView({
  note: { level, message, excerpts, suggestions },
  report,
  onOpenLocation,
  renderSuggestionAction,
}: ReportViewProps & { note: ReportNote }): ReactNode {
  const mainPath = report.excerpts[0]?.path;
  // The indentation aligns lines in a terminal's monospace font.
  const text = message.replace(/^ +/gm, '');
  return (
    <View className="gap-2">
      <MessageText
        selectable
        message={`${upperFirst(level)}: ${text}`}
        variant="caption"
        tone={suggestions.length > 0 ? 'foreground' : 'mutedForeground'}
      />
      <ExcerptList
        excerpts={excerpts}
        level={level}
        mainPath={mainPath}
        onOpenLocation={onOpenLocation}
      />
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ index, hunks }) => (
        <SuggestionDiff key={index} hunks={hunks} mainPath={mainPath}>
          {renderSuggestionAction?.(index)}
        </SuggestionDiff>
      ))}
      {suggestions.length > MAX_SUGGESTION_COUNT && (
        <Text variant="caption" tone="mutedForeground">
          Code Actions has {suggestions.length - MAX_SUGGESTION_COUNT} more.
        </Text>
      )}
    </View>
  );
}

/** The body of a compiler message, at any width: nothing in it scrolls sideways or is cut off. */
export function ReportView(props: ReportViewProps): ReactNode {
  const { report, level, onOpenLocation } = props;
  return (
    <View aria-label="Compiler report" className="gap-3">
      <ExcerptList
        excerpts={report.excerpts}
        level={level}
        mainPath={report.excerpts[0]?.path}
        onOpenLocation={onOpenLocation}
      />
      {report.notes.map((note, index) => (
        <NoteView key={index} {...props} note={note} />
      ))}
    </View>
  );
}
