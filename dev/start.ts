import { homedir } from 'node:os';
import { join, resolve } from 'node:path';

import { getErrorMessage } from '@/lib/errors';

import { prepareBundledServices } from './bundled/prepareBundledServices';
import { checkTools } from './host/checkTools';
import { createPageServices } from './host/createHostServices';
import { createHostToolchainService } from './host/services/hostToolchainService';
import { type ServicesFactory, startDevHost } from './host/startDevHost';
import { startBundler } from './startBundler';

const DEFAULT_PORT = 8081;

async function prepareServices(
  mode: string | undefined,
  dataDirectory: string,
): Promise<ServicesFactory> {
  if (mode === 'bundled') return prepareBundledServices(dataDirectory);
  if (mode === 'host') {
    const { baseEnvironment } = await createHostToolchainService(dataDirectory).getLayout();
    if (!checkTools(baseEnvironment)) throw new Error('`npm run dev:fake` needs none of these.');
  }
  return (disposables) => createPageServices(dataDirectory, disposables);
}

async function main(): Promise<void> {
  const mode = process.argv[2];
  // Two compilers would keep replacing each other's build output.
  const defaultDirectory = join(homedir(), mode === 'bundled' ? '.peacrab-bundled' : '.peacrab');
  const dataDirectory = resolve(process.env.PEACRAB_DATA_DIRECTORY ?? defaultDirectory);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  const createServices = await prepareServices(mode, dataDirectory);
  const bundler = await startBundler(mode === 'fake' ? 'fake' : 'host');
  const host = await startDevHost({
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    bundlerUrl: bundler.url,
    createServices,
  });
  process.on('exit', host.stopHost);

  console.log(`\nPeacrab is at ${host.url}`);
  if (mode !== 'fake') console.log(`Its data is in ${dataDirectory}`);

  throw new Error(`Metro exited: exitCode=${String(await bundler.exitCode)}`);
}

main().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
