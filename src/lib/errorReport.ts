import { getErrorMessage } from './errors';

/** A message can quote a whole file or the output of a tool. */
const MAX_MESSAGE_LENGTH = 500;

const MAX_STACK_FRAME_COUNT = 20;

/** Also ends a chain of causes that is a cycle. */
const MAX_CAUSE_COUNT = 4;

const URL_CREDENTIALS_PATTERN = /:\/\/[^\s/]+@/g;

function formatError(error: unknown): string {
  const message = getErrorMessage(error);
  const summary = message.replaceAll(URL_CREDENTIALS_PATTERN, '://').slice(0, MAX_MESSAGE_LENGTH);
  if (!(error instanceof Error)) return summary;
  // A stack starts with the whole message.
  const stackLines = (error.stack ?? '').replace(message, '').split('\n');
  const frames = stackLines.filter((line) => /^\s+at /.test(line));
  return [`${error.name}: ${summary}`, ...frames.slice(0, MAX_STACK_FRAME_COUNT)].join('\n');
}

/** Formats any thrown value with its stack and causes, in a bounded length. */
export function formatErrorChain(error: unknown): string {
  const parts = [formatError(error)];
  let current = error;
  while (
    current instanceof Error &&
    current.cause !== undefined &&
    parts.length <= MAX_CAUSE_COUNT
  ) {
    current = current.cause;
    parts.push(formatError(current));
  }
  return parts.join('\nCaused by ');
}
