import { getBaseName } from '@/lib/paths';
import { SAMPLE_CATALOG } from '@dev/fake/learn/sampleExercises';

import { importPath, pickEmptyDirectory } from '../../support/git/transfers';
import { replaceCatalog, startPractice } from '../../support/practice';
import { disableLanguageServer } from '../../support/problems/problemsSession';
import { ECHO_SOURCE } from '../../support/runs';
import { respondToDialog } from '../../support/testApp';
import { createTestHostServices } from '../../support/testServices';
import { waitUntil } from '../../support/waitUntil';

const CLAWS = SAMPLE_CATALOG.exercises[2]!;
const CLIPPY_WARNING_SOURCE = 'fn main() {\n    return;\n}\n';

async function startExercises() {
  return startPractice(await replaceCatalog(disableLanguageServer(await createTestHostServices())));
}

test.each([
  ['a failed test', 'claws', CLAWS.source, 'failed'],
  ['a passed test', 'claws', CLAWS.solution, 'succeeded'],
  ['a warning of a strict Clippy', 'legs', CLIPPY_WARNING_SOURCE, 'failed'],
  ['a warning of a lenient Clippy', 'greeting', CLIPPY_WARNING_SOURCE, 'succeeded'],
  ['exit code 1', 'greeting', 'fn main() { std::process::exit(1) }', 'failed'],
  ['a program that reads input', 'greeting', ECHO_SOURCE, 'succeeded'],
])('the check of %s', async (_name, exerciseName, source, expectedState) => {
  const session = await startExercises();
  await session.openExercise(exerciseName);
  session.setText(source);

  expect(await session.runCommand('check')).toMatchObject({ state: expectedState });
});

test('the check shows a warning once', async () => {
  const session = await startExercises();
  await session.openExercise('greeting');
  session.setText('fn main() { let unused = 1; }');

  const { rows } = await session.runCommand('check');

  expect(rows.filter(({ kind }) => kind === 'message')).toHaveLength(1);
});

test('Problems has the errors of the open exercise alone', async () => {
  const session = await startExercises();
  const { diagnostics } = session.stores;
  const listFileNames = () =>
    Array.from(diagnostics.getState().diagnosticsByPath.keys(), (path) => getBaseName(path));
  session.stores.session.getState().reportScreenChange({ isEditor: true });
  await session.openExercise('legs');
  await session.runCommand('check');
  await waitUntil(() => listFileNames().includes('legs.rs'));

  await session.openExercise('greeting');
  session.setText('fn main() { missing() }');
  await waitUntil(() => listFileNames().includes('greeting.rs'));

  expect(listFileNames()).toEqual(['greeting.rs']);
});

test('answers and progress are restored on another phone from Save all projects', async () => {
  const oldSession = await startExercises();
  await oldSession.openExercise('greeting');
  oldSession.setText('fn main() {}');
  await oldSession.runCommand('check');
  const directory = await pickEmptyDirectory(oldSession.services);
  await oldSession.stores.exports
    .getState()
    .saveProjectsAsZips(oldSession.stores.projects.getState().projects);

  const session = await startExercises();
  await session.openExercise('greeting');
  await importPath(session, `${directory}/exercises.zip`);
  await Promise.all([session.openExercise('greeting'), respondToDialog(session, 'confirm')]);

  expect([session.getText(), session.getSolvedNames()]).toEqual(['fn main() {}', ['greeting']]);
});
