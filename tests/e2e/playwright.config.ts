import { defineConfig } from '@playwright/test';

import { findExecutable } from '@dev/host/findExecutable';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  globalSetup: './support/globalSetup.ts',
  reporter: 'list',
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    viewport: { width: 412, height: 915 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findExecutable(process.env.CHROMIUM_PATH ?? 'chromium', process.env.PATH),
    },
  },
});
