import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Environment } from '@/services/ProcessService';

/**
 * Returns the variables that make the archive's cargo and git trust what this computer trusts, such
 * as a registry mirror. They need a copy, because they see the archive's own `/etc`.
 */
export async function shareHostCertificates(dataDirectory: string): Promise<Environment> {
  const bundlePath = join(dataDirectory, 'host-certificates.crt');
  await copyFile('/etc/ssl/certs/ca-certificates.crt', bundlePath);
  return { CARGO_HTTP_CAINFO: bundlePath, GIT_SSL_CAINFO: bundlePath };
}
