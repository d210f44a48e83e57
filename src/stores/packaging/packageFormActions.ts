import { noop } from 'es-toolkit';

import { createSessionStorage } from '@/api/files/SessionStorage';
import {
  type AndroidPackage,
  readAndroidPackage,
  writeAndroidMetadata,
} from '@/api/packaging/AndroidPackage';
import { type Asset, DEFAULT_ASSET_DIRECTORY, listAssets } from '@/api/packaging/listAssets';
import { createDraft, createPackageDrafts } from '@/api/packaging/PackageDrafts';
import { readPackageIcon, writePackageIcon } from '@/api/packaging/packageIcon';
import { createPackageOptionsMigration } from '@/api/packaging/PackageOptionsMigration';
import { pickFileBytes } from '@/api/packaging/pickFileBytes';
import type { System } from '@/api/System';
import { MAX_ICON_BYTE_COUNT, validateIcon } from '@/lib/apk/icon';
import { CARGO_MANIFEST_NAME } from '@/lib/cargo/projectLayout';
import type { CargoWorkspace } from '@/lib/cargo/workspace';
import { UserError } from '@/lib/errors';
import {
  type PackageFormField,
  type PackageFormValues,
  parseValidFields,
} from '@/lib/model/packageOptions';
import type { Project } from '@/lib/model/project';
import { getBaseName } from '@/lib/paths';
import { createSerialQueue } from '@/lib/serialQueue';

import { type RunTargetsStore, selectConfiguration } from '../cargo/runTargetsStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';

/** Each rejects with a `UserError` when Cargo.toml, or a file that it names, is invalid. */
export interface PackageFormActions {
  readFormValues: (project: Project) => Promise<PackageFormValues>;
  /** Writes the valid `fields` to Cargo.toml, and keeps invalid text for `readFormValues`. */
  saveFormValues: (
    project: Project,
    values: PackageFormValues,
    fields: readonly PackageFormField[],
  ) => Promise<void>;
  readAssets: (project: Project) => Promise<{ directory: string; assets: Asset[] }>;
  readIcon: (project: Project) => Promise<Uint8Array | null>;
  /** Opens the picker. Rejects with a `UserError` for a file that cannot be an icon. */
  chooseIcon: (project: Project) => Promise<void>;
  /** Keeps the image file. */
  removeIcon: (project: Project) => Promise<void>;
  /** Asks nothing and never rejects: each other action repeats a migration that did not happen. */
  migrateStoredOptions: (project: Project) => Promise<void>;
  deleteFormRecords: (projectId: string) => Promise<void>;
}

interface PackageFormDependencies {
  system: System;
  openFiles: OpenFilesStore;
  runTargets: RunTargetsStore;
}

async function hasUnsavedManifest(system: System, projectId: string): Promise<boolean> {
  const storage = createSessionStorage(system);
  const fileIds = await storage.listRecoveryCopies(projectId);
  const copies = await Promise.all(fileIds.map((id) => storage.readRecoveryCopy(projectId, id)));
  return copies.some(({ path, isDirty }) => isDirty && getBaseName(path) === CARGO_MANIFEST_NAME);
}

export function createPackageFormActions({
  system,
  openFiles,
  runTargets,
}: PackageFormDependencies): PackageFormActions {
  const drafts = createPackageDrafts(system.keyValue);
  const migration = createPackageOptionsMigration(system, drafts);
  // A read must see the write that leaving the form has just started.
  const runExclusively = createSerialQueue();

  async function readPackage(
    project: Project,
    readWorkspace = (): Promise<CargoWorkspace> => runTargets.getState().loadWorkspace(project.id),
  ): Promise<AndroidPackage> {
    const { packageName } = selectConfiguration(runTargets.getState(), project.id);
    const readCurrentPackage = (): Promise<AndroidPackage> =>
      readAndroidPackage(system, { project, readWorkspace }, packageName);
    if (await migration.isPending(project.id)) {
      await migration.migrateProject(project.id, await readCurrentPackage());
      await openFiles.getState().checkDiskChanges();
    }
    return readCurrentPackage();
  }

  function runWithPackage<Result>(
    project: Project,
    task: (androidPackage: AndroidPackage) => Promise<Result>,
  ): Promise<Result> {
    return runExclusively(async () => {
      await openFiles.getState().saveProjectFiles(project.id);
      return task(await readPackage(project));
    });
  }

  async function editPackage(
    project: Project,
    applyEdit: (androidPackage: AndroidPackage) => Promise<void>,
  ): Promise<void> {
    await runWithPackage(project, applyEdit);
    await openFiles.getState().checkDiskChanges();
  }

  async function readTrustedWorkspace(project: Project): Promise<CargoWorkspace> {
    if (!project.isTrusted) throw new UserError('Trust this project first.');
    return runTargets.getState().loadWorkspace(project.id);
  }

  return {
    readFormValues: (project) =>
      runWithPackage(project, async ({ details }) => ({
        ...details,
        variant: 'debug',
        ...(await drafts.readRecord(project.id)),
      })),
    saveFormValues: (project, values, fields) =>
      editPackage(project, async (androidPackage) => {
        await drafts.writeRecord(project.id, createDraft(values, androidPackage.details));
        await writeAndroidMetadata(system, androidPackage, parseValidFields(values, fields));
      }),
    readAssets: (project) =>
      runWithPackage(project, async (androidPackage) => ({
        directory: androidPackage.metadata.assetDirectory ?? DEFAULT_ASSET_DIRECTORY,
        assets: await listAssets(system, androidPackage),
      })),
    readIcon: (project) =>
      runWithPackage(project, (androidPackage) => readPackageIcon(system, androidPackage)),
    async chooseIcon(project) {
      const icon = await pickFileBytes(system, 'image/png', MAX_ICON_BYTE_COUNT);
      if (icon === null) return;
      validateIcon(icon);
      await editPackage(project, (androidPackage) =>
        writePackageIcon(system, androidPackage, icon),
      );
    },
    removeIcon: (project) =>
      editPackage(project, (androidPackage) =>
        writeAndroidMetadata(system, androidPackage, { iconResource: null }),
      ),
    migrateStoredOptions: (project) =>
      runExclusively(async () => {
        if (!(await migration.isPending(project.id))) return;
        // The unsaved text would conflict with the new details, and keeping it would delete them.
        if (await hasUnsavedManifest(system, project.id)) return;
        await readPackage(project, () => readTrustedWorkspace(project));
      }).catch(noop),
    async deleteFormRecords(projectId) {
      await drafts.deleteRecord(projectId);
      await migration.deleteRecord(projectId);
    },
  };
}
