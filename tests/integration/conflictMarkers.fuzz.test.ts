import { spawnSync } from 'node:child_process';

import fc from 'fast-check';

import { parseConflicts, resolveConflict } from '@/lib/git/conflictMarkers';
import { writeFiles } from '@tests/support/hostFiles';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

const RUN_COUNT = 300;
const CHOICE_ARGS = { ours: '--ours', theirs: '--theirs', both: '--union' };

const line = fc.constantFrom('a', 'b', 'c', '', '}', 'é🦀', '======', '<<<<<<', '>>>>>>>x', 'x\ry');
/** One side's replacement for a line of the merge base. Null keeps the line. */
const edit = fc.option(fc.array(line, { maxLength: 2 }), { freq: 2 });
const rows = fc.array(fc.record({ ours: edit, theirs: edit }), {
  minLength: 1,
  maxLength: 16,
  size: 'max',
});

const scenario = fc.record({
  rows,
  lineEnding: fc.constantFrom('\n', '\r\n'),
  hasFinalLineBreak: fc.record({ base: fc.boolean(), ours: fc.boolean(), theirs: fc.boolean() }),
  styleArgs: fc.constantFrom<string[]>([], ['--diff3'], ['--zdiff3']),
  markerSize: fc.constantFrom(7, 12),
  choice: fc.constantFrom('ours', 'theirs', 'both'),
});

test('resolving every conflict gives what git merge-file gives for that choice', async () => {
  const cwd = await createTemporaryDirectory();
  const runMergeFile = (...args: string[]) =>
    spawnSync('git', ['merge-file', '--stdout', ...args, 'ours', 'base', 'theirs'], {
      cwd,
      encoding: 'utf8',
    });

  fc.assert(
    fc.property(
      scenario,
      ({ rows, lineEnding, hasFinalLineBreak, styleArgs, markerSize, choice }) => {
        const formatFile = (name: 'base' | 'ours' | 'theirs') =>
          rows
            .flatMap((row, index) => (name === 'base' ? null : row[name]) ?? [`line ${index}`])
            .join(lineEnding) + (hasFinalLineBreak[name] ? lineEnding : '');
        const files = {
          base: formatFile('base'),
          ours: formatFile('ours'),
          theirs: formatFile('theirs'),
        };
        writeFiles(cwd, files);
        const { stdout: markedText, status } = runMergeFile(
          ...styleArgs,
          `--marker-size=${markerSize}`,
        );
        fc.pre(status !== 0);

        const conflicts = parseConflicts(markedText);
        const isLineBreakMissing = /[^\n]$/.test(files[choice === 'ours' ? 'ours' : 'theirs']);
        const resolvedText = conflicts.reduceRight(
          (text, conflict) =>
            resolveConflict(
              text,
              conflict,
              choice,
              isLineBreakMissing && conflict.to === markedText.length,
            ),
          markedText,
        );

        // The exit code of git merge-file is its number of conflicts.
        expect(conflicts).toHaveLength(status!);
        expect(resolvedText).toBe(runMergeFile(...styleArgs, CHOICE_ARGS[choice]).stdout);
      },
    ),
    { numRuns: RUN_COUNT },
  );
});
