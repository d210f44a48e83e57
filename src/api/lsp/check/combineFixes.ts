import { ChangeSet, type Text } from '@codemirror/state';
import { groupBy, sortBy, unionBy, uniqBy } from 'es-toolkit';

import type { EditOperation, TextEdit } from '@/lib/documents/FileOperation';
import { getTextRange } from '@/lib/documents/positions';
import type { FileReplacement } from '@/lib/documents/Replacement';
import { parseText } from '@/lib/documents/textFormat';
import { UserError } from '@/lib/errors';
import { isCompileError, selectCompatibleFixes } from '@/lib/language/automaticFixes';
import type { Diagnostic } from '@/lib/model/diagnostic';

import type { UnsavedFile } from './checkProject';

/**
 * The same limit as `cargo fix`. When two fixes overlap, the second is applied in the next pass.
 */
const MAX_PASS_COUNT = 4;

export interface CombinedFixes {
  operations: EditOperation[];
  fixCount: number;
}

/** The accumulated changes of all passes to one file. */
interface Draft {
  path: string;
  oldContent: Text;
  changes: ChangeSet;
}

function applyReplacements(drafts: readonly Draft[], replacements: FileReplacement[]): Draft[] {
  const replacementsByPath = groupBy(replacements, ({ path }) => path);
  const changedDrafts = uniqBy(replacements, ({ path }) => path).map(({ path, content }) => {
    const fileReplacements = replacementsByPath[path] ?? [];
    const changes = ChangeSet.of(sortBy(fileReplacements, ['from', 'to']), content.length);
    const draft = drafts.find((candidate) => candidate.path === path);
    return draft
      ? { ...draft, changes: draft.changes.compose(changes) }
      : { path, oldContent: content, changes };
  });
  return unionBy(changedDrafts, drafts, ({ path }) => path);
}

function convertDraftToFile({ path, oldContent, changes }: Draft): UnsavedFile {
  return { path, ...parseText(changes.apply(oldContent).toString()) };
}

function convertDraftToOperation({ path, oldContent, changes }: Draft): EditOperation {
  const edits: TextEdit[] = [];
  changes.iterChanges((from, to, _newFrom, _newTo, insertedText) => {
    edits.push({ range: getTextRange(oldContent, { from, to }), newText: insertedText.toString() });
  });
  return { type: 'edit', path, expectedContent: oldContent, edits };
}

/**
 * Combines every automatic fix into one edit per file. `checkFiles` compiles the result of each
 * pass, and a pass that introduces errors is discarded.
 */
export async function combineFixes(
  checkFiles: (unsavedFiles: readonly UnsavedFile[]) => Promise<Diagnostic[]>,
  unsavedFiles: readonly UnsavedFile[],
): Promise<CombinedFixes> {
  let diagnostics = await checkFiles(unsavedFiles);
  if (diagnostics.some(isCompileError)) throw new UserError('Fix the errors first.');

  let drafts: Draft[] = [];
  let fixCount = 0;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const fixes = selectCompatibleFixes(diagnostics);
    if (fixes.length === 0) break;
    const nextDrafts = applyReplacements(drafts, fixes.flat());
    const draftFiles = nextDrafts.map(convertDraftToFile);
    diagnostics = await checkFiles(unionBy(draftFiles, unsavedFiles, ({ path }) => path));
    if (diagnostics.some(isCompileError)) {
      if (passIndex > 0) break;
      throw new UserError('The fixed code would not compile. Apply the fixes one at a time.');
    }
    drafts = nextDrafts;
    fixCount += fixes.length;
  }
  return { operations: drafts.map(convertDraftToOperation), fixCount };
}
