import { stripAnsi } from '@/lib/output/ansiLines';
import type { TestResult } from '@/lib/output/outputEvent';

import { createLineBuffer } from '../LineBuffer';
import { limitFailureOutput } from './testFailure';

const RESULT_PATTERN =
  /^test (.*?\S)(?: - (?:should panic|compile(?: fail)?))? +\.\.\. (ok|FAILED|ignored)/;
const FAILURE_HEADER_PATTERN = /^---- (.+?)(?: stdout)? ----$/;
const SECTION_END_PATTERN = /^(failures:|successes:|running \d+ tests?)$/;

const OUTCOMES_BY_LABEL: Record<string, TestResult['outcome']> = {
  ok: 'passed',
  FAILED: 'failed',
  ignored: 'ignored',
};

/**
 * Returns a function that parses, in chunks, the output of a harness that sends no events but
 * imitates libtest's text, as libtest-mimic does.
 */
export function createCustomHarnessParser(listener: {
  onResult: (name: string, outcome: TestResult['outcome']) => void;
  onFailureOutput: (name: string, output: string) => void;
}): (text: string) => void {
  const lines = createLineBuffer();
  let failure: { name: string; output: string } | null = null;

  function handleLine(line: string): void {
    const failureName = FAILURE_HEADER_PATTERN.exec(line)?.[1];
    if (failureName !== undefined || SECTION_END_PATTERN.test(line)) {
      if (failure !== null) listener.onFailureOutput(failure.name, failure.output);
      failure = failureName === undefined ? null : { name: failureName, output: '' };
    } else if (failure !== null) {
      failure.output = limitFailureOutput(`${failure.output}${line}\n`);
    } else {
      const [, name, label = ''] = RESULT_PATTERN.exec(line) ?? [];
      const outcome = OUTCOMES_BY_LABEL[label];
      if (name !== undefined && outcome !== undefined) listener.onResult(name, outcome);
    }
  }

  return (text) => {
    lines.appendText(text);
    for (let line = lines.takeLine(); line !== null; line = lines.takeLine()) {
      handleLine(stripAnsi(line).trimEnd());
    }
  };
}
