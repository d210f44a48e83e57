import { difference, noop } from 'es-toolkit';
import { z } from 'zod';

import {
  createStagingPath,
  getProjectCacheDirectory,
  getProjectDataDirectory,
  getProjectDirectory,
} from '@/lib/appDirectories';
import { createId } from '@/lib/createId';
import { UserError } from '@/lib/errors';
import { type Project, projectSchema } from '@/lib/model/project';
import { createProjectNameSchema } from '@/lib/validation/projectName';

import { createRecordCollection } from '../records/RecordCollection';
import type { System } from '../System';
import { detectProjectKind } from './detectProjectKind';

/** A project that is complete in a staging directory and not yet in the workspace. */
export interface StagedProject extends Pick<Project, 'name' | 'source' | 'remoteUrl' | 'copiedAt'> {
  directory: string;
}

/**
 * The project directories and their records. The steps of each operation are ordered so that no
 * project is lost if the app dies between them. Callers run one operation at a time.
 */
export interface Workspace {
  /**
   * Lists the directories, and makes the records agree with them. A record that cannot be changed,
   * as on a full disk, does not fail the listing: the next call tries again.
   */
  listProjects: () => Promise<Project[]>;
  addProject: (stagedProject: StagedProject) => Promise<Project>;
  saveProject: (project: Project) => Promise<void>;
  /** Resolves to the name without surrounding whitespace, or rejects with a `UserError`. */
  validateName: (name: string) => Promise<string>;
  renameProject: (project: Project, name: string) => Promise<Project>;
  /** Writes nothing, so it works on a full disk. `listProjects` then drops the record and cache. */
  deleteProject: (project: Project) => Promise<void>;
}

/** `pendingName` is set while a rename is in progress, so that either directory finds the record. */
const projectRecordSchema = projectSchema.extend({ pendingName: z.string().optional() });

function getNameFields(name: string): Pick<Project, 'name' | 'rootPath'> {
  return { name, rootPath: `workspace/${name}` };
}

export function createWorkspace({
  directories,
  fileSystem,
  keyValue,
}: Pick<System, 'directories' | 'fileSystem' | 'keyValue'>): Workspace {
  const records = createRecordCollection(keyValue, 'projects', projectRecordSchema);
  /** Directories whose first record could not be written. They keep their id between listings. */
  let unstoredProjects: Project[] = [];
  /** Records whose directory is gone. A later one of that name must not inherit their trust. */
  const staleRecordIds = new Set<string>();

  function saveProject(project: Project): Promise<void> {
    return records.writeRecord(project.id, project);
  }

  async function createProject({ directory, ...fields }: StagedProject): Promise<Project> {
    const now = new Date().toISOString();
    return {
      ...fields,
      ...getNameFields(fields.name),
      id: createId(),
      kind: (await detectProjectKind(fileSystem, directory)) ?? 'lib',
      createdAt: now,
      lastOpenedAt: now,
      lastBuildStatus: 'none',
      depsFetched: false,
      isTrusted: fields.source === 'new',
    };
  }

  async function deleteStaleRecord(projectId: string): Promise<void> {
    staleRecordIds.add(projectId);
    await fileSystem.deletePath(getProjectCacheDirectory(directories, projectId)).catch(noop);
    await records.deleteRecord(projectId);
    staleRecordIds.delete(projectId);
  }

  async function readProjectRecords(directoryNames: string[]): Promise<Project[]> {
    const projects: Project[] = [];
    for (const { pendingName, ...record } of await records.readAllRecords()) {
      const name = [record.name, pendingName].find((name) => name && directoryNames.includes(name));
      if (name === undefined || staleRecordIds.has(record.id)) {
        await deleteStaleRecord(record.id).catch(noop);
        continue;
      }
      const project = { ...record, ...getNameFields(name) };
      if (pendingName !== undefined) await saveProject(project).catch(noop);
      projects.push(project);
    }
    return projects;
  }

  async function createProjectRecords(directoryNames: string[]): Promise<Project[]> {
    const projects: Project[] = [];
    for (const name of directoryNames) {
      const directory = `${directories.workspace}/${name}`;
      const unstoredProject = unstoredProjects.find((project) => project.name === name);
      projects.push(
        unstoredProject ?? (await createProject({ directory, name, source: 'import' })),
      );
    }
    unstoredProjects = [];
    for (const project of projects) {
      await saveProject(project).catch(() => unstoredProjects.push(project));
    }
    return projects;
  }

  async function listProjects(): Promise<Project[]> {
    const directoryNames = (await fileSystem.listDirectory(directories.workspace))
      .filter((entry) => entry.kind === 'directory' && !entry.name.startsWith('.'))
      .map((entry) => entry.name);
    const projects = await readProjectRecords(directoryNames);
    const recordedNames = projects.map((project) => project.name);
    return [
      ...projects,
      ...(await createProjectRecords(difference(directoryNames, recordedNames))),
    ];
  }

  async function validateName(name: string): Promise<string> {
    const entries = await fileSystem.listDirectory(directories.workspace);
    const result = createProjectNameSchema(entries.map((entry) => entry.name)).safeParse(name);
    if (!result.success) throw new UserError(result.error.issues[0]?.message);
    return result.data;
  }

  async function addProject(stagedProject: StagedProject): Promise<Project> {
    const name = await validateName(stagedProject.name);
    const project = await createProject({ ...stagedProject, name });
    await saveProject(project);
    try {
      await fileSystem.movePath(stagedProject.directory, getProjectDirectory(directories, project));
    } catch (error) {
      await deleteStaleRecord(project.id).catch(noop);
      throw error;
    }
    return project;
  }

  async function renameProject(project: Project, name: string): Promise<Project> {
    const renamedProject = { ...project, ...getNameFields(await validateName(name)) };
    await records.writeRecord(project.id, { ...project, pendingName: renamedProject.name });
    await fileSystem.movePath(
      getProjectDirectory(directories, project),
      getProjectDirectory(directories, renamedProject),
    );
    // The directory has moved, so the rename has succeeded even if `pendingName` stays.
    await saveProject(renamedProject).catch(noop);
    return renamedProject;
  }

  async function deleteProject(project: Project): Promise<void> {
    // The move is atomic, so an interrupted delete never leaves half a project in the workspace.
    const stagingDirectory = createStagingPath(directories);
    await fileSystem.movePath(getProjectDirectory(directories, project), stagingDirectory);
    await fileSystem.deletePath(getProjectDataDirectory(directories, project.id));
    await fileSystem.deletePath(stagingDirectory);
  }

  return {
    listProjects,
    addProject,
    saveProject,
    validateName,
    renameProject,
    deleteProject,
  };
}
