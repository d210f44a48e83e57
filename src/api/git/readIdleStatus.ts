import type { GitStatus } from '@/lib/git/status';

import { readStatus } from './changes';
import { assertNoPendingOperation } from './pendingOperation';
import type { Repository } from './Repository';

/** As `readStatus`, but rejects during a merge or its like, and while a file has conflicts. */
export async function readIdleStatus(repository: Repository): Promise<GitStatus> {
  const status = await readStatus(repository);
  await assertNoPendingOperation(repository, status);
  return status;
}
