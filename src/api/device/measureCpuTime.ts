import { compact, sumBy } from 'es-toolkit';

import { parseProcessStat, type ProcessStat } from '@/lib/runtime/processStat';
import { decodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';

/** Returns the CPU time of the live processes in the groups and sessions that `leaderPids` lead. */
export async function measureCpuTimeMs(
  fileSystem: FileSystemService,
  leaderPids: readonly number[],
): Promise<number> {
  async function readStat(pid: string): Promise<ProcessStat | null> {
    // The process can have ended since the listing.
    const bytes = await fileSystem.readFile(`/proc/${pid}/stat`).catch(() => null);
    return bytes === null ? null : parseProcessStat(decodeUtf8(bytes));
  }

  // Android lists only the app's own processes.
  const entries = await fileSystem.listDirectory('/proc');
  const pids = entries.map(({ name }) => name).filter((name) => /^\d+$/.test(name));
  const memberStats = compact(await Promise.all(pids.map(readStat))).filter(
    ({ groupId, sessionId }) => leaderPids.includes(groupId) || leaderPids.includes(sessionId),
  );
  return sumBy(memberStats, ({ cpuTimeMs }) => cpuTimeMs);
}
