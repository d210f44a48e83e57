import { execFile, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { uniq } from 'es-toolkit';

import { renderTemplate, type TemplateName } from '@/lib/gui/templates';

import { registerCleanup } from '../cleanup';
import { createTemporaryDirectory } from '../temporaryDirectory';
import { waitUntil } from '../waitUntil';
import { startVirtualDisplay, stopProcess } from './virtualDisplay';

const TARGET_DIRECTORY = resolve('.cache/desktop-templates');

/** One profile for all templates, so that they share their compiled dependencies. */
const CARGO_ENVIRONMENT = {
  CARGO_TARGET_DIR: TARGET_DIRECTORY,
  CARGO_PROFILE_DEV_DEBUG: 'false',
  CARGO_PROFILE_DEV_OPT_LEVEL: '0',
};

/** Packages of one name would overwrite each other in the shared target directory. */
function getCrateName(templateName: TemplateName) {
  return `${templateName}-app`;
}

/** Builds with this computer's Rust. The executable reads its assets from a temporary directory. */
export async function buildDesktopTemplate(templateName: TemplateName) {
  const directory = await createTemporaryDirectory();
  for (const { relativePath, text } of renderTemplate(templateName, getCrateName(templateName))) {
    await mkdir(dirname(join(directory, relativePath)), { recursive: true });
    await writeFile(join(directory, relativePath), text);
  }
  await copyFile(join(__dirname, 'main.rs'), join(directory, 'src/main.rs'));
  await promisify(execFile)('cargo', ['build', '--quiet'], {
    cwd: directory,
    env: { ...process.env, ...CARGO_ENVIRONMENT },
  });
}

/** Opens a built template on a new display, with no saved state, and waits for its first frame. */
export async function openDesktopTemplate(templateName: TemplateName) {
  const crateName = getCrateName(templateName);
  const display = await startVirtualDisplay();
  // A template keeps its state beside its executable.
  const executablePath = join(await createTemporaryDirectory(), crateName);
  const statePath = `${executablePath}-state.json`;
  await copyFile(join(TARGET_DIRECTORY, 'debug', crateName), executablePath);

  async function isBlank(top?: number, bottom?: number) {
    return uniq(await display.readPixels(top, bottom)).length === 1;
  }

  async function startProcess() {
    await waitUntil(isBlank);
    const child = spawn(executablePath, { env: display.env, stdio: ['pipe', 'ignore', 'inherit'] });
    registerCleanup(() => stopProcess(child));
    await waitUntil(async () => child.exitCode !== null || !(await isBlank()));
    if (child.exitCode !== null) throw new Error(`${crateName} ended: exitCode=${child.exitCode}`);
    await display.focusWindow(crateName);
    return child;
  }

  let appProcess = await startProcess();
  return {
    ...display,
    statePath,
    isBlank,
    getExitCode: () => appProcess.exitCode,
    setInsets: (top: number, bottom: number) => appProcess.stdin.write(`${top} ${bottom}\n`),
    readState: async (): Promise<unknown> =>
      existsSync(statePath) ? JSON.parse(await readFile(statePath, 'utf8')) : null,
    /** Kills the process without notice, as Android does. */
    async restartProcess() {
      await stopProcess(appProcess);
      appProcess = await startProcess();
    },
  };
}

export type DesktopApp = Awaited<ReturnType<typeof openDesktopTemplate>>;
