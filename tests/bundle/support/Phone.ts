import { join } from 'node:path';

import { getAppDirectories } from '@/lib/appDirectories';
import { startDnsServer } from '@tests/support/sandbox/dnsServer';
import { startLocalMachine } from '@tests/support/sandbox/localMachine';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** The device state that persists across app processes. The app is installed and has never run. */
export async function createPhone() {
  return {
    machine: await startLocalMachine(),
    dnsPort: await startDnsServer(),
    totalMemoryBytes: 8 * 1024 ** 3,
    /** The content of AsyncStorage. */
    records: new Map<string, string>(),
    /** The content of SecureStore. */
    secrets: new Map<string, string>(),
  };
}

export function getProjectPath({ machine }: Phone, workspacePath: string): string {
  return join(getAppDirectories(machine.dataDirectory).workspace, workspacePath);
}
