import { ChangeSet, Text } from '@codemirror/state';
import { z } from 'zod';

import {
  deserializeTextFormat,
  type FormattedText,
  mapTextFormat,
  parseText,
  serializeTextFormat,
} from './textFormat';

const FORMAT_VERSION = 2;

/** It includes its project and file path, so that it can be restored without any record. */
const recoveryStateSchema = z.object({
  projectName: z.string(),
  path: z.string(),
  /** `OpenFile.savedChecksum`: identifies the version of the file that the text is an edit of. */
  savedChecksum: z.int(),
  /** False after a save. The copy is then kept only so that the next edit needs no new snapshot. */
  isDirty: z.boolean().default(true),
  writtenAt: z.iso.datetime(),
});

const textFormatSchema = z.object({
  hasBom: z.boolean(),
  lineEnding: z.enum(['\n', '\r\n']),
  minorityLineBreaks: z.array(z.int()),
});

const snapshotSchema = z.discriminatedUnion('formatVersion', [
  z.object({ formatVersion: z.literal(1), data: recoveryStateSchema.extend({ text: z.string() }) }),
  z.object({
    formatVersion: z.literal(FORMAT_VERSION),
    data: recoveryStateSchema.extend({ content: z.string(), textFormat: textFormatSchema }),
  }),
]);

const journalEntrySchema = recoveryStateSchema.extend({
  changes: z.array(z.object({ from: z.int(), to: z.int(), insert: z.string() })),
});

export type RecoveryState = z.infer<typeof recoveryStateSchema>;
export type RecoveryCopy = RecoveryState & FormattedText;

/** Unlike `createDocument`, this keeps a CR that the user has put before a line break. */
function splitLines(content: string): Text {
  return Text.of(content.split('\n'));
}

/** Returns the first line of a recovery file, which holds the whole text. */
export function serializeSnapshot(state: RecoveryState, text: FormattedText): string {
  const data = {
    ...state,
    content: text.content.toString(),
    textFormat: serializeTextFormat(text.textFormat),
  };
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns the text to append to a recovery file for `changeSet`. */
export function serializeJournalEntry(state: RecoveryState, changeSet: ChangeSet): string {
  const changes: z.infer<typeof journalEntrySchema>['changes'] = [];
  changeSet.iterChanges((from, to, _newFrom, _newTo, insertedText) => {
    changes.push({ from, to, insert: insertedText.toString() });
  });
  return `\n${JSON.stringify({ ...state, changes })}`;
}

function parseSnapshot(line: string): RecoveryCopy {
  const snapshot = snapshotSchema.parse(JSON.parse(line));
  if (snapshot.formatVersion === 1) {
    const { text, ...state } = snapshot.data;
    return { ...state, ...parseText(text) };
  }
  const { content, textFormat, ...state } = snapshot.data;
  return { ...state, content: splitLines(content), textFormat: deserializeTextFormat(textFormat) };
}

function applyJournalEntry({ content, textFormat }: FormattedText, line: string): RecoveryCopy {
  const { changes, ...state } = journalEntrySchema.parse(JSON.parse(line));
  const changeSet = ChangeSet.of(
    changes.map(({ from, to, insert }) => ({ from, to, insert: splitLines(insert) })),
    content.length,
  );
  return {
    ...state,
    content: changeSet.apply(content),
    textFormat: mapTextFormat(textFormat, changeSet),
  };
}

/** Throws for an invalid snapshot. The journal ends before its first invalid entry. */
export function parseRecoveryFile(fileText: string): RecoveryCopy {
  const [snapshotLine = '', ...entryLines] = fileText.split('\n');
  let copy = parseSnapshot(snapshotLine);
  for (const line of entryLines) {
    try {
      copy = applyJournalEntry(copy, line);
    } catch {
      // An append is not atomic, and the offsets of any later entry depend on this one.
      break;
    }
  }
  return copy;
}
