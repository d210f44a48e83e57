import { createAnsiLineParser, joinSpans, stripAnsi, type StyledSpan } from './ansiLines';
import type { CompilerMessage, OutputEvent, RunFailure, TestResult } from './outputEvent';

/** Bounds the memory that a run's output takes on screen. Older rows are dropped. */
export const MAX_ROW_COUNT = 10_000;

/** `index` counts from the run's first row, so it identifies a row after others are dropped. */
export type OutputRow =
  | { kind: 'line'; index: number; spans: readonly StyledSpan[] }
  | { kind: 'message'; index: number; message: CompilerMessage };

export interface RunOutput {
  rows: readonly OutputRow[];
  testResults: readonly TestResult[];
  failure: RunFailure | null;
}

export interface OutputBuffer {
  applyEvent: (event: OutputEvent) => void;
  getOutput: () => RunOutput;
}

export function createOutputBuffer(): OutputBuffer {
  let rows: OutputRow[] = [];
  let rowCount = 0;
  let failure: RunFailure | null = null;
  const testResults: TestResult[] = [];
  const lineParser = createAnsiLineParser((spans) => {
    appendRow({ kind: 'line', index: rowCount, spans });
  });

  function appendRow(row: OutputRow): void {
    rows.push(row);
    rowCount++;
    // Trimming in batches keeps the cost per row constant.
    if (rows.length === 2 * MAX_ROW_COUNT) rows = rows.slice(-MAX_ROW_COUNT);
  }

  function applyEvent(event: OutputEvent): void {
    switch (event.type) {
      case 'text':
        lineParser.appendText(event.text);
        break;
      case 'message':
        appendRow({ kind: 'message', index: rowCount, message: event.message });
        break;
      case 'test':
        testResults[event.result.index] = event.result;
        break;
      case 'failure':
        failure = event.failure;
        break;
    }
  }

  function getOutput(): RunOutput {
    const spans = lineParser.getOpenLine();
    const openRows: OutputRow[] =
      spans.length > 0 ? [{ kind: 'line', index: rowCount, spans }] : [];
    return {
      rows: rows.concat(openRows).slice(-MAX_ROW_COUNT),
      testResults: [...testResults],
      failure,
    };
  }

  return { applyEvent, getOutput };
}

/** Skips text that precedes the last `MAX_ROW_COUNT` lines, since a log can hold millions. */
export function replayEvents(events: readonly OutputEvent[]): RunOutput {
  let laterLineCount = 0;
  const firstNeededIndex = events.findLastIndex((event) => {
    if (event.type === 'text') laterLineCount += event.text.split('\n').length - 1;
    return laterLineCount > MAX_ROW_COUNT;
  });

  const buffer = createOutputBuffer();
  for (const [index, event] of events.entries()) {
    if (index >= firstNeededIndex || event.type !== 'text') buffer.applyEvent(event);
  }
  return buffer.getOutput();
}

export function getPlainText({ rows }: RunOutput): string {
  return rows
    .map((row) => (row.kind === 'line' ? joinSpans(row.spans) : stripAnsi(row.message.rendered)))
    .join('\n');
}
