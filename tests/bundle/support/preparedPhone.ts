import { existsSync } from 'node:fs';
import { cp, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { detachCleanups } from '@tests/support/cleanup';
import { INSTALL_TIMEOUT_MS } from '@tests/support/sandbox/localMachine';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

import { type App, launchApp } from './App';
import { createPhone, getProjectPath, type Phone } from './Phone';
import { createProject, openTab } from './steps';

/** It has a warning, and an empty comment after which a test can type. */
const MAIN_SOURCE = `fn main() {
    let name = String::new();
    //
    println!("Hello, world!");
}
`;

const README_SOURCE = '# Über hello\n\n- [x] *Run* it\n\n```rust\nmain();\n```\n';

/** Lists what a snapshot holds of `directory`: everything except the extracted toolchain. */
async function listAppEntries(directory: string) {
  const entries = await readdir(directory, { withFileTypes: true });
  return entries.filter(({ name }) => name !== 'toolchain');
}

/** Keeps the directories that the snapshot has, since the app recognizes a project by its inode. */
async function deleteAppFiles(directory: string, snapshotDirectory: string) {
  for (const entry of await listAppEntries(directory)) {
    const path = join(directory, entry.name);
    const snapshotPath = join(snapshotDirectory, entry.name);
    if (entry.isDirectory() && existsSync(snapshotPath)) await deleteAppFiles(path, snapshotPath);
    else await rm(path, { recursive: true });
  }
}

async function copyAppFiles(sourceDirectory: string, outputDirectory: string) {
  for (const { name } of await listAppEntries(sourceDirectory)) {
    const options = { recursive: true, preserveTimestamps: true, verbatimSymlinks: true };
    await cp(join(sourceDirectory, name), join(outputDirectory, name), options);
  }
}

export function writeMainSource(phone: Phone, source: string): Promise<void> {
  return writeFile(getProjectPath(phone, 'hello/src/main.rs'), source);
}

async function createProjects(app: App) {
  await createProject(app, 'demo', 'GUI');
  await openTab(app, 'Projects');
  await createProject(app, 'hello');
}

/**
 * Registers hooks that give each test of the file the same phone: set up, with the GUI project
 * `demo` and the open project `hello`. Returns the function that gets that phone.
 */
export function preparePhoneForEachTest(): () => Phone {
  let phone: Phone;
  let snapshotDirectory: string;
  let snapshotRecords: Phone['records'];
  let removePhone: (() => Promise<void>) | undefined;

  beforeAll(async () => {
    try {
      phone = await createPhone();
      const app = await launchApp(phone);
      await createProjects(app);
      await app.killProcess();
      await writeMainSource(phone, MAIN_SOURCE);
      await writeFile(getProjectPath(phone, 'hello/README.md'), README_SOURCE);

      snapshotRecords = phone.records;
      snapshotDirectory = await createTemporaryDirectory();
      await copyAppFiles(phone.machine.dataDirectory, snapshotDirectory);
    } finally {
      removePhone = detachCleanups();
    }
  }, INSTALL_TIMEOUT_MS);

  beforeEach(async () => {
    phone.records = new Map(snapshotRecords);
    await deleteAppFiles(phone.machine.dataDirectory, snapshotDirectory);
    await copyAppFiles(snapshotDirectory, phone.machine.dataDirectory);
  });

  afterAll(() => removePhone?.());

  return () => phone;
}
