import { join } from 'node:path';

import { runExpo } from '@tests/android/support/runExpo';

import { serveExport } from './serveExport';

const DEV_DIRECTORY = join(__dirname, '../../../dev');

/**
 * Exports one production bundle for all tests, unless `PEACRAB_BUNDLER_URL` names a running Metro.
 * Metro would serialize a slower development bundle again for each test.
 */
export default async function setUpBundle() {
  if (process.env.PEACRAB_BUNDLER_URL !== undefined) return undefined;
  await runExpo('expo', ['export', '--platform', 'web', '--no-minify'], DEV_DIRECTORY, {
    EXPO_PUBLIC_SERVICES: 'host',
  });
  const server = await serveExport(join(DEV_DIRECTORY, 'dist'));
  process.env.PEACRAB_BUNDLER_URL = server.url;
  return server.stopServer;
}
