import { isDiskFullError, UserError } from '@/lib/errors';
import { describeProcessExit } from '@/lib/processExit';

/** A tool's last lines name the cause, and more would not fit in a dialog. */
const MAX_DETAIL_LINE_COUNT = 6;

interface FailedCommand {
  program: string;
  exitCode: number;
  output: string;
}

/** Creates the error for a failed tool: `summary`, the end of its `output`, then its `exitCode`. */
export function createCommandFailure(
  summary: string,
  { program, exitCode, output }: FailedCommand,
): Error {
  const detailLines = output
    .split('\n')
    .map((line) => line.slice(line.trimEnd().lastIndexOf('\r') + 1).trim())
    .filter((line) => line !== '' && !line.startsWith('hint:'))
    .slice(-MAX_DETAIL_LINE_COUNT);
  const lines = [summary, ...detailLines, describeProcessExit(program, exitCode)];
  const error = new UserError(lines.join('\n'));
  return isDiskFullError(output) ? Object.assign(error, { code: 'ENOSPC' }) : error;
}
