import { pickBy } from 'es-toolkit';

import { getProject } from '@/stores/projects/ProjectsState';
import { createStorageDocument } from '@dev/documents/simulatedDocuments';
import type { StandInServices } from '@dev/StandInServices';

import { writeFiles } from '../hostFiles';
import { createRandom, type Random } from '../randomUser/Random';
import { type CacheFixture, createCacheFixture } from './cacheFixture';
import { BASE_VERSIONS, DEFAULT_MODEL, getExpectedOutput, type ProjectModel } from './crates';

const SEED = Number(process.env.PROPERTY_TEST_SEED ?? 1);
const RUN_COUNT = 16;
const ACTIONS_PER_RUN = 3;

/** Cargo prints a message for each of about this many units. */
const UNIT_COUNT = 8;

interface ProjectAction {
  name: string;
  weight: number;
  runAction: (projectId: string) => unknown;
}

function createActions(
  fixture: CacheFixture,
  random: Random,
  models: Map<string, ProjectModel>,
): ProjectAction[] {
  const { stores, system, getDirectory, getFiles, runScript } = fixture;
  const { refreshProjects, renameProject, updateProject } = stores.projects.getState();
  const findProject = (id: string) => getProject(stores.projects.getState(), id);
  let nameCount = 0;
  const createName = () => `name${nameCount++}`;

  function editProject(id: string) {
    const model = models.get(id)!;
    const changes = random.pickItem<Partial<ProjectModel>>([
      { text: createName() },
      { baseVersion: random.pickItem(BASE_VERSIONS) },
      { isLoud: !model.isLoud },
      { patchText: createName() },
      { patchText: null },
      { flavor: random.pickInteger(2) },
    ]);
    models.set(id, { ...model, ...changes });
    const oldFiles: Record<string, string> = getFiles(model);
    const newFiles: Record<string, string> = getFiles(models.get(id));
    const changedFiles = pickBy(newFiles, (text, path) => text !== oldFiles[path]);
    writeFiles(getDirectory(findProject(id)), changedFiles as Record<string, string>);
  }

  async function registerCopy(originalId: string, name: string) {
    const { id } = stores.projects.getState().projects.find((project) => project.name === name)!;
    await updateProject(id, { isTrusted: true });
    models.set(id, models.get(originalId)!);
  }

  async function copyProject(id: string) {
    const name = createName();
    const cwd = getDirectory(findProject(id));
    await system.processRunner.runCommand({ program: 'cp', args: ['-a', '.', `../${name}`], cwd });
    await refreshProjects();
    await registerCopy(id, name);
  }

  async function importProject(id: string) {
    const name = createName();
    const document = createStorageDocument(getDirectory(findProject(id)), true);
    await stores.imports.getState().importProject(document, name);
    await registerCopy(id, name);
  }

  async function killBuild(id: string) {
    let remainingChunkCount = random.pickInteger(UNIT_COUNT);
    const command = {
      program: 'cargo',
      args: [random.pickItem(['build', 'check']), '--message-format=json'],
      cwd: getDirectory(findProject(id)),
      env: { FLAVOR: String(models.get(id)!.flavor) },
    };
    const cargo = await system.processRunner.startProcess(command, {
      onStdout(_bytes, child) {
        if (remainingChunkCount-- === 0) child.killProcess();
      },
    });
    await cargo.exitCode;
  }

  async function evictEntry() {
    const { fileSystem, directories } = system;
    const names = (await fileSystem.listDirectory(directories.crateCache)).map(({ name }) => name);
    await fileSystem.deletePath(`${directories.crateCache}/${random.pickItem(names.sort())}`);
  }

  return [
    { name: 'edit', weight: 8, runAction: editProject },
    { name: 'kill', weight: 4, runAction: killBuild },
    { name: 'evict', weight: 2, runAction: evictEntry },
    { name: 'copy', weight: 1, runAction: copyProject },
    { name: 'import', weight: 1, runAction: importProject },
    { name: 'rename', weight: 1, runAction: (id: string) => renameProject(id, createName()) },
    {
      name: 'clean',
      weight: 1,
      runAction: (id: string) => runScript(findProject(id), 'cargo clean'),
    },
  ];
}

export function defineRandomProjectsTest(createServices: () => Promise<StandInServices>) {
  test(`every Run prints its own project’s current text, with seed ${SEED}`, async () => {
    const fixture = await createCacheFixture(await createServices());
    const { projects, runTargets } = fixture.stores;
    const random = createRandom(SEED);
    const firstProject = await fixture.createProject('first');
    const models = new Map([[firstProject.id, DEFAULT_MODEL]]);
    const actions = createActions(fixture, random, models);
    const history: string[] = [];

    async function expectCurrentText(id: string) {
      const model = models.get(id)!;
      const environmentText = `FLAVOR=${model.flavor}`;
      await runTargets.getState().updateConfiguration(id, { environmentText });
      const output = await fixture.runProject(getProject(projects.getState(), id));
      expect(`${history.join('\n')}\n${output}`).toContain(getExpectedOutput(model));
    }

    await expectCurrentText(firstProject.id);
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
      const id = random.pickItem([...models.keys()]);
      for (let actionIndex = 0; actionIndex < ACTIONS_PER_RUN; actionIndex++) {
        // Each action comes once before any is random, so that no seed misses one.
        const { name, runAction } = actions[history.length] ?? random.pickWeightedItem(actions);
        history.push(`${name} ${getProject(projects.getState(), id).name}`);
        await runAction(id);
      }
      await expectCurrentText(id);
    }
    for (const id of models.keys()) await expectCurrentText(id);
  });
}
