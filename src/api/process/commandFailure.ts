import { UserError } from '@/lib/errors';

/** A tool's last lines name the cause, and more would not fit in a dialog. */
const MAX_DETAIL_LINE_COUNT = 6;

/** Creates the error for a failed tool: `summary`, then the end of the tool's own `output`. */
export function createCommandFailure(summary: string, output: string): Error {
  const lines = output
    .split('\n')
    .map((line) => line.slice(line.trimEnd().lastIndexOf('\r') + 1).trim())
    .filter((line) => line !== '' && !line.startsWith('hint:'));
  const error = new UserError([summary, ...lines.slice(-MAX_DETAIL_LINE_COUNT)].join('\n'));
  return output.includes('No space left on device')
    ? Object.assign(error, { code: 'ENOSPC' })
    : error;
}
