import { isEqual, omit, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordCollection } from '@/api/records/RecordCollection';
import type { System } from '@/api/System';
import { getProjectDirectory } from '@/lib/appDirectories';
import { createId } from '@/lib/createId';
import { createBreakpointMarkers, type ResolvedLines } from '@/lib/debugger/breakpointMarkers';
import { createLineMap, getTextChange, mapLineNumber } from '@/lib/debugger/LineMap';
import type { PathOperation } from '@/lib/documents/FileOperation';
import type { OpenFile } from '@/lib/documents/OpenFile';
import { setGutterMarkers } from '@/lib/editor/decorations';
import { type Breakpoint, type BreakpointOptions, breakpointSchema } from '@/lib/model/breakpoint';
import { getRelativePath, isSameOrInside, mapPathThroughMove } from '@/lib/paths';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFileEvent, OpenFilesStore } from '../openFiles/OpenFilesStore';
import { findProject, type ProjectsStore } from '../projects/ProjectsState';

const recordSchema = z.object({ projectId: z.string(), breakpoints: z.array(breakpointSchema) });

const NO_BREAKPOINTS: readonly Breakpoint[] = [];

/** A 1-based line of an open file. */
export interface FileLine {
  fileId: string;
  line: number;
}

interface BreakpointsState {
  breakpointsByProject: Readonly<Record<string, readonly Breakpoint[]>>;
  /** Empty outside a debug session. */
  resolvedLines: ResolvedLines;
  /** The line whose breakpoint dialog is open. */
  editedLine: FileLine | null;
  findBreakpoint: (fileLine: FileLine) => Breakpoint | undefined;
  /** Adds or replaces the line's breakpoint. Null removes it. */
  setBreakpoint: (fileLine: FileLine, options: BreakpointOptions | null) => void;
  toggleBreakpoint: (fileLine: FileLine) => void;
  removeAllBreakpoints: (projectId: string) => void;
  editBreakpoint: (fileLine: FileLine | null) => void;
  setResolvedLines: (resolvedLines: ResolvedLines) => void;
}

export type BreakpointsStore = StoreApi<BreakpointsState>;

export function selectBreakpoints(
  state: BreakpointsState,
  projectId: string,
): readonly Breakpoint[] {
  return state.breakpointsByProject[projectId] ?? NO_BREAKPOINTS;
}

export function canHaveBreakpoints(file: OpenFile | undefined): file is OpenFile {
  return file !== undefined && !file.isReadOnly && file.path.endsWith('.rs');
}

/** Each project's breakpoints, which follow their code and are drawn in its open files. */
export async function createBreakpointsStore({
  system,
  feedback,
  projects,
  openFiles,
}: {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
}): Promise<BreakpointsStore> {
  const records = createRecordCollection(system.keyValue, 'breakpoints', recordSchema);
  const storedRecords = await records.readAllRecords();
  const unsavedEdits = createLineMap();

  function getProjectPath(projectId: string, path: string): string {
    const project = findProject(projects.getState(), projectId);
    return project ? getRelativePath(getProjectDirectory(system.directories, project), path) : path;
  }

  function listFileBreakpoints(fileId: string): Breakpoint[] {
    const file = openFiles.getState().files[fileId];
    if (file === undefined) return [];
    return selectBreakpoints(store.getState(), file.projectId).filter(
      ({ path }) => path === getProjectPath(file.projectId, file.path),
    );
  }

  function drawMarkers(fileId: string): void {
    const { files, dispatchTransaction } = openFiles.getState();
    const file = files[fileId];
    if (!canHaveBreakpoints(file)) return;
    const { resolvedLines } = store.getState();
    const markers = createBreakpointMarkers(
      file.content,
      listFileBreakpoints(fileId),
      resolvedLines,
    );
    dispatchTransaction(fileId, setGutterMarkers('breakpoints', markers));
  }

  function drawAllMarkers(): void {
    Object.keys(openFiles.getState().files).forEach(drawMarkers);
  }

  function updateBreakpoints(
    projectId: string,
    update: (breakpoints: readonly Breakpoint[]) => readonly Breakpoint[],
  ): void {
    const oldBreakpoints = selectBreakpoints(store.getState(), projectId);
    const breakpoints = uniqBy(update(oldBreakpoints), ({ path, line }) => `${path}:${line}`);
    if (isEqual(breakpoints, oldBreakpoints)) return;
    const isEmpty = breakpoints.length === 0;
    store.setState(({ breakpointsByProject }) => ({
      breakpointsByProject: isEmpty
        ? omit(breakpointsByProject, [projectId])
        : { ...breakpointsByProject, [projectId]: breakpoints },
    }));
    const write = isEmpty
      ? records.deleteRecord(projectId)
      : records.writeRecord(projectId, { projectId, breakpoints });
    write.catch((error: unknown) => {
      feedback.getState().reportError('Cannot save the breakpoints', error);
    });
  }

  function moveBreakpoints(file: OpenFile, mapLine: (line: number) => number): void {
    const path = getProjectPath(file.projectId, file.path);
    updateBreakpoints(file.projectId, (breakpoints) =>
      breakpoints.map((breakpoint) =>
        breakpoint.path === path ? { ...breakpoint, line: mapLine(breakpoint.line) } : breakpoint,
      ),
    );
  }

  function followFileEvent(event: OpenFileEvent): void {
    const { type, file } = event;
    if (type === 'selected') return;
    if (event.type === 'changed') {
      unsavedEdits.recordEdit(file.path, event.transaction);
      moveBreakpoints(file, (line) => mapLineNumber(line, getTextChange(event.transaction)));
    } else if (type === 'closed' && file.isDirty) {
      // The user has discarded the edits.
      moveBreakpoints(file, (line) => unsavedEdits.getBuiltLine(file.path, line));
    }
    if (type === 'closed' || !file.isDirty) unsavedEdits.clearEdits(file.path);
    // The other listeners must see this event before the markers' transaction.
    if (listFileBreakpoints(file.id).length > 0) void Promise.resolve(file.id).then(drawMarkers);
  }

  function followPathOperation(projectId: string, operation: PathOperation): void {
    const oldPath = getProjectPath(projectId, operation.path);
    if (operation.type === 'delete') {
      updateBreakpoints(projectId, (breakpoints) =>
        breakpoints.filter(({ path }) => !isSameOrInside(path, oldPath)),
      );
    } else if (operation.type === 'rename') {
      const newPath = getProjectPath(projectId, operation.newPath);
      updateBreakpoints(projectId, (breakpoints) =>
        breakpoints.map((breakpoint) => ({
          ...breakpoint,
          path: mapPathThroughMove(breakpoint.path, oldPath, newPath),
        })),
      );
    }
  }

  const store: BreakpointsStore = createStore<BreakpointsState>()((set, get) => ({
    breakpointsByProject: Object.fromEntries(
      storedRecords.map(({ projectId, breakpoints }) => [projectId, breakpoints]),
    ),
    resolvedLines: {},
    editedLine: null,
    findBreakpoint({ fileId, line }) {
      const breakpoints = listFileBreakpoints(fileId);
      return (
        breakpoints.find((breakpoint) => breakpoint.line === line) ??
        breakpoints.find(({ id }) => get().resolvedLines[id] === line)
      );
    },
    setBreakpoint(fileLine, options) {
      const file = openFiles.getState().files[fileLine.fileId];
      if (!canHaveBreakpoints(file)) return;
      const oldBreakpoint = get().findBreakpoint(fileLine);
      const path = getProjectPath(file.projectId, file.path);
      updateBreakpoints(file.projectId, (breakpoints) => [
        ...breakpoints.filter((breakpoint) => breakpoint !== oldBreakpoint),
        ...(options === null ? [] : [{ id: createId(), path, line: fileLine.line, ...options }]),
      ]);
      drawMarkers(file.id);
    },
    toggleBreakpoint: (fileLine) =>
      get().setBreakpoint(fileLine, get().findBreakpoint(fileLine) ? null : {}),
    removeAllBreakpoints(projectId) {
      updateBreakpoints(projectId, () => []);
      drawAllMarkers();
    },
    editBreakpoint: (editedLine) => set({ editedLine }),
    setResolvedLines(resolvedLines) {
      if (isEqual(resolvedLines, get().resolvedLines)) return;
      set({ resolvedLines });
      drawAllMarkers();
    },
  }));

  openFiles.getState().onFileEvent(followFileEvent);
  openFiles.getState().onPathOperation(({ projectId, operation }) => {
    followPathOperation(projectId, operation);
  });
  projects.getState().onProjectRemoved(({ id }) => updateBreakpoints(id, () => []));
  return store;
}
