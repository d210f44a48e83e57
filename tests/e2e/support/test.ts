import { mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as baseTest, expect } from '@playwright/test';
import { noop } from 'es-toolkit';

import type { ToolchainService } from '@/services/ToolchainService';
import { type AppRuntime, startApp } from '@/stores/startApp';
import { createHostServices, createPageServices } from '@dev/host/createHostServices';
import { createHostToolchainService } from '@dev/host/services/hostToolchainService';
import { startDevHost } from '@dev/host/startDevHost';
import { createProcessTable } from '@dev/ProcessTable';
import { createSimulatedDevice, type SimulatedDevice } from '@dev/simulatedDevice';

interface Peacrab {
  dataDirectory: string;
  device: SimulatedDevice;
  toolchain: ToolchainService;
  /** Skips first-run setup, then runs `prepareApp` on the stores in Node, before the page opens. */
  prepareData: <Fixture>(prepareApp?: (app: AppRuntime) => Promise<Fixture>) => Promise<Fixture>;
  /** Opens or relaunches the app, by default with the simulated soft keyboard. */
  openApp: (path?: string, keyboard?: 'soft' | 'hardware') => Promise<void>;
}

/** Gives each test its own dev host and data directory, and fails it on an uncaught page error. */
export const test = baseTest.extend<{ peacrab: Peacrab }>({
  peacrab: async ({ page }, runTest) => {
    const dataDirectory = await realpath(await mkdtemp(join(tmpdir(), 'peacrab-e2e-')));
    const device = createSimulatedDevice();
    const toolchain = createHostToolchainService(dataDirectory);
    const host = await startDevHost({
      port: 0,
      bundlerUrl: String(process.env.PEACRAB_BUNDLER_URL),
      createServices: (disposables) => ({
        ...createPageServices(dataDirectory, disposables),
        device,
        toolchain,
      }),
    });
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Fast Refresh would reload the page when a source file is saved during a test.
    await page.routeWebSocket(/\/(hot|message)\b/, noop);

    await runTest({
      dataDirectory,
      device,
      toolchain,
      async prepareData<Fixture>(prepareApp?: (app: AppRuntime) => Promise<Fixture>) {
        const app = await startApp(createHostServices(dataDirectory, createProcessTable()));
        await app.stores.settings.getState().updateSettings({ setupDone: true });
        const fixture = (await prepareApp?.(app)) as Fixture;
        await app.dispose();
        return fixture;
      },
      async openApp(path = '/', keyboard = 'soft') {
        const { origin, search } = new URL(host.url);
        await page.goto(`${origin}${path}${search}${keyboard === 'soft' ? '&keyboard' : ''}`);
      },
    });

    host.stopHost();
    await rm(dataDirectory, { recursive: true, force: true, maxRetries: 5 });
    expect(pageErrors.filter(({ message }) => !message.includes('dev host'))).toEqual([]);
  },
});
