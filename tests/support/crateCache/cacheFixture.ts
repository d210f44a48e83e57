import { existsSync, mkdirSync, readdirSync } from 'node:fs';

import { getProjectDirectory } from '@/lib/appDirectories';
import type { Project } from '@/lib/model/project';
import type { StandInServices } from '@dev/StandInServices';

import { commitAllFiles, runHostGit } from '../git/hostGit';
import { startLoopbackRegistry } from '../loopbackRegistry';
import { createRunDriver } from '../runs';
import { createTestProject, startTestApp } from '../testApp';
import {
  DEFAULT_MODEL,
  DEFAULT_OUTPUT,
  getProjectFiles,
  GIT_CRATE_FILES,
  type ProjectModel,
  REGISTRY_CRATES,
} from './crates';

const INSTANCE_PATH_PATTERN = /^(.+)-[\da-f]{32}\/[\da-f]{16}$/;

/** Starts the app with a registry and a Git repository of tiny crates. */
export async function createCacheFixture(
  services: StandInServices,
  changedGitFiles: Record<string, string> = {},
) {
  const app = await startTestApp(services);
  const { directories, processRunner } = app.system;
  const repositoryDirectory = `${directories.data}/repository`;
  mkdirSync(repositoryDirectory);
  runHostGit(repositoryDirectory, 'init');
  commitAllFiles(repositoryDirectory, 'Add crates', { ...GIT_CRATE_FILES, ...changedGitFiles });
  await startLoopbackRegistry(app.system, REGISTRY_CRATES);

  const getDirectory = (project: Project) => getProjectDirectory(directories, project);
  const getFiles = (changes: Partial<ProjectModel> = {}) =>
    getProjectFiles({ ...DEFAULT_MODEL, ...changes }, repositoryDirectory);

  /** Each is the result of one compilation, or of one run of a build script. */
  function listInstancePaths() {
    if (!existsSync(directories.crateCache)) return [];
    const paths = readdirSync(directories.crateCache, { recursive: true, encoding: 'utf8' });
    return paths.filter((path) => INSTANCE_PATH_PATTERN.test(path)).sort();
  }

  return {
    ...app,
    homeDirectory: `${directories.data}/home`,
    getDirectory,
    getFiles,
    listInstancePaths,
    listCachedPackages: () =>
      listInstancePaths().map((path) => path.replace(INSTANCE_PATH_PATTERN, '$1')),
    createProject: async (name: string, files: Record<string, string> = getFiles()) =>
      (await createTestProject(app, name, files)).project,
    /** Resolves to the output of Run. */
    runProject: async (project: Project) => (await createRunDriver(app, project).runToEnd()).text,
    /** Runs `script` as the terminal would, and resolves to its output. Rejects if it fails. */
    runScript: async (project: Project, script: string) => {
      const command = { program: 'bash', args: ['-ec', script], cwd: getDirectory(project) };
      const { exitCode, stdout, stderr } = await processRunner.runCommand(command);
      if (exitCode !== 0)
        throw new Error(`Script failed: exitCode=${exitCode}\n${stdout}${stderr}`);
      return stdout + stderr;
    },
  };
}

export type CacheFixture = Awaited<ReturnType<typeof createCacheFixture>>;

/** The same, after a Run of the default project. */
export async function createFilledCacheFixture(services: StandInServices) {
  const fixture = await createCacheFixture(services);
  const project = await fixture.createProject('first');
  expect(await fixture.runProject(project)).toContain(DEFAULT_OUTPUT);
  return { ...fixture, project, instancePaths: fixture.listInstancePaths() };
}
