import { existsSync } from 'node:fs';

import { detachCleanups } from '@tests/support/cleanup';
import { createTestHostServices } from '@tests/support/testServices';

async function createServices() {
  const services = await createTestHostServices();
  const { dataDirectory } = await services.toolchain.getLayout();
  return { ...services, dataDirectory, runTestCleanups: detachCleanups() };
}

test('a record written after the end of a test does not recreate its data directory', async () => {
  const { keyValue, dataDirectory, runTestCleanups } = await createServices();
  await runTestCleanups();

  void keyValue.setItem('late', 'value');

  expect(existsSync(dataDirectory)).toBe(false);
});

test('the end of a test waits for a write that has started', async () => {
  const { fileSystem, dataDirectory, runTestCleanups } = await createServices();
  const write = fileSystem.writeFileAtomically(`${dataDirectory}/large`, new Uint8Array(20e6));

  await runTestCleanups();

  await expect(write).resolves.toBeUndefined();
});
