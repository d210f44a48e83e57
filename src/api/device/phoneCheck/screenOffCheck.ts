import { delay } from 'es-toolkit';

import { UserError } from '@/lib/errors';
import { describeProcessExit } from '@/lib/processExit';
import { encodeUtf8 } from '@/lib/utf8';

import type { PhoneCheck, PhoneCheckSystem } from './PhoneCheck';

/** Vendors' battery managers freeze or kill an app within seconds of the screen turning off. */
const REQUIRED_SCREEN_OFF_MS = 60_000;

/** The time limit for the user to turn the screen off. */
const SCREEN_ON_TIMEOUT_MS = 120_000;

const PING_INTERVAL_MS = 1_000;

/**
 * A longer gap between responses means that the app or its child was frozen, or the CPU suspended.
 */
const MAX_RESPONSE_GAP_MS = 15_000;

/**
 * Sends a line to `cat` each second and reads the response, which simulates reading build output.
 */
async function pingWhileScreenIsOff(
  { device, directories, processRunner }: PhoneCheckSystem,
  abortSignal: AbortSignal,
): Promise<void> {
  const startTimeMs = Date.now();
  let lastResponseTimeMs = startTimeMs;
  let lastScreenOnTimeMs = startTimeMs;
  const child = await processRunner.startProcess(
    { program: 'cat', args: [], cwd: directories.data },
    { onStdout: () => (lastResponseTimeMs = Date.now()) },
  );
  try {
    while (lastResponseTimeMs - lastScreenOnTimeMs < REQUIRED_SCREEN_OFF_MS) {
      // The gap is measured before a late response can update the time and hide a freeze.
      const previousResponseTimeMs = lastResponseTimeMs;
      child.write(encodeUtf8('ping\n'));
      const pingInterval = delay(PING_INTERVAL_MS, { signal: abortSignal });
      const exitCode = await Promise.race([child.exitCode, pingInterval]);
      if (exitCode !== undefined) throw new Error(describeProcessExit('cat', exitCode));

      if (await device.isScreenOn()) lastScreenOnTimeMs = Date.now();
      const responseGapMs = Date.now() - previousResponseTimeMs;
      if (responseGapMs > MAX_RESPONSE_GAP_MS)
        throw new Error(`cat was paused: responseGapMs=${responseGapMs}`);
      if (lastScreenOnTimeMs - startTimeMs > SCREEN_ON_TIMEOUT_MS) {
        throw new UserError('The screen was not off for a whole minute. Start the check again.');
      }
    }
  } finally {
    child.killProcess();
  }
}

export const SCREEN_OFF_CHECK: PhoneCheck = {
  title: 'Run with the screen off',
  fixHint:
    'Android pauses builds while the screen is off. Set battery use to Unrestricted in Peacrab’s app info, and exempt Peacrab from the phone’s own battery manager.',
  // The check has its own timeouts. This one must not fire first, even after a long freeze.
  timeoutMs: 60 * 60_000,
  runCheck: pingWhileScreenIsOff,
};
