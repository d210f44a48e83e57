import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { getErrorMessage } from '@/lib/errors';

import { checkTools } from './host/checkTools';
import { createHostServices } from './host/createHostServices';
import { createHostToolchainService } from './host/services/hostToolchainService';
import { startDevHost } from './host/startDevHost';
import { startBundler } from './startBundler';

const DEFAULT_PORT = 8081;

async function main(): Promise<void> {
  const servicesName = process.argv[2] === 'fake' ? 'fake' : 'host';
  const dataDirectory = resolve(process.env.PEACRAB_DATA_DIRECTORY ?? join(homedir(), '.peacrab'));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  if (servicesName === 'host') {
    const { baseEnvironment } = await createHostToolchainService(dataDirectory).getLayout();
    if (!checkTools(baseEnvironment)) throw new Error('`npm run dev:fake` needs none of these.');
  }

  const bundler = await startBundler(servicesName);
  const host = await startDevHost({
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    bundlerUrl: bundler.url,
    createServices: (processTable) => createHostServices(dataDirectory, processTable),
  });
  process.on('exit', host.stopHost);

  console.log(`\nPeacrab is at ${host.url}`);
  if (servicesName === 'host') console.log(`Its data is in ${dataDirectory}`);

  throw new Error(`Metro exited: exitCode=${String(await bundler.exitCode)}`);
}

main().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
