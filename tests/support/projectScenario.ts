import { delay, noop } from 'es-toolkit';
import fc from 'fast-check';

import { selectActiveFile } from '@/stores/openFiles/selectors';
import { selectActiveProject } from '@/stores/projects/ProjectsState';
import { type AppRuntime, startApp } from '@/stores/startApp';
import { createStorageDocument } from '@dev/documents/simulatedDocuments';
import { createFakeServices, type FakeServices } from '@dev/fake/createFakeServices';

import { DEMO_MANIFEST } from './demoProject';
import { type Fault, injectFaults } from './faults';
import { countEdits, createText } from './numberedEdits';

const BUILD_DURATION_MS = 1_500;
const PAUSE_DURATION_MS = 600;
/** Enough for every queued build to end. */
const SETTLING_TIME_MS = 30_000;

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'typeLine',
    'saveLine',
    'runProject',
    'importProject',
    'renameProject',
    'deleteProject',
    'switchProject',
    'pause',
  ),
  /** Few names, so that one project often takes the name that another had or was about to take. */
  name: fc.constantFrom('a', 'b', 'c', 'd'),
  /** Pending work gets this many microtasks before the next step, so that steps overlap. */
  microtaskCount: fc.nat(300),
});

export const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 4, maxLength: 8 }));

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** What the app has confirmed to the user about one project. */
export interface ProjectModel {
  /** Undefined until the import has succeeded. */
  id?: string;
  savedEditCount: number;
  deletion?: 'requested' | 'confirmed';
}

function createServicesWithSlowBuilds() {
  const services = createFakeServices();
  const runCargo = services.process.programs.get('cargo')!;
  services.process.programs.set('cargo', async (context) => {
    if (context.args[0] === 'run') await delay(BUILD_DURATION_MS, { signal: context.exitSignal });
    return runCargo(context);
  });
  return services;
}

/** Each action works on the active project or file, as the screens do. */
function createActions({ stores }: AppRuntime, storage: FakeServices, models: ProjectModel[]) {
  const projects = stores.projects.getState();
  const openFiles = stores.openFiles.getState();
  const getProject = () => selectActiveProject(stores.projects.getState());
  const getFile = () => selectActiveFile(stores.openFiles.getState());
  const getModel = (projectId: string) => models.find(({ id }) => id === projectId)!;

  function appendEdit() {
    const file = getFile();
    if (file === undefined) return;
    const insert = `\nedit ${countEdits(file.content.toString())}`;
    openFiles.dispatchTransaction(file.id, { changes: { from: file.content.length, insert } });
  }

  return {
    typeLine: () => Promise.resolve().then(appendEdit),
    async saveLine() {
      appendEdit();
      const file = getFile();
      if (file === undefined || !(await openFiles.saveFile(file.id))) return;
      getModel(file.projectId).savedEditCount = countEdits(file.content.toString());
    },
    async runProject() {
      const project = getProject();
      if (project !== undefined) await stores.runTargets.getState().runProject(project);
    },
    async importProject(name: string) {
      const directory = `/storage/${models.length}`;
      storage.fileSystem.writeText(`${directory}/Cargo.toml`, DEMO_MANIFEST);
      storage.fileSystem.writeText(`${directory}/src/main.rs`, createText(models.length, 0));
      const model: ProjectModel = { savedEditCount: 0 };
      models.push(model);
      const source = createStorageDocument(directory, true);
      model.id = (await stores.imports.getState().importProject(source, name))?.id;
      await projects.updateProject(model.id!, { isTrusted: true });
    },
    async renameProject(name: string) {
      const project = getProject();
      if (project !== undefined) await projects.renameProject(project.id, name);
    },
    async deleteProject() {
      const project = getProject();
      const model = project && getModel(project.id);
      if (model === undefined) return;
      model.deletion = 'requested';
      await projects.deleteProject(model.id!);
      model.deletion = 'confirmed';
    },
    async switchProject() {
      const project = stores.projects.getState().projects.at(-1);
      if (project === undefined) return;
      projects.openProject(project.id);
      stores.session.getState().reportScreenChange({ isEditor: true });
      await openFiles.openFile(`/data/${project.rootPath}/src/main.rs`);
    },
  };
}

/**
 * Runs `steps` under Jest's fake timers. They start with two projects, one of them with an open
 * file, a language server and a build. The caller disposes of the app.
 */
export async function runProjectScenario(steps: Step[], fault: Fault, pointIndex: number) {
  const storage = createServicesWithSlowBuilds();
  const { services, state } = injectFaults(storage);
  const app = await startApp(services);
  const models: ProjectModel[] = [];
  const actions = createActions(app, storage, models);
  await actions.importProject('a');
  await actions.importProject('b');
  await actions.switchProject();
  await actions.runProject();

  state.plannedFault = { fault, pointIndex };
  for (const { action, name, microtaskCount } of steps) {
    if (state.activeFault === 'killApp') break;
    if (action === 'pause') await jest.advanceTimersByTimeAsync(PAUSE_DURATION_MS);
    // A screen shows a rejection as an error, and the model then records no confirmation.
    else actions[action](name).catch(noop);
    for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
  }
  await jest.advanceTimersByTimeAsync(SETTLING_TIME_MS);
  return { app, storage, state, models };
}
