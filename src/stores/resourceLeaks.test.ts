import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import type { Project } from '@/lib/model/project';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { RECORDED_FUNCTION } from '@dev/fake/programs/cargo/replayMirDump';
import { detachCleanups } from '@tests/support/cleanup';
import { advancePastDebounces } from '@tests/support/fakeLanguageSession';
import { countSubscriptions } from '@tests/support/subscriptionCounter';
import { createTestProject, startTestApp } from '@tests/support/testApp';

import { selectActiveFile } from './openFiles/selectors';
import type { AppRuntime } from './startApp';
import { selectActiveSession } from './terminal/terminalStore';

const CYCLE_COUNT = 50;

jest.useFakeTimers();

async function collectGarbage() {
  setFlagsFromString('--expose-gc');
  // A WeakRef keeps its target alive until the current task has ended.
  await setImmediate();
  (runInNewContext('gc') as () => void)();
}

/** Starts a tool in the open project, and resolves to the object that holds its memory. */
type ToolStarter = (app: AppRuntime, project: Project, fileId: string) => Promise<object>;

const startRun: ToolStarter = async ({ stores }, project) => {
  await stores.runTargets.getState().runProject(project);
  await advancePastDebounces();
  return stores.languageServer.getState().client!;
};

const pauseDebugger: ToolStarter = async ({ stores }, project, fileId) => {
  stores.breakpoints.getState().setBreakpoint({ fileId, line: 3 }, {});
  await stores.runTargets.getState().startCommand(project, { kind: 'debug' });
  await advancePastDebounces();
  return stores.debugger.getState().pause!;
};

const recordTrace: ToolStarter = async ({ stores }, project) => {
  await stores.runTargets.getState().startCommand(project, { kind: 'trace' });
  await advancePastDebounces();
  return stores.trace.getState().trace!.recording!;
};

const showOwnership: ToolStarter = async ({ stores }, _project, fileId) => {
  const selection = { anchor: RECORDED_FUNCTION.indexOf('name)') };
  stores.openFiles.getState().dispatchTransaction(fileId, { selection });
  await advancePastDebounces();
  await Promise.all([stores.ownership.getState().showOwnership(), advancePastDebounces()]);
  return stores.ownership.getState().view!.result;
};

const readCrateDocs: ToolStarter = async ({ stores }, project) => {
  const path = `${project.name.replace('-', '_')}/index`;
  const [page] = await Promise.all([
    stores.apiDocs.getState().readPage(path),
    advancePastDebounces(),
  ]);
  return page!.page;
};

const readGitDetails: ToolStarter = async ({ stores }) => {
  await stores.git.getState().refreshStatus();
  await stores.git.getState().refreshDetails();
  return stores.git.getState().details!;
};

/** The projects take turns, and leave their tool running. */
const TOOL_STARTERS = [
  pauseDebugger,
  recordTrace,
  showOwnership,
  readCrateDocs,
  readGitDetails,
  startRun,
];

/**
 * Opens a project with a language server, an edited tab, a tool and a terminal, and closes them.
 * Resolves to weak references to the objects that hold their memory.
 */
async function runCycle(
  app: AppRuntime,
  closeMethod: 'closeEach' | 'deleteProject',
  startTool: ToolStarter,
) {
  const { projects, openFiles, languageServer, terminal } = app.stores;
  const name = `project-${projects.getState().projects.length}`;
  const files = { 'src/main.rs': RECORDED_FUNCTION };
  const { project, directory } = await createTestProject(app, name, files);
  app.stores.session.getState().reportScreenChange({ isEditor: true });
  const fileId = (await openFiles.getState().openFile(`${directory}/src/main.rs`))!;
  const changes = { from: RECORDED_FUNCTION.length, insert: '\n// edit\n' };
  openFiles.getState().dispatchTransaction(fileId, { changes });
  const toolResult = await startTool(app, project, fileId);
  await terminal.getState().startSession(project);
  await advancePastDebounces();

  const session = selectActiveSession(terminal.getState())!;
  const objects: Record<string, object> = {
    content: selectActiveFile(openFiles.getState())!.content,
    client: languageServer.getState().client!,
    [startTool.name]: toolResult,
    terminalBuffer: session.pty.emulator.getBuffer(),
  };
  if (closeMethod === 'deleteProject') {
    await Promise.all([projects.getState().deleteProject(project.id), advancePastDebounces()]);
  } else {
    terminal.getState().closeSession(session.id);
    await openFiles.getState().closeFile(fileId);
  }
  return Object.entries(objects).map(([key, value]) => ({
    name: `${name} ${key}`,
    reference: new WeakRef(value),
  }));
}

async function runCycles(closeMethod: Parameters<typeof runCycle>[1]) {
  const services = createFakeServices();
  const app = await startTestApp(services);
  const { project: idleProject } = await createTestProject(app, 'idle');
  const subscriptionCounts = countSubscriptions(app, services);
  const referencesByCycle = [];
  for (let index = 0; index < CYCLE_COUNT; index++) {
    const startTool = TOOL_STARTERS[index % TOOL_STARTERS.length]!;
    referencesByCycle.push(await runCycle(app, closeMethod, startTool));
  }
  // Closes the last session.
  app.stores.projects.getState().openProject(idleProject.id);
  await Promise.all([
    app.stores.projects.getState().deleteProject(idleProject.id),
    advancePastDebounces(),
  ]);
  return { services, referencesByCycle, subscriptionCounts, stopApp: detachCleanups() };
}

describe.each([
  ['closing the tabs and terminals of 50 projects', 'closeEach'],
  ['deleting 50 projects with open tabs and terminals', 'deleteProject'],
] as const)('%s', (_description, closeMethod) => {
  let outcome: Awaited<ReturnType<typeof runCycles>>;
  beforeAll(async () => {
    outcome = await runCycles(closeMethod);
  });
  afterAll(() => outcome.stopApp());

  test('leaves no process', () => {
    const { spawnRecords } = outcome.services.process;

    expect(spawnRecords.filter(({ exitCode }) => exitCode === null)).toEqual([]);
  });

  test('leaves no subscription', () => {
    const { openedCount, closedCount } = outcome.subscriptionCounts;

    expect(openedCount).toBeGreaterThan(CYCLE_COUNT);
    expect(closedCount).toBe(openedCount);
  });

  test('leaves no timer', () => {
    expect(jest.getTimerCount()).toBe(0);
  });

  test('stops the foreground service', () => {
    expect(outcome.services.device.state.notificationText).toBeNull();
  });

  test('frees their text, language clients, tool results and scrollback', async () => {
    await collectGarbage();

    // The handle of a cancelled timer holds objects of a tool's last cycle until it is replaced.
    const references = outcome.referencesByCycle.slice(0, -TOOL_STARTERS.length).flat();
    const liveReferences = references.filter(({ reference }) => reference.deref());
    expect(liveReferences.map(({ name }) => name)).toEqual([]);
  });
});
