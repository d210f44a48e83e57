import { memoize } from 'es-toolkit';

import { readTextFile } from '@/api/files/textFiles';
import { requestLocations } from '@/api/lsp/requests/navigation';
import type { System } from '@/api/System';
import { getProjectDirectory } from '@/lib/appDirectories';
import type { FileOperation } from '@/lib/documents/FileOperation';
import { createEditOperations } from '@/lib/documents/Replacement';
import { UserError } from '@/lib/errors';
import type { FileLocation } from '@/lib/model/position';
import type { ProjectSources } from '@/lib/modules/moduleFiles';
import {
  type DeclarationPlan,
  planDeclarations,
  planNewModule,
} from '@/lib/modules/planDeclarations';
import { planModuleMove } from '@/lib/modules/planModuleMove';
import { getBaseName, isInsideDirectory } from '@/lib/paths';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { LanguageServerStore } from '../language/LanguageServerState';
import { retryAfterServerLoss, runOnServer } from '../language/serverRequests';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import { selectFileByPath, selectFocusedPath } from '../openFiles/selectors';
import { type ProjectsStore, selectActiveProject } from '../projects/ProjectsState';

export interface FileTreeDependencies {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  languageServer: LanguageServerStore;
}

/** Keeps `mod` lines synchronized with the files. Each change is one undo step. */
interface ModuleActions {
  planNewFile: (path: string) => Promise<DeclarationPlan | null>;
  planExistingFile: (path: string) => Promise<DeclarationPlan | null>;
  applyPlan: (plan: DeclarationPlan, ...firstOperations: FileOperation[]) => Promise<void>;
  /** Resolves to false when `abortSignal` was aborted before anything changed. */
  movePath: (path: string, newPath: string, abortSignal?: AbortSignal) => Promise<boolean>;
}

export function createModuleActions(dependencies: FileTreeDependencies): ModuleActions {
  const { system, feedback, projects, openFiles, languageServer } = dependencies;
  const { applyFileOperations, applyWorkspaceEdit } = openFiles.getState();

  /** Reads each file once, so that all edits of one plan are for the same text. */
  function createSources(): ProjectSources {
    const project = selectActiveProject(projects.getState());
    if (project === undefined) throw new UserError('Open a project first.');
    const projectDirectory = getProjectDirectory(system.directories, project);
    return {
      projectDirectory,
      readSource: memoize(async (path: string) => {
        if (!isInsideDirectory(path, projectDirectory)) return null;
        const file =
          selectFileByPath(openFiles.getState(), path) ??
          (await readTextFile(system.fileSystem, path).catch(() => null));
        return file?.content ?? null;
      }),
      isDirectory: async (path) =>
        (await system.fileSystem.getFileInfo(path))?.kind === 'directory',
      listEntryNames: async (directory) =>
        (await system.fileSystem.listDirectory(directory).catch(() => [])).map(({ name }) => name),
    };
  }

  function isServerAvailable(): boolean {
    return ['indexing', 'ready'].includes(languageServer.getState().status);
  }

  async function findReferences(location: FileLocation): Promise<FileLocation[]> {
    if (!isServerAvailable()) return [];
    return retryAfterServerLoss(() =>
      runOnServer(dependencies, (client) => requestLocations(client, 'references', location)),
    );
  }

  return {
    planNewFile: (path) =>
      planNewModule(createSources(), path, selectFocusedPath(openFiles.getState())),

    planExistingFile: (path) =>
      planDeclarations(createSources(), path, { preferredRootPath: undefined }),

    applyPlan: ({ modulePath, creations, replacements }, ...firstOperations) =>
      applyWorkspaceEdit(`Add module ${getBaseName(modulePath)}`, [
        ...firstOperations,
        ...creations,
        ...createEditOperations(replacements),
      ]),

    async movePath(path, newPath, abortSignal) {
      const rename = { type: 'rename', path, newPath } as const;
      const summary = isServerAvailable()
        ? 'Updated the code that names the module'
        : 'Updated the mod line. Other uses stay, since code intelligence is off';
      const operations = await planModuleMove(createSources(), rename, findReferences);
      if (abortSignal?.aborted) return false;
      if (operations === null) {
        await applyFileOperations([rename]);
      } else {
        await applyWorkspaceEdit(`Move ${getBaseName(path)}`, operations);
        feedback.getState().showToast(summary);
      }
      return true;
    },
  };
}
