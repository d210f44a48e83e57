import { chmodSync, rmSync, symlinkSync } from 'node:fs';

import { readDiff } from '@/api/git/diff';
import { rustLanguage } from '@/lib/editor/syntax/rust';
import { buildDiffRows, type DiffLine } from '@/lib/git/diffRows';
import type { GitFixture } from '@tests/support/git/commitDraft';
import { startCommittedRepository } from '@tests/support/git/gitProject';
import { commitAllFiles } from '@tests/support/git/hostGit';

async function readFirstDiff({ readGitTab }: GitFixture) {
  const { repository, changes } = await readGitTab();
  const diff = await readDiff(repository, { change: changes[0]!, commitHash: null });
  return buildDiffRows(diff, rustLanguage);
}

test('shows the lines of a modified file, whatever the color settings', async () => {
  const fixture = await startCommittedRepository();
  fixture.runGit('config', 'color.ui', 'always');
  await fixture.writeText('a.txt', 'one\n2\n');

  expect(await readFirstDiff(fixture)).toMatchObject([
    { kind: 'hunk' },
    { kind: 'context', lineIndex: 0, line: 'one\n' },
    { kind: 'removed', lineIndex: 1, line: 'two\n' },
    { kind: 'added', lineIndex: 1, line: '2\n' },
  ]);
});

test('shows a new file as added lines', async () => {
  const fixture = await startCommittedRepository();
  await fixture.writeText('-new "é".rs', 'x\n');

  expect((await readFirstDiff(fixture)).at(-1)).toMatchObject({
    kind: 'added',
    lineIndex: 0,
    line: 'x\n',
  });
});

test.each([
  ['binary', '\0'],
  ['oversized', 'x\n'.repeat(3_000_000)],
])('shows a note for a file that is %s', async (_description, text) => {
  const fixture = await startCommittedRepository();
  await fixture.writeText('data', text);

  expect((await readFirstDiff(fixture))[0]).toMatchObject({
    text: 'This file is binary or larger than 5 MB',
  });
});

test('continues a string that opens above the lines shown', async () => {
  const fixture = await startCommittedRepository();
  const opening = `const USAGE: &str = r#"${'\n'.repeat(10)}`;
  commitAllFiles(fixture.directory, 'Add usage', { 'usage.rs': `${opening}old\n` });
  await fixture.writeText('usage.rs', `${opening}new text\n`);

  const { side, lineIndex } = (await readFirstDiff(fixture)).at(-1) as DiffLine;

  expect(side.getStartState(lineIndex)).toBe('r#"');
});

test('shows a file that became a symlink as two hunks that cannot be selected', async () => {
  const fixture = await startCommittedRepository();
  rmSync(`${fixture.directory}/b.txt`);
  symlinkSync('a.txt', `${fixture.directory}/b.txt`);

  expect((await readFirstDiff(fixture)).filter((row) => 'line' in row)).toMatchObject([
    { kind: 'removed', line: 'b\n', hunk: { id: null } },
    { kind: 'added', line: 'a.txt', hunk: { id: null } },
  ]);
});

test('shows a change of mode', async () => {
  const fixture = await startCommittedRepository();
  chmodSync(`${fixture.directory}/a.txt`, 0o755);

  expect((await readFirstDiff(fixture))[0]).toMatchObject({
    text: 'File mode changed from 100644 to 100755',
  });
});
