import { startBundler } from '@dev/startBundler';

/** Starts one Metro for all tests, unless `PEACRAB_BUNDLER_URL` names a running one. */
export default async function setUpBundler() {
  if (process.env.PEACRAB_BUNDLER_URL !== undefined) return undefined;
  const bundler = await startBundler('host');
  process.env.PEACRAB_BUNDLER_URL = bundler.url;
  return bundler.stopBundler;
}
