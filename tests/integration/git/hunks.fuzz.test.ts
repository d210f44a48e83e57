import { execFileSync } from 'node:child_process';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';

import fc from 'fast-check';

import { encodeLossless } from '@/lib/losslessText';
import { commitSelection, selectHunks } from '@tests/support/git/commitDraft';
import { startCommittedRepository } from '@tests/support/git/gitProject';
import { commitAllFiles } from '@tests/support/git/hostGit';

/** Each run makes two commits. */
const RUN_COUNT = 12;

const FILE_NAMES = [
  '-p.txt',
  'a b .txt',
  '"é\\".txt',
  '[a]*.txt',
  ':(top)x.txt',
  'a\n\tb.txt',
  'caf\udce9.txt',
];
const LINE_PREFIXES = [
  '',
  '-- a/',
  '++ b/',
  '@@ -1 +1 @@',
  '\\ ',
  '\uFEFF',
  '🦀',
  '\udce9',
  'a\rb',
  '\u2028',
];

const FORMATS = [
  { name: 'LF', workingEnding: '\n', committedEnding: '\n' },
  { name: 'CRLF', workingEnding: '\r\n', committedEnding: '\r\n' },
  { name: 'autocrlf', workingEnding: '\r\n', committedEnding: '\n', autocrlf: 'true' },
  {
    name: 'eol=crlf',
    workingEnding: '\r\n',
    committedEnding: '\n',
    attributes: '*.txt text eol=crlf',
  },
];

interface Edit {
  linePrefix: string;
  removedCount: number;
  addedCount: number;
  /** The number of unchanged lines before it, if it is not the first. */
  gapCount: number;
  isSelected: boolean;
}

function createFileArbitrary(linePrefixes: string[]) {
  const edit = fc
    .record({
      linePrefix: fc.constantFrom(...linePrefixes),
      removedCount: fc.nat(2),
      addedCount: fc.nat(2),
      gapCount: fc.integer({ min: 2, max: 8 }),
      isSelected: fc.boolean(),
    })
    .filter(({ removedCount, addedCount }) => removedCount + addedCount > 0);
  return fc.record({
    path: fc.constantFrom(...FILE_NAMES),
    hasFinalNewline: fc.boolean(),
    edits: fc
      .array(edit, { minLength: 2, maxLength: 6 })
      .filter((edits) => edits.some(({ isSelected }) => isSelected)),
  });
}

/** Every line is unique, so that each edit is one hunk under any diff algorithm. */
function buildLines(edits: Edit[], isApplied: (edit: Edit) => boolean) {
  return edits.flatMap((edit, editIndex) => {
    const createLines = (label: string, length: number) =>
      Array.from({ length }, (_, index) => `${edit.linePrefix}${label} ${editIndex}.${index}`);
    return [
      ...createLines('same', editIndex === 0 ? 0 : edit.gapCount),
      ...(isApplied(edit)
        ? createLines('new', edit.addedCount)
        : createLines('old', edit.removedCount)),
    ];
  });
}

test.each(FORMATS)(
  'a commit has exactly the selected hunks of a file with $name',
  async (format) => {
    const fixture = await startCommittedRepository();
    const { directory, runGit, writeText } = fixture;
    runGit('config', 'core.autocrlf', format.autocrlf ?? 'false');
    await writeText('.gitattributes', format.attributes ?? '');
    // autocrlf takes a file with a lone CR for binary, and does not convert it.
    const linePrefixes = LINE_PREFIXES.filter(
      (prefix) => !(format.autocrlf && prefix.includes('\r')),
    );

    await fc.assert(
      fc.asyncProperty(
        createFileArbitrary(linePrefixes),
        async ({ path, hasFinalNewline, edits }) => {
          const filePath = Buffer.from(encodeLossless(`${directory}/${path}`));
          const buildBytes = (lineEnding: string, isApplied: (edit: Edit) => boolean) =>
            Buffer.from(
              encodeLossless(
                buildLines(edits, isApplied).join(lineEnding) + (hasFinalNewline ? lineEnding : ''),
              ),
            );
          writeFileSync(
            filePath,
            buildBytes(format.workingEnding, () => false),
          );
          commitAllFiles(directory, 'Add the file');
          const workingBytes = buildBytes(format.workingEnding, () => true);
          writeFileSync(filePath, workingBytes);
          await selectHunks(
            fixture,
            path,
            edits.flatMap(({ isSelected }, index) => (isSelected ? index : [])),
          );

          await commitSelection(fixture);

          const blobHash = runGit('diff-tree', 'HEAD^', 'HEAD').split(' ')[3]!;
          expect({
            committedBytes: execFileSync('git', ['cat-file', 'blob', blobHash], { cwd: directory }),
            workingBytes: readFileSync(filePath),
            stagedChanges: runGit('diff-index', '--cached', 'HEAD'),
          }).toEqual({
            committedBytes: buildBytes(format.committedEnding, ({ isSelected }) => isSelected),
            workingBytes,
            stagedChanges: '',
          });
          rmSync(filePath);
        },
      ),
      { numRuns: RUN_COUNT, endOnFailure: true },
    );
  },
);
