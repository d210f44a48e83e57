import { differenceBy, isEqual, noop } from 'es-toolkit';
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
import {
  type DirectoryIdentity,
  directoryIdentitySchema,
  listWorkspaceDirectories,
  matchDirectories,
  readDirectoryIdentity,
  type WorkspaceDirectory,
} from './workspaceDirectories';

/** A project that is complete in a staging directory and not yet in the workspace. */
export interface StagedProject extends Pick<
  Project,
  'name' | 'source' | 'remoteUrl' | 'copiedAt' | 'isUnopened' | 'mayLackFileModes'
> {
  directory: string;
}

/**
 * The project directories and their records. The steps of each operation are ordered so that no
 * project is lost if the app process is killed between them. Callers run one operation at a time.
 */
export interface Workspace {
  /**
   * Lists the directories, and reconciles the records with them. A failed record write, as on a
   * full disk, does not fail the listing: the next call retries it.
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

const projectRecordSchema = projectSchema.extend({
  /** Set while a rename is in progress, so that either directory finds the record. */
  pendingName: z.string().optional(),
  directoryIdentity: directoryIdentitySchema.optional(),
});

type ProjectRecord = z.infer<typeof projectRecordSchema>;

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
  /**
   * Records whose directory was deleted. A new directory with that name must not inherit their
   * trust.
   */
  const staleRecordIds = new Set<string>();
  const directoryIdentities = new Map<string, DirectoryIdentity | undefined>();

  function saveProject(project: Omit<ProjectRecord, 'directoryIdentity'>): Promise<void> {
    const directoryIdentity = directoryIdentities.get(project.id);
    return records.writeRecord(project.id, { ...project, directoryIdentity });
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
    directoryIdentities.delete(projectId);
    await fileSystem.deletePath(getProjectCacheDirectory(directories, projectId)).catch(noop);
    await records.deleteRecord(projectId);
    staleRecordIds.delete(projectId);
  }

  async function updateRecord(
    record: ProjectRecord,
    { name, identity }: WorkspaceDirectory,
  ): Promise<Project> {
    const { pendingName, directoryIdentity, ...fields } = record;
    // An archive extracted after an `rm` can be mistaken for the same directory under a new name.
    const isTrusted = record.isTrusted && (name === record.name || name === pendingName);
    const project = { ...fields, ...getNameFields(name), isTrusted };
    directoryIdentities.set(project.id, identity);
    const isCurrent =
      name === record.name && pendingName === undefined && isEqual(identity, directoryIdentity);
    if (!isCurrent) await saveProject(project).catch(noop);
    return project;
  }

  async function readProjectRecords(projectDirectories: WorkspaceDirectory[]): Promise<Project[]> {
    const allRecords = await records.readAllRecords();
    const liveRecords = allRecords.filter(({ id }) => !staleRecordIds.has(id));
    const directoriesByRecord = await matchDirectories(fileSystem, liveRecords, projectDirectories);
    const projects: Project[] = [];
    for (const record of allRecords) {
      const directory = directoriesByRecord.get(record);
      if (directory === undefined) await deleteStaleRecord(record.id).catch(noop);
      else projects.push(await updateRecord(record, directory));
    }
    return projects;
  }

  async function createProjectRecords(
    projectDirectories: WorkspaceDirectory[],
  ): Promise<Project[]> {
    const projects: Project[] = [];
    for (const { name, path, identity } of projectDirectories) {
      const project =
        unstoredProjects.find((unstoredProject) => unstoredProject.name === name) ??
        (await createProject({ directory: path, name, source: 'import', isUnopened: true }));
      directoryIdentities.set(project.id, identity);
      projects.push(project);
    }
    unstoredProjects = [];
    for (const project of projects) {
      await saveProject(project).catch(() => unstoredProjects.push(project));
    }
    return projects;
  }

  async function listProjects(): Promise<Project[]> {
    const projectDirectories = await listWorkspaceDirectories(fileSystem, directories.workspace);
    const projects = await readProjectRecords(projectDirectories);
    const newDirectories = differenceBy(projectDirectories, projects, ({ name }) => name);
    return [...projects, ...(await createProjectRecords(newDirectories))];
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
    directoryIdentities.set(
      project.id,
      await readDirectoryIdentity(fileSystem, stagedProject.directory),
    );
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
    await saveProject({ ...project, pendingName: renamedProject.name });
    await fileSystem.movePath(
      getProjectDirectory(directories, project),
      getProjectDirectory(directories, renamedProject),
    );
    // The directory has moved, so the rename has succeeded even if `pendingName` stays.
    await saveProject(renamedProject).catch(noop);
    return renamedProject;
  }

  async function deleteProject(project: Project): Promise<void> {
    // The move is atomic, so an interrupted delete never leaves a partial project in the workspace.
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
