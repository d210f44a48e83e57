import { union } from 'es-toolkit';

import { getProjectDataDirectory } from '@/lib/appDirectories';
import { DEFAULT_PERMISSIONS, packageOptionsSchema } from '@/lib/model/packageOptions';

import { hasPath } from '../files/hasPath';
import { createRecordCollection } from '../records/RecordCollection';
import type { System } from '../System';
import { type AndroidPackage, writeAndroidMetadata } from './AndroidPackage';
import type { PackageDrafts } from './PackageDrafts';
import { writePackageIcon } from './packageIcon';

/** Moves a `packageOptions` record, and the icon in `project-data`, into their project. */
interface PackageOptionsMigration {
  isPending: (projectId: string) => Promise<boolean>;
  /**
   * Deletes each original only after it is written to the project, so an interruption loses
   * nothing.
   */
  migrateProject: (projectId: string, androidPackage: AndroidPackage) => Promise<void>;
  deleteRecord: (projectId: string) => Promise<void>;
}

export function createPackageOptionsMigration(
  system: Pick<System, 'directories' | 'fileSystem' | 'keyValue'>,
  drafts: PackageDrafts,
): PackageOptionsMigration {
  const { directories, fileSystem, keyValue } = system;
  const records = createRecordCollection(keyValue, 'packageOptions', packageOptionsSchema);

  async function findIconPath(projectId: string): Promise<string | null> {
    const path = `${getProjectDataDirectory(directories, projectId)}/icon.png`;
    return (await hasPath(fileSystem, path)) ? path : null;
  }

  async function migrateRecord(projectId: string, androidPackage: AndroidPackage): Promise<void> {
    const options = await records.readRecord(projectId);
    if (options === null) return;
    const { variant, ...details } = options;
    const { permissions } = androidPackage.metadata.details;
    await writeAndroidMetadata(system, androidPackage, {
      ...details,
      // APKs built from the legacy record had the default permissions, regardless of Cargo.toml.
      permissions: permissions && union(permissions, DEFAULT_PERMISSIONS),
    });
    await drafts.writeRecord(projectId, { variant });
    await records.deleteRecord(projectId);
  }

  async function migrateIcon(projectId: string, androidPackage: AndroidPackage): Promise<void> {
    const path = await findIconPath(projectId);
    if (path === null) return;
    await writePackageIcon(system, androidPackage, await fileSystem.readFile(path));
    await fileSystem.deletePath(path);
  }

  return {
    isPending: async (projectId) =>
      (await records.readRecord(projectId)) !== null || (await findIconPath(projectId)) !== null,
    async migrateProject(projectId, androidPackage) {
      await migrateRecord(projectId, androidPackage);
      await migrateIcon(projectId, androidPackage);
    },
    deleteRecord: records.deleteRecord,
  };
}
