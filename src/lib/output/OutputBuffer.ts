import { createAnsiLineParser, joinSpans, stripAnsi, type StyledSpan } from './ansiLines';
import type { CompilerMessage, OutputEvent, RunFailure, TestResult } from './outputEvent';

/** These bound the memory of a run's output on screen. The rows between them are dropped. */
export const HEAD_ROW_COUNT = 1_000;
export const TAIL_ROW_COUNT = 10_000;

/** `index` counts from the run's first row, so it identifies a row after others are dropped. */
export type OutputRow =
  | { kind: 'line'; index: number; spans: readonly StyledSpan[]; isStatus?: boolean }
  | { kind: 'message'; index: number; message: CompilerMessage }
  | { kind: 'omission'; index: number };

export interface RunOutput {
  rows: readonly OutputRow[];
  /** The `index` of the program's first row. Null until it has started. */
  programStartIndex: number | null;
  testResults: readonly TestResult[];
  failure: RunFailure | null;
}

export interface OutputBuffer {
  applyEvent: (event: OutputEvent) => void;
  getOutput: () => RunOutput;
}

const OMISSION_ROW: OutputRow = { kind: 'omission', index: HEAD_ROW_COUNT };

function trimRows(rows: OutputRow[]): OutputRow[] {
  if (rows.length <= HEAD_ROW_COUNT + TAIL_ROW_COUNT) return rows;
  return rows.slice(0, HEAD_ROW_COUNT).concat(OMISSION_ROW, rows.slice(-TAIL_ROW_COUNT));
}

/** True once each new row evicts an earlier one. */
export function hasOmittedRows(rows: readonly OutputRow[]): boolean {
  return rows[HEAD_ROW_COUNT] === OMISSION_ROW;
}

export function createOutputBuffer(): OutputBuffer {
  let rows: OutputRow[] = [];
  let rowCount = 0;
  let failure: RunFailure | null = null;
  const testResults: TestResult[] = [];
  let programStartIndex: number | null = null;
  let isStatus: boolean | undefined;
  let lineParser = createAnsiLineParser(appendLine);

  function appendLine(spans: readonly StyledSpan[]): void {
    appendRow({ kind: 'line', index: rowCount, spans, isStatus });
  }

  function eraseLines(lineCount: number): void {
    rowCount = Math.max(programStartIndex ?? 0, rowCount - lineCount);
    rows = rows.filter((row) => row.index < rowCount);
    lineParser = createAnsiLineParser(appendLine);
  }

  function appendRow(row: OutputRow): void {
    rows.push(row);
    rowCount++;
    // Trimming in batches keeps the cost per row constant.
    if (rows.length === 2 * TAIL_ROW_COUNT) rows = trimRows(rows);
  }

  function applyEvent(event: OutputEvent): void {
    switch (event.type) {
      case 'text':
        isStatus = event.isStatus;
        lineParser.appendText(event.text);
        break;
      case 'start':
        programStartIndex = rowCount;
        break;
      case 'erase':
        eraseLines(event.lineCount);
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
      rows: trimRows(rows.concat(openRows)),
      programStartIndex,
      testResults: [...testResults],
      failure,
    };
  }

  return { applyEvent, getOutput };
}

/** Returns a predicate that holds once the events given to it exceed `maxLineCount` lines. */
function createLineLimit(maxLineCount: number): (event: OutputEvent) => boolean {
  let lineCount = 0;
  return (event) => {
    if (event.type === 'text') lineCount += event.text.split('\n').length - 1;
    return lineCount > maxLineCount;
  };
}

/** Skips the text whose rows would be dropped, since a log can hold millions of lines. */
export function replayEvents(events: readonly OutputEvent[]): RunOutput {
  const lastHeadIndex = events.findIndex(createLineLimit(HEAD_ROW_COUNT));
  const firstTailIndex = events.findLastIndex(createLineLimit(TAIL_ROW_COUNT));

  const buffer = createOutputBuffer();
  for (const [index, event] of events.entries()) {
    const isDropped = event.type === 'text' && index > lastHeadIndex && index < firstTailIndex;
    if (!isDropped) buffer.applyEvent(event);
  }
  return buffer.getOutput();
}

export const OMISSION_TEXT = 'Lines in between are not shown.';

function getRowText(row: OutputRow): string {
  if (row.kind === 'omission') return `[${OMISSION_TEXT}]`;
  return row.kind === 'line' ? joinSpans(row.spans) : stripAnsi(row.message.rendered);
}

export function getPlainText({ rows }: RunOutput): string {
  return rows.map(getRowText).join('\n');
}
