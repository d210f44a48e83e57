import { listProjectPaths } from '@/api/ripgrep/listProjectPaths';
import type { StandInServices } from '@dev/StandInServices';

import { formatManifest } from './loopbackRegistry';
import { createRunFixture } from './runs';
import { waitUntil } from './waitUntil';

const CONFIG_FILE = { '.cargo/config.toml': 'build.target-dir = "out [1]"' };

/** Each has the user's files, and the directory in which cargo runs. */
const LAYOUTS: [string, Record<string, string>, string][] = [
  ['build.target-dir', { ...CONFIG_FILE, 'target/debug/mod.rs': '' }, '.'],
  [
    'a nested crate',
    { 'fuzz/Cargo.toml': formatManifest('fuzz', '[workspace]'), 'fuzz/src/lib.rs': '' },
    'fuzz',
  ],
  ['a target-dir that holds the user’s files', { ...CONFIG_FILE, 'out [1]/data/a.csv': '' }, '.'],
];

const BLOCKING_BUILD_SCRIPT = 'fn main() { loop { std::thread::park(); } }';

/** Checks the definition of build output against what a real cargo writes. */
export function defineBuildOutputTests(createServices: () => Promise<StandInServices>) {
  describe.each(LAYOUTS)('the build output of %s', (_title, files, crateDirectory) => {
    async function buildProject() {
      const fixture = await createRunFixture(await createServices(), {
        ...files,
        '.gitignore': '',
      });
      const { system, directory } = fixture;
      const runProgram = (program: string, args: string[], cwd = directory) =>
        system.processRunner.runCommand({ program, args, cwd });
      async function listAllFiles() {
        const { stdout } = await runProgram('rg', ['--files', '--hidden', '--glob=!.git']);
        return stdout.trim().split('\n').sort();
      }

      await runProgram('cargo', ['generate-lockfile'], `${directory}/${crateDirectory}`);
      const sourcePaths = (await listAllFiles()).filter((path) => !path.includes('.rustc_info'));
      await runProgram('cargo', ['check'], `${directory}/${crateDirectory}`);
      return { ...fixture, storage: fixture.stores.storage.getState(), sourcePaths, listAllFiles };
    }

    test('is missing from the project’s paths', async () => {
      const { system, directory, sourcePaths } = await buildProject();

      expect(await listProjectPaths(system, directory)).toEqual(sourcePaths);
    });

    test('is all that Storage deletes', async () => {
      const { storage, sourcePaths, listAllFiles } = await buildProject();
      const [buildOutput] = (await storage.measureUsage()).buildOutputs;

      await storage.deleteBuildOutput(buildOutput!.project);

      expect(await listAllFiles()).toEqual(sourcePaths);
    });
  });

  test('refuses to delete the output of a build in the terminal', async () => {
    const { system, stores, project, directory } = await createRunFixture(await createServices(), {
      'build.rs': BLOCKING_BUILD_SCRIPT,
    });
    await stores.terminal.getState().startSession(project, { program: 'cargo', args: ['build'] });
    await waitUntil(
      async () => (await system.fileSystem.getFileInfo(`${directory}/target/debug/build`)) !== null,
    );

    await expect(stores.storage.getState().deleteBuildOutput(project)).rejects.toThrow(
      'A terminal is running a command in “hello”',
    );
  });
}
