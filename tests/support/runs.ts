import { isRunActive } from '@/lib/model/buildRun';
import type { Project } from '@/lib/model/project';
import { getPlainText } from '@/lib/output/OutputBuffer';
import { findProject } from '@/stores/projects/ProjectsState';
import type { AppRuntime } from '@/stores/startApp';
import type { StandInServices } from '@dev/StandInServices';

import { createTestProject, startTestApp } from './testApp';
import { waitUntil } from './waitUntil';

/** Prints a prompt, then echoes one line of input. It stays running until it has that line. */
export const ECHO_SOURCE = `fn main() {
    println!("Please input your guess.");
    let mut guess = String::new();
    std::io::stdin().read_line(&mut guess).unwrap();
    println!("You guessed: {}.", guess.trim());
}
`;

export const TYPE_ERROR_SOURCE = 'fn main() {\n    let y: i32 = "a";\n}\n';

/** Starts and inspects the runs of one project through the stores. */
export function createRunDriver({ stores }: AppRuntime, project: Project) {
  const getRun = (runId: string) => stores.builds.getState().runs[runId]!;
  const startRun = async () => (await stores.runTargets.getState().runProject(project))!;

  async function waitForRunEnd(runId: string | null) {
    await waitUntil(() => !isRunActive(getRun(runId!)));
    const output = await stores.builds.getState().readOutput(runId!);
    return { ...getRun(runId!), ...output, text: getPlainText(output) };
  }

  async function waitForInput(runId: string) {
    const findInput = () => stores.builds.getState().programs[runId]?.input;
    await waitUntil(() => Boolean(findInput()));
    return findInput()!;
  }

  return {
    getRun,
    startRun,
    waitForRunEnd,
    waitForInput,
    runToEnd: async () => waitForRunEnd(await startRun()),
    stopRun: stores.builds.getState().stopRun,
    getProject: () => findProject(stores.projects.getState(), project.id)!,
  };
}

/** Starts the app without screens, and creates a project that holds `files`. */
export async function createRunFixture<Services extends StandInServices>(
  services: Services,
  files: Record<string, string> = {},
) {
  const app = await startTestApp(services);
  const testProject = await createTestProject(app, 'hello', files);
  return { ...app, ...testProject, ...createRunDriver(app, testProject.project), services };
}
