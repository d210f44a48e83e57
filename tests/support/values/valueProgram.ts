import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { noop } from 'es-toolkit';

import { readWorkspace } from '@/api/cargo/readWorkspace';
import { describeAnalyzedProject } from '@/api/lsp/AnalyzedProject';
import { createValueReader } from '@/api/values/createValueReader';
import { createVariableStateCache } from '@/api/values/VariableStateCache';
import { DEFAULT_RUN_CONFIGURATION } from '@/lib/cargo/runConfiguration';
import { resolveRunBuild } from '@/lib/cargo/runTarget';
import type { StandInServices } from '@dev/StandInServices';

import { registerCleanup } from '../cleanup';
import { startDebuggee } from '../debugger/startDebuggee';
import { createProblemsSession, disableLanguageServer } from '../problems/problemsSession';
import { DIFFERING_CASES, MATCHING_CASES, VALUE_DECLARATIONS } from './valueCases';

export const CASES = [...MATCHING_CASES, ...DIFFERING_CASES];
const SOURCE = `${VALUE_DECLARATIONS}${readFileSync(join(__dirname, 'stateProgram.rs'), 'utf8')}
fn show_types() {
${CASES.map(([, expression], index) => `let v${index} = ${expression};`).join('\n')}
std::fs::write("debug.txt", format!("${CASES.map((_, index) => `{v${index}:?}\\n`).join('')}"));
println!(); // types
}

fn main() {
    show_types();
    show_states(true, &mut vec![7]);
    let mut context = std::task::Context::from_waker(std::task::Waker::noop());
    std::pin::pin!(show_future("Oslo".into(), "Bern".into())).poll(&mut context);
    show_collections();
}`;

/** In the order in which the program reaches them, which is also that of the tests. */
const MARKERS = ['types', 'before', 'callee', 'after', 'future', 'collections', 'closure', 'arm'];

export function findLineNumber(marker: string) {
  return SOURCE.split('\n').findIndex((line) => line.endsWith(`// ${marker}`)) + 1;
}

export async function startValueProgram(services: StandInServices) {
  const app = await createProblemsSession(disableLanguageServer(services), {
    'src/main.rs': SOURCE,
  });
  const { system, directory: cwd } = app;
  const path = `${cwd}/src/main.rs`;
  const args = ['-g', '--edition', '2024', 'src/main.rs'];
  expect(await system.processRunner.runCommand({ program: 'rustc', args, cwd })).toMatchObject({
    exitCode: 0,
    stderr: '',
  });
  const workspace = await readWorkspace(system.processRunner, { cwd });
  const build = resolveRunBuild(app.project, workspace, DEFAULT_RUN_CONFIGURATION, undefined);
  const project = describeAnalyzedProject(system.directories, app.project, build);
  const { session, events, getStop } = await startDebuggee(system.processRunner, {
    program: './main',
    args: [],
    cwd,
  });

  async function createReader() {
    const states = createVariableStateCache({ system, project, onChange: noop });
    registerCleanup(states.dispose);
    return { states, ...(await createValueReader(session, states)) };
  }

  async function getFrame(frameIndex = 0) {
    const { threadId } = getStop();
    return { threadId, frameIndex, ...(await session.listFrames(threadId))[frameIndex]!.source! };
  }

  const reader = await createReader();
  await reader.states.analyzeLines(path, MARKERS.map(findLineNumber));
  return {
    app,
    path,
    session,
    events,
    reader,
    createReader,
    getFrame,
    readVariables: async (frameIndex = 0) => reader.readVariables(await getFrame(frameIndex)),
    readWatch: async (expression: string) => reader.readWatch(await getFrame(), expression),
    async runToMarker(marker: string) {
      await session.setBreakpoints([{ id: marker, path, lineNumber: findLineNumber(marker) }]);
      await (marker === MARKERS[0] ? session.startProgram() : session.continueProgram());
    },
  };
}
