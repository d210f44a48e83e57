import { maxBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReportExcerpt } from '@/lib/model/compilerReport';
import type { SourceLocation } from '@/lib/output/outputEvent';

import { Pressable } from '../ui/Pressable';
import { MarkedLine } from './MarkedLine';
import { MarkLabel } from './MarkLabel';
import { getMarkTone } from './markTone';
import { PathHeading } from './PathHeading';

interface ExcerptProps {
  excerpt: ReportExcerpt;
  level: string;
}

function ContinuationLines({ excerpt, level }: ExcerptProps): ReactNode {
  const { marks, continuation = [] } = excerpt;
  const mark = maxBy(marks, ({ endLine }) => endLine);
  if (mark === undefined) return null;
  return continuation.map(({ line, text, to }, index) => {
    const nextLine = continuation[index + 1]?.line ?? line + 1;
    return (
      <MarkedLine
        key={line}
        gutterText={String(line + 1)}
        text={nextLine > line + 1 ? `${text} …` : text}
        marks={[{ from: 0, to, tone: getMarkTone(mark, level) }]}
      />
    );
  });
}

function ExcerptContent({ excerpt, level }: ExcerptProps): ReactNode {
  const { line, text, marks, continuation } = excerpt;
  const isTruncated = continuation === undefined && marks.some(({ endLine }) => endLine > line);
  return (
    <>
      <MarkedLine
        gutterText={String(line + 1)}
        text={isTruncated ? `${text} …` : text}
        marks={marks.map((mark) => ({
          ...mark,
          tone: getMarkTone(mark, level),
          // The tint alone identifies a line's only mark, unless that marks missing code.
          number: marks.length > 1 || mark.from === mark.to ? mark.label?.number : undefined,
        }))}
      />
      <ContinuationLines excerpt={excerpt} level={level} />
      {marks.map(
        (mark, index) =>
          mark.label && <MarkLabel key={index} {...mark.label} tone={getMarkTone(mark, level)} />,
      )}
    </>
  );
}

interface ExcerptListProps {
  excerpts: readonly ReportExcerpt[];
  level: string;
  /** Excerpts from this file have no path heading. Those from other files do. */
  mainPath: string | undefined;
  onOpenLocation: (location: SourceLocation) => void;
}

/** Lines of source, each above its labels. A tap opens the line. */
export function ExcerptList({
  excerpts,
  level,
  mainPath,
  onOpenLocation,
}: ExcerptListProps): ReactNode {
  if (excerpts.length === 0) return null;
  return (
    <View className="overflow-hidden rounded-lg border border-border bg-background">
      {excerpts.map((excerpt, index) => {
        const { path, line, column, marks } = excerpt;
        return (
          <View key={index} className={index > 0 ? 'border-t border-border' : undefined}>
            {path !== (excerpts[index - 1]?.path ?? mainPath) && <PathHeading path={path} />}
            <Pressable
              role="link"
              accessibilityHint={`Goes to line ${line + 1}`}
              className="min-h-11 justify-center gap-1.5 p-2 active:bg-muted"
              onPress={() => onOpenLocation({ path, line, column: column + (marks[0]?.from ?? 0) })}
            >
              <ExcerptContent excerpt={excerpt} level={level} />
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}
