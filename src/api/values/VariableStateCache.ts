import { memoize, uniq } from 'es-toolkit';

import { parseText } from '@/lib/documents/textFormat';
import {
  createSourceCode,
  listEnclosingFunctionNames,
  type SourceCode,
} from '@/lib/ownership/SourceCode';
import { isInsideDirectory } from '@/lib/paths';
import { createTaskGroup } from '@/lib/TaskGroup';
import type { FileAnalysis } from '@/lib/values/verifyVariables';

import { readOptionalText } from '../files/readOptionalText';
import type { AnalyzedProject } from '../lsp/AnalyzedProject';
import { createFlowGraphs } from '../ownership/analyzeOwnership';
import { dumpMir } from '../ownership/dumpMir';
import type { System } from '../System';

/** The ownership analysis of the functions that one run of a program stops in. */
export interface VariableStateCache {
  /** Resolves to the cached analysis, without waiting for the compiler. */
  readAnalysis: (path: string) => Promise<FileAnalysis>;
  /** Analyzes the functions around the 1-based lines, each at most once. It never rejects. */
  analyzeLines: (path: string, lineNumbers: readonly number[]) => Promise<void>;
  /** Resolves when the compiler has exited. */
  dispose: () => Promise<void>;
}

interface VariableStateOptions {
  system: System;
  project: AnalyzedProject;
  /** Called when an analysis has ended, so that variables can be read again. */
  onChange: () => void;
}

interface FileEntry extends Omit<FileAnalysis, 'isPending'> {
  requestedNames: Set<string>;
  pendingCount: number;
}

export function createVariableStateCache({
  system,
  project,
  onChange,
}: VariableStateOptions): VariableStateCache {
  const { projectId, projectDirectory } = project;
  const startedAtMs = Date.now();
  const tasks = createTaskGroup();
  let isDisposed = false;

  /** Resolves to null for a file that has changed since it was compiled. */
  async function readSource(path: string): Promise<SourceCode | null> {
    if (!isInsideDirectory(path, projectDirectory)) return null;
    const text = await readOptionalText(system.fileSystem, path);
    const fileInfo = await system.fileSystem.getFileInfo(path);
    if (text === null || fileInfo === null || Math.floor(fileInfo.modifiedAtMs) > startedAtMs)
      return null;
    return createSourceCode(projectDirectory, path, parseText(text).content);
  }

  const readEntry = memoize(async (path: string): Promise<FileEntry> => ({
    source: await readSource(path).catch(() => null),
    graphs: [],
    requestedNames: new Set(),
    pendingCount: 0,
  }));

  function dumpFunctions(
    source: SourceCode,
    functionNames: string[],
    lineNumber: number,
  ): Promise<{ dumps: string[] }> {
    const file = { path: source.path, ...parseText(source.content.toString()) };
    return tasks.runTask(null, (abortSignal) =>
      system.cargoScheduler.runTask(
        { projectId, priority: 'user', cause: "the debugger's ownership check", abortSignal },
        (lease) =>
          dumpMir(
            system,
            { project, lease, file, otherUnsavedFiles: [] },
            { functionNames, lineNumber },
          ),
      ),
    );
  }

  function notifyChange(): void {
    if (!isDisposed) onChange();
  }

  return {
    async readAnalysis(path) {
      const { source, graphs, pendingCount } = await readEntry(path);
      return { source, graphs, isPending: pendingCount > 0 };
    },

    async analyzeLines(path, lineNumbers) {
      const entry = await readEntry(path);
      const { source, requestedNames } = entry;
      if (source === null || isDisposed) return;
      const lines = lineNumbers
        .filter((lineNumber) => lineNumber >= 1 && lineNumber <= source.content.lines)
        .map((lineNumber) => source.content.line(lineNumber));
      const names = uniq(lines.flatMap(({ to }) => listEnclosingFunctionNames(source, to))).filter(
        (name) => !requestedNames.has(name),
      );
      if (names.length === 0) return;

      for (const name of names) requestedNames.add(name);
      entry.pendingCount++;
      const graphs = await dumpFunctions(source, names, Math.max(...lineNumbers))
        .then(({ dumps }) => createFlowGraphs(dumps, source))
        // Without a graph, the function's variables are shown with an unknown ownership state.
        .catch(() => []);
      entry.graphs = [...entry.graphs, ...graphs];
      entry.pendingCount--;
      notifyChange();
    },

    dispose() {
      isDisposed = true;
      return tasks.cancelTasks();
    },
  };
}
