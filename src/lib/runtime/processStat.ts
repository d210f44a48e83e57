export interface ProcessStat {
  groupId: number;
  sessionId: number;
  /** Null when the controlling terminal is absent or is not a pty. */
  ptyPath: string | null;
  /** The CPU time of the process and of the children that it has waited for. */
  cpuTimeMs: number;
}

/** `USER_HZ` is 100 on arm64 and amd64. */
const CLOCK_TICK_MS = 10;

/** `UNIX98_PTY_SLAVE_MAJOR` of Linux. */
const PTY_MAJOR_NUMBER = 136;

/** Bits 8 to 19 of `deviceNumber` are the major number, and the other bits are the minor number. */
function getPtyPath(deviceNumber: number): string | null {
  const majorNumber = (deviceNumber >> 8) & 0xfff;
  const minorNumber = (deviceNumber & 0xff) | ((deviceNumber >> 12) & 0xfff00);
  return majorNumber === PTY_MAJOR_NUMBER ? `/dev/pts/${minorNumber}` : null;
}

/** Parses `/proc/<pid>/stat`, as proc_pid_stat(5) describes it. */
export function parseProcessStat(text: string): ProcessStat {
  // The program's name can contain spaces and parentheses. Field 3 follows it.
  const fields = text.slice(text.lastIndexOf(')') + 2).split(' ');
  const readField = (fieldNumber: number): number => Number(fields[fieldNumber - 3]);
  const tickCount = readField(14) + readField(15) + readField(16) + readField(17);
  return {
    groupId: readField(5),
    sessionId: readField(6),
    ptyPath: getPtyPath(readField(7)),
    cpuTimeMs: tickCount * CLOCK_TICK_MS,
  };
}
