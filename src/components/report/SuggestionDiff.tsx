import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReportHunk } from '@/lib/model/compilerReport';
import { getHunkRows, type HunkRow } from '@/lib/report/hunkRows';

import { MarkedLine } from './MarkedLine';
import { PathHeading } from './PathHeading';

const ROW_STYLES = {
  context: { sign: '\u00a0', tone: 'info', className: 'border-transparent' },
  added: { sign: '+', tone: 'success', className: 'border-success bg-success/10' },
  removed: { sign: '−', tone: 'error', className: 'border-error bg-error/10' },
} as const;

function HunkRowView({ row: { kind, line, text, changedRanges } }: { row: HunkRow }): ReactNode {
  const { sign, tone, className } = ROW_STYLES[kind];
  return (
    <View
      accessible
      aria-label={`Line ${line + 1}, ${kind}: ${text}`}
      className={clsx('border-l-2 px-2 py-1', className)}
    >
      <MarkedLine
        gutterText={`${line + 1} ${sign}`}
        text={text}
        marks={changedRanges.map((range) => ({ ...range, tone }))}
      />
    </View>
  );
}

interface SuggestionDiffProps {
  hunks: readonly ReportHunk[];
  mainPath: string | undefined;
  /** The action under the diff. */
  children: ReactNode;
}

export function SuggestionDiff({ hunks, mainPath, children }: SuggestionDiffProps): ReactNode {
  return (
    <View className="overflow-hidden rounded-lg border border-border bg-background">
      {hunks.map((hunk, hunkIndex) => (
        <View key={hunkIndex}>
          {hunk.path !== (hunks[hunkIndex - 1]?.path ?? mainPath) && (
            <PathHeading path={hunk.path} />
          )}
          {getHunkRows(hunk).map((row, rowIndex) => (
            <HunkRowView key={rowIndex} row={row} />
          ))}
        </View>
      ))}
      {children}
    </View>
  );
}
