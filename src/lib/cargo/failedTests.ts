import { uniq } from 'es-toolkit';
import { split } from 'shlex';

/** More names would approach the kernel's limit on a command line. */
const MAX_NAME_COUNT = 500;

/** libtest's options whose value is the next argument, which therefore is not a test filter. */
const OPTIONS_WITH_VALUE = ['--color', '--format', '--logfile', '--skip', '--test-threads', '-Z'];

/** `src/lib.rs - Stack<T>::push (line 3)`, with no item for a crate's own documentation. */
const DOCTEST_NAME_PATTERN = /(\S+) - (?:(\S+) .*)?\(line \d+\)/;

/** rustdoc splits filters at spaces, and a doctest's line changes with each edit above it. */
function getFilter(name: string): string {
  const [, path, item] = DOCTEST_NAME_PATTERN.exec(name) ?? [];
  return item ?? path ?? name;
}

/** Returns the cargo arguments that repeat `command`, a `cargo test`, for `failedNames` only. */
export function planFailedTests(command: string, failedNames: readonly string[]): string[] {
  const args = split(command).slice(1);
  // A test program that fails as a whole is listed by its file, which no filter selects.
  const hasFailedProgram = failedNames.some((name) => name.endsWith('.rs'));
  const canListNames = failedNames.length > 0 && failedNames.length <= MAX_NAME_COUNT;
  if (hasFailedProgram || !canListNames) return args;

  const separatorIndex = args.includes('--') ? args.indexOf('--') : args.length;
  const harnessArgs = args.slice(separatorIndex + 1);
  const options = harnessArgs.filter(
    (arg, index) =>
      (arg.startsWith('-') && arg !== '--exact') ||
      OPTIONS_WITH_VALUE.includes(harnessArgs[index - 1] ?? ''),
  );
  const isExact = failedNames.every((name) => getFilter(name) === name);
  const filters = [...(isExact ? ['--exact'] : []), ...uniq(failedNames.map(getFilter))];
  return [...args.slice(0, separatorIndex), '--', ...filters, ...options];
}
