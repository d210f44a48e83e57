import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs one of Expo's command-line tools without a network. A rejection includes its stderr. */
export async function runExpo(
  program: 'expo' | 'expo-modules-autolinking',
  args: readonly string[],
  cwd = process.cwd(),
  env: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(resolve('node_modules/.bin', program), args, {
    cwd,
    maxBuffer: MAX_OUTPUT_BYTES,
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_ENV: 'production',
      ...env,
    },
  });
  return stdout;
}
