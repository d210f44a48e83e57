import {
  ACCESS_CHAIN_PATTERN,
  type AccessCounts,
  countAccesses,
} from '@/lib/language/ranking/memberAccess';
import { createUtf8StreamDecoder } from '@/lib/utf8';

import type { ProcessRunner } from '../process/ProcessRunner';
import { PROJECT_FILE_ARGS } from './ripgrepCommand';

/** Enough for the member accesses of about 100,000 lines. More would barely change the ranking. */
const MAX_OUTPUT_LENGTH = 1_000_000;

/** Counts the fields and methods that the saved Rust files use, one chunk of output at a time. */
export async function countProjectAccesses(
  processRunner: ProcessRunner,
  cwd: string,
  abortSignal: AbortSignal,
): Promise<AccessCounts> {
  const counts: AccessCounts = new Map();
  const decodeChunk = createUtf8StreamDecoder();
  let partialLine = '';
  let outputLength = 0;
  const args = [
    ...PROJECT_FILE_ARGS,
    ...['--type=rust', '--multiline', '--only-matching', '--no-filename', '--no-unicode'],
    ...['--regexp', ACCESS_CHAIN_PATTERN.source, '.'],
  ];
  const ripgrep = await processRunner.startProcess(
    { program: 'rg', args, cwd, abortSignal },
    {
      onStdout(bytes, child) {
        const text = partialLine + decodeChunk(bytes);
        const lineEnd = text.lastIndexOf('\n') + 1;
        countAccesses(text.slice(0, lineEnd), counts);
        partialLine = text.slice(lineEnd);
        outputLength += bytes.length;
        if (outputLength > MAX_OUTPUT_LENGTH) child.killProcess();
      },
    },
  );
  await ripgrep.exitCode;
  return counts;
}
