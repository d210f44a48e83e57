import { UserError } from '@/lib/errors';

const MESSAGES = {
  cancelled: 'It was cancelled.',
  contentModified: 'The code changed in the meantime. Try again.',
  serverExited: 'rust-analyzer stopped before it answered.',
  serverUnresponsive: 'rust-analyzer stopped responding.',
  timeout: 'rust-analyzer took too long. Try again, or choose Restart analysis.',
};

type NoResponseReason = keyof typeof MESSAGES;

/** The server sent neither a result nor an error response. */
export class NoResponseError extends UserError {
  readonly reason: NoResponseReason;

  constructor(reason: NoResponseReason) {
    super(MESSAGES[reason]);
    this.reason = reason;
  }
}
