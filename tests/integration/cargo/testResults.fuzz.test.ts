import fc from 'fast-check';

import { commitAllFiles, runHostGit } from '@tests/support/git/hostGit';
import {
  countResults,
  createLibraryFixture,
  formatDoctest,
} from '@tests/support/testResults/testProject';
import { createTestHostServices } from '@tests/support/testServices';

/** Each round compiles and runs the tests twice. Other seeds cover other sequences. */
const ROUND_COUNT = 6;

const ITEM_FORMATTERS = [
  (name: string) => `#[test] fn ${name}() { print!("test ${name} ... FAILED"); }`,
  (name: string) => `#[test] fn ${name}() { panic!(); }`,
  (name: string) => `#[test] #[ignore] fn ${name}() {}`,
  (name: string) => `#[test] #[should_panic] fn ${name}() {}`,
  (name: string) => `mod ${name} { #[test] fn same() -> Result<(), u8> { Err(1) } }`,
  (name: string) => `macro_rules! ${name} { () => { #[test] fn ${name}() {} } } ${name}!();`,
  (name: string) => formatDoctest('assert!(true);', { itemName: name }),
  (name: string) => formatDoctest('assert!(false);', { itemName: name }),
];

const sourceArbitrary = fc
  .array(fc.constantFrom(...ITEM_FORMATTERS), { minLength: 1, maxLength: 6 })
  .map((formatters) => formatters.map((formatItem, index) => formatItem(`t${index}`)).join('\n'));

const roundArbitrary = fc.record({
  command: fc.constantFrom('commit', 'discard', 'switchBranch', 'rename'),
  path: fc.constantFrom('src/lib.rs', 'tests/a.rs', 'tests/b-c/main.rs'),
  source: sourceArbitrary,
});

test('counts as cargo does after random edits, discards, renames and branch switches', async () => {
  const fixture = await createLibraryFixture(await createTestHostServices(), {
    '.gitignore': 'target\nCargo.lock',
    'tests/a.rs': '',
  });
  const { directory, system } = fixture;
  const runGit = (...args: string[]) => runHostGit(directory, ...args);
  function commitChanges() {
    runGit('add', '--all');
    runGit('commit', '--allow-empty', '--message=Edit');
  }
  commitAllFiles(directory, 'Initial commit');
  runGit('switch', '--create', 'other');

  const rounds = fc.sample(fc.noBias(roundArbitrary), ROUND_COUNT);
  for (const [index, round] of rounds.entries()) {
    if (round.command === 'discard') runGit('restore', '.');
    if (round.command === 'commit' || round.command === 'switchBranch') commitChanges();
    if (round.command === 'switchBranch') runGit('switch', '-');
    if (round.command === 'rename') {
      const testDirectory = `${directory}/tests`;
      const entries = await system.fileSystem.listDirectory(testDirectory);
      const [name] = entries.map((entry) => entry.name).sort();
      await system.fileSystem.movePath(
        `${testDirectory}/${name}`,
        `${testDirectory}/r${index}${name}`,
      );
    }
    await fixture.writeText(round.path, round.source);

    const counts = countResults(await fixture.runToEnd());

    expect({ round, counts }).toEqual({ round, counts: await fixture.countCargoResults() });
  }
});
