import { noop } from 'es-toolkit';

import { WAKE_LOCK_TIMEOUT_MS } from '@/api/device/WakeLock';
import { createFakeServices } from '@dev/fake/createFakeServices';
import { createTestProject, startTestApp } from '@tests/support/testApp';

jest.useFakeTimers();

test('a program that waits for input keeps its notification but not the wake lock', async () => {
  const services = createFakeServices();
  const app = await startTestApp(services);
  const { project } = await createTestProject(app);
  const runCargo = services.process.programs.get('cargo')!;
  services.process.programs.set('cargo', (context) =>
    context.args.includes('run') ? new Promise(noop) : runCargo(context),
  );
  await services.fileSystem.createDirectory('/proc');

  void app.stores.runTargets.getState().runProject(project);
  await jest.advanceTimersByTimeAsync(2 * WAKE_LOCK_TIMEOUT_MS);

  expect(services.device.state.notificationText).toContain('hello');
  expect(services.device.state.wakeLockEndsAtMs).toBeLessThan(Date.now());
});
