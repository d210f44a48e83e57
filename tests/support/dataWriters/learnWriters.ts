import { selectActiveFile } from '@/stores/openFiles/selectors';

import { createPracticeDriver, createTestExample } from '../practice';
import type { DataWriter, WriterContext } from './DataWriter';

const FIRST_EXAMPLE = createTestExample('println!("first");', 'rust,edition2021');
const SECOND_EXAMPLE = createTestExample('println!("second");');
const ANSWER = 'fn main() {\n    println!("Mine");\n}\n';

async function saveAnswer(context: WriterContext) {
  createPracticeDriver(context).setText(ANSWER);
  const openFiles = context.stores.openFiles.getState();
  await openFiles.saveFile(selectActiveFile(openFiles)!.id);
}

async function answerExercise(context: WriterContext) {
  await createPracticeDriver(context).openExercise('legs');
  await saveAnswer(context);
}

async function readExercises(context: WriterContext) {
  const driver = createPracticeDriver(context);
  await context.stores.exercises.getState().loadExercises();
  const { currentExercise, solvedNames } = context.stores.exercises.getState();
  const projectNames = driver.listProjectNames();
  await driver.openExercise('legs');
  return { projectNames, name: currentExercise?.name, solvedNames, answer: driver.getText() };
}

async function editFirstExample(context: WriterContext) {
  await createPracticeDriver(context).editExample(FIRST_EXAMPLE);
  await saveAnswer(context);
}

async function readScratches(context: WriterContext) {
  const driver = createPracticeDriver(context);
  const { fileSystem } = context.storage;
  const projectNames = driver.listProjectNames();
  const manifest = fileSystem.readText('/data/workspace/scratch/Cargo.toml');
  const copyPath = '/data/workspace/copy/src/main.rs';
  const copy = projectNames.includes('copy') ? fileSystem.readText(copyPath) : null;
  await driver.editExample(FIRST_EXAMPLE);
  const { edition } = context.stores.scratches.getState().currentScratch!;
  return { projectNames, manifest, copy, edition, answer: driver.getText() };
}

/** The writers of the reader, Search docs, the exercises and the scratches. */
export const LEARN_WRITERS: DataWriter[] = [
  {
    name: 'the reading progress',
    writeData: ({ stores }) =>
      stores.reading.getState().recordVisit({
        bookId: 'book',
        path: 'foreword',
        position: '3',
        pageTitle: 'Foreword',
        isFinished: true,
      }),
    async readData({ stores }) {
      await stores.reading.getState().loadProgress();
      return { finishedPaths: stores.reading.getState().progressByBookId.book?.finishedPaths };
    },
  },
  {
    name: 'a recent page of Search docs',
    writeData: ({ stores }) =>
      stores.docSearch
        .getState()
        .addRecentEntry({ address: 'api/std/index', title: 'std', context: '', kind: 'crate' }),
    async readData({ stores }) {
      await stores.docSearch.getState().loadMainIndex();
      return { recentEntries: stores.docSearch.getState().recentEntries };
    },
  },
  {
    name: 'the first exercise',
    writeData: (context) => createPracticeDriver(context).openExercise('legs'),
    readData: readExercises,
  },
  {
    name: 'the next exercise',
    prepareData: answerExercise,
    writeData: (context) => createPracticeDriver(context).openExercise('claws'),
    readData: readExercises,
  },
  {
    name: 'a solved exercise',
    prepareData: answerExercise,
    async writeData(context) {
      const driver = createPracticeDriver(context);
      await driver.openExercise('legs');
      await context.stores.runTargets
        .getState()
        .startCommand(driver.getProject(), { kind: 'check' });
    },
    readData: readExercises,
  },
  {
    name: 'another scratch',
    prepareData: editFirstExample,
    writeData: (context) => createPracticeDriver(context).editExample(SECOND_EXAMPLE),
    readData: readScratches,
  },
  {
    name: 'a scratch as a project',
    prepareData: editFirstExample,
    async writeData(context) {
      const driver = createPracticeDriver(context);
      if (driver.listProjectNames().includes('copy')) return;
      await driver.editExample(FIRST_EXAMPLE);
      await context.stores.scratches.getState().saveAsProject('copy');
    },
    readData: readScratches,
  },
];
