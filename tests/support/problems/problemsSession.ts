import { symlinkSync } from 'node:fs';

import { uniq } from 'es-toolkit';

import { createStagingPath } from '@/lib/appDirectories';
import { convertUriToPath } from '@/lib/language/fileUri';
import { getRelativePath, resolvePath } from '@/lib/paths';
import type { StandInServices } from '@dev/StandInServices';

import { createLanguageSession } from '../languageSession';
import { createRunDriver } from '../runs';
import { respondToDialog } from '../testApp';
import { createTestHostServices } from '../testServices';
import { waitUntil } from '../waitUntil';

/** A line of `--message-format=short`, which the app neither requests nor parses. */
const SHORT_MESSAGE_PATTERN = /^(\S.*?):(\d+):\d+: (error|warning)(?:\[(E\d+)\])?: /gm;

/** Saves the seconds that rust-analyzer takes to start, in a test of the compiler's check alone. */
export function disableLanguageServer(services: StandInServices): StandInServices {
  const spawn: StandInServices['process']['spawn'] = (program, ...rest) =>
    services.process.spawn(program === 'rust-analyzer' ? 'false' : program, ...rest);
  return { ...services, process: { ...services.process, spawn } };
}

/** A language session that lists the compiler's problems, and cargo's own, in one format. */
export async function createProblemsSession(
  services: StandInServices,
  files: Record<string, string> = {},
) {
  const session = await createLanguageSession(services, files);
  const { system, stores, project, directory } = session;
  const openFiles = stores.openFiles.getState();

  function formatProblem(path: string, lineNumber: number, label: string) {
    return `${getRelativePath(directory, resolvePath(directory, path))}:${lineNumber} ${label}`;
  }

  function runCargo(args: string[], env: Record<string, string> = {}) {
    return system.processRunner.runCommand({ program: 'cargo', args, cwd: directory, env });
  }

  return {
    ...session,
    ...createRunDriver(session, project),
    services,
    runCargo,
    saveFiles: () => openFiles.saveProjectFiles(project.id),
    createSymlink: (path: string, target: string) => symlinkSync(target, `${directory}/${path}`),

    runFirstCheck: async () => {
      stores.session.getState().reportScreenChange({ isEditor: true });
      await waitUntil(() => stores.diagnostics.getState().projectId === project.id);
      await session.waitForCheck();
    },

    renamePath: (path: string, newPath: string) =>
      openFiles.applyFileOperations([
        { type: 'rename', path: `${directory}/${path}`, newPath: `${directory}/${newPath}` },
      ]),

    discardText: async (path: string) => {
      const isClosed = openFiles.closeFile(session.getFile(path).id);
      await respondToDialog(session, 'discard');
      await isClosed;
    },

    /** Resolves to `<path>:<line> <error code or severity>` for each problem of the compiler. */
    listProblems: async () => {
      await session.waitForCheck();
      expect(stores.diagnostics.getState().checkError).toBeNull();
      const problems = session
        .listDiagnostics()
        .filter(({ report, fullMessage }) => (report ?? fullMessage) !== undefined)
        .map(({ fileUri, range, severity, code = '' }) => {
          const label = /^E\d+$/.test(code) ? code : severity;
          return formatProblem(convertUriToPath(fileUri), range.startLine + 1, label);
        });
      return uniq(problems).sort();
    },

    /** The same for plain `cargo check` on the files on disk, with no earlier results to replay. */
    listCargoProblems: async (args: string[] = [], env?: Record<string, string>) => {
      const { stderr } = await runCargo(
        [
          ...['check', '--workspace', '--all-targets', '--keep-going', '--offline', ...args],
          ...['--message-format=short', '--target-dir', createStagingPath(system.directories)],
        ],
        env,
      );
      const problems = [...stderr.matchAll(SHORT_MESSAGE_PATTERN)].map(
        ([, path, line, severity, code]) => formatProblem(path!, Number(line), code ?? severity!),
      );
      if (/^error: (?!could not compile)/m.test(stderr)) problems.push(stderr);
      return uniq(problems).sort();
    },
  };
}

export type ProblemsSession = Awaited<ReturnType<typeof createProblemsSession>>;

/** A session without rust-analyzer, after its first check. */
export async function startCheckSession(
  files: Record<string, string>,
  createServices = createTestHostServices,
) {
  const services = disableLanguageServer(await createServices());
  const session = await createProblemsSession(services, files);
  await session.runFirstCheck();
  return session;
}
