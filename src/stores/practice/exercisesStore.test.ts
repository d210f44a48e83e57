import { readFileSync } from 'node:fs';

import { createFakeServices } from '@dev/fake/createFakeServices';
import { SAMPLE_CATALOG } from '@dev/fake/learn/sampleExercises';
import { replaceCatalog, startPractice } from '@tests/support/practice';
import { respondToDialog, createTestProject } from '@tests/support/testApp';

const DIRECTORY = '/data/workspace/exercises';
const PROGRESS_PATH = `${DIRECTORY}/peacrab-exercises.json`;
const LEGS = SAMPLE_CATALOG.exercises[1]!;

async function openLegs() {
  const session = await startPractice(createFakeServices());
  await session.openExercise('legs');
  return session;
}

async function solveLegs() {
  const session = await openLegs();
  session.setText(LEGS.solution);
  await session.runCommand('check');
  return session;
}

test('a failed check solves nothing', async () => {
  const session = await openLegs();

  expect(await session.runCommand('check')).toMatchObject({ state: 'failed' });
  expect(session.getSolvedNames()).toEqual([]);
});

test('an unsaved answer is there after a visit to another exercise', async () => {
  const session = await openLegs();
  session.setText('// draft');

  await session.openExercise('claws');
  await session.openExercise('legs');

  expect(session.getText()).toBe('// draft');
});

test('the previous exercise leaves no tab open', async () => {
  const session = await openLegs();

  await session.openExercise('claws');

  expect(Object.values(session.stores.openFiles.getState().files)).toEqual([session.getFile()]);
});

test('opening an answer from the file tree makes it the exercise that is checked', async () => {
  const session = await openLegs();
  await session.openExercise('greeting');

  await session.stores.openFiles.getState().openFile(`${DIRECTORY}/${LEGS.path}`);
  await session.stores.exercises.getState().followActiveFile();

  expect(await session.runCommand('check')).toMatchObject({ state: 'failed' });
});

test('answers and progress survive an update that changes and reorders the exercises', async () => {
  const oldSession = await solveLegs();
  await oldSession.dispose();
  const exercises = [{ ...LEGS, source: '// a new task' }];

  const session = await startPractice(
    await replaceCatalog(oldSession.services, { ...SAMPLE_CATALOG, exercises }),
  );
  await session.openExercise('legs');

  expect([session.getText(), session.getSolvedNames()]).toEqual([LEGS.solution, ['legs']]);
});

test('reads the progress of format version 1', async () => {
  const session = await openLegs();
  const text = readFileSync('tests/fixtures/stored-data/v2/peacrab-exercises.json', 'utf8');
  session.services.fileSystem.writeText(PROGRESS_PATH, text);

  await session.stores.exercises.getState().loadExercises();

  expect(session.getSolvedNames()).toEqual(['intro1', 'variables1']);
});

test('a damaged progress file is reported, and not overwritten', async () => {
  const { services, stores } = await openLegs();
  services.fileSystem.writeText(PROGRESS_PATH, '<<<<<<<');

  expect(await stores.exercises.getState().openExercise(LEGS)).toBe(false);
  expect(stores.feedback.getState().toast?.message).toContain(
    'peacrab-exercises.json in “exercises” has an error',
  );
  expect(services.fileSystem.readText(PROGRESS_PATH)).toBe('<<<<<<<');
});

test('the progress follows its project to a new name', async () => {
  const session = await solveLegs();

  await session.stores.projects.getState().renameProject(session.getProject().id, 'homework');
  await session.openExercise('claws');

  expect([session.listProjectNames(), session.getSolvedNames()]).toEqual([['homework'], ['legs']]);
});

test("leaves the user's own project named exercises alone", async () => {
  const session = await startPractice(createFakeServices());
  await createTestProject(session, 'exercises');

  await session.openExercise('legs');

  expect(session.getProject().name).toBe('exercises-2');
});

test('writes nothing in a copy that the user does not trust', async () => {
  const session = await openLegs();
  await session.stores.projects
    .getState()
    .updateProject(session.getProject().id, { isTrusted: false });

  const isOpened = session.openExercise('claws');
  await respondToDialog(session, null);

  expect(await isOpened).toBe(false);
  expect(session.services.fileSystem.hasPath(`${DIRECTORY}/exercises/tests`)).toBe(false);
});

describe('Reset', () => {
  async function resetLegs() {
    const session = await solveLegs();
    await Promise.all([
      session.stores.exercises.getState().resetExercise(),
      respondToDialog(session, 'confirm'),
    ]);
    return session;
  }

  test('restores the task as unsolved', async () => {
    const session = await resetLegs();

    expect([session.getText(), session.getSolvedNames()]).toEqual([LEGS.source, []]);
  });

  test('can be undone', async () => {
    const session = await resetLegs();

    session.stores.openFiles.getState().undoEdit(session.getFile().id);

    expect(session.getText()).toBe(LEGS.solution);
  });
});
