import { formatCount } from '../formatCount';
import { parseDoctestName, replaceBundleLocations } from './doctestFailure';
import type { SuiteEvent, TestEvent } from './harnessEvents';

const COLORED_LABELS = {
  ok: '\x1b[32mok\x1b[0m',
  failed: '\x1b[31mFAILED\x1b[0m',
  ignored: '\x1b[33mignored\x1b[0m',
};

/** Uses libtest's text format, but shows a test's output directly after its result. */
export function formatTestEvent({ event, name, stdout, message }: TestEvent): string {
  if (event === 'started') return '';
  if (event === 'timeout') return `test ${name} has been running for over 60 seconds\n`;
  const reason = message === undefined ? '' : `, ${message}`;
  const output = stdout === undefined ? '' : `${stdout.replace(/^\n/, '').trimEnd()}\n\n`;
  const text = `test ${name} ... ${COLORED_LABELS[event]}${reason}\n${output}`;
  const fence = parseDoctestName(name);
  return fence === null ? text : replaceBundleLocations(text, fence);
}

export function formatSuiteEvent(suite: SuiteEvent): string {
  if (suite.event === 'started') return `\nrunning ${formatCount(suite.test_count, 'test')}\n`;
  const totals = [
    `${suite.passed} passed`,
    `${suite.failed} failed`,
    `${suite.ignored} ignored`,
    `${suite.measured} measured`,
    `${suite.filtered_out} filtered out`,
    `finished in ${suite.exec_time.toFixed(2)}s`,
  ];
  return `\ntest result: ${COLORED_LABELS[suite.event]}. ${totals.join('; ')}\n\n`;
}

/** A shell reports death by signal N as 128 + N. */
const EXIT_DESCRIPTIONS: Record<number, string> = {
  134: 'aborted',
  137: 'was stopped by Android, most likely for using too much memory',
  139: 'crashed with a segmentation fault',
};

export function describeTestProgramExit(exitCode: number): string {
  return `The test program ${EXIT_DESCRIPTIONS[exitCode] ?? `exited with code ${exitCode}`}.`;
}
