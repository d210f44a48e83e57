import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import { findFreePort } from './findFreePort';

const POLL_INTERVAL_MS = 200;

/** Without these the Expo CLI contacts its servers, downloads DevTools and advertises over mDNS. */
const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface Bundler {
  url: string;
  exitCode: Promise<number | null>;
  stopBundler: () => void;
}

function isBundlerReady(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts Metro for the dev entry point on a free loopback port. It ends with this process. */
export async function startBundler(servicesName: 'host' | 'fake'): Promise<Bundler> {
  const port = String(await findFreePort());
  const url = `http://localhost:${port}`;
  const args = [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', port];
  const child = spawn(process.execPath, args, {
    cwd: __dirname,
    env: { ...process.env, ...OFFLINE_VARIABLES, EXPO_PUBLIC_SERVICES: servicesName },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const stopBundler = (): void => void child.kill();
  process.on('exit', stopBundler);

  // Metro's own address has no dev host behind it, so it is not shown.
  createInterface({ input: child.stdout }).on('line', (line) => {
    if (!line.includes(url)) console.log(line);
  });

  while (!(await isBundlerReady(url))) {
    if (child.exitCode !== null) throw new Error(`Metro exited: exitCode=${child.exitCode}`);
    await delay(POLL_INTERVAL_MS);
  }
  return { url, stopBundler, exitCode: new Promise((resolve) => child.on('exit', resolve)) };
}
