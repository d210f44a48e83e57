import type { AppRuntime } from '@/stores/startApp';
import { RECORDED_FUNCTION } from '@dev/fake/programs/cargo/replayMirDump';

import { AREA_SOURCE } from '../debugFixture';
import { createConflictingBranch } from '../git/conflictingBranch';
import { createGuiProject } from '../packaging/guiProject';
import { ECHO_SOURCE } from '../runs';
import type { createTestProject } from '../testApp';
import type { RandomSession } from './RandomSession';
import { getName, isEnabledControl, listReachableViews, touchControl } from './reachableViews';

type TestProject = Awaited<ReturnType<typeof createTestProject>>;

/** A command's id, or the name of a control to tap. */
type OpeningStep = string | RegExp;

/** A screen that chance alone would seldom reach. */
export interface ScreenEntry {
  name: string;
  files?: Record<string, string>;
  prepareProject?: (app: AppRuntime, testProject: TestProject) => Promise<unknown>;
  steps: OpeningStep[];
  /** Matches a view that only this screen has. */
  viewName: RegExp;
}

const MAIN_PATH = 'src/main.rs';

/** Longer than a screen takes to load on the fake, and than the window of a double tap. */
const LOADING_DURATION_MS = 1_000;
const TAP_DURATION_MS = 50;

async function openMainFile({ stores }: AppRuntime, { directory }: TestProject) {
  return (await stores.openFiles.getState().openFile(`${directory}/${MAIN_PATH}`))!;
}

async function setBreakpoint(app: AppRuntime, testProject: TestProject) {
  const fileId = await openMainFile(app, testProject);
  app.stores.breakpoints.getState().setBreakpoint({ fileId, line: 3 }, {});
}

async function selectMovedVariable(app: AppRuntime, testProject: TestProject) {
  const fileId = await openMainFile(app, testProject);
  const selection = { anchor: RECORDED_FUNCTION.indexOf('name)') };
  app.stores.openFiles.getState().dispatchTransaction(fileId, { selection });
}

function createBranch(app: AppRuntime, { writeText }: TestProject) {
  return createConflictingBranch(app, MAIN_PATH, (text) => writeText(MAIN_PATH, text));
}

async function changeFiles(app: AppRuntime, testProject: TestProject) {
  await createBranch(app, testProject);
  const source = await testProject.readText(MAIN_PATH);
  await testProject.writeText(MAIN_PATH, `// First\n${source}// Last\n`);
  await testProject.writeText('README.md', '# Changed\n');
  await app.stores.openFiles.getState().checkDiskChanges();
}

async function startMerge(app: AppRuntime, testProject: TestProject) {
  await app.stores.merges.getState().mergeRef(await createBranch(app, testProject));
}

export const SCREEN_ENTRIES: ScreenEntry[] = [
  {
    name: 'the Run panel',
    files: { [MAIN_PATH]: ECHO_SOURCE },
    steps: ['showEditor', 'runProgram'],
    viewName: /^Cargo commands$/,
  },
  { name: 'the palette', steps: ['showEditor', 'showCommands'], viewName: /^Close palette$/ },
  {
    name: 'the debugger',
    files: { [MAIN_PATH]: AREA_SOURCE },
    prepareProject: setBreakpoint,
    steps: ['showEditor', 'debug'],
    viewName: /^Step over$/,
  },
  {
    name: 'Trace',
    files: { [MAIN_PATH]: AREA_SOURCE },
    steps: ['showEditor', 'trace'],
    viewName: /^Step \d+ of/,
  },
  {
    name: 'the ownership card',
    files: { [MAIN_PATH]: RECORDED_FUNCTION },
    prepareProject: selectMovedVariable,
    steps: ['showEditor', 'showOwnership'],
    viewName: /^Next ownership step$/,
  },
  { name: 'a book', steps: ['showLearn', /^The Rust Book/], viewName: /^Contents$/ },
  { name: 'the API docs', steps: ['showStdDocs', /^vec/, /^Vec/], viewName: /^Filter / },
  { name: 'the crates', steps: ['showCrateDocs'], viewName: /^This project$/ },
  { name: 'Search docs', steps: ['searchDocs'], viewName: /^Search docs$/ },
  {
    name: 'an exercise',
    steps: ['showExercises', /^(Start|Continue)/],
    viewName: /^Exercise actions$/,
  },
  {
    name: 'a scratch',
    steps: ['showStdDocs', /^vec/, /^Vec/, /^push/, /^Edit$/],
    viewName: /^Scratch actions$/,
  },
  { name: 'Dependencies', steps: ['showEditor', 'dependencies'], viewName: /^Dependencies$/ },
  { name: 'Settings and Storage', steps: ['showSettings'], viewName: /^Storage$/ },
  {
    name: 'the hunks of a diff',
    prepareProject: changeFiles,
    steps: ['showGit', /^src\/main.rs, /],
    viewName: /^Revert line/,
  },
  {
    name: 'the stashes',
    prepareProject: changeFiles,
    steps: ['showGit', 'stashChanges'],
    viewName: /^Stashes$/,
  },
  { name: 'a merge', prepareProject: startMerge, steps: ['showGit'], viewName: /^Abort merge$/ },
  {
    name: 'a conflict',
    prepareProject: startMerge,
    steps: ['showGit', /^src\/main.rs, /],
    viewName: /^Keep both$/,
  },
  {
    name: 'Build & Package',
    prepareProject: (app) => createGuiProject(app),
    steps: ['showEditor', 'package', /^More options$/],
    viewName: /^Package id$/,
  },
];

function performOpeningStep({ getApp }: RandomSession, step: OpeningStep) {
  if (typeof step === 'string') {
    getApp().stores.commands.getState().runCommand(step);
    return;
  }
  const controls = listReachableViews().filter(isEnabledControl);
  const control = controls.findLast((view) => step.test(getName(view)));
  if (control !== undefined) touchControl(control, { x: 1, y: 1 }, TAP_DURATION_MS);
}

/** Skips each step that earlier actions have made impossible. */
export async function openScreen(session: RandomSession, { steps }: ScreenEntry) {
  for (const step of steps) {
    await session.runStep(`open with ${String(step)}`, () => performOpeningStep(session, step));
    await session.runStep('wait', () => jest.advanceTimersByTimeAsync(LOADING_DURATION_MS));
  }
}
