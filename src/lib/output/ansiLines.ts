/* eslint-disable no-control-regex -- This module parses control characters. */
import { applySgrParameters, type TextStyle } from './textStyle';

export interface StyledSpan {
  text: string;
  style: TextStyle;
}

export interface AnsiLineParser {
  appendText: (text: string) => void;
  /** Returns the text after the last line break, such as a prompt. */
  getOpenLine: () => readonly StyledSpan[];
}

/** A longer line continues on a new one, so that a limit on lines also bounds memory. */
export const MAX_LINE_LENGTH = 1_000;

/** Android's text view has no tab stops, so a tab becomes spaces, as many as in a terminal. */
const TAB_WIDTH = 8;

const CSI_PATTERN = /\x1b\[([0-?]{0,64})[ -/]?([@-~])/;
const OSC_PATTERN = /\x1b\][^\x07\x1b\n]{0,2048}(?:\x07|\x1b\\)/;
/** `tput sgr0` selects a character set before it resets the style. */
const CHARACTER_SET_PATTERN = /\x1b\([0-~]/;
const C0_CONTROL_PATTERN = /[\x00-\x1f]/;

const CONTROL_PATTERN = new RegExp(
  [CSI_PATTERN, OSC_PATTERN, CHARACTER_SET_PATTERN, C0_CONTROL_PATTERN]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

/** Matches the start of one of the sequences above at the end of a chunk. */
const INCOMPLETE_SEQUENCE_PATTERN = /\x1b(?:\[[0-?]{0,64}[ -/]?|\][^\x07\x1b\n]{0,2048}\x1b?|\()?$/;

const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

/** Removes escape sequences and controls other than tab and line feed. */
export function stripAnsi(text: string): string {
  return text.replace(CONTROL_PATTERN, (control) => (/^[\t\n]$/.test(control) ? control : ''));
}

/** Splits a stream into styled lines. Text after a carriage return replaces its line. */
export function createAnsiLineParser(
  onLine: (spans: readonly StyledSpan[]) => void,
): AnsiLineParser {
  let spans: StyledSpan[] = [];
  let lineLength = 0;
  let style: TextStyle = {};
  let isAfterCarriageReturn = false;
  let incompleteSequence = '';

  function clearLine(): void {
    spans = [];
    lineLength = 0;
    isAfterCarriageReturn = false;
  }

  function endLine(): void {
    onLine(spans);
    clearLine();
  }

  function appendSpan(text: string): void {
    const previousText = spans.at(-1)?.style === style ? spans.pop()?.text : undefined;
    spans.push({ text: (previousText ?? '') + text, style });
    lineLength += text.length;
  }

  function appendPrintableText(text: string): void {
    if (text !== '' && isAfterCarriageReturn) clearLine();
    let startIndex = 0;
    while (startIndex < text.length) {
      if (lineLength >= MAX_LINE_LENGTH) endLine();
      let endIndex = startIndex + MAX_LINE_LENGTH - lineLength;
      if (LOW_SURROGATE_PATTERN.test(text.charAt(endIndex))) endIndex++;
      appendSpan(text.slice(startIndex, endIndex));
      startIndex = endIndex;
    }
  }

  function applyControl([control, parameters = '', finalByte]: RegExpExecArray): void {
    if (control === '\n') endLine();
    else if (control === '\t')
      appendPrintableText(' '.repeat(TAB_WIDTH - (lineLength % TAB_WIDTH)));
    else if (control === '\r') isAfterCarriageReturn = true;
    else if (finalByte === 'K' && (isAfterCarriageReturn || parameters === '2')) clearLine();
    else if (finalByte === 'm') style = applySgrParameters(style, parameters);
  }

  function appendText(chunk: string): void {
    const bufferedText = incompleteSequence + chunk;
    incompleteSequence = INCOMPLETE_SEQUENCE_PATTERN.exec(bufferedText)?.[0] ?? '';
    const text = bufferedText.slice(0, bufferedText.length - incompleteSequence.length);

    let startIndex = 0;
    for (const match of text.matchAll(CONTROL_PATTERN)) {
      appendPrintableText(text.slice(startIndex, match.index));
      applyControl(match);
      startIndex = match.index + match[0].length;
    }
    appendPrintableText(text.slice(startIndex));
  }

  return { appendText, getOpenLine: () => [...spans] };
}

export function parseAnsiLines(text: string): (readonly StyledSpan[])[] {
  const lines: (readonly StyledSpan[])[] = [];
  createAnsiLineParser((spans) => lines.push(spans)).appendText(`${text}\n`);
  return lines;
}

export function joinSpans(spans: readonly StyledSpan[]): string {
  return spans.map((span) => span.text).join('');
}
