import type { System } from '@/api/System';

import type { BuildsStore } from '../builds/BuildsState';
import type { RunTargetsStore } from '../cargo/runTargetsStore';
import type { DiagnosticsStore } from '../language/DiagnosticsState';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { ProjectsStore } from '../projects/ProjectsState';
import type { SettingsStore } from '../settings/settingsStore';

/** The stores that a session reads and drives. */
export interface SessionContext {
  system: System;
  settings: SettingsStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  builds: BuildsStore;
  runTargets: RunTargetsStore;
  diagnostics: DiagnosticsStore;
}
