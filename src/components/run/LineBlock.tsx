import { Fragment, memo, type ReactNode } from 'react';

import { linkSpans } from '@/lib/output/linkSpans';
import type { LineRow } from '@/lib/output/outputItems';

import { OutputText, Spans } from './StyledText';

const STATUS_STYLE = { isDim: true };

const Line = memo(function Line({ row }: { row: LineRow }): ReactNode {
  if (row.isStatus) {
    return <Spans spans={row.spans.map(({ text }) => ({ text, style: STATUS_STYLE }))} />;
  }
  return <Spans spans={linkSpans(row.spans)} />;
});

/** Consecutive lines share one text view, because a selection cannot span views. */
export const LineBlock = memo(
  function LineBlock({ rows }: { rows: readonly LineRow[] }): ReactNode {
    return (
      <OutputText lineCount={rows.length}>
        {rows.map((row, index) => (
          <Fragment key={index}>
            {index > 0 && '\n'}
            <Line row={row} />
          </Fragment>
        ))}
      </OutputText>
    );
  },
  (previous, next) =>
    previous.rows[0] === next.rows[0] && previous.rows.at(-1) === next.rows.at(-1),
);
