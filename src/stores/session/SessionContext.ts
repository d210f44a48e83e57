import type { System } from '@/api/System';

import type { ApiDocsStore } from '../apiDocs/apiDocsStore';
import type { BuildsStore } from '../builds/BuildsState';
import type { DependenciesStore } from '../cargo/dependenciesStore';
import type { RunTargetsStore } from '../cargo/runTargetsStore';
import type { ConflictsStore } from '../git/conflictsStore';
import type { GitOperationsStore } from '../git/gitOperationsStore';
import type { GitStore } from '../git/GitState';
import type { NoticesStore } from '../git/noticesStore';
import type { CompletionStore } from '../language/completionStore';
import type { DiagnosticsStore } from '../language/DiagnosticsState';
import type { LanguageServerStore } from '../language/LanguageServerState';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { OwnershipStore } from '../ownership/ownershipStore';
import type { ProjectsStore } from '../projects/ProjectsState';
import type { SettingsStore } from '../settings/settingsStore';
import type { TerminalStore } from '../terminal/terminalStore';
import type { TraceStore } from '../trace/traceStore';

/** The stores that a session reads and drives. */
export interface SessionContext {
  system: System;
  settings: SettingsStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  terminal: TerminalStore;
  dependencies: DependenciesStore;
  builds: BuildsStore;
  runTargets: RunTargetsStore;
  trace: TraceStore;
  languageServer: LanguageServerStore;
  completion: CompletionStore;
  diagnostics: DiagnosticsStore;
  ownership: OwnershipStore;
  apiDocs: ApiDocsStore;
  git: GitStore;
  gitOperations: GitOperationsStore;
  conflicts: ConflictsStore;
  notices: NoticesStore;
}
