import type { AnalyzedProject } from '@/api/lsp/AnalyzedProject';
import type { System } from '@/api/System';
import type { DiagnosticCollection } from '@/lib/language/DiagnosticCollection';

import type { BuildsStore } from '../builds/BuildsState';
import type { DependenciesStore } from '../cargo/dependenciesStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { ProjectsStore } from '../projects/ProjectsState';
import type { SettingsStore } from '../settings/settingsStore';
import type { DiagnosticsData } from './DiagnosticsState';
import type { LanguageServerStore } from './LanguageServerState';

export interface DiagnosticsDependencies {
  system: System;
  settings: SettingsStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  builds: BuildsStore;
  dependencies: DependenciesStore;
  languageServer: LanguageServerStore;
}

/** The state that the compiler's and the server's diagnostics share for one project. */
export interface DiagnosticsSession extends DiagnosticsDependencies {
  project: AnalyzedProject;
  collection: DiagnosticCollection;
  /** Shows the collection's changes in the store and in the editor. */
  publishChanges: () => void;
  getState: () => DiagnosticsData;
  setState: (fields: Partial<DiagnosticsData>) => void;
}
