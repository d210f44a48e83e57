import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { registerCleanup } from '../../cleanup';
import { preparePythonEnvironment } from '../../pythonPackages';

/**
 * Serves SSH on loopback until the end of the current test, and returns the port. It accepts only
 * `publicKey`, and echoes a command's text instead of running it.
 */
export async function startSshServer(publicKey: string): Promise<number> {
  const server = spawn('python3', [join(__dirname, 'serve_ssh.py'), publicKey], {
    env: await preparePythonEnvironment(join(__dirname, 'requirements.txt')),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  registerCleanup(() => server.kill());
  const [portLine] = (await once(createInterface(server.stdout), 'line')) as [string];
  return Number(portLine);
}
