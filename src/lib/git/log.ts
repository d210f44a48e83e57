import { chunk } from 'es-toolkit';

const LOG_PLACEHOLDERS = ['%H', '%h', '%P', '%an', '%at', '%s', '%b'];

/** With `-z`, NUL ends every field, and no field can contain one. */
export const LOG_FORMAT = LOG_PLACEHOLDERS.join('%x00');

export interface Commit {
  hash: string;
  shortHash: string;
  isMerge: boolean;
  authorName: string;
  authoredAtMs: number;
  subject: string;
  body: string;
}

/** Parses `git log -z --format=LOG_FORMAT`. */
export function parseLog(output: string): Commit[] {
  const fields = output.split('\0').slice(0, -1);
  return chunk(fields, LOG_PLACEHOLDERS.length).map((commitFields) => {
    const [
      hash = '',
      shortHash = '',
      parents = '',
      authorName = '',
      seconds,
      subject = '',
      body = '',
    ] = commitFields;
    return {
      hash,
      shortHash,
      isMerge: parents.includes(' '),
      authorName,
      authoredAtMs: Number(seconds) * 1000,
      subject,
      body: body.trim(),
    };
  });
}
