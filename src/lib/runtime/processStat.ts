export interface ProcessStat {
  groupId: number;
  sessionId: number;
  /** Of the process and the children that it has waited for. */
  cpuTimeMs: number;
}

/** `USER_HZ` is 100 on arm64 and amd64. */
const CLOCK_TICK_MS = 10;

/** Parses `/proc/<pid>/stat`, as proc_pid_stat(5) describes it. */
export function parseProcessStat(text: string): ProcessStat {
  // The program's name can contain spaces and parentheses. Field 3 follows it.
  const fields = text.slice(text.lastIndexOf(')') + 2).split(' ');
  const readField = (fieldNumber: number): number => Number(fields[fieldNumber - 3]);
  const tickCount = readField(14) + readField(15) + readField(16) + readField(17);
  return { groupId: readField(5), sessionId: readField(6), cpuTimeMs: tickCount * CLOCK_TICK_MS };
}
