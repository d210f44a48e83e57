import { attempt } from 'es-toolkit';
import { z } from 'zod';

/** The prefix of each JSON event from libtest and from the app's runner. */
const EVENT_PREFIX = '{ "type": "';

/** An event contains all of its test's output. Only the head and tail of a longer one are kept. */
const MAX_EVENT_LENGTH = 1024 * 1024;

const harnessEventSchema = z.union([
  z.object({
    type: z.literal('test'),
    event: z.enum(['started', 'timeout', 'ok', 'failed', 'ignored']),
    name: z.string(),
    stdout: z.string().optional(),
    /** The reason for `#[ignore]`, or for the failure of `#[should_panic]`. */
    message: z.string().optional(),
  }),
  z.object({
    type: z.enum(['test', 'benchmark']).transform(() => 'definition' as const),
    event: z.literal('discovered'),
    name: z.string(),
    source_path: z.string(),
    start_line: z.int(),
    start_col: z.int(),
  }),
  z.object({ type: z.literal('suite'), event: z.literal('started'), test_count: z.int() }),
  z.object({
    type: z.literal('suite'),
    event: z.enum(['ok', 'failed']),
    passed: z.int(),
    failed: z.int(),
    ignored: z.int(),
    measured: z.int(),
    filtered_out: z.int(),
    exec_time: z.number().default(0),
  }),
  z.object({ type: z.literal('report'), total_time: z.number() }),
  // The remaining events come from the scripts in testScripts.ts.
  z.object({ type: z.literal('executable'), event: z.literal('started'), key: z.string() }),
  z.object({ type: z.literal('executable'), event: z.literal('exited'), code: z.int() }),
  z.object({ type: z.literal('doctest'), bundle_line: z.int() }),
]);

export type HarnessEvent = z.infer<typeof harnessEventSchema>;
export type TestEvent = Extract<HarnessEvent, { type: 'test' }>;
export type SuiteEvent = Extract<HarnessEvent, { type: 'suite' }>;

export interface HarnessStreamParser {
  appendText: (text: string) => void;
  finishOutput: () => void;
}

function parseEvent(json: string): HarnessEvent | null {
  return attempt(() => harnessEventSchema.parse(JSON.parse(json)))[1];
}

/** Removes the middle of the event's `stdout`, without splitting an escape sequence. */
function shortenEvent(json: string): string {
  const start = json.slice(0, MAX_EVENT_LENGTH / 4).replace(/\\+(u\w{0,3})?$/, '');
  const endIndex = json.length - MAX_EVENT_LENGTH / 4;
  let backslashCount = 0;
  while (json[endIndex - backslashCount - 1] === '\\') backslashCount++;
  return `${start}\\n…\\n${json.slice(endIndex - (backslashCount % 2))}`;
}

/** Returns the index from which the incomplete `line` can become an event. */
function findPossibleEvent(line: string): number {
  const prefixIndex = line.lastIndexOf(EVENT_PREFIX);
  if (prefixIndex !== -1) return prefixIndex;
  const braceIndex = line.lastIndexOf('{');
  const isPartialPrefix = braceIndex !== -1 && EVENT_PREFIX.startsWith(line.slice(braceIndex));
  return isPartialPrefix ? braceIndex : line.length;
}

/**
 * Separates events from the text around them. An event ends its line, but can follow what a test
 * printed without a line break. Quotes are escaped inside an event, so it holds its prefix once.
 */
export function createHarnessStreamParser(listener: {
  onEvent: (event: HarnessEvent) => void;
  onText: (text: string) => void;
}): HarnessStreamParser {
  let pendingText = '';
  let plainText = '';

  function flushText(): void {
    if (plainText !== '') listener.onText(plainText);
    plainText = '';
  }

  function handleLine(line: string): void {
    const eventIndex = line.lastIndexOf(EVENT_PREFIX);
    const event = eventIndex === -1 ? null : parseEvent(line.slice(eventIndex));
    plainText += event === null ? `${line}\n` : line.slice(0, eventIndex);
    if (event === null) return;
    flushText();
    listener.onEvent(event);
  }

  return {
    appendText(text) {
      const lines = (pendingText + text).split('\n');
      const incompleteLine = lines.pop() ?? '';
      lines.forEach(handleLine);
      const eventIndex = findPossibleEvent(incompleteLine);
      plainText += incompleteLine.slice(0, eventIndex);
      pendingText = incompleteLine.slice(eventIndex);
      if (pendingText.length > MAX_EVENT_LENGTH) pendingText = shortenEvent(pendingText);
      flushText();
    },
    finishOutput() {
      plainText = pendingText;
      pendingText = '';
      flushText();
    },
  };
}
