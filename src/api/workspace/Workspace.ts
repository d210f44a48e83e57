import { z } from 'zod';

import {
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
export interface StagedProject extends Pick<Project, 'name' | 'source' | 'remoteUrl'> {
  directory: string;
}

/**
 * The project directories and their records. The steps of each operation are ordered so that no
 * project is lost if the app dies between them. Callers run one operation at a time.
 */
export interface Workspace {
  /** Lists the directories, and makes the records agree with them. */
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
  const records = createRecordCollection(keyValue, 'project', projectRecordSchema);

  async function createRecord({ directory, ...fields }: StagedProject): Promise<Project> {
    const now = new Date().toISOString();
    const project: Project = {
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
    await records.writeRecord(project.id, project);
    return project;
  }

  async function readRecordsOf(directoryNames: string[]): Promise<Project[]> {
    const projects: Project[] = [];
    for (const { pendingName, ...record } of await records.readAllRecords()) {
      const name = [record.name, pendingName].find((name) => name && directoryNames.includes(name));
      if (name === undefined) {
        // A later directory of the same name must not inherit this record's trust.
        await records.deleteRecord(record.id);
        await fileSystem.deletePath(getProjectCacheDirectory(directories, record.id));
        continue;
      }
      const project = { ...record, ...getNameFields(name) };
      if (pendingName !== undefined) await records.writeRecord(project.id, project);
      projects.push(project);
    }
    return projects;
  }

  async function listProjects(): Promise<Project[]> {
    const directoryNames = (await fileSystem.listDirectory(directories.workspace))
      .filter((entry) => entry.kind === 'directory' && !entry.name.startsWith('.'))
      .map((entry) => entry.name);
    const projects = await readRecordsOf(directoryNames);
    for (const name of directoryNames) {
      if (projects.some((project) => project.name === name)) continue;
      const directory = `${directories.workspace}/${name}`;
      projects.push(await createRecord({ directory, name, source: 'import' }));
    }
    return projects;
  }

  async function validateName(name: string): Promise<string> {
    const entries = await fileSystem.listDirectory(directories.workspace);
    const result = createProjectNameSchema(entries.map((entry) => entry.name)).safeParse(name);
    if (!result.success) throw new UserError(result.error.issues[0]?.message);
    return result.data;
  }

  async function addProject(stagedProject: StagedProject): Promise<Project> {
    const name = await validateName(stagedProject.name);
    const project = await createRecord({ ...stagedProject, name });
    try {
      await fileSystem.movePath(stagedProject.directory, getProjectDirectory(directories, project));
    } catch (error) {
      await records.deleteRecord(project.id);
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
    await records.writeRecord(project.id, renamedProject);
    return renamedProject;
  }

  async function deleteProject(project: Project): Promise<void> {
    // The move is atomic, so an interrupted delete never leaves half a project in the workspace.
    const stagingDirectory = `${directories.staging}/${createId()}`;
    await fileSystem.movePath(getProjectDirectory(directories, project), stagingDirectory);
    await fileSystem.deletePath(getProjectDataDirectory(directories, project.id));
    await fileSystem.deletePath(stagingDirectory);
  }

  return {
    listProjects,
    addProject,
    saveProject: (project) => records.writeRecord(project.id, project),
    validateName,
    renameProject,
    deleteProject,
  };
}
