import { writeTextFiles } from '@/api/files/writeTextFiles';
import type { DocAddress } from '@/lib/learn/DocAddress';
import { parseListing } from '@/lib/learn/Listing';
import { getPlainText } from '@/lib/output/OutputBuffer';
import { createExample, type Example } from '@/lib/practice/Example';
import { CATALOG_FILE_NAME } from '@/lib/practice/exercises';
import { selectActiveFile } from '@/stores/openFiles/selectors';
import { selectExampleRun } from '@/stores/practice/examplesStore';
import { selectActiveProject } from '@/stores/projects/ProjectsState';
import type { AppRuntime } from '@/stores/startApp';
import { SAMPLE_CATALOG } from '@dev/fake/learn/sampleExercises';
import type { StandInServices } from '@dev/StandInServices';

import { createRunDriver } from './runs';
import { startTestApp } from './testApp';

export const SAMPLE_PAGE: DocAddress = {
  source: 'book',
  path: 'ch01-00-getting-started',
  position: '2',
};

export function createTestExample(
  text: string,
  lang = 'rust',
  source: DocAddress['source'] = 'book',
) {
  return createExample(parseListing({ type: 'code', text, lang })!, source)!;
}

/** Replaces the exercises of `services`, which on real tools would have to be downloaded. */
export async function replaceCatalog(
  services: StandInServices,
  catalog = SAMPLE_CATALOG,
): Promise<StandInServices> {
  const directory = `${(await services.toolchain.getLayout()).dataDirectory}/test-catalog`;
  await writeTextFiles(services.fileSystem, directory, {
    [CATALOG_FILE_NAME]: JSON.stringify(catalog),
  });
  const prepareLearnContent = () => Promise.resolve(directory);
  return { ...services, toolchain: { ...services.toolchain, prepareLearnContent } };
}

/** Drives exercises, examples and scratches through the stores. */
export function createPracticeDriver(app: AppRuntime) {
  const { examples, exercises, openFiles, projects, runTargets, scratches } = app.stores;
  const getFile = () => selectActiveFile(openFiles.getState())!;
  const getProject = () => selectActiveProject(projects.getState())!;
  return {
    getFile,
    getProject,
    getText: () => getFile().content.toString(),
    getSolvedNames: () => exercises.getState().solvedNames,
    listProjectNames: () =>
      projects
        .getState()
        .projects.map(({ name }) => name)
        .sort(),
    setText: (text: string, cursorOffset = 0) => {
      const changes = { from: 0, to: getFile().content.length, insert: text };
      openFiles
        .getState()
        .dispatchTransaction(getFile().id, { changes, selection: { anchor: cursorOffset } });
    },
    openExercise: async (name: string) => {
      const catalog = await exercises.getState().loadExercises();
      return exercises
        .getState()
        .openExercise(catalog.exercises.find((other) => other.name === name)!);
    },
    runCommand: async (kind: 'check' | 'run' | 'trace') => {
      const runId = await runTargets.getState().startCommand(getProject(), { kind });
      return createRunDriver(app, getProject()).waitForRunEnd(runId);
    },
    runExample: async (example: Example) => {
      await examples.getState().startExample(example);
      const run = selectExampleRun(examples.getState(), example)!;
      return { ...run, text: getPlainText(run.output!), failure: run.output!.failure?.message };
    },
    editExample: (example: Example) => scratches.getState().editExample(example, SAMPLE_PAGE),
  };
}

export async function startPractice<Services extends StandInServices>(services: Services) {
  const app = await startTestApp(services);
  return { ...app, ...createPracticeDriver(app), services };
}

export type PracticeSession = Awaited<ReturnType<typeof startPractice>>;
