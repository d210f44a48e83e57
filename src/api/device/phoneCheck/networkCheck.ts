import { UserError } from '@/lib/errors';
import { describeProcessExit } from '@/lib/processExit';

import { formatTestManifest, writeTestPackage } from '../../toolchain/testPackage';
import { runInStagingDirectory } from '../../workspace/staging';
import type { PhoneCheck, PhoneCheckSystem } from './PhoneCheck';

/** Longer than cargo's own timeout of 30 s, whose error is more specific. */
const TIMEOUT_MS = 90_000;

/** itoa has 12 KB and no dependencies. */
const PACKAGE_FILES = {
  'Cargo.toml': formatTestManifest('check', '[workspace]\n[dependencies]\nitoa = "1"'),
  'src/lib.rs': '',
};

/** The codes of libcurl-errors(3). */
const FIX_HINTS_BY_CURL_CODE: Partial<Record<string, string>> = {
  6: 'The server’s name was not found (DNS). Allow network access in Peacrab’s app info, check Private DNS and any VPN, then force-stop Peacrab and open it again.',
  7: 'The server could not be reached. Allow network access in Peacrab’s app info, and check any firewall, VPN or Data Saver.',
  28: 'The server did not answer in time. Try another network.',
  35: 'No secure connection (TLS) could be made. Sign in to the Wi-Fi network if it asks, or try another network.',
  60: 'The server’s certificate was refused (TLS). Check the phone’s date and time, and avoid networks that inspect traffic.',
};

/** With no lock file, cargo queries the registry even when the crate is cached. */
async function fetchCrate(
  { fileSystem, processRunner }: PhoneCheckSystem,
  cwd: string,
  abortSignal: AbortSignal,
): Promise<void> {
  await writeTestPackage(fileSystem, cwd, PACKAGE_FILES);
  const env = { CARGO_NET_OFFLINE: 'false', CARGO_NET_RETRY: '0' };
  const command = { program: 'cargo', args: ['fetch'], cwd, env, abortSignal };
  const { exitCode, stderr } = await processRunner.runCommand(command);
  if (exitCode === 0) return;

  // Only the codes are kept: the text can quote the token of the user's mirror or proxy.
  const curlCode = /^ +\[(\d+)\] /m.exec(stderr)?.[1] ?? 'none';
  const cause = new Error(describeProcessExit('cargo', exitCode, `curlCode=${curlCode}`));
  const fixHint = FIX_HINTS_BY_CURL_CODE[curlCode];
  throw fixHint === undefined ? cause : new UserError(fixHint, { cause });
}

export const NETWORK_CHECK: PhoneCheck = {
  title: 'Download a crate',
  fixHint: 'Run “cargo info itoa” in the terminal to see the cause.',
  timeoutMs: TIMEOUT_MS,
  async runCheck(system, abortSignal) {
    if (!(await system.device.isOnline())) {
      throw new UserError(
        'Peacrab is offline. Connect to the internet, or allow network access in Peacrab’s app info.',
      );
    }
    await runInStagingDirectory(system, (cwd) => fetchCrate(system, cwd, abortSignal));
  },
};
