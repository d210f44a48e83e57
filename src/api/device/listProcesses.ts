import { compact } from 'es-toolkit';

import { parseProcessStat, type ProcessStat } from '@/lib/runtime/processStat';
import { decodeUtf8 } from '@/lib/utf8';
import type { FileSystemService } from '@/services/FileSystemService';

interface LiveProcess extends ProcessStat {
  pid: number;
}

/** Resolves to null when the process has ended. */
export async function readProcessFile(
  fileSystem: FileSystemService,
  pid: number,
  fileName: 'cmdline' | 'stat',
): Promise<string | null> {
  const bytes = await fileSystem.readFile(`/proc/${pid}/${fileName}`).catch(() => null);
  return bytes === null ? null : decodeUtf8(bytes);
}

/** Android shows an app only its own processes. */
export async function listVisibleProcesses(fileSystem: FileSystemService): Promise<LiveProcess[]> {
  async function readProcess(pid: number): Promise<LiveProcess | null> {
    const text = await readProcessFile(fileSystem, pid, 'stat');
    return text === null ? null : { pid, ...parseProcessStat(text) };
  }

  const entries = await fileSystem.listDirectory('/proc');
  const pids = entries.map(({ name }) => Number(name)).filter(Number.isInteger);
  return compact(await Promise.all(pids.map(readProcess)));
}

/** Returns the live processes in the groups and sessions that `leaderPids` lead. */
export async function listProcesses(
  fileSystem: FileSystemService,
  leaderPids: readonly number[],
): Promise<LiveProcess[]> {
  return (await listVisibleProcesses(fileSystem)).filter(
    ({ groupId, sessionId }) => leaderPids.includes(groupId) || leaderPids.includes(sessionId),
  );
}
