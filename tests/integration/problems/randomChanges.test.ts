import { cpSync, existsSync, writeFileSync } from 'node:fs';

import fc from 'fast-check';

import { selectProjectFiles } from '@/stores/openFiles/selectors';
import { commitAllFiles, runHostGit } from '@tests/support/git/hostGit';
import {
  createProblemsSession,
  type ProblemsSession,
} from '@tests/support/problems/problemsSession';
import {
  createLibraryFiles,
  formatDemoManifest,
  formatMain,
  INVALID_FUNCTION,
  VALID_FUNCTION,
} from '@tests/support/problems/sources';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';
import { createTestHostServices } from '@tests/support/testServices';

/** Each round takes two runs of cargo. */
const ROUND_COUNT = 16;

const SOURCE_PATHS = ['src/a.rs', 'src/b.rs', 'crates/geo/src/lib.rs'];
const SOURCE_TEXTS = [
  VALID_FUNCTION,
  `\n${VALID_FUNCTION}`,
  `\n\n${INVALID_FUNCTION}`,
  `${VALID_FUNCTION}fn unused() {}\n`,
  'pub fn get_value(_: u8) -> i32 { 1 }\n',
];

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('edit' as const),
      path: fc.constantFrom(...SOURCE_PATHS),
      text: fc.constantFrom(...SOURCE_TEXTS),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom(
        ...(['discard', 'save', 'swapModules', 'renameMember', 'switchBranch'] as const),
      ),
    }),
  },
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function listDirtyFiles({ stores, project, directory }: ProblemsSession) {
  return selectProjectFiles(stores.openFiles.getState(), project.id)
    .filter((file) => file.isDirty)
    .map(({ path, content }) => ({ path: path.slice(directory.length + 1), content }));
}

async function applyStep(session: ProblemsSession, step: Step) {
  const { directory, renamePath } = session;
  switch (step.type) {
    case 'edit':
      return session.setText(step.text, step.path);
    case 'discard':
      for (const { path } of listDirtyFiles(session)) await session.discardText(path);
      return;
    case 'save':
      return session.saveFiles();
    case 'swapModules':
      await renamePath('src/a.rs', 'src/c.rs');
      await renamePath('src/b.rs', 'src/a.rs');
      return renamePath('src/c.rs', 'src/b.rs');
    case 'renameMember':
      if (existsSync(`${directory}/crates/one`)) await renamePath('crates/one', 'crates/two');
      else if (existsSync(`${directory}/crates/two`)) await renamePath('crates/two', 'crates/one');
      return;
    case 'switchBranch':
      await session.saveFiles();
      runHostGit(directory, 'add', '--all');
      runHostGit(directory, 'commit', '--allow-empty', '--message', 'Work');
      runHostGit(directory, 'switch', '-');
      return session.stores.openFiles.getState().checkDiskChanges();
  }
}

/** Saves into a copy, so that the buffers stay unsaved for the next round. */
async function listProblemsOfSavedCopy(session: ProblemsSession) {
  const copyDirectory = await createTemporaryDirectory();
  cpSync(session.directory, copyDirectory, {
    recursive: true,
    filter: (path) => !path.endsWith('/.git'),
  });
  for (const { path, content } of listDirtyFiles(session)) {
    writeFileSync(`${copyDirectory}/${path}`, content.toString());
  }
  return session.listCargoProblems(['--manifest-path', `${copyDirectory}/Cargo.toml`]);
}

test('Problems agrees with cargo check after random edits, discards, renames and branch switches', async () => {
  const session = await createProblemsSession(await createTestHostServices(), {
    'Cargo.toml': formatDemoManifest(
      '[workspace]\nmembers = ["crates/*"]\n[dependencies]\ngeo.path = "crates/geo"',
    ),
    'src/main.rs': formatMain(
      'a::get_value()\n+ b::get_value()\n+ geo::get_value()',
      'mod a; mod b;',
    ),
    'src/a.rs': VALID_FUNCTION,
    'src/b.rs': VALID_FUNCTION,
    ...createLibraryFiles('crates/geo', 'geo'),
  });
  commitAllFiles(session.directory, 'Initial commit');
  runHostGit(session.directory, 'switch', '--create', 'with-member');
  commitAllFiles(
    session.directory,
    'Add a member',
    createLibraryFiles('crates/one', 'extra', 'fn unused() {}'),
  );
  await session.startServer();

  const rounds = fc.sample(
    fc.noBias(fc.array(stepArbitrary, { minLength: 1, maxLength: 3 })),
    ROUND_COUNT,
  );
  for (const [roundIndex, steps] of rounds.entries()) {
    for (const step of steps) await applyStep(session, step);

    const problems = await session.listProblems();

    const expected = await listProblemsOfSavedCopy(session);
    expect({ roundIndex, steps, problems }).toEqual({ roundIndex, steps, problems: expected });
  }
}, 600_000);
