import type { System } from '@/api/System';

import { type ApiDocsStore, createApiDocsStore } from './apiDocs/apiDocsStore';
import { createDocSearchStore, type DocSearchStore } from './apiDocs/docSearchStore';
import type { BuildsStore } from './builds/BuildsState';
import { createBuildsStore } from './builds/buildsStore';
import { createRunPanelStore, type RunPanelStore } from './builds/runPanelStore';
import { createDependenciesStore, type DependenciesStore } from './cargo/dependenciesStore';
import { createRunTargetsStore, type RunTargetsStore } from './cargo/runTargetsStore';
import { type CommandRegistry, createCommandRegistry } from './commands/CommandRegistry';
import { createKeyLayersStore, type KeyLayersStore } from './commands/keyLayersStore';
import { type BreakpointsStore, createBreakpointsStore } from './debugger/breakpointsStore';
import { createDebuggerStore, type DebuggerStore } from './debugger/debuggerStore';
import {
  createExecutionPointStore,
  type ExecutionPointStore,
} from './debugger/executionPointStore';
import { createPhoneCheckStore, type PhoneCheckStore } from './device/phoneCheckStore';
import { createErrorsStore, type ErrorsStore } from './errors/errorsStore';
import { createFeedbackStore, type FeedbackStore } from './feedback/feedbackStore';
import { createFileTreeStore, type FileTreeStore } from './fileTree/fileTreeStore';
import { createGitStores, type GitStores } from './git/createGitStores';
import { createLanguageStores, type LanguageStores } from './language/createLanguageStores';
import { createDocHistoryStore, type DocHistoryStore } from './learn/docHistoryStore';
import { createReadingStore, type ReadingStore } from './learn/readingStore';
import { createOpenFilesStore } from './openFiles/createOpenFilesStore';
import type { OpenFilesStore } from './openFiles/OpenFilesStore';
import { createPackagingStore, type PackagingStore } from './packaging/packagingStore';
import { createExamplesStore, type ExamplesStore } from './practice/examplesStore';
import { createExercisesStore, type ExercisesStore } from './practice/exercisesStore';
import { createScratchesStore, type ScratchesStore } from './practice/scratchesStore';
import type { ProjectsStore } from './projects/ProjectsState';
import { createProjectsStore } from './projects/projectsStore';
import { createFindStore, type FindStore } from './search/findStore';
import { createPaletteStore, type PaletteStore } from './search/paletteStore';
import { createProjectSearchStore, type ProjectSearchStore } from './search/projectSearchStore';
import { createSessionStore, type SessionStore } from './session/sessionStore';
import { createSettingsStore, type SettingsStore } from './settings/settingsStore';
import { type BuildToolsStore, createBuildToolsStore } from './setup/buildToolsStore';
import { createSetupStore, type SetupStore } from './setup/setupStore';
import { limitCrateCache } from './storage/limitCrateCache';
import { createStorageStore, type StorageStore } from './storage/storageStore';
import { createTerminalStore, type TerminalStore } from './terminal/terminalStore';
import { createTraceStore, type TraceStore } from './trace/traceStore';
import {
  createCancellableTaskStore,
  type CancellableTaskStore,
} from './transfer/cancellableTaskStore';
import { createExportStore, type ExportStore } from './transfer/exportStore';
import { createImportStore, type ImportStore } from './transfer/importStore';

export interface AppStores extends LanguageStores, GitStores {
  feedback: FeedbackStore;
  commands: CommandRegistry;
  keyLayers: KeyLayersStore;
  settings: SettingsStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  errors: ErrorsStore;
  fileTree: FileTreeStore;
  find: FindStore;
  palette: PaletteStore;
  projectSearch: ProjectSearchStore;
  terminal: TerminalStore;
  dependencies: DependenciesStore;
  builds: BuildsStore;
  runPanel: RunPanelStore;
  breakpoints: BreakpointsStore;
  executionPoint: ExecutionPointStore;
  debugger: DebuggerStore;
  trace: TraceStore;
  examples: ExamplesStore;
  exercises: ExercisesStore;
  scratches: ScratchesStore;
  runTargets: RunTargetsStore;
  storage: StorageStore;
  cancellableTask: CancellableTaskStore;
  imports: ImportStore;
  exports: ExportStore;
  packaging: PackagingStore;
  docHistory: DocHistoryStore;
  reading: ReadingStore;
  apiDocs: ApiDocsStore;
  docSearch: DocSearchStore;
  setup: SetupStore;
  buildTools: BuildToolsStore;
  phoneCheck: PhoneCheckStore;
  session: SessionStore;
}

/** Each store receives the earlier stores that it depends on, so dependencies form no cycle. */
export async function createAppStores(system: System): Promise<AppStores> {
  const feedback = createFeedbackStore();
  const commands = createCommandRegistry({ feedback });
  const keyLayers = createKeyLayersStore();
  const settings = await createSettingsStore({ system, feedback });
  const projects = await createProjectsStore({
    system,
    feedback,
    // The only forward reference to a store. It happens only when the user renames or deletes a
    // project.
    releaseProject: (project, reason): Promise<void> =>
      session.getState().releaseProject(project, reason),
  });

  const openFiles = createOpenFilesStore({ system, feedback, settings, projects });
  const errors = createErrorsStore({ system, openFiles });
  const find = createFindStore({ feedback, openFiles });
  const palette = createPaletteStore({ openFiles });
  const projectSearch = createProjectSearchStore({ system, feedback, projects, openFiles });

  const terminal = createTerminalStore({ system, feedback, projects });
  const dependencies = createDependenciesStore({ system, feedback, projects, openFiles });
  const builds = await createBuildsStore({
    system,
    feedback,
    projects,
    openFiles,
    dependencies,
  });
  const language = createLanguageStores({
    system,
    feedback,
    settings,
    projects,
    openFiles,
    builds,
    dependencies,
  });
  const runPanel = createRunPanelStore({ builds });
  const fileTree = createFileTreeStore({ system, feedback, projects, openFiles, ...language });
  const breakpoints = await createBreakpointsStore({ system, feedback, projects, openFiles });
  const executionPoint = createExecutionPointStore({ openFiles });
  const debuggerStore = createDebuggerStore({
    system,
    feedback,
    projects,
    openFiles,
    builds,
    breakpoints,
    executionPoint,
  });
  const trace = createTraceStore({ system, feedback, openFiles, builds, executionPoint });
  const practiceDependencies = {
    system,
    feedback,
    projects,
    openFiles,
    builds,
    runPanel,
    trace,
    ...language,
  };
  const examples = createExamplesStore(practiceDependencies);
  const exercises = createExercisesStore(practiceDependencies);
  const scratches = createScratchesStore(practiceDependencies);
  const runTargets = await createRunTargetsStore({
    system,
    feedback,
    projects,
    openFiles,
    builds,
    runPanel,
    terminal,
    debuggerStore,
    trace,
    exercises,
  });
  const storage = createStorageStore({
    system,
    feedback,
    projects,
    dependencies,
    builds,
    terminal,
    languageServer: language.languageServer,
  });

  const cancellableTask = createCancellableTaskStore({ system });
  const gitStores = createGitStores({
    system,
    feedback,
    projects,
    openFiles,
    terminal,
    cancellableTask,
  });
  const imports = createImportStore({ system, feedback, projects, cancellableTask });
  const exportStore = createExportStore({ system, feedback, projects, openFiles, cancellableTask });
  const apiDocs = createApiDocsStore({ system, openFiles, dependencies, runTargets });
  const docSearch = createDocSearchStore({ system, feedback, projects });

  const setup = await createSetupStore({ system, feedback, settings });
  limitCrateCache({ system, feedback, settings, setup, builds });
  const packaging = await createPackagingStore({
    system,
    feedback,
    projects,
    openFiles,
    builds,
    runTargets,
    exports: exportStore,
    setup,
  });

  const buildTools = await createBuildToolsStore({ system, feedback, setup, ...language });
  const phoneCheck = createPhoneCheckStore({ system, feedback });
  const session = createSessionStore({
    apiDocs,
    system,
    settings,
    projects,
    openFiles,
    terminal,
    dependencies,
    builds,
    runTargets,
    trace,
    ...language,
    ...gitStores,
  });
  // In order of creation, because `startApp` disposes of them in reverse.
  return {
    feedback,
    commands,
    keyLayers,
    settings,
    projects,
    openFiles,
    errors,
    find,
    palette,
    projectSearch,
    terminal,
    dependencies,
    builds,
    ...language,
    fileTree,
    runPanel,
    breakpoints,
    executionPoint,
    debugger: debuggerStore,
    trace,
    examples,
    exercises,
    scratches,
    runTargets,
    storage,
    cancellableTask,
    ...gitStores,
    imports,
    exports: exportStore,
    packaging,
    docHistory: createDocHistoryStore(),
    reading: createReadingStore({ system, feedback }),
    apiDocs,
    docSearch,
    setup,
    buildTools,
    phoneCheck,
    session,
  };
}
