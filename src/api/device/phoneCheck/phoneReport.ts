import { APP_VERSION } from '@/lib/appVersion';
import { formatBytes } from '@/lib/formatBytes';

import type { System } from '../../System';
import type { PhoneCheck, PhoneCheckResult } from './PhoneCheck';
import { ALL_CHECKS } from './phoneChecks';

function formatResult(result: PhoneCheckResult | undefined): string {
  if (result === undefined) return 'not run';
  if (result.status === 'passed') return `passed in ${result.durationMs} ms`;
  return `FAILED\n${result.details.replaceAll(/^/gm, '    ')}`;
}

/** Describes the phone's model and the tools. It names no project, account or network. */
export async function describePhone({
  device,
  toolchain,
}: Pick<System, 'device' | 'toolchain'>): Promise<string> {
  const tools = await toolchain.getToolVersions();
  return [
    `Peacrab ${APP_VERSION}`,
    await device.getDescription(),
    `Memory: ${formatBytes(await device.getTotalMemoryBytes())}`,
    `Free storage: ${formatBytes(await device.getFreeStorageBytes())}`,
    `Battery saver: ${(await device.isBatterySaverOn()) ? 'on' : 'off'}`,
    tools.map(({ name, version }) => `${name} ${version}`).join(', '),
  ].join('\n');
}

export function formatPhoneReport(
  phoneDescription: string,
  results: ReadonlyMap<PhoneCheck, PhoneCheckResult>,
): string {
  const lines = ALL_CHECKS.map((check) => `${check.title}: ${formatResult(results.get(check))}`);
  return [phoneDescription, '', ...lines].join('\n');
}
