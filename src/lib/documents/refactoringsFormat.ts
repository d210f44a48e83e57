import { ChangeSet, Text } from '@codemirror/state';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { UnsavedStep } from './unsavedRefactorings';

const FORMAT_VERSION = 1;

/** `Text` and `ChangeSet` are stored in their `toJSON` form. */
const textSchema = z.array(z.string()).transform((lines) => Text.of(lines));
const changeSetSchema = z.array(z.unknown()).transform((json) => ChangeSet.fromJSON(json));

const workspaceChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('edit'),
    path: z.string(),
    oldContent: textSchema,
    changes: changeSetSchema,
  }),
  z.object({ type: z.literal('create'), path: z.string() }),
  z.object({ type: z.literal('rename'), path: z.string(), newPath: z.string() }),
]);

const workspaceEditSchema = z.object({
  label: z.string(),
  projectDirectory: z.string(),
  changes: z.array(workspaceChangeSchema),
  createdDirectories: z.array(z.string()),
});

const stepSchema = z.object({
  fileId: z.string(),
  savedChecksum: z.int(),
  editIndex: z.int(),
  oldContent: textSchema,
  newContent: textSchema,
});

const refactoringsFileSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  data: z.object({ edits: z.array(workspaceEditSchema), steps: z.array(stepSchema) }),
});

export function serializeUnsavedSteps(unsavedSteps: readonly UnsavedStep[]): string {
  const edits = uniq(unsavedSteps.map(({ workspaceEdit }) => workspaceEdit));
  const steps = unsavedSteps.map(({ workspaceEdit, ...step }) => ({
    ...step,
    editIndex: edits.indexOf(workspaceEdit),
  }));
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data: { edits, steps } });
}

/** Throws for an invalid file. The steps of one edit share one `WorkspaceEdit` object. */
export function parseUnsavedSteps(fileText: string): UnsavedStep[] {
  const { edits, steps } = refactoringsFileSchema.parse(JSON.parse(fileText)).data;
  return steps.map(({ editIndex, ...step }) => {
    const workspaceEdit = edits[editIndex];
    if (workspaceEdit === undefined) throw new Error(`Step has no edit: editIndex=${editIndex}`);
    return { ...step, workspaceEdit };
  });
}
