/** android-activity logs a panic that unwinds out of `android_main` here, then exits normally. */
const PANIC_TAG = 'RustPanic';

/** Selects stdout and stderr, panics, Java exceptions such as a failed load, and fatal signals. */
export const LOGCAT_ARGS = [
  '-v',
  'tag',
  '-s',
  'RustStdoutStderr:V',
  `${PANIC_TAG}:V`,
  'AndroidRuntime:E',
  'libc:F',
];

/** logcat's `tag` format pads the tag to 8 columns: `F/libc    : Fatal signal 11`. */
const LINE_PATTERN = /^[A-Z]\/(\w+) *: (.*)$/s;

/** Returns null for one of logcat's own lines, such as `--------- beginning of main`. */
export function parseLogcatLine(line: string): { message: string; isPanic: boolean } | null {
  const [, tag, message] = LINE_PATTERN.exec(line) ?? [];
  return message === undefined ? null : { message, isPanic: tag === PANIC_TAG };
}
