import { orderBy, pick } from 'es-toolkit';

import { getProjectDataDirectory } from '@/lib/appDirectories';
import { createId } from '@/lib/createId';
import { type PackageArtifact, packageArtifactSchema } from '@/lib/model/packageArtifact';
import type { PackageOptions } from '@/lib/model/packageOptions';
import { getBaseName, getRelativePath } from '@/lib/paths';

import { createRecordCollection } from '../records/RecordCollection';
import type { System } from '../System';

interface SignedApk {
  path: string;
  sizeBytes: number;
  options: PackageOptions;
}

/** The APKs that Build & Package has made. */
export interface PackageStorage {
  /** Lists the artifacts of all projects. The newest comes first. */
  listArtifacts: () => Promise<PackageArtifact[]>;
  /** Moves the APK into the project's data directory, keeping its file name. */
  addArtifact: (projectId: string, apk: SignedApk) => Promise<PackageArtifact>;
  deleteArtifact: (artifact: PackageArtifact) => Promise<void>;
  getArtifactPath: (artifact: PackageArtifact) => string;
  /** The project's files are deleted with its data directory. */
  deleteProjectRecords: (projectId: string) => Promise<void>;
}

export function createPackageStorage({
  directories,
  fileSystem,
  keyValue,
}: Pick<System, 'directories' | 'fileSystem' | 'keyValue'>): PackageStorage {
  const artifactRecords = createRecordCollection(keyValue, 'artifacts', packageArtifactSchema);

  function getArtifactPath(artifact: PackageArtifact): string {
    return `${directories.data}/${artifact.filePath}`;
  }

  /** Each APK has its own directory, because two builds of one version have the same file name. */
  function getArtifactDirectory(projectId: string, artifactId: string): string {
    return `${getProjectDataDirectory(directories, projectId)}/packages/${artifactId}`;
  }

  async function addArtifact(projectId: string, apk: SignedApk): Promise<PackageArtifact> {
    const id = createId();
    const directory = getArtifactDirectory(projectId, id);
    const path = `${directory}/${getBaseName(apk.path)}`;
    const artifact: PackageArtifact = {
      ...pick(apk.options, ['label', 'packageId', 'version', 'variant']),
      id,
      projectId,
      filePath: getRelativePath(directories.data, path),
      sizeBytes: apk.sizeBytes,
      createdAt: new Date().toISOString(),
    };
    await fileSystem.createDirectory(directory);
    try {
      await fileSystem.movePath(apk.path, path);
      await artifactRecords.writeRecord(id, artifact);
    } catch (error) {
      await fileSystem.deletePath(directory);
      throw error;
    }
    return artifact;
  }

  return {
    listArtifacts: async () =>
      orderBy(await artifactRecords.readAllRecords(), ['createdAt'], ['desc']),
    addArtifact,
    async deleteArtifact({ id, projectId }) {
      await fileSystem.deletePath(getArtifactDirectory(projectId, id));
      await artifactRecords.deleteRecord(id);
    },
    getArtifactPath,
    async deleteProjectRecords(projectId) {
      for (const artifact of await artifactRecords.readAllRecords()) {
        if (artifact.projectId === projectId) await artifactRecords.deleteRecord(artifact.id);
      }
    },
  };
}
