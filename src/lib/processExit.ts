/** The message of every error from a failed process: `program`, `exitCode`, then its `output`. */
export function describeProcessExit(program: string, exitCode: number, output = ''): string {
  return `${program} exited with code ${exitCode}. ${output.trim()}`.trimEnd();
}
