import { spawnSync } from 'node:child_process';

/** A zombie counts as ended: it only waits for its parent to collect the exit code. */
export function isProcessAlive(pid: number): boolean {
  const state = spawnSync('ps', ['-o', 'stat=', '-p', String(pid)], { encoding: 'utf8' }).stdout;
  return /^\s*[^Z\s]/.test(state);
}
