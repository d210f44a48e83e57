import { getProjectDirectory } from '@/lib/appDirectories';
import { getParentDirectory } from '@/lib/paths';
import { decodeUtf8, encodeUtf8 } from '@/lib/utf8';
import type { SystemServices } from '@/services/Services';
import { type AppRuntime, startApp } from '@/stores/startApp';

import { registerCleanup } from './cleanup';
import { waitUntil } from './waitUntil';

/** Starts all stores, with no screens. To relaunch, `dispose` and start on the same services. */
export async function startTestApp(services: SystemServices) {
  const app = await startApp(services);
  registerCleanup(app.dispose);
  return app;
}

/** Creates and opens a binary project, with `files` written over the output of `cargo new`. */
export async function createTestProject(
  { system, stores }: AppRuntime,
  name = 'hello',
  files: Record<string, string> = {},
) {
  async function writeFile(path: string, text: string) {
    await system.fileSystem.createDirectory(getParentDirectory(path));
    await system.fileSystem.writeFileAtomically(path, encodeUtf8(text));
  }

  const project = await stores.projects.getState().createProject({
    name,
    packageKind: 'bin',
    async applyTemplate(stagingDirectory) {
      for (const [path, text] of Object.entries(files)) {
        await writeFile(`${stagingDirectory}/${path}`, text);
      }
    },
  });
  const directory = getProjectDirectory(system.directories, project);
  return {
    project,
    directory,
    writeText: (path: string, text: string) => writeFile(`${directory}/${path}`, text),
    readText: async (path: string) =>
      decodeUtf8(await system.fileSystem.readFile(`${directory}/${path}`)),
  };
}

/** Waits for a dialog, submits `value` (`confirm`, or null for Cancel) and returns the dialog. */
export async function respondToDialog({ stores }: AppRuntime, value: string | null) {
  await waitUntil(() => stores.feedback.getState().dialogs.length > 0);
  const dialog = stores.feedback.getState().dialogs[0]!;
  dialog.submitChoice(value);
  return dialog;
}
