import { buildBaseEnvironment } from '@/lib/runtime/baseEnvironment';
import type { Environment } from '@/services/ProcessService';

import { startDnsServer } from './dnsServer';
import type { SandboxMachine } from './SandboxMachine';

/** Starts a DNS server and returns the phone's environment for `machine`. */
export async function prepareBaseEnvironment(machine: SandboxMachine): Promise<Environment> {
  const dnsPort = await startDnsServer();
  await machine.forwardPort('UDP', dnsPort);
  return buildBaseEnvironment({
    rootDirectory: machine.layout.rootDirectory,
    homeDirectory: `${machine.dataDirectory}/home`,
    dnsPort,
    timezoneOffsetMinutes: 0,
  });
}
