import type { Repository } from '@/api/git/Repository';
import type { FileSelections } from '@/lib/git/fileSelection';

import type { GitContext } from './GitContext';

/** The dependencies and state of one action of the merges store. */
export interface MergeContext extends GitContext {
  repository: Repository;
  selections: FileSelections;
  /** When this resolves to false, the action must stop. It runs again once there is an identity. */
  checkIdentity: () => Promise<boolean>;
}
