import { defineConfig } from '@playwright/test';

import { findExecutable } from '@dev/host/findExecutable';

/** Chromium reads only the last `--disable-features`, so this list replaces Playwright's. */
const DISABLED_CHROMIUM_FEATURES = [
  // Each test's window would start a second renderer for its address bar.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'PreloadTopChromeWebUI',
  // From Playwright's list: these drop early input or use the network.
  'PaintHolding',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  globalSetup: './support/globalSetup.ts',
  reporter: 'list',
  retries: Number(process.env.TEST_RETRY_COUNT ?? 0),
  // A test spends about half of its time waiting for animations and between taps.
  workers: 2,
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    viewport: { width: 412, height: 915 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`],
      executablePath: findExecutable(process.env.CHROMIUM_PATH ?? 'chromium', process.env.PATH),
    },
  },
});
