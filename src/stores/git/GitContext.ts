import type { System } from '@/api/System';

import type { FeedbackStore } from '../feedback/feedbackStore';
import type { OpenFilesStore } from '../openFiles/OpenFilesStore';
import type { ProjectsStore } from '../projects/ProjectsState';
import type { TerminalStore } from '../terminal/terminalStore';
import type { CancellableTaskStore } from '../transfer/cancellableTaskStore';
import type { GitOperationsStore } from './gitOperationsStore';
import type { GitStore } from './GitState';

/** What the stores of the Git tab's actions depend on. */
export interface GitContext {
  system: System;
  feedback: FeedbackStore;
  projects: ProjectsStore;
  openFiles: OpenFilesStore;
  terminal: TerminalStore;
  cancellableTask: CancellableTaskStore;
  git: GitStore;
  gitOperations: GitOperationsStore;
}
