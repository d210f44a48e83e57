import { createFakeServices } from '@dev/fake/createFakeServices';
import { registerCleanup } from '@tests/support/cleanup';
import { startTestApp } from '@tests/support/testApp';

const KIB_PER_GIGABYTE = 1024 ** 2;
const DAY_MS = 24 * 60 * 60_000;

test('lowering the limit evicts the older of two entries of 1 GB', async () => {
  const services = createFakeServices();
  const { system, stores } = await startTestApp(services);
  const { crateCache } = system.directories;
  services.fileSystem.writeText(`${crateCache}/older/lock`, '');
  services.fileSystem.writeText(`${crateCache}/newer/lock`, '');
  services.process.programs.set('du', ({ writeStdout }) => {
    for (const name of ['newer', 'older'])
      writeStdout(`${KIB_PER_GIGABYTE}\t${crateCache}/${name}\n`);
    return 0;
  });
  jest.useFakeTimers({ now: Date.now() + DAY_MS });
  registerCleanup(jest.useRealTimers);

  await stores.settings.getState().updateSettings({ crateCacheLimitGb: 1 });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(services.fileSystem.listFilePaths(crateCache)).toEqual([`${crateCache}/newer/lock`]);
});
