import { createSystem } from '@/api/System';
import type { Settings } from '@/lib/model/settings';
import { getParentDirectory, getRelativePath } from '@/lib/paths';
import { encodeUtf8 } from '@/lib/utf8';
import type { SystemServices } from '@/services/Services';
import { createFeedbackStore } from '@/stores/feedback/feedbackStore';
import { createOpenFilesStore } from '@/stores/openFiles/createOpenFilesStore';
import { selectActiveFile } from '@/stores/openFiles/selectors';
import { createProjectsStore } from '@/stores/projects/projectsStore';
import { createSettingsStore } from '@/stores/settings/settingsStore';
import { createFakeServices } from '@dev/fake/createFakeServices';

import { registerCleanup } from './cleanup';
import { DEMO_MANIFEST } from './demoProject';

export type ProjectFiles = Record<string, string | Uint8Array>;

/** Reads and writes the project "demo" by relative path, as a program outside the editor would. */
async function createProjectDisk({ fileSystem, toolchain }: SystemServices) {
  const directory = `${(await toolchain.getLayout()).dataDirectory}/workspace/demo`;
  const resolvePath = (path: string) => (path.startsWith('/') ? path : `${directory}/${path}`);
  return {
    directory,
    resolvePath,
    hasPath: async (path: string) => (await fileSystem.getFileInfo(resolvePath(path))) !== null,
    deletePath: (path: string) => fileSystem.deletePath(resolvePath(path)),
    /** Keeps a BOM. */
    readText: async (path: string) =>
      Buffer.from(await fileSystem.readFile(resolvePath(path))).toString(),
    writeFile: async (path: string, data: string | Uint8Array) => {
      await fileSystem.createDirectory(getParentDirectory(resolvePath(path)));
      const bytes = typeof data === 'string' ? encodeUtf8(data) : data;
      await fileSystem.writeFileAtomically(resolvePath(path), bytes);
    },
  };
}

/** Starts the open files store and the stores under it, without waiting for the tabs. */
export async function launchEditor(services: SystemServices) {
  const disk = await createProjectDisk(services);
  const system = await createSystem(services);
  const feedback = createFeedbackStore();
  const settings = await createSettingsStore({ system, feedback });
  const projects = await createProjectsStore({
    system,
    feedback,
    releaseProject: (): Promise<void> => openFiles.getState().finishWrites(),
  });
  const openFiles = createOpenFilesStore({ system, feedback, settings, projects });
  const actions = openFiles.getState();
  registerCleanup(actions.dispose);
  const getFile = (fileId: string) => openFiles.getState().files[fileId]!;

  return {
    services,
    stores: { system, feedback, settings, projects, openFiles },
    actions,
    disk,
    /** Resolves when the stored tabs are open. */
    restoration: new Promise<void>((resolve) => {
      openFiles.subscribe(({ isRestoring }) => {
        if (!isRestoring) resolve();
      });
    }),
    projectId: projects.getState().activeProjectId!,
    getFile,
    getActiveFile: () => selectActiveFile(openFiles.getState())!,
    getToast: () => feedback.getState().toast?.message,
    listTabs: () =>
      Object.values(openFiles.getState().files).map(({ path }) =>
        getRelativePath(disk.directory, path),
      ),
    openFile: async (path: string) => (await actions.openFile(disk.resolvePath(path)))!,
    /** Types `text` at `offset`, which defaults to the end of the file. */
    typeText: (fileId: string, text: string, offset = getFile(fileId).content.length) => {
      actions.dispatchTransaction(fileId, {
        changes: { from: offset, insert: text },
        selection: { anchor: offset + text.length },
        userEvent: 'input.type',
      });
    },
  };
}

export type EditingSession = Awaited<ReturnType<typeof launchEditor>>;

/** Creates a project with `files` and opens the first of them. Auto-save is off by default. */
export async function startEditing(
  files: ProjectFiles,
  options: { services?: SystemServices; settings?: Partial<Settings> } = {},
) {
  const services = options.services ?? createFakeServices();
  const disk = await createProjectDisk(services);
  for (const [path, data] of Object.entries({ 'Cargo.toml': DEMO_MANIFEST, ...files })) {
    await disk.writeFile(path, data);
  }
  const session = await launchEditor(services);
  await session.stores.settings
    .getState()
    .updateSettings({ autoSaveDelaySec: 0, ...options.settings });
  const fileId = await session.openFile(Object.keys(files)[0]!);
  return { ...session, fileId };
}

/** Ends `session` without a chance to save, and starts a new one on the same storage. */
export async function relaunchEditor(session: EditingSession, services = session.services) {
  session.actions.dispose();
  const newSession = await launchEditor(services);
  await newSession.restoration;
  await newSession.actions.checkDiskChanges();
  return newSession;
}

/** Resolves at the next call of `method` for `path`, which then waits for `release`. */
export function blockFileCall(
  { fileSystem }: SystemServices,
  method: 'readFile' | 'writeFileAtomically' | 'movePath',
  path: string,
) {
  const callOriginal = fileSystem[method] as (...args: unknown[]) => Promise<unknown>;
  return new Promise<{ release: () => void }>((resolveBlockedCall) => {
    async function interceptCall(...args: unknown[]) {
      if (args[0] === path) {
        Object.assign(fileSystem, { [method]: callOriginal });
        await new Promise<void>((release) => resolveBlockedCall({ release }));
      }
      return callOriginal(...args);
    }
    Object.assign(fileSystem, { [method]: interceptCall });
  });
}
